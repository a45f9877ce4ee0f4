import { SEARCH_LASTS } from "@/src/rules/find";
import { Priority } from "@/src/transport/types";
import { type Delivery, DIRECTLY, PATIENTLY, refOf } from "../sending";

export const REQUEST_TOPIC = "find request";
export const ANSWER_TOPIC = "find answer";

/** Other phones may relay a request or answer at once, but do not store it for later. */
export const NOW_OR_NEVER: Delivery = { ...DIRECTLY, relay: true };

/**
 * Carried in pockets like a text. Each side has one such payload on its way
 * at a time, so a search's end replaces its news, and a Stop replaces a reply.
 */
export function carried(
	topic: typeof REQUEST_TOPIC | typeof ANSWER_TOPIC,
	contactId: string,
): Delivery {
	return {
		...PATIENTLY,
		priority: Priority.control,
		worth: "mail",
		lifetime: SEARCH_LASTS,
		ref: refOf(topic, contactId),
	};
}
