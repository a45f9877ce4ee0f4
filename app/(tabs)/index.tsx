import { t } from "@lingui/core/macro";
import { type ReactElement, useDeferredValue, useState } from "react";
import { ConversationList } from "@/components/chats/conversation-list";
import { NewChatButton } from "@/components/chats/new-chat-button";
import { SearchResults } from "@/components/chats/search-results";
import { FindChanges } from "@/components/find/find-changes";
import { UnfindableWarning } from "@/components/find/unfindable-warning";
import {
	MomentsButton,
	NewMomentsStrip,
} from "@/components/moments/moments-entry";
import { RadioBanner } from "@/components/radio-banner";
import { OwnSosStrip } from "@/components/sos/own-sos-strip";
import { Screen } from "@/components/ui/screen";
import { SearchPill } from "@/components/ui/search-pill";

export default function ChatsTab(): ReactElement {
	const [typed, setTyped] = useState("");
	const query = useDeferredValue(typed.trim());
	return (
		<Screen
			tab
			title={t`Chats`}
			actions={
				<>
					<MomentsButton />
					<NewChatButton />
				</>
			}
			glow={0.3}
			scroll={false}
			pinned={
				<>
					<SearchPill
						label={t`Search chats`}
						value={typed}
						onChangeText={setTyped}
					/>
					<OwnSosStrip />
					<RadioBanner />
					<UnfindableWarning />
					<FindChanges />
					<NewMomentsStrip />
				</>
			}
		>
			{query ? <SearchResults typed={query} /> : <ConversationList />}
		</Screen>
	);
}
