export const CANNOT_ENCODE = "browserLacksWebP";

/** The browser shrinks a camera's picture many times faster than the library's script does. */
export async function fitForEncoder(
	uri: string,
	edge: number,
): Promise<string> {
	const image = Object.assign(new Image(), { src: uri });
	await image.decode();
	const scale = edge / Math.max(image.width, image.height);
	const canvas = document.createElement("canvas");
	const pen = canvas.getContext("2d");
	if (scale >= 1 || !pen) return uri;
	canvas.width = Math.max(1, Math.round(image.width * scale));
	canvas.height = Math.max(1, Math.round(image.height * scale));
	pen.imageSmoothingQuality = "high";
	pen.drawImage(image, 0, 0, canvas.width, canvas.height);
	return canvas.toDataURL();
}
