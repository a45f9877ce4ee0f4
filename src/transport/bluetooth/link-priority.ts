import { SECOND } from "@/src/lib/durations";
import { createAlarm, type Timers } from "@/src/lib/timing";
import { TokenBucket } from "@/src/lib/token-bucket";
import type { Central } from "./types";

// ble-plx's ConnectionPriority. Importing its values would load the native module.
const BALANCED = 0;
const LOW_POWER = 2;
/** Frames that a link carries without counting as busy: a greeting, a rotation, or a lone text. */
const TRICKLE = { burst: 32, perSecond: 0.1 };
const IDLE_AFTER = { greeting: 2 * SECOND, busy: 10 * SECOND };

export interface LinkPriority {
	/** Call for each frame, either way. */
	used(): void;
	stop(): void;
}

/** Drops an idle link to low power. Only an Android phone that dialled has a say; on iOS ble-plx ignores it. */
export function createLinkPriority(
	central: Central,
	timers: Timers,
	address: string,
): LinkPriority {
	const trickle = new TokenBucket(timers, TRICKLE);
	const alarm = createAlarm(timers);
	let idleAt = timers.monotonic() + IDLE_AFTER.greeting;
	let idle = false;

	function setIdle(next: boolean): void {
		idle = next;
		central
			.requestConnectionPriorityForDevice(address, idle ? LOW_POWER : BALANCED)
			.catch(() => {});
	}

	function awaitIdle(): void {
		const left = idleAt - timers.monotonic();
		if (left > 0) alarm.set(left, awaitIdle);
		else setIdle(true);
	}

	awaitIdle();
	return {
		stop: alarm.cancel,
		used() {
			if (trickle.take()) return;
			idleAt = timers.monotonic() + IDLE_AFTER.busy;
			if (!idle) return;
			setIdle(false);
			awaitIdle();
		},
	};
}
