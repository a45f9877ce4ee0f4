import { PICTURE_MIME } from "@/src/rules/picture";
import type { OpenPicture } from "./types";

export const CANNOT_ENCODE = "browserLacksWebP";

/** A canvas shrinks a camera's picture many times faster than expo-image-manipulator's script does. */
export async function openPicture(uri: string): Promise<OpenPicture> {
	const image = Object.assign(new Image(), { src: uri });
	await image.decode();
	return {
		width: image.width,
		height: image.height,
		async encode({ width, height }, quality) {
			const canvas = new OffscreenCanvas(width, height);
			const pen = canvas.getContext("2d");
			if (!pen) throw new Error("No canvas");
			pen.imageSmoothingQuality = "high";
			pen.drawImage(image, 0, 0, width, height);
			const file = await canvas.convertToBlob({ type: PICTURE_MIME, quality });
			if (file.type !== PICTURE_MIME) throw new Error("No WebP encoder");
			return {
				uri: URL.createObjectURL(file),
				bytes: new Uint8Array(await file.arrayBuffer()),
			};
		},
		release: () => image.removeAttribute("src"),
	};
}
