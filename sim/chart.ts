import { arrived, type Delays } from "./statistics";

const WIDTH = 720;
const HEIGHT = 400;
const PLOT = { left: 60, right: 696, top: 56, bottom: 340 };
const MOST_TICKS = 8;
const UNITS = [
	{ name: "Hours", seconds: 3600 },
	{ name: "Minutes", seconds: 60 },
];
const SMALLEST_UNIT = { name: "Seconds", seconds: 1 };

const LINES = [
	{
		side: "app",
		label: "Nearby Chat",
		pen: 'stroke="#3b8fd4" stroke-width="5"',
	},
	{
		side: "flooding",
		label: "Perfect flooding",
		pen: 'stroke="#111" stroke-width="1.5" stroke-dasharray="2 3"',
	},
	{
		side: "baseline",
		label: "A model of bitchat’s rules",
		pen: 'stroke="#b4530a" stroke-width="2"',
	},
] as const;

type Arrivals = Record<(typeof LINES)[number]["side"], Delays>;

function text(x: number, y: number, words: string, anchor = "middle"): string {
	return `<text x="${x}" y="${y}" text-anchor="${anchor}">${words}</text>`;
}

function along(from: number, to: number, share: number): number {
	return Math.round((from + (to - from) * share) * 10) / 10;
}

/** An SVG of the share delivered against the time since sending. Arrivals are in seconds. */
export function drawDeliveryChart(arrivals: Arrivals): string {
	const longest = Math.max(
		1,
		arrived(Object.values(arrivals).flat()).at(-1) ?? 0,
	);
	const unit =
		UNITS.find(({ seconds }) => longest >= 3 * seconds) ?? SMALLEST_UNIT;
	const step = Math.ceil(longest / unit.seconds / MOST_TICKS);
	const ticks = Math.ceil(longest / unit.seconds / step);
	const x = (seconds: number): number =>
		along(PLOT.left, PLOT.right, seconds / (ticks * step * unit.seconds));
	const y = (share: number): number => along(PLOT.bottom, PLOT.top, share);
	const title = `Share of ${arrivals.app.length} texts delivered (simulated)`;

	const grid = [0, 0.25, 0.5, 0.75, 1].flatMap((share) => [
		`<path d="M${PLOT.left} ${y(share)}H${PLOT.right}" stroke="#ddd"/>`,
		text(PLOT.left - 8, y(share) + 5, `${share * 100}%`, "end"),
	]);
	const times = Array.from({ length: ticks + 1 }, (_, tick) =>
		text(x(tick * step * unit.seconds), PLOT.bottom + 22, `${tick * step}`),
	);
	const lines = LINES.flatMap(({ side, label, pen }, row) => {
		const stairs = arrived(arrivals[side]).map(
			(seconds, before) =>
				`H${x(seconds)}V${y((before + 1) / arrivals[side].length)}`,
		);
		const key = { x: PLOT.right - 230, y: PLOT.bottom - 56 + row * 20 };
		return [
			`<path d="M${x(0)} ${y(0)}${stairs.join("")}H${PLOT.right}M${key.x} ${key.y}h32" fill="none" stroke-linejoin="round" ${pen}/>`,
			text(key.x + 40, key.y + 5, label, "start"),
		];
	});

	return [
		`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${WIDTH} ${HEIGHT}" role="img" font-family="sans-serif" font-size="14" fill="#222">`,
		`<title>${title}</title>`,
		`<rect width="${WIDTH}" height="${HEIGHT}" rx="12" fill="#fff"/>`,
		`<g font-size="17" font-weight="bold">${text(PLOT.left, 32, title, "start")}</g>`,
		...grid,
		...times,
		text(
			(PLOT.left + PLOT.right) / 2,
			HEIGHT - 14,
			`${unit.name} since sending`,
		),
		...lines,
		"</svg>\n",
	].join("\n");
}
