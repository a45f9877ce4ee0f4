import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import { type ReactElement, useState } from "react";
import {
	ContactList,
	useHasContacts,
} from "@/components/contacts/contact-list";
import { RadioBanner } from "@/components/radio-banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { SearchPill } from "@/components/ui/search-pill";

export default function ContactsTab(): ReactElement {
	const [typed, setTyped] = useState("");
	const anyone = useHasContacts();
	return (
		<Screen
			tab
			title={t`Contacts`}
			scroll={false}
			pinned={
				<>
					<RadioBanner />
					{anyone ? (
						<SearchPill
							label={t`Search contacts`}
							value={typed}
							onChangeText={setTyped}
						/>
					) : null}
				</>
			}
			footer={
				<Button
					label={t`Add in person`}
					icon={QrCode}
					onPress={() => router.push("/add-in-person")}
				/>
			}
		>
			<ContactList typed={typed} />
		</Screen>
	);
}
