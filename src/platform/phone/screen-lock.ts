import {
	authenticateAsync,
	cancelAuthenticate,
	getEnrolledLevelAsync,
	SecurityLevel,
} from "expo-local-authentication";
import { Platform } from "react-native";
import { nearbyRadio } from "@/modules/nearby-radio";
import { logFor } from "@/src/lib/logger";
import type { ScreenLock } from "@/src/platform/types";

export const screenLock: ScreenLock = {
	async checkOwner(promptMessage) {
		try {
			// `isEnrolledAsync` would leave out a phone that has only a PIN.
			if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE)
				return "noPasscode";
			// Android never answers a prompt whose activity has gone, and the library refuses new ones until it is cancelled.
			if (Platform.OS === "android") await cancelAuthenticate();
			const { success } = await authenticateAsync({ promptMessage });
			return success ? "passed" : "failed";
		} catch (error) {
			logFor("lock").failure("prompt", error);
			return "failed";
		}
	},
	hideInSwitcher(hidden) {
		// An iPhone takes its picture late enough to get the app's own cover.
		if (Platform.OS === "android") nearbyRadio.hideInSwitcher(hidden);
	},
};
