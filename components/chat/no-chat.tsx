import { t } from "@lingui/core/macro";
import MessageCircleOff from "lucide-react-native/icons/message-circle-off";
import type { ReactElement } from "react";
import { StartButtons } from "@/components/people/start-buttons";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

/** Shown when an old notification or a link names a chat that does not exist. */
export function NoChat({ loading }: { loading: boolean }): ReactElement {
	if (loading) return <Screen title={null} scroll={false} />;
	return (
		<Screen title={t({ message: "Chat", comment: "Noun" })}>
			<EmptyState
				icon={MessageCircleOff}
				title={t`There is no chat here`}
				detail={t`A private chat starts only after both people agree to it.`}
			>
				<StartButtons />
			</EmptyState>
		</Screen>
	);
}
