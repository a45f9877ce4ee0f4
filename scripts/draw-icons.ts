import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";
import { MARK } from "@/theme/mark";

const GROUND = `
<radialGradient id="glow" cx="50" cy="112" r="112" gradientUnits="userSpaceOnUse">
	<stop offset="0.08" stop-color="#3FDCEB"/>
	<stop offset="0.5" stop-color="#4B48D6"/>
	<stop offset="1" stop-color="#0B0B16"/>
</radialGradient>`;

/** The mark on a 100 × 100 canvas, with its signal cut out. */
function mark(width: number): string {
	const margin = (100 - width) / 2;
	return `<path transform="translate(${margin} ${margin}) scale(${width / 100})" d="${MARK}" fill="white" fill-rule="evenodd"/>`;
}

function tile(radius: number): string {
	return `${GROUND}<rect width="100" height="100" rx="${radius}" fill="url(#glow)"/>`;
}

const IMAGES = [
	{ name: "icon", pixels: 1024, art: tile(0) + mark(60) },
	// Android shows the middle two thirds, in a shape of the launcher's choosing.
	{ name: "adaptive-icon", pixels: 1024, art: tile(0) + mark(40) },
	{ name: "splash-icon", pixels: 512, art: tile(50) + mark(54) },
	{ name: "notification-icon", pixels: 96, art: mark(84) },
	{ name: "favicon", pixels: 64, art: tile(24) + mark(66) },
];

for (const { name, pixels, art } of IMAGES) {
	const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">${art}</svg>`;
	writeFileSync(`assets/images/${name}.png`, new Resvg(svg).render().asPng());
}
