import { z } from "zod";
import type { Fix } from "@/src/rules/guidance";
import { countField } from "./fields";
import { defineRecord } from "./record";

/** Steps of about 11 cm. */
const STEPS_A_DEGREE = 1e6;
const WORST_ACCURACY = 100_000;

function degreesField(most: number): z.ZodType<number> {
	return z
		.int()
		.min(-most * STEPS_A_DEGREE)
		.max(most * STEPS_A_DEGREE);
}

const pointRecord = defineRecord({
	lat: degreesField(90),
	lon: degreesField(180),
	accuracy: countField.max(WORST_ACCURACY).nullable(),
});

export function encodePoint({ lat, lon, accuracy }: Fix): Uint8Array {
	return pointRecord.encode({
		lat: Math.round(lat * STEPS_A_DEGREE),
		lon: Math.round(lon * STEPS_A_DEGREE),
		// iOS marks an unknown accuracy with a negative one.
		accuracy:
			accuracy === null || accuracy < 0
				? null
				: Math.min(Math.ceil(accuracy), WORST_ACCURACY),
	});
}

export function decodePoint(bytes: Uint8Array): Fix | null {
	const point = pointRecord.decode(bytes);
	return (
		point && {
			...point,
			lat: point.lat / STEPS_A_DEGREE,
			lon: point.lon / STEPS_A_DEGREE,
		}
	);
}
