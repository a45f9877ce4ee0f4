import { createJob } from "@/src/lib/scheduler";
import { passOffAsCarried } from "@/src/stores/mesh/relay-packets";
import type { Context } from "../context";

/**
 * Only a packet's author offers it with no hops, which would name that phone across rotations.
 * Hiding this costs the packet one of its eight hops, so only unlisted phones do.
 */
export function hideAuthorship(context: Context): void {
	const { card, rotation, scope, storage } = context;
	const hide = createJob(context, "hiding authorship", async () => {
		if (card.get() === null)
			await storage.transact((tx) =>
				passOffAsCarried(tx, rotation.period().startedAt),
			);
		return null;
	});
	for (const changing of [card, rotation.discoveryId])
		scope.onClose(changing.watch(() => hide()));
	hide();
}
