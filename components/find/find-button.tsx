import { t } from "@lingui/core/macro";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { IconButton } from "@/components/ui/button";
import type { Person } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";
import { useOpenFind } from "./useOpenFind";

/** Starts a search in one tap, from a header or a row. */
export function FindButton({
	person,
}: {
	person: Pick<Person, "id" | "name">;
}): ReactElement {
	return (
		<IconButton
			icon={UserRoundSearch}
			label={t`Find ${{ name: isolated(person.name) }}`}
			variant="secondary"
			onPress={useOpenFind(person.id)}
		/>
	);
}
