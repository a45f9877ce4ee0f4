import { hexToBytes } from "@noble/ciphers/utils.js";
import { HOUR, SECOND } from "@/src/lib/durations";
import type { Arrival, Audience, Progress, Sending } from "@/src/mesh/types";
import {
	channelOf,
	kindOfChannel,
	subjectOfChannel,
} from "@/src/protocol/channels";
import {
	type Addressee,
	plainEnvelope,
	signedEnvelope,
} from "@/src/protocol/envelope";
import type { Payload } from "@/src/protocol/payload";
import type { Transaction } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Core } from "./core";

export type Delivery = Omit<Sending, "audience" | "payload">;

/** Stored for up to 72 hours, carried by other phones, and sent again until it is confirmed. */
export const PATIENTLY: Delivery = {
	priority: Priority.text,
	lifetime: 72 * HOUR,
	store: true,
	relay: true,
	confirm: true,
};

/** Sent at once over a direct link to the recipient, or dropped. */
export const DIRECTLY: Delivery = {
	priority: Priority.control,
	lifetime: 30 * SECOND,
	store: false,
	relay: false,
	confirm: false,
};

/** `pinnedKey` is the id of a key to seal under, in place of the pair's newest. */
export function toContact(contactId: string, pinnedKey?: number): Audience {
	return {
		kind: "channel",
		channel: channelOf("contact", contactId),
		pinnedKey,
	};
}

function addresseeOf(
	core: Core,
	audience: Exclude<Audience, { kind: "public" }>,
): Addressee {
	return audience.kind === "channel" &&
		kindOfChannel(audience.channel) === "contact"
		? {
				kind: "pair",
				author: core.signing.publicKey,
				recipient: hexToBytes(subjectOfChannel(audience.channel)),
			}
		: audience;
}

export function sendPayload(
	core: Core,
	tx: Transaction,
	audience: Audience,
	payload: Payload,
	delivery: Delivery,
): Promise<void> {
	// The mesh signs public packets itself, so that relays can check them.
	const envelope =
		payload.signed && audience.kind !== "public"
			? signedEnvelope(
					core.crypto,
					payload,
					addresseeOf(core, audience),
					core.signing,
				)
			: plainEnvelope(payload);
	return core.mesh.send(tx, { ...delivery, audience, payload: envelope });
}

/** How long ago a payload that was given this lifetime was sent. */
export function ageOf(arrival: Arrival, lifetime: number): number {
	return Math.max(0, Math.floor(lifetime - arrival.remaining));
}

export function refOf(topic: string, id: string): string {
	return `${topic}:${id}`;
}

/** Calls the listener when a payload sent with `refOf(topic, id)` is relayed, delivered or expires. */
export function onProgress(
	core: Core,
	topic: string,
	listener: (
		tx: Transaction,
		id: string,
		progress: Progress,
	) => Promise<unknown>,
): void {
	const prefix = refOf(topic, "");
	core.hooks.progress.add(
		async (tx, ref, progress) =>
			ref.startsWith(prefix) &&
			listener(tx, ref.slice(prefix.length), progress),
	);
}
