import { useSyncExternalStore } from "react";
import { phoneOfContact } from "@/src/api/people";
import { type Contact, listContactsAmong } from "@/src/stores/contacts";
import { usePhone } from "./usePhone";
import { useSteadyQuery } from "./useQuery";
import { useWatch } from "./useWatch";

export function useContactsInRange(): Contact[] | undefined {
	const ids = useWatch(usePhone().nearby).flatMap(
		({ contactId }) => contactId ?? [],
	);
	return useSteadyQuery(listContactsAmong, ids.join(" "));
}

/** Whether a contact's phone is linked straight to this one. */
export function useInRange(contactId: string): boolean {
	const { nearby } = usePhone();
	return useSyncExternalStore(nearby.watch, () =>
		Boolean(phoneOfContact(nearby.get(), contactId)),
	);
}
