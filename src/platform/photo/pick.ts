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

/** Null when the user backs out. For the camera, the caller holds its permission. */
export async function pickPhoto(
	source: PhotoSource,
	budget: PictureBudget,
): Promise<PreparedPhoto | null> {
	const { launch, problem } = SOURCES[source];
	const { assets } = await launch({ mediaTypes: "images" }).catch(() => {
		throw new Refusal(problem);
	});
	const uri = assets?.[0]?.uri;
	// The picker's copy still has its EXIF.
	return uri
		? preparePhoto(uri, budget).finally(() => discardCached(uri))
		: null;
}
