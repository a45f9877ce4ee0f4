import { z } from "zod";
import { OBSTACLES, ROUTES } from "@/src/rules/wifi";
import { bytesField, countField, keyField } from "../fields";
import { definePayload, type PayloadFields } from "../payload";

export const ATTEMPT_ID_BYTES = 8;
export const MAX_ADDRESSES = 8;

const attemptId = bytesField(ATTEMPT_ID_BYTES);
const surveyFields = {
	switchedOn: z.boolean(),
	canHost: z.boolean(),
	addresses: z
		.array(
			z.strictObject({ address: z.ipv4(), prefixLength: countField.max(32) }),
		)
		.max(MAX_ADDRESSES),
};

/** A user's yes or no to Wi-Fi for one file. */
export const wifiChoicePayload = definePayload(70, "unsigned", {
	sequence: countField,
	fromSender: z.boolean(),
	approved: z.boolean(),
	/** The no follows a yes. */
	paused: z.boolean().nullable(),
});

/** The receiver opens every attempt. */
export const wifiCallPayload = definePayload(71, "unsigned", {
	attemptId,
	sequence: countField,
	offset: countField,
	failed: z.array(z.enum(ROUTES)).max(ROUTES.length),
	...surveyFields,
});
export type Call = PayloadFields<typeof wifiCallPayload>;

export const wifiAnswerPayload = definePayload(72, "unsigned", {
	attemptId,
	...surveyFields,
});

/** Where the listener waits, and the key to this one connection. */
export const wifiDoorPayload = definePayload(73, "unsigned", {
	attemptId,
	address: z.ipv4(),
	port: z.int().min(1024).max(65_535),
	key: keyField,
	hotspot: z
		.strictObject({
			// Android throws natively on a passphrase that is not ASCII.
			ssid: z.string().regex(/^[ -~]{1,32}$/),
			passphrase: z.string().regex(/^[ -~]{8,63}$/),
		})
		.nullable(),
});
export type Door = PayloadFields<typeof wifiDoorPayload>;

export const wifiGiveUpPayload = definePayload(74, "unsigned", {
	attemptId,
	obstacle: z.enum(OBSTACLES),
});
