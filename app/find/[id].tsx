import { t } from "@lingui/core/macro";
import { useFocusEffect, useLocalSearchParams } from "expo-router";
import { type ReactElement, useCallback } from "react";
import { IdleSearch } from "@/components/find/idle-search";
import { RunningSearch } from "@/components/find/running-search";
import { MissingPerson } from "@/components/people/missing-person";
import { Screen } from "@/components/ui/screen";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { lookAtSearch } from "@/src/actions/find";
import { getContact } from "@/src/stores/contacts";
import { getSearch } from "@/src/stores/find";
import { getLastPointId } from "@/src/stores/points";

/** Opening this route starts no search, so neither a link nor a reload can alert anyone. */
export default function FindRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const contact = useQuery(getContact, id);
	const search = useQuery(getSearch, id);
	const pointId = useQuery(getLastPointId, id);
	const { call } = usePhone();
	useFocusEffect(useCallback(() => call(lookAtSearch, id), [call, id]));
	if (contact === null)
		return (
			<MissingPerson
				title={t({
					message: "Find",
					comment: "The feature that finds a contact by signal",
				})}
			/>
		);
	if (!contact || search === undefined || pointId === undefined)
		return <Screen title={t`Find`} />;
	return search && !search.outcome ? (
		<RunningSearch search={search} pointId={pointId} />
	) : (
		<IdleSearch contact={contact} search={search} pointId={pointId} />
	);
}
