import { t } from "@lingui/core/macro";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { setFindAllowed } from "@/src/actions/contacts";
import { stopSeeker } from "@/src/actions/find";
import type { Person } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";

/** Stops a search at once, and then offers to turn Find off for that person. */
export function useStopSeeker(): (seeker: Person) => Promise<void> {
	const stop = useAction(stopSeeker);
	const allow = useAction(setFindAllowed);
	return async ({ id, name }) => {
		if (!(await stop.run(id)).ok) return;
		const turnOff = await askToConfirm({
			title: t`You stopped the search`,
			message: t`${{ name: isolated(name) }} can start another unless you turn Find off for them.`,
			action: t`Turn Find off`,
			cancel: t`Keep Find on`,
			danger: true,
		});
		if (turnOff) await allow.run(id, false);
	};
}
