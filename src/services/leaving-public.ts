import { SECOND } from "@/src/lib/durations";
import { hasUntakenPublic } from "@/src/stores/mesh/outbox";
import type { Core } from "./core";
import { withdrawOwnPosts } from "./own-posts";
import { narrowSos } from "./sos/own";

const HAND_OVER_TIME = 5 * SECOND;
const CHECK_EVERY = SECOND / 10;

/** Call before erasing the phone. It withdraws the user's posts and public SOS, and waits briefly for a neighbour to take the news. */
export async function withdrawAllPublic(core: Core): Promise<void> {
	const { storage, platform, mesh } = core;
	await storage.transact(async (tx) => {
		await narrowSos(core, tx);
		await withdrawOwnPosts(core, tx);
	});
	for (let waited = 0; waited < HAND_OVER_TIME; waited += CHECK_EVERY) {
		if (mesh.neighbours.get().length === 0) return;
		if (!(await storage.transact(hasUntakenPublic))) return;
		await new Promise<void>((resolve) =>
			platform.clock.after(CHECK_EVERY, resolve),
		);
	}
}
