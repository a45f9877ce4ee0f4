import {
	addBatteryLevelListener,
	addBatteryStateListener,
	addLowPowerModeListener,
	BatteryState,
	getPowerStateAsync,
} from "expo-battery";
import { nearbyRadio } from "@/modules/nearby-radio";
import { MINUTE } from "@/src/lib/durations";

/** Where both systems begin to warn. */
const LOW_LEVEL = 0.2;
const REREAD_AFTER = 5 * MINUTE;

/** Whether the battery is running low, or the user has asked the phone to spare it. */
export async function isSaving(): Promise<boolean> {
	const { batteryLevel, batteryState, lowPowerMode } =
		await getPowerStateAsync();
	// A level that cannot be read is -1.
	const low = batteryLevel >= 0 && batteryLevel < LOW_LEVEL;
	return lowPowerMode || (low && batteryState === BatteryState.UNPLUGGED);
}

/** Calls back when the answer of `isSaving` may have changed. */
export function onBatteryChange(listener: () => void): void {
	addLowPowerModeListener(listener);
	addBatteryLevelListener(listener);
	addBatteryStateListener(listener);
	// On Android expo-battery stops listening once the app leaves the screen,
	// so look again now and then, when the phone is awake anyway.
	let readAt = nearbyRadio.uptime();
	nearbyRadio.addListener("onDeadline", () => {
		if (nearbyRadio.uptime() - readAt < REREAD_AFTER) return;
		readAt = nearbyRadio.uptime();
		listener();
	});
}
