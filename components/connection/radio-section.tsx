import { t } from "@lingui/core/macro";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import Pause from "lucide-react-native/icons/pause";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useRadioRemedy } from "@/hooks/useRadioRemedy";
import { useTask } from "@/hooks/useTask";
import { useWatch } from "@/hooks/useWatch";
import type { RadioState } from "@/src/transport/types";
import { noticesFor, type RadioNotice } from "./notices";

const STATE_LABELS: Record<RadioState["bluetooth"], () => string> = {
	starting: () => t({ message: "Starting", context: "Bluetooth state" }),
	on: () => t({ message: "On", context: "Bluetooth state" }),
	off: () => t({ message: "Off", context: "Bluetooth state" }),
	unasked: () => t({ message: "Not allowed", context: "Bluetooth state" }),
	denied: () => t({ message: "Not allowed", context: "Bluetooth state" }),
	unsupported: () => t({ message: "Missing", context: "Bluetooth state" }),
	paused: () => t({ message: "Paused", context: "Bluetooth state" }),
};

export function RadioSection(): ReactElement {
	const { radio, platform } = usePhone();
	const state = useWatch(radio);
	const pause = useTask(async (paused: boolean) =>
		platform.radioControls?.setPaused(paused),
	);
	const pausable = ["on", "off", "paused"].includes(state.bluetooth);
	return (
		<>
			<Section>
				<ListRow
					icon={Bluetooth}
					title={t`Bluetooth`}
					detail={STATE_LABELS[state.bluetooth]()}
				/>
				{platform.radioControls && pausable && (
					<SwitchRow
						icon={Pause}
						title={t({ message: "Pause", comment: "Verb" })}
						detail={t`Saves battery. Nothing is sent, received or carried.`}
						value={state.bluetooth === "paused"}
						onChange={pause.run}
					/>
				)}
			</Section>
			{noticesFor(state).map((notice) => (
				<NoticeCard key={notice.text} {...notice} />
			))}
		</>
	);
}

function NoticeCard({ icon, text, advice, fix }: RadioNotice): ReactElement {
	const apply = useRadioRemedy();
	return (
		<Card tone="caution">
			<Row>
				<Icon icon={icon} ink="caution" />
				<Column grow>
					<Text variant="strong" ink="caution">
						{text}
					</Text>
				</Column>
			</Row>
			<Text variant="detail">{advice}</Text>
			{fix && (
				<Row>
					<Button compact label={fix.label} onPress={() => apply(fix.remedy)} />
				</Row>
			)}
		</Card>
	);
}
