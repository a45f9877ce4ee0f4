import { writeFileSync } from "node:fs";
import { Resvg } from "@resvg/resvg-js";

const SIDE = 480;

/** A one-frame video for Chromium's fake camera: a square SVG in grey, or a blank wall. */
export function writeWebcamPicture(file: string, svg?: string) {
	const frame = Buffer.alloc(SIDE * SIDE * 1.5, 128);
	if (svg) {
		const { pixels } = new Resvg(svg, {
			fitTo: { mode: "width", value: SIDE },
			font: { loadSystemFonts: false },
		}).render();
		for (let at = 0; at < SIDE * SIDE; at++) frame[at] = pixels[at * 4];
	}
	const header = `YUV4MPEG2 W${SIDE} H${SIDE} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
	writeFileSync(file, Buffer.concat([Buffer.from(header), frame]));
}
