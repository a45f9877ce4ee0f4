import { PALETTES, TONES } from "@/theme/colors";

function luminance(hex) {
	const [red, green, blue] = hex
		.match(/\w\w/g)
		.map((pair) => ((Number.parseInt(pair, 16) / 255 + 0.055) / 1.055) ** 2.4);
	return 0.2126 * red + 0.7152 * green + 0.0722 * blue + 0.05;
}

// axe cannot judge text over the glow, so the palette is checked here.
test.each(Object.entries(PALETTES))(
	"%s inks keep a contrast of 4.5",
	(_, palette) => {
		const pairs = [
			...["text", "muted", "verified", "caution", "danger"].flatMap((ink) =>
				["background", "card", "raised"].map((ground) => [ink, ground]),
			),
			...[TONES.verified, TONES.caution, TONES.danger].map(
				({ ink, ground }) => [ink, ground],
			),
			["onPrimary", "primary"],
			["onPrimary", "danger"],
			["text", "glowCore"],
			["muted", "glowCore"],
		];
		const faint = pairs.filter((pair) => {
			const levels = pair.map((name) => luminance(palette[name]));
			return Math.max(...levels) / Math.min(...levels) < 4.5;
		});
		expect(faint).toEqual([]);
	},
);
