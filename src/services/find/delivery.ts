import { HOUR } from "@/src/lib/durations";
import { Priority } from "@/src/transport/types";
import { type Delivery, DIRECTLY, PATIENTLY } from "../sending";

export const REQUEST_TOPIC = "find request";
export const ANSWER_TOPIC = "find answer";

/** Other phones may relay a request or answer at once, but do not store it for later. */
export const NOW_OR_NEVER: Delivery = { ...DIRECTLY, relay: true };

/** The end of a search must get through even if the link has dropped. */
export const UNTIL_HEARD: Delivery = {
	...PATIENTLY,
	priority: Priority.control,
	lifetime: HOUR,
};
