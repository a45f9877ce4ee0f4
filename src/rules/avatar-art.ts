import { avatarPart } from "./avatar";

// Drawn on a 64 × 64 grid. Each list is as long as AVATAR_PARTS says, and its
// order is fixed: an avatar travels as a number.

const FACE_INK = "#1D1B2A";

export const COLOURS = [
	{ ground: "#FFE1DA", body: "#FF9580", top: "#D9573F" },
	{ ground: "#FFEACB", body: "#FFB454", top: "#CF7A12" },
	{ ground: "#FFF6C7", body: "#F7D444", top: "#B8930A" },
	{ ground: "#EDF8CF", body: "#B4DB5A", top: "#6C9A1F" },
	{ ground: "#D6F6E1", body: "#6AD69B", top: "#22935A" },
	{ ground: "#D0F5F3", body: "#52D1CE", top: "#138C8F" },
	{ ground: "#D9EFFF", body: "#6FC0FA", top: "#2A7CC4" },
	{ ground: "#E1E5FF", body: "#9AA8FF", top: "#5563D6" },
	{ ground: "#EFE2FF", body: "#C59CFA", top: "#8550CF" },
	{ ground: "#FFE0F0", body: "#FA9BCB", top: "#CC4E8F" },
	{ ground: "#34386B", body: "#F4EFE4", top: "#F7C948" },
	{ ground: "#1F5553", body: "#E3BC94", top: "#FF9580" },
] as const;

export const SHAPES = [
	"M12 64V38a20 20 0 0 1 40 0v26z",
	"M8 42a24 24 0 1 0 48 0a24 24 0 1 0-48 0z",
	"M12 64V29q0-10 10-10h20q10 0 10 10v35z",
	"M5 64C8 42 15 18 32 18s24 24 27 46z",
	"M14 64V53a10 10 0 0 1-1-19a10 10 0 0 1 8-11a14 14 0 0 1 22 0a10 10 0 0 1 8 11a10 10 0 0 1-1 19v11z",
	"M28 19q4-2 8 0l15 8q4 2 4 7v14q0 4-3 7L42 64H22L12 55q-3-3-3-7V34q0-5 4-7z",
] as const;

function dot(x: number, y: number, radius: number): string {
	const arc = `a${radius} ${radius} 0 1 1`;
	return `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0z`;
}

/** Drawn behind the body. */
export const TOPS = [
	"M32 22C22 20 21 13 23 10q5 1 7 6q-1-7 3-10q4 4 2 10q3-4 8-4c0 5-3 9-11 10z",
	`M30.8 10h2.4v12h-2.4z${dot(32, 10, 4)}`,
	`${dot(18, 22, 7.5)}${dot(46, 22, 7.5)}`,
	"M14 34V14q0-3 3-1.5L31 22zM50 34V14q0-3-3-1.5L33 22z",
	"M21 28C15 16 17 7 22 7s8 9 7 19zM43 28c6-12 4-21-1-21s-8 9-7 19z",
	"M31 22v-6C25 17 21 14 21 9c6-1 10 1 11 5c1-5 5-8 12-7c0 6-4 10-11 9v6z",
	"M22 25L20 10l7 5l5-8l5 8l7-5l-2 15z",
	`M32 15L21 22q-4-7 0-14zM32 15l11-7q4 7 0 14z${dot(32, 15.5, 3.2)}`,
] as const;

/** `white` is filled white, `solid` filled with ink, `line` stroked with ink. */
export interface Feature {
	white?: string;
	solid?: string;
	line?: string;
}

export const EYES: readonly Feature[] = [
	{ solid: dot(25, 37, 2.6) + dot(39, 37, 2.6) },
	{ line: "M21.5 38q3.5-5 7 0M35.5 38q3.5-5 7 0" },
	{ solid: dot(25, 37, 2.6), line: "M36 37.5q3-3 6 0" },
	{
		white: dot(25, 36, 5) + dot(39, 36, 5),
		solid: dot(26, 36.5, 2.5) + dot(40, 36.5, 2.5),
	},
	{
		solid: dot(24.5, 36, 1.8) + dot(39.5, 36, 1.8),
		line: `${dot(24.5, 36, 5.5)}${dot(39.5, 36, 5.5)}M30 36h4`,
	},
	{
		solid: "M18 33h12v3a6 5.5 0 0 1-12 0zM34 33h12v3a6 5.5 0 0 1-12 0z",
		line: "M18 33.5h28",
	},
	{ line: "M21.5 36q3.5 4 7 0M35.5 36q3.5 4 7 0" },
	{ white: dot(32, 34.5, 7), solid: dot(32, 35, 3.4) },
];

export const MOUTHS: readonly Feature[] = [
	{ line: "M26 46q6 6 12 0" },
	{ solid: "M25.5 45.5h13a6.5 7 0 0 1-13 0z" },
	{ line: "M26 46.5q3 4 6 0q3 4 6 0" },
	{ solid: dot(32, 48.5, 2.8) },
	{ line: "M28 48.5q6 2 10-3" },
	{
		white: "M24.5 46h15a7.5 6.5 0 0 1-15 0z",
		line: "M24.5 46h15a7.5 6.5 0 0 1-15 0z",
	},
];

interface Drawing {
	ground: string;
	/** From the back to the front. A stroke is 2 wide, with round ends. */
	paths: { id: string; d?: string; fill: string; stroke?: string }[];
}

export function drawingOf(avatar: number): Drawing {
	const { ground, top, body } =
		COLOURS[avatarPart(avatar, "colour")] ?? COLOURS[0];
	const features = [
		EYES[avatarPart(avatar, "eyes")],
		MOUTHS[avatarPart(avatar, "mouth")],
	];
	const face = (layer: keyof Feature): string =>
		features.map((feature) => feature?.[layer] ?? "").join("");
	const paths = [
		{ id: "top", d: TOPS[avatarPart(avatar, "top")], fill: top },
		{ id: "body", d: SHAPES[avatarPart(avatar, "shape")], fill: body },
		{ id: "white", d: face("white"), fill: "white" },
		{ id: "solid", d: face("solid"), fill: FACE_INK },
		{ id: "line", d: face("line"), fill: "none", stroke: FACE_INK },
	];
	return { ground, paths: paths.filter(({ d }) => d) };
}
