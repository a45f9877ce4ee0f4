import { getIdentity, updateIdentity } from "@/src/stores/identity";
import type { Core } from "./core";
import { meOn } from "./identity";

/** Updates the user's age at start and whenever the app comes to the foreground, as it may run for weeks. */
export function keepAgeCurrent({ platform, storage, me, onStop }: Core): void {
	function recheck(): void {
		storage.background("age", async (tx) => {
			const identity = await getIdentity(tx);
			if (!identity) return;
			const current = meOn(platform.clock.today(), identity);
			if (current.age > identity.highestAge)
				await updateIdentity(tx, identity.id, { highestAge: current.age });
			const { age, dateLooksWrong } = me.get();
			if (current.age !== age || current.dateLooksWrong !== dateLooksWrong)
				tx.afterCommit(() => me.set(current));
		});
	}

	recheck();
	onStop(platform.foreground.watch((visible) => visible && recheck()));
}
