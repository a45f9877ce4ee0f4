import { t } from "@lingui/core/macro";
import CircleCheck from "lucide-react-native/icons/circle-check";
import EyeOff from "lucide-react-native/icons/eye-off";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useTimeSince } from "@/hooks/useLifetime";
import { POINT_OLD_AFTER } from "@/src/rules/guidance";
import { isEmergency, type SosStatus } from "@/src/rules/sos";
import { formatAgo } from "@/src/text/format";
import { sosHeading, sosStatusText } from "@/src/text/help";

export function toneOf(status: SosStatus): "danger" | "verified" | undefined {
	if (isEmergency(status)) return "danger";
	return status === "safe" ? "verified" : undefined;
}

export function StatusLine({ status }: { status: SosStatus }): ReactElement {
	const ink = toneOf(status) ?? "text";
	return (
		<Row>
			<Icon
				icon={{ danger: Siren, verified: CircleCheck, text: EyeOff }[ink]}
				ink={ink}
			/>
			<Column grow>
				<Text variant="strong" ink={ink}>
					{isEmergency(status) ? sosHeading(status) : sosStatusText(status)}
				</Text>
			</Column>
		</Row>
	);
}

export function PositionAge({ takenAt }: { takenAt: number }): ReactElement {
	const age = useTimeSince(takenAt);
	return (
		<Text variant="detail" ink={age < POINT_OLD_AFTER ? "text" : "caution"}>
			{t`Position taken ${{ ago: formatAgo(age) }}.`}
		</Text>
	);
}

export function NoEmergencyService(): ReactElement {
	return (
		<Text variant="detail" ink="muted">
			{t`This is not an emergency service, and an SOS may reach nobody. Call your emergency number if you can.`}
		</Text>
	);
}
