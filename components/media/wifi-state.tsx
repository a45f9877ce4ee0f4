import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { KeepAwake } from "@/components/keep-awake";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useInRange } from "@/hooks/useInRange";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { chooseWifi } from "@/src/actions/wifi";
import { getWifiChoice } from "@/src/stores/wifi";
import { usePalette } from "@/theme";
import type { AttachmentProps } from "./attachment-content";
import { type WifiAction, wifiWords } from "./wifi-words";

/** What an unfinished large file is doing or waiting for, with buttons for what to do next. */
export function WifiState({
	attachment,
	ink,
}: AttachmentProps): ReactElement | null {
	const { id, mine, conversationId } = attachment;
	const { wifiStates, platform } = usePhone();
	const states = useWatch(wifiStates);
	const choice = useQuery(getWifiChoice, id);
	const inRange = useInRange(conversationId);
	const choose = useAction(chooseWifi).run;
	const outline = { borderWidth: 1, borderColor: usePalette()[ink] };
	if (!choice) return null;

	const {
		text,
		actions = [],
		moving,
	} = wifiWords(attachment, choice, states, inRange);
	const buttons: Record<WifiAction, { label: string; onPress(): unknown }> = {
		approve: { label: t`Use Wi-Fi`, onPress: () => choose(id, true) },
		resume: { label: t`Resume`, onPress: () => choose(id, true) },
		retry: { label: t`Try again`, onPress: () => choose(id, true) },
		decline: { label: t`Not now`, onPress: () => choose(id, false) },
		pause: { label: t`Pause`, onPress: () => choose(id, false) },
		settings: {
			label: t`Open settings`,
			onPress: () => platform.permissions.openSettings(),
		},
	};
	return (
		<Column gap="sm">
			{moving && <KeepAwake />}
			<Text variant="detail" ink={ink} aria-live="polite">
				{text}
			</Text>
			{actions.length > 0 && (
				<Row wrap>
					{actions.map((action, index) => (
						<Button
							key={action}
							compact
							variant={mine ? "primary" : "plain"}
							style={index === 0 && outline}
							{...buttons[action]}
						/>
					))}
				</Row>
			)}
		</Column>
	);
}
