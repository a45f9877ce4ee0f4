import { router } from "expo-router";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import type { ReactElement } from "react";
import { useState } from "react";
import { ContactList } from "@/components/contacts/contact-list";
import { RadioBanner } from "@/components/radio-banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { SearchPill } from "@/components/ui/search-pill";
import { useQuery } from "@/hooks/useQuery";
import { listContacts } from "@/src/stores/contacts";

export default function ContactsTab(): ReactElement {
	const contacts = useQuery(listContacts);
	const [typed, setTyped] = useState("");
	return (
		<Screen
			tab
			title="Contacts"
			scroll={false}
			pinned={
				<>
					<RadioBanner />
					{contacts?.length ? (
						<SearchPill
							label="Search contacts"
							value={typed}
							onChangeText={setTyped}
						/>
					) : null}
				</>
			}
			footer={
				<Button
					label="Add in person"
					icon={UserRoundPlus}
					onPress={() => router.push("/add-in-person")}
				/>
			}
		>
			{contacts && <ContactList contacts={contacts} typed={typed} />}
		</Screen>
	);
}
