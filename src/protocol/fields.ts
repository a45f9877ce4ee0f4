import { z } from "zod";
import { NICKNAME_LIMIT, readNickname } from "@/src/rules/nickname";
import { BLUR_BUDGET, isBarePicture } from "@/src/rules/picture";
import { fitsLimit, type TextLimit } from "@/src/rules/text";
import { KEY_BYTES, SEAL_OVERHEAD } from "./crypto";

export function bytesField(
	least: number,
	most: number = least,
): z.ZodType<Uint8Array> {
	return z.custom<Uint8Array>(
		(value) =>
			value instanceof Uint8Array &&
			value.length >= least &&
			value.length <= most,
	);
}

export function textField(limit: TextLimit): z.ZodType<string> {
	return z.string().refine((text) => fitsLimit(text, limit));
}

export const countField = z.int().nonnegative();
export const keyField = bytesField(KEY_BYTES);

/** A pair's new secret, sealed to a throw-away key, and its place among that pair's secrets. */
export const sealedSecretFields = {
	rank: countField.max(2 ** 40),
	sealedSecret: bytesField(KEY_BYTES + SEAL_OVERHEAD),
};

/** Cleaned on arrival too: the sender may not have done it. */
export const nicknameField = z
	.string()
	.max(NICKNAME_LIMIT.bytes)
	.transform((text) => {
		const reading = readNickname(text);
		return reading.ok ? reading.nickname : "";
	})
	.refine((nickname) => nickname !== "");

/** Measured from its own pixels, so that no sender can pass a sharp picture off as the blur. */
export const blurField = bytesField(1, BLUR_BUDGET.bytes).refine((blur) =>
	isBarePicture(blur, BLUR_BUDGET.edge),
);
