import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { nearbyRadio } from "@/modules/nearby-radio";
import { clearLent, lentFile } from "./phone/lent";
import type { NoAppFile } from "./types";

const FOLDER = "app";
const APK_TYPE = "application/vnd.android.package-archive";

export function whyNoAppFile(): NoAppFile | null {
	if (Platform.OS === "ios") return "iphone";
	if (nearbyRadio.isSplitInstall()) return "split";
	// Its file holds no JavaScript, which comes from the developer's computer.
	return __DEV__ ? "development" : null;
}

/** Hands the installed APK to the share sheet. It holds nothing of the user's. */
export async function shareAppFile(): Promise<void> {
	const { uri } = lentFile(FOLDER, "NearbyChat.apk");
	try {
		await nearbyRadio.copyApk(uri);
	} catch (error) {
		// Half a copy would keep a full phone full.
		clearLent(FOLDER);
		throw error;
	}
	await shareAsync(uri, { mimeType: APK_TYPE });
}
