import type { LucideIcon } from "lucide-react-native";
import BatteryWarning from "lucide-react-native/icons/battery-warning";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import EyeOff from "lucide-react-native/icons/eye-off";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import Pause from "lucide-react-native/icons/pause";
import Smartphone from "lucide-react-native/icons/smartphone";
import type { Remedy } from "@/hooks/useRadioRemedy";
import type { RadioLimit, RadioState } from "@/src/transport/types";

export interface RadioNotice {
	icon: LucideIcon;
	/** One line, for the banner. */
	text: string;
	advice: string;
	fix?: { remedy: Remedy; label: string; saidInText?: boolean };
	/** Left off the banner while someone is in range. */
	minor?: boolean;
}

type Cause = Exclude<RadioState["bluetooth"], "on" | "starting"> | RadioLimit;

const NOTICES: Record<Cause, RadioNotice> = {
	off: {
		icon: BluetoothOff,
		text: "Bluetooth off",
		advice:
			"Messages wait until you turn it on in the phone's settings. It can stay on in flight mode.",
		fix: { remedy: "bluetooth", label: "Turn on" },
	},
	unasked: {
		icon: BluetoothOff,
		text: "Allow Bluetooth to reach people",
		advice: "Without it, no message can come or go.",
		fix: { remedy: "ask", label: "Allow", saidInText: true },
	},
	denied: {
		icon: BluetoothOff,
		text: "Permission denied — open settings",
		advice:
			"Allow Bluetooth there. Android calls it Nearby devices, or on older phones Location.",
		fix: { remedy: "settings", label: "Open settings", saidInText: true },
	},
	unsupported: {
		icon: BluetoothOff,
		text: "This phone has no Bluetooth LE",
		advice: "It cannot reach other phones, so no message can come or go.",
	},
	paused: {
		icon: Pause,
		text: "Paused; messages will wait",
		advice: "Nobody can reach you or find you until you resume.",
		fix: { remedy: "resume", label: "Resume" },
	},
	locationOff: {
		icon: MapPinOff,
		text: "Location is off, so this phone can't look for others",
		advice:
			"Android 11 and older need it on for any Bluetooth search. The app does not read your position for this.",
		fix: { remedy: "location", label: "Turn on" },
	},
	cannotAdvertise: {
		icon: EyeOff,
		text: "Other phones can't see this one",
		advice:
			"It still links to the phones that it sees. Turning Bluetooth off and on may help, though some phones can never be seen.",
		minor: true,
	},
	batteryRestricted: {
		icon: BatteryWarning,
		text: "Battery saving may hold up messages",
		advice:
			"The phone may stop the app in your pocket. Turn Battery Saver off, and let the app use the battery in the background.",
		fix: { remedy: "battery", label: "Open settings" },
		minor: true,
	},
	foregroundOnly: {
		icon: Smartphone,
		text: "This phone looks for others only while the app is open",
		advice:
			"Keep the app on screen while you wait for someone, or ask them to open theirs.",
		minor: true,
	},
};

/** What stands in the radio's way. */
export function noticesFor({ bluetooth, limits }: RadioState): RadioNotice[] {
	if (bluetooth === "starting") return [];
	return (bluetooth === "on" ? limits : [bluetooth]).map(
		(cause) => NOTICES[cause],
	);
}
