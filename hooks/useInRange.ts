import { useSyncExternalStore } from "react";
import { usePhone } from "./usePhone";

/** Whether a contact's phone is linked straight to this one. */
export function useInRange(contactId: string): boolean {
	const { nearby } = usePhone();
	return useSyncExternalStore(nearby.watch, () =>
		nearby.get().some((other) => other.contactId === contactId),
	);
}
