import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { RadioBanner } from "@/components/radio-banner";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";

export function BluetoothNeeded(): ReactElement | null {
	const { bluetooth } = useWatch(usePhone().radio);
	if (bluetooth === "on" || bluetooth === "starting") return null;
	return (
		<>
			<RadioBanner />
			<Text variant="caption" ink="caution" centered>
				{t`Both phones need Bluetooth to add each other.`}
			</Text>
		</>
	);
}
