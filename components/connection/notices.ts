import { t } from "@lingui/core/macro";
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

const NOTICES: Record<Cause, () => RadioNotice> = {
	off: () => ({
		icon: BluetoothOff,
		text: t`Bluetooth off`,
		advice: t`Messages wait until you turn it on in the phone's settings. It can stay on in flight mode.`,
		fix: { remedy: "bluetooth", label: t`Turn on` },
	}),
	unasked: () => ({
		icon: BluetoothOff,
		text: t`Allow Bluetooth to reach people`,
		advice: t`Without it, no message can come or go.`,
		fix: { remedy: "ask", label: t`Allow`, saidInText: true },
	}),
	denied: () => ({
		icon: BluetoothOff,
		text: t`Permission denied — open settings`,
		advice: t`Allow Bluetooth there. Android calls it Nearby devices, or on older phones Location.`,
		fix: { remedy: "settings", label: t`Open settings`, saidInText: true },
	}),
	unsupported: () => ({
		icon: BluetoothOff,
		text: t`This phone has no Bluetooth LE`,
		advice: t`It cannot reach other phones, so no message can come or go.`,
	}),
	paused: () => ({
		icon: Pause,
		text: t`Paused; messages will wait`,
		advice: t`Nobody can reach you or find you until you resume.`,
		fix: {
			remedy: "resume",
			label: t({ message: "Resume", comment: "Verb: end a pause" }),
		},
	}),
	locationOff: () => ({
		icon: MapPinOff,
		text: t`Location is off, so this phone can't look for others`,
		advice: t`Android 11 and older need it on for any Bluetooth search. The app does not read your position for this.`,
		fix: { remedy: "location", label: t`Turn on` },
	}),
	cannotAdvertise: () => ({
		icon: EyeOff,
		text: t`Other phones can't see this one`,
		advice: t`It still links to the phones that it sees. Turning Bluetooth off and on may help, though some phones can never be seen.`,
		minor: true,
	}),
	batteryRestricted: () => ({
		icon: BatteryWarning,
		text: t`This phone may stop the app in your pocket`,
		advice: t`In the app's settings, open Battery and allow use in the background. Battery Saver can stay on.`,
		fix: { remedy: "battery", label: t`Open settings` },
		minor: true,
	}),
	foregroundOnly: () => ({
		icon: Smartphone,
		text: t`This phone looks for others only while the app is open`,
		advice: t`Keep the app on screen while you wait for someone, or ask them to open theirs.`,
		minor: true,
	}),
};

/** A notice for each problem that stops or limits Bluetooth. */
export function noticesFor({ bluetooth, limits }: RadioState): RadioNotice[] {
	if (bluetooth === "starting") return [];
	return (bluetooth === "on" ? limits : [bluetooth]).map((cause) =>
		NOTICES[cause](),
	);
}
