import {
	BLUR_BUDGET,
	barePicture,
	PHOTO_AREA_LIMIT,
	PICTURE_MIME,
	type PictureBudget,
	type PictureSize,
} from "@/src/rules/picture";
import { Refusal } from "@/src/text/refusal";
import { discardCached, rewriteCached } from "./cached-file";
import { CANNOT_ENCODE, openPicture } from "./encoder";
import type { OpenPicture } from "./types";

/** `cost` is about the least that each takes, in bytes, beside the best. It saves hopeless tries. */
const BEST = { quality: 0.72, cost: 1 };
const LOW = { quality: 0.3, cost: 0.5 };
const LEVELS = [BEST, { quality: 0.5, cost: 0.8 }, LOW];
/** Spoils a photograph but not print. It is only for a long picture that would end up too narrow to read. */
const COARSE = { quality: 0.08, cost: 0.28 };
const LONG_PICTURE = { longerSide: 2000, leastShorterSide: 700 };
/** Bytes fall more slowly than area does, so a smaller size aims under the budget. */
const UNDERSHOOT = 0.92;
/** Enough for an everyday photo. Only a picture full of fine detail gets more of the airtime. */
const EVERYDAY = { shorterSide: 1280, bytes: 96 * 1024 };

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

function scaled({ width, height }: PictureSize, scale: number): PictureSize {
	// Without the tiny addition, a side of exactly 800 could round down to 799.
	const side = (length: number): number =>
		Math.max(1, Math.floor(length * scale + 1e-9));
	return { width: side(width), height: side(height) };
}

function largestAllowed(size: PictureSize, edge: number): PictureSize {
	const byEdge = edge / Math.max(size.width, size.height);
	const byArea = Math.sqrt(PHOTO_AREA_LIMIT / (size.width * size.height));
	return scaled(size, Math.min(1, byEdge, byArea));
}

function isTooNarrow({ width, height }: PictureSize): boolean {
	return (
		Math.max(width, height) > LONG_PICTURE.longerSide &&
		Math.min(width, height) < LONG_PICTURE.leastShorterSide
	);
}

function everydaySize(size: PictureSize): PictureSize {
	const shorterSide = Math.min(size.width, size.height);
	return scaled(size, Math.min(1, EVERYDAY.shorterSide / shorterSide));
}

/**
 * Starts as an everyday photo. If no quality fits that, the picture gets as many pixels as the
 * whole budget can pay for, as small print survives a coarse encoding but not lost pixels.
 */
async function encodeWithin(
	picture: OpenPicture,
	budget: PictureBudget,
): Promise<Encoded> {
	const largest = largestAllowed(picture, budget.edge);

	async function attempt(
		size: PictureSize,
		level: typeof BEST,
		aimBytes = budget.bytes,
	): Promise<Encoded> {
		const saved = await picture.encode(size, level.quality).catch((cause) => {
			throw Object.assign(new Refusal(CANNOT_ENCODE), { cause });
		});
		const bare = barePicture(saved.bytes);
		if (bare && bare.bytes.length <= aimBytes)
			return { ...bare, uri: saved.uri };
		discardCached(saved.uri);
		if (!bare || size.width * size.height === 1)
			throw new Refusal("notAPicture");
		const bytesAt = ({ cost }: typeof BEST): number =>
			bare.bytes.length * (cost / level.cost);
		const lower = LEVELS.find((each) => bytesAt(each) <= aimBytes);
		if (lower) return attempt(size, lower);

		function sizeAt(next: typeof BEST): PictureSize {
			const scale = UNDERSHOOT * Math.sqrt(budget.bytes / bytesAt(next));
			const { width, height } = scaled(size, scale);
			return {
				width: Math.min(width, largest.width),
				height: Math.min(height, largest.height),
			};
		}
		const next = level === COARSE || isTooNarrow(sizeAt(LOW)) ? COARSE : LOW;
		return attempt(sizeAt(next), next);
	}

	return attempt(
		everydaySize(largest),
		BEST,
		Math.min(EVERYDAY.bytes, budget.bytes),
	);
}

/** Upright, within the budget, and with nothing in the file but pixels. */
export async function preparePhoto(
	uri: string,
	budget: PictureBudget,
): Promise<PreparedPhoto> {
	const picture = await openPicture(uri).catch((cause) => {
		throw Object.assign(new Refusal("notAPicture"), { cause });
	});
	try {
		const blur = await encodeWithin(picture, BLUR_BUDGET);
		discardCached(blur.uri);
		const photo = await encodeWithin(picture, budget);
		const bare = rewriteCached(photo.uri, photo.bytes);
		return {
			uri: bare,
			mime: PICTURE_MIME,
			sizeBytes: photo.bytes.length,
			width: photo.width,
			height: photo.height,
			blur: blur.bytes,
			discard: () => discardCached(bare),
		};
	} finally {
		picture.release();
	}
}
