import { base64 } from "@scure/base";
import {
	ImageManipulator,
	type ImageRef,
	SaveFormat,
} from "expo-image-manipulator";
import {
	BLUR_BUDGET,
	barePicture,
	PHOTO_EDGE_LIMIT,
	PICTURE_MIME,
	type PictureBudget,
	type PictureSize,
} from "@/src/rules/picture";
import { Refusal } from "@/src/text/refusal";
import { discardCached, rewriteCached } from "./cached-file";
import { CANNOT_ENCODE, fitForEncoder } from "./encoder";

const QUALITY = 0.72;
/** Bytes fall more slowly than area does, so each new try aims under the budget. */
const UNDERSHOOT = 0.9;

export interface PreparedPhoto extends PictureSize {
	uri: string;
	mime: string;
	sizeBytes: number;
	blur: Uint8Array;
	/** Removes the file at `uri`, once it has been copied or is not wanted. */
	discard(): void;
}

interface Encoded extends PictureSize {
	uri: string;
	bytes: Uint8Array;
}

const edgeOf = ({ width, height }: PictureSize): number =>
	Math.max(width, height);

/** Loading a file turns its pixels upright. */
async function render(
	source: string | ImageRef,
	steps: PictureSize[] = [],
): Promise<ImageRef> {
	const context = ImageManipulator.manipulate(source);
	try {
		for (const size of steps) context.resize(size);
		return await context.renderAsync();
	} finally {
		context.release();
	}
}

/** By halves, as Android skips pixels when it shrinks further in one step. */
function stepsDown(from: PictureSize, edge: number): PictureSize[] {
	const scale = edge / edgeOf(from);
	if (scale >= 1) return [];
	const scaled = (side: number): number =>
		Math.max(1, Math.round(side * scale));
	return [
		...stepsDown(from, edge * 2),
		{ width: scaled(from.width), height: scaled(from.height) },
	];
}

async function encodeWithin(
	image: ImageRef,
	budget: PictureBudget,
): Promise<Encoded> {
	const shrunk = await render(image, stepsDown(image, budget.edge));
	const saved = await shrunk
		.saveAsync({ format: SaveFormat.WEBP, compress: QUALITY, base64: true })
		.catch((cause) => {
			throw Object.assign(new Refusal(CANNOT_ENCODE), { cause });
		})
		.finally(() => shrunk.release());
	const bare = barePicture(base64.decode(saved.base64 ?? ""));
	if (bare && bare.bytes.length <= budget.bytes)
		return { ...bare, uri: saved.uri };
	discardCached(saved.uri);
	const edge =
		bare &&
		Math.floor(
			edgeOf(bare) * UNDERSHOOT * Math.sqrt(budget.bytes / bare.bytes.length),
		);
	if (!edge) throw new Refusal("notAPicture");
	return encodeWithin(image, { ...budget, edge });
}

/** Upright, within the budget, and with nothing in the file but pixels. */
export async function preparePhoto(
	uri: string,
	budget: PictureBudget,
): Promise<PreparedPhoto> {
	const edge = Math.min(budget.edge, PHOTO_EDGE_LIMIT);
	const original = await fitForEncoder(uri, edge)
		.then(render)
		.catch((cause) => {
			throw Object.assign(new Refusal("notAPicture"), { cause });
		});
	const steps = stepsDown(original, edge);
	const image = await render(original, steps).finally(() => original.release());
	try {
		const blur = await encodeWithin(image, BLUR_BUDGET);
		discardCached(blur.uri);
		const {
			width,
			height,
			bytes,
			uri: encoded,
		} = await encodeWithin(image, budget);
		const bare = rewriteCached(encoded, bytes);
		return {
			uri: bare,
			mime: PICTURE_MIME,
			sizeBytes: bytes.length,
			width,
			height,
			blur: blur.bytes,
			discard: () => discardCached(bare),
		};
	} finally {
		image.release();
	}
}
