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
import { type WayOn, wifiWords } from "./wifi-words";

/** What an unfinished large file is doing or waiting for, and the way on. */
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
		ways = [],
		moving,
	} = wifiWords(attachment, choice, states, inRange);
	const presses: Record<WayOn, () => unknown> = {
		"Use Wi-Fi": () => choose(id, true),
		"Try again": () => choose(id, true),
		"Not now": () => choose(id, false),
		Pause: () => choose(id, false),
		"Open settings": () => platform.permissions.openSettings(),
	};
	return (
		<Column gap="sm">
			{moving && <KeepAwake />}
			<Text variant="detail" ink={ink} aria-live="polite">
				{text}
			</Text>
			{ways.length > 0 && (
				<Row wrap>
					{ways.map((way, index) => (
						<Button
							key={way}
							compact
							label={way}
							variant={mine ? "primary" : "plain"}
							style={index === 0 && outline}
							onPress={presses[way]}
						/>
					))}
				</Row>
			)}
		</Column>
	);
}
