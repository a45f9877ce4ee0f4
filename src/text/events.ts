import { consentEvents } from "./consent";
import { findEvents } from "./find";
import { groupEvents } from "./groups";
import { helpEvents } from "./help";

// Codes and their parameters' names are stored, so changing one needs a migration.
const EVENTS = {
	...consentEvents,
	...findEvents,
	...groupEvents,
	...helpEvents,
};

export type EventCode = keyof typeof EVENTS;
export type EventParams<Code extends EventCode> = Parameters<
	(typeof EVENTS)[Code]
>;

/** The body under which a chat event is stored: its code and parameters, as JSON. */
export function encodeEvent<Code extends EventCode>(
	code: Code,
	...params: EventParams<Code>
): string {
	return JSON.stringify({ code, params: params[0] });
}

/** A stored event in the user's language. A body that holds no known event is shown as it is. */
export function eventText(body: string): string {
	try {
		const { code, params }: { code: EventCode; params: never } =
			JSON.parse(body);
		return EVENTS[code](params);
	} catch {
		return body;
	}
}
