import type { Core } from "@/src/services/core";
import { onProgress } from "@/src/services/sending";
import { getContact } from "@/src/stores/contacts";
import {
	forgetUnsentFindAsk,
	getFindAsk,
	setFindAsk,
} from "@/src/stores/find-asks";

export const FIND_ASK_TOPIC = "find ask";

export function maintainFindAsks(core: Core): void {
	// Once Find has been allowed, the contact can never ask for it again, however it is later withdrawn.
	core.hooks.trustChanged.add(async (tx, id) => {
		if ((await getContact(tx, id))?.findAllowed)
			await setFindAsk(tx, id, "them", "closed");
	});
	core.hooks.recognitionEnded.add(async (tx, id) => {
		for (const asker of ["me", "them"] as const)
			if ((await getFindAsk(tx, id, asker)) === "waiting")
				await setFindAsk(tx, id, asker, "closed");
	});
	// An ask that never arrived does not use up the user's one turn.
	onProgress(core, FIND_ASK_TOPIC, async (tx, id, progress) => {
		if (progress === "expired") await forgetUnsentFindAsk(tx, id);
		if (
			progress === "delivered" &&
			(await getFindAsk(tx, id, "me")) !== "closed"
		)
			await setFindAsk(tx, id, "me", "waiting");
	});
}
