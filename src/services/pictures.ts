import { isBarePicture, PHOTO_EDGE_LIMIT } from "@/src/rules/picture";
import { fitsMesh } from "@/src/rules/transfers";
import type { Core } from "./core";

/** The URI to draw a stored picture from, or null if it is unsafe to decode. Screens must get every picture's URI here. */
export async function drawableUri(
	{ platform: { files } }: Core,
	name: string,
): Promise<string | null> {
	const size = await files.size(name);
	const safe =
		size &&
		fitsMesh(size) &&
		isBarePicture(await files.read(name, 0, size), PHOTO_EDGE_LIMIT);
	return safe ? files.uri(name) : null;
}
