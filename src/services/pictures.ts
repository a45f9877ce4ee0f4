import {
	barePicture,
	isBarePicture,
	PHOTO_EDGE_LIMIT,
	type PictureSize,
} from "@/src/rules/picture";
import { fitsMesh } from "@/src/rules/transfers";
import type { Core } from "./core";

export interface DrawablePicture extends PictureSize {
	uri: string;
}

/** A stored picture's URI and true size, or null if it is unsafe to decode. Screens must get every picture here. */
export async function drawablePicture(
	{ platform: { files } }: Core,
	name: string,
): Promise<DrawablePicture | null> {
	const size = await files.size(name);
	if (!size || !fitsMesh(size)) return null;
	const file = await files.read(name, 0, size);
	const bare = isBarePicture(file, PHOTO_EDGE_LIMIT) && barePicture(file);
	if (!bare) return null;
	return { uri: await files.uri(name), width: bare.width, height: bare.height };
}
