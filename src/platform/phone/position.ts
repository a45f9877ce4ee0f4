import {
	Accuracy,
	hasServicesEnabledAsync,
	type LocationSubscription,
	watchHeadingAsync,
	watchPositionAsync,
} from "expo-location";
import { Platform } from "react-native";
import { SECOND } from "@/src/lib/durations";
import { logFor } from "@/src/lib/logger";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Clock, Position } from "@/src/platform/types";
import type { Fix } from "@/src/rules/guidance";

const log = logFor("position");
/** With no network to help it, GPS is slow to start. */
const FIRST_FIX_PATIENCE = 45 * SECOND;
const BETTER_FIX_PATIENCE = 8 * SECOND;
const GOOD_METRES = 25;
const OLDEST_FIX = 15 * SECOND;

const spread = ({ accuracy }: Fix): number =>
	accuracy ?? Number.POSITIVE_INFINITY;

/** Can be ended even while the sensor is still starting. */
function sense<Reading>(
	start: (report: (reading: Reading) => void) => Promise<LocationSubscription>,
	listener: (reading: Reading) => void,
): Unsubscribe {
	let wanted = true;
	const started = start((reading) => wanted && listener(reading)).catch(
		(error) => log.failure("start sensor", error),
	);
	return () => {
		wanted = false;
		void started.then((subscription) => subscription?.remove());
	};
}

function watch(listener: (fix: Fix) => void): Unsubscribe {
	const options = {
		accuracy: Accuracy.Highest,
		timeInterval: SECOND,
		distanceInterval: 0,
		// That dialog asks to switch on Google's network location.
		mayShowUserSettingsDialog: false,
	};
	return sense<Fix>(
		(report) =>
			watchPositionAsync(options, ({ coords, timestamp }) => {
				// iOS begins with its last fix, however old. Android's stamps ignore the user's clock.
				if (Platform.OS === "ios" && Date.now() - timestamp > OLDEST_FIX)
					return;
				const { latitude: lat, longitude: lon, accuracy } = coords;
				report({ lat, lon, accuracy });
			}),
		listener,
	);
}

export function createPosition(clock: Clock): Position {
	// Through a watch, since the library's single fix cannot be called off.
	function bestFix(): Promise<Fix | null> {
		return new Promise((resolve) => {
			let best: Fix | null = null;
			const endings = [
				clock.after(FIRST_FIX_PATIENCE, finish),
				watch((fix) => {
					if (!best) endings.push(clock.after(BETTER_FIX_PATIENCE, finish));
					if (!best || spread(fix) <= spread(best)) best = fix;
					if (spread(best) <= GOOD_METRES) finish();
				}),
			];
			function finish(): void {
				for (const end of endings) end();
				resolve(best);
			}
		});
	}

	return {
		once: async () => ((await hasServicesEnabledAsync()) ? bestFix() : null),
		watch,
		watchHeading: (listener) =>
			sense<number>(
				(report) =>
					watchHeadingAsync(({ trueHeading, magHeading }) => {
						// Exactly -1 means unknown; Android also gives small negative headings.
						const degrees = trueHeading === -1 ? magHeading : trueHeading;
						report((degrees + 360) % 360);
					}),
				listener,
			),
	};
}
