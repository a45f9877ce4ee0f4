import { plural, t } from "@lingui/core/macro";
import { type ReactElement, useDeferredValue, useState } from "react";
import { Avatar } from "@/components/ui/avatar";
import { CheckRow } from "@/components/ui/choice";
import { Column } from "@/components/ui/layout";
import { SearchPill } from "@/components/ui/search-pill";
import { Section, SectionLabel, SectionNote } from "@/components/ui/section";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { recognises } from "@/src/api/people";
import { withName } from "@/src/rules/search";
import { listContacts } from "@/src/stores/contacts";
import { STANDINGS } from "./standing";

const SEARCH_ABOVE = 8;
const SCREENFUL = 10;
const MAX_SHOWN = 50;

interface ContactPickerProps {
	label: string;
	chosen: readonly string[];
	onChange(chosen: readonly string[]): void;
	/** Contacts not to offer. */
	except?: readonly string[];
}

/** Picks several of the contacts who can be written to now. */
export function ContactPicker({
	label,
	chosen,
	onChange,
	except = [],
}: ContactPickerProps): ReactElement | null {
	const phone = usePhone();
	const contacts = useQuery(listContacts);
	const [typed, setTyped] = useState("");
	// The first frame draws one screenful, and the other rows follow.
	const shown = useDeferredValue(contacts ? MAX_SHOWN : SCREENFUL);
	if (!contacts) return null;
	// A ticked contact stays listed even if their chat ends, so that they can be unticked.
	const offered = contacts.filter(
		(contact) =>
			!except.includes(contact.id) &&
			(chosen.includes(contact.id) || phone.call(recognises, contact)),
	);
	const found = withName(offered, typed);
	const listed = found.filter(
		({ id }, at) => at < shown || chosen.includes(id),
	);
	return (
		<Column gap="sm">
			<SectionLabel>
				{chosen.length > 0
					? plural({ count: chosen.length }, { other: `${label} · # chosen` })
					: label}
			</SectionLabel>
			{offered.length > SEARCH_ABOVE && (
				<SearchPill
					label={t`Search contacts`}
					value={typed}
					onChangeText={setTyped}
				/>
			)}
			{found.length === 0 ? (
				<SectionNote>
					{offered.length > 0
						? t`No contact has that name.`
						: t`There is nobody to choose. Add a contact first.`}
				</SectionNote>
			) : (
				<Section
					note={
						found.length > MAX_SHOWN ? t`Search to find the others.` : undefined
					}
				>
					{listed.map(({ id, name, avatar, verified }) => (
						<CheckRow
							key={id}
							title={name}
							detail={STANDINGS[verified ? "verified" : "window"]().label}
							leading={<Avatar avatar={avatar} size={36} />}
							checked={chosen.includes(id)}
							onChange={(checked) =>
								onChange(
									checked
										? [...chosen, id]
										: chosen.filter((other) => other !== id),
								)
							}
						/>
					))}
				</Section>
			)}
		</Column>
	);
}
