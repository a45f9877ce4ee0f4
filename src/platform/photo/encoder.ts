import { File } from "expo-file-system";
import {
	ImageManipulator,
	type ImageRef,
	SaveFormat,
} from "expo-image-manipulator";
import type { PictureSize } from "@/src/rules/picture";
import type { OpenPicture } from "./types";

export const CANNOT_ENCODE = "photoNotEncoded";

async function render(
	source: string | ImageRef,
	steps: PictureSize[] = [],
): Promise<ImageRef> {
	const context = ImageManipulator.manipulate(source);
	try {
		for (const size of steps) context.resize(size);
		return await context.renderAsync();
	} finally {
		context.release();
	}
}

/** By halves, as Android skips pixels when it shrinks further in one step. */
function stepsDown(
	from: PictureSize,
	{ width, height }: PictureSize,
): PictureSize[] {
	if (width >= from.width && height >= from.height) return [];
	const doubled = {
		width: Math.min(from.width, 2 * width),
		height: Math.min(from.height, 2 * height),
	};
	return [...stepsDown(from, doubled), { width, height }];
}

export async function openPicture(uri: string): Promise<OpenPicture> {
	const original = await render(uri);
	return {
		width: original.width,
		height: original.height,
		async encode(size, compress) {
			const shrunk = await render(original, stepsDown(original, size));
			const saved = await shrunk
				.saveAsync({ format: SaveFormat.WEBP, compress })
				.finally(() => shrunk.release());
			return { uri: saved.uri, bytes: await new File(saved.uri).bytes() };
		},
		release: () => original.release(),
	};
}
