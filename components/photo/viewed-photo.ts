import { Keyboard } from "react-native";
import type { DrawablePicture } from "@/src/api/media";
import { createWritable } from "@/src/lib/watchable";

export interface ViewedPhoto {
	picture: DrawablePicture;
	/** Whose it is: "Photo from Ana". */
	label: string;
	/** Its name in the phone's files, if it is stored. The viewer closes when that file is erased. */
	file?: string;
}

/** What `PhotoViewerHost` draws. */
export const viewedPhoto = createWritable<ViewedPhoto | null>(null);

/** Only for a photo that is already showing. */
export function openViewer(photo: ViewedPhoto): void {
	Keyboard.dismiss();
	viewedPhoto.set(photo);
}

export function closeViewer(): void {
	viewedPhoto.set(null);
}
