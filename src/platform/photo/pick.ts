import { launchCameraAsync, launchImageLibraryAsync } from "expo-image-picker";
import type { PictureBudget } from "@/src/rules/picture";
import { Refusal } from "@/src/text/refusal";
import { discardCached } from "./cached-file";
import { NOT_A_PICTURE, type PreparedPhoto, preparePhoto } from "./prepare";

const SOURCES = {
	library: { launch: launchImageLibraryAsync, problem: NOT_A_PICTURE },
	camera: {
		launch: launchCameraAsync,
		problem: "The camera could not be opened.",
	},
};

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
