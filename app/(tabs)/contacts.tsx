import { router } from "expo-router";
import QrCode from "lucide-react-native/icons/qr-code";
import type { ReactElement } from "react";
import { useState } from "react";
import { ContactList } from "@/components/contacts/contact-list";
import { RadioBanner } from "@/components/radio-banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { SearchPill } from "@/components/ui/search-pill";
import { useFocusedQuery } from "@/hooks/useFocusedQuery";
import { searchContacts } from "@/src/stores/contacts";

const PAGE = 30;

export default function ContactsTab(): ReactElement {
	const [typed, setTyped] = useState("");
	const [limit, setLimit] = useState(PAGE);
	const contacts = useFocusedQuery(searchContacts, typed, limit);
	const anyone = useFocusedQuery(searchContacts, "", 1)?.length;
	return (
		<Screen
			tab
			title="Contacts"
			scroll={false}
			pinned={
				<>
					<RadioBanner />
					{anyone ? (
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
					icon={QrCode}
					onPress={() => router.push("/add-in-person")}
				/>
			}
		>
			{contacts && anyone !== undefined && (
				<ContactList
					found={contacts}
					searchable={anyone > 0}
					onEndReached={() =>
						contacts.length === limit && setLimit(limit + PAGE)
					}
				/>
			)}
		</Screen>
	);
}
