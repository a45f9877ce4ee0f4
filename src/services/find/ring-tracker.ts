import { SECOND } from "@/src/lib/durations";
import type { Scope } from "@/src/lib/scope";
import { createAlarm } from "@/src/lib/timing";
import type { FindAnswer } from "@/src/protocol/payloads/find";
import {
	ANSWER_WITHIN,
	ASK_EVERY,
	RING_LASTS,
	type RingEnd,
} from "@/src/rules/find";

/** "Ringing" is shown only while their phone keeps saying so. */
const CONFIRMED_FOR = ASK_EVERY.live + 3 * SECOND;

/** `unreached`: their phone never confirmed the ring. `unknown`: it did, and then fell silent. */
export type RingStatus =
	"off" | "asking" | "unreached" | "ringing" | "unknown" | "ending" | RingEnd;

export function wantsRing(status: RingStatus): boolean {
	return status === "asking" || status === "ringing" || status === "unknown";
}

/** What the seeker knows of the ring that they asked for. */
export interface RingTracker {
	/** The number of the ring to ask for, or 0. */
	wanted(): number;
	start(ring: number): void;
	end(): void;
	hear(answer: FindAnswer): void;
	/** The link that confirmed the ring has gone. */
	doubt(): void;
}

export function trackRing(
	scope: Scope,
	changed: (status: RingStatus) => void,
): RingTracker {
	const lapse = createAlarm(scope);
	let status: RingStatus = "off";
	let number = 0;

	function set(next: RingStatus): void {
		status = next;
		lapse.cancel();
		if (next === "asking") lapse.set(ANSWER_WITHIN, () => set("unreached"));
		if (next === "ringing") lapse.set(CONFIRMED_FOR, () => set("unknown"));
		if (next === "unknown") lapse.set(RING_LASTS, () => set("off"));
		if (next === "ending") lapse.set(ANSWER_WITHIN, () => set("off"));
		changed(next);
	}

	return {
		wanted: () => (wantsRing(status) ? number : 0),
		start(ring) {
			number = ring;
			set("asking");
		},
		end: () => set(status === "ringing" ? "ending" : "off"),
		hear({ ring, ringEnd }) {
			if (ring !== number) return;
			if (wantsRing(status)) set(ringEnd ?? "ringing");
			else if (status === "ending" && ringEnd) set("off");
			else if (status !== "off" && ringEnd === "answered") set(ringEnd);
		},
		doubt() {
			if (status === "ringing") set("unknown");
		},
	};
}
