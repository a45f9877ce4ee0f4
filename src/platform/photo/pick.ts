import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import type { PictureBudget } from "@/src/rules/picture";
import { Refusal } from "@/src/text/refusal";
import { discardCached } from "./cached-file";
import { type PreparedPhoto, preparePhoto } from "./prepare";

const SOURCES = {
	library: { launch: launchImageLibraryAsync, problem: "notAPicture" },
	camera: { launch: launchCameraAsync, problem: "cameraFailed" },
} as const;

export type PhotoSource = keyof typeof SOURCES;

/** The addresses of the picker's copies; none if the user backs out. For the camera, the caller holds its permission. */
export async function pickPictures(
	source: PhotoSource,
	selectionLimit: number,
): Promise<string[]> {
	const { launch, problem } = SOURCES[source];
	const { assets } = await launch({
		mediaTypes: "images",
		allowsMultipleSelection: source === "library" && selectionLimit > 1,
		selectionLimit,
		orderedSelection: true,
	}).catch(() => {
		throw new Refusal(problem);
	});
	return (assets ?? []).map(({ uri }) => uri);
}

/** Also deletes the picker's copy, which still has its EXIF. */
export function preparePicked(
	uri: string,
	budget: PictureBudget,
): Promise<PreparedPhoto> {
	return preparePhoto(uri, budget).finally(() => discardCached(uri));
}

/** Null when the user backs out. */
export async function pickPhoto(
	source: PhotoSource,
	budget: PictureBudget,
): Promise<PreparedPhoto | null> {
	const [uri] = await pickPictures(source, 1);
	return uri ? preparePicked(uri, budget) : null;
}
