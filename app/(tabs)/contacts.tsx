import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { RadioBanner } from "@/components/radio-banner";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export default function ContactsTab(): ReactElement {
	return (
		<Screen tab title="Contacts" pinned={<RadioBanner />}>
			<EmptyState icon={UsersRound} title="No contacts yet" />
		</Screen>
	);
}
