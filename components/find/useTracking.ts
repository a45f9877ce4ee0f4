import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { JUST_STARTED, type Tracking } from "@/src/api/find";

export function useTracking(contactId: string): Tracking {
	return useWatch(usePhone().tracking).get(contactId) ?? JUST_STARTED;
}
