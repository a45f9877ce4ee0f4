import { t } from "@lingui/core/macro";
import FileDown from "lucide-react-native/icons/file-down";
import Share2 from "lucide-react-native/icons/share-2";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { ListRow } from "@/components/ui/list-row";
import { Screen } from "@/components/ui/screen";
import { Section } from "@/components/ui/section";
import { Submit } from "@/components/ui/submit";
import { Text } from "@/components/ui/text";
import { useTask } from "@/hooks/useTask";
import { shareAppFile, whyNoAppFile } from "@/src/platform/app-file";
import type { NoAppFile } from "@/src/platform/types";

const REASONS: Record<NoAppFile, () => string> = {
	iphone: () =>
		t`An iPhone can't send or receive an app. Someone who has it on Android can pass it to other Android phones.`,
	split: () =>
		t`A store installed it in several pieces, which can't be sent as one file. Ask someone who installed it from a file.`,
	development: () =>
		t`This is a development build, which works only beside its developer's computer. Pass on a release build instead.`,
	browser: () =>
		t`This demo runs in a browser. On an Android phone, this page sends the app to another Android phone, with no internet.`,
};

export function PassOn(): ReactElement {
	const reason = whyNoAppFile();
	const share = useTask(shareAppFile, { inline: true });
	if (reason)
		return (
			<Screen title={t`Pass the app on`}>
				<EmptyState
					icon={Share2}
					title={t`This phone can't pass the app on`}
					detail={REASONS[reason]()}
				/>
			</Screen>
		);
	return (
		<Screen
			title={t`Pass the app on`}
			footer={
				<Submit
					label={t`Send the app`}
					busy={share.busy}
					problem={share.problem}
					onPress={share.run}
				/>
			}
		>
			<Text>
				{t`Give Nearby Chat to another Android phone, with no internet. Your chats and contacts are not sent.`}
			</Text>
			<Section>
				<ListRow
					icon={Share2}
					title={t`Tap Send the app, and choose Quick Share or another way to reach their phone.`}
				/>
				<ListRow icon={FileDown} title={t`They accept the file and open it.`} />
				<ListRow
					icon={ShieldCheck}
					title={t`If their phone asks, they allow installing from this source. Then they tap Install.`}
				/>
			</Section>
		</Screen>
	);
}
