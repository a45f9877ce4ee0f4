import { base64 } from "@scure/base";
import { advertHint } from "@/src/protocol/ids";
import type { Advert } from "./types";

// Lower case, as ble-plx reports them.
export const SERVICE = "851d1b2a-88bb-4b5f-8982-48d4b196da11";
/** The dialler writes here. */
export const INBOX = "928a678d-fc7c-4879-99f9-723f9408ea69";
/** The phone that was dialled notifies here. */
export const OUTBOX = "268ddce5-a7e1-47b1-a224-85ead26fe945";

const HINT_SHAPE = /^[A-Za-z0-9+/]{8}$/;

export function hintOf(discoveryId: Uint8Array): string {
	return base64.encode(advertHint(discoveryId));
}

/** Null for an iPhone in the background, which advertises only the service. */
export function advertisedHint({
	serviceData,
	localName,
}: Advert): string | null {
	const hint = serviceData?.[SERVICE] ?? localName;
	return hint && HINT_SHAPE.test(hint) ? hint : null;
}
