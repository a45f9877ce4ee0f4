import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { RadioBanner } from "@/components/radio-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export default function ChatsTab(): ReactElement {
	return (
		<Screen tab title="Chats" glow={0.3} pinned={<RadioBanner />}>
			<EmptyState
				icon={MessageCircle}
				title="No conversations yet — wave or add a contact."
			/>
		</Screen>
	);
}
