import { backOff } from "@/src/lib/back-off";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import type { Obstacle, Route } from "@/src/rules/wifi";
import type { Core } from "../core";
import type { Attempt } from "./attempt";

// Grows slowly, as nothing tells this phone when the other one switches Wi-Fi on.
const RETRY = { first: SECOND, longest: MINUTE, factor: 1.1 };
const NEEDS_USER_ACTION: readonly Obstacle[] = [
	"undecided",
	"declined",
	"paused",
	"permission",
];

/** When the receiver next requests one file, and which routes have failed. */
export interface Retries {
	failed: Route[];
	due: boolean;
	noteFailure(attempt: Attempt, obstacle: Obstacle): void;
	/** Cancels the timer, and makes the file due now. */
	skipWait(): void;
}

export function createRetries(
	{ platform, crypto }: Core,
	onDue: () => void,
): Retries {
	let failures = 0;
	const alarm = createAlarm(platform.clock);

	const retries: Retries = {
		failed: [],
		due: true,
		skipWait() {
			alarm.cancel();
			retries.due = true;
		},
		noteFailure({ route, reached }, obstacle) {
			retries.due = false;
			if (NEEDS_USER_ACTION.includes(obstacle)) return;
			failures = reached === "progress" ? 1 : failures + 1;
			if (reached === "progress" || obstacle === "wifiOff") retries.failed = [];
			else if (route && obstacle === "cut")
				retries.failed = [...retries.failed, route];
			// Joining a hotspot prompts the user, so only the shared network is tried over and over.
			else if (obstacle === "noNetwork" || obstacle === "noHotspot")
				retries.failed = retries.failed.filter((each) => each !== "shared");

			// Jitter stops two phones that request files from each other at once from colliding again.
			const [jitter = 0] = crypto.random(1);
			alarm.set(Math.round(backOff(failures, RETRY)) + jitter * 4, () => {
				retries.due = true;
				onDue();
			});
		},
	};
	return retries;
}
