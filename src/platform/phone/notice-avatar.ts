import { utf8ToBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import { Image, type ImageRef } from "expo-image";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import type { NotificationContentAttachmentIos } from "expo-notifications";
import { Platform } from "react-native";
import type { Clock } from "@/src/platform/types";
import { drawingOf } from "@/src/rules/avatar-art";

const SIDE = 192;
const PATIENCE_MS = 300;

function svgOf(avatar: number): string {
	const { ground, paths } = drawingOf(avatar);
	const parts = paths.map(
		({ d, fill, stroke = "none" }) =>
			`<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/>`,
	);
	return `<svg xmlns="http://www.w3.org/2000/svg" width="${SIDE}" height="${SIDE}" viewBox="0 0 64 64"><rect width="64" height="64" fill="${ground}"/>${parts.join("")}</svg>`;
}

export function drawAvatar(avatar: number): Promise<ImageRef> {
	const uri = `data:image/svg+xml;base64,${base64.encode(utf8ToBytes(svgOf(avatar)))}`;
	// Only with a size does the loader turn a drawing into pixels.
	return Image.loadAsync({ uri }, { maxWidth: SIDE, maxHeight: SIDE });
}

async function drawToFile(avatar: number): Promise<string> {
	const image = await ImageManipulator.manipulate(
		await drawAvatar(avatar),
	).renderAsync();
	return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
}

/** A new file each time, as iOS takes it away. A notice goes without rather than wait. */
export async function avatarAttachments(
	clock: Clock,
	avatar?: number,
): Promise<NotificationContentAttachmentIos[] | undefined> {
	if (Platform.OS !== "ios" || avatar === undefined) return undefined;
	const url = await new Promise<string | null>((resolve) => {
		clock.after(PATIENCE_MS, () => resolve(null));
		drawToFile(avatar).then(resolve, () => resolve(null));
	});
	return url ? [{ identifier: "avatar", url, type: "public.png" }] : undefined;
}
