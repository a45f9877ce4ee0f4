import type { PictureSize } from "@/src/rules/picture";

/** A decoded picture, turned upright. */
export interface OpenPicture extends PictureSize {
	/** Writes a WebP to the cache. `quality` is from 0 to 1. */
	encode(
		size: PictureSize,
		quality: number,
	): Promise<{ uri: string; bytes: Uint8Array }>;
	release(): void;
}
