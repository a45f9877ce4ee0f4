import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import RadioTower from "lucide-react-native/icons/radio-tower";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";

/** Says why nothing can be sent just now, and nothing when it can. */
export function RadioBanner(): ReactElement | null {
	const phone = usePhone();
	const { bluetooth } = useWatch(phone.transport.state());
	const alone = useWatch(phone.nearby).length === 0;
	const permission = usePermission("bluetooth");
	const trouble = { tone: "caution", icon: BluetoothOff } as const;

	switch (bluetooth) {
		case "off":
			return <NoticeStrip {...trouble} text="Bluetooth off" />;
		case "denied":
			return (
				<NoticeStrip
					{...trouble}
					text="Permission denied — open settings"
					onPress={permission.openSettings}
				/>
			);
		case "unasked":
			return (
				<NoticeStrip
					{...trouble}
					text="Allow Bluetooth to reach people"
					onPress={permission.ask}
				/>
			);
		case "unsupported":
			return <NoticeStrip {...trouble} text="This phone has no Bluetooth LE" />;
		case "paused":
			return <NoticeStrip {...trouble} text="Paused; messages will wait" />;
		case "on":
			return alone ? (
				<NoticeStrip
					icon={RadioTower}
					text="No one in range; messages will wait"
				/>
			) : null;
		case "starting":
			return null;
	}
}
