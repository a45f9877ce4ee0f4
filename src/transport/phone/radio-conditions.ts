import { ActivityAction, startActivityAsync } from "expo-intent-launcher";
import { hasServicesEnabledAsync } from "expo-location";
import { Platform } from "react-native";
import { nearbyRadio } from "@/modules/nearby-radio";
import { logFor } from "@/src/lib/logger";
import { createTurns } from "@/src/lib/timing";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import { ANDROID_12, isAndroidBefore } from "@/src/platform/android-version";
import { onReturn } from "@/src/platform/phone/foreground";
import type { PhonePermissions } from "@/src/platform/phone/permissions";
import type { RadioControls, TextStore } from "@/src/platform/types";
import type { Conditions } from "@/src/transport/bluetooth/types";
import type { RadioLimit } from "@/src/transport/types";
import { isSaving, onBatteryChange } from "./battery";

const log = logFor("radio");
const PAUSED = "radio.paused";
const ASK_TO_TURN_ON = "android.bluetooth.adapter.action.REQUEST_ENABLE";

async function androidLimits(serviceRefused: boolean): Promise<RadioLimit[]> {
	const limits: RadioLimit[] = [];
	if (isAndroidBefore(ANDROID_12) && !(await hasServicesEnabledAsync()))
		limits.push("locationOff");
	if (nearbyRadio.isBackgroundRestricted()) limits.push("batteryRestricted");
	if (serviceRefused) limits.push("foregroundOnly");
	return limits;
}

export function watchRadioConditions(
	permissions: PhonePermissions,
	settings: TextStore,
	serviceRefused: Watchable<boolean>,
): { conditions: Watchable<Conditions | null>; controls: RadioControls } {
	const conditions = createWritable<Conditions | null>(null);
	const android = Platform.OS === "android";
	const inTurn = createTurns(permissions.loaded);

	async function read(): Promise<void> {
		const paused = (await settings.get(PAUSED)) !== null;
		const limits = android ? await androidLimits(serviceRefused.get()) : [];
		const saving = await isSaving();
		const permission = permissions.status.get().bluetooth;
		conditions.set({ permission, paused, saving, limits });
	}

	function refresh(): Promise<unknown> {
		return inTurn(read).catch((error) => log.failure("conditions", error));
	}

	permissions.status.watch(refresh);
	serviceRefused.watch(refresh);
	onBatteryChange(refresh);
	onReturn(refresh);
	void refresh();

	return {
		conditions,
		controls: {
			async setPaused(paused) {
				await (paused ? settings.set(PAUSED, "yes") : settings.remove(PAUSED));
				await refresh();
			},
			async openSwitch(name) {
				// iOS lets an app open only its own page of the settings.
				if (!android || name === "battery") return permissions.openSettings();
				await startActivityAsync(
					{
						bluetooth: ASK_TO_TURN_ON,
						location: ActivityAction.LOCATION_SOURCE_SETTINGS,
					}[name],
				);
			},
		},
	};
}
