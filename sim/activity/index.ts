import type { Handset } from "@/sim/world";
import { DiskFull, Killed } from "@/src/platform/node/machine";
import { Refusal } from "@/src/text/refusal";
import { CHATTING } from "./chatting";
import { MEETING } from "./meeting";
import { SHARING } from "./sharing";
import { TOGETHER } from "./together";
import type { Turn } from "./turn";

const DEEDS = Object.entries({
	...CHATTING,
	...MEETING,
	...SHARING,
	...TOGETHER,
});
const BY_WEIGHT = DEEDS.flatMap(([name, [weight, act]]) =>
	Array.from({ length: weight }, () => ({ name, act })),
);

/** People using every feature at random, through the actions that the screens call. */
interface Activity {
	/** Rejects on any error but a refusal, a kill or a full disk. */
	takeTurn(actor: Handset, spared?: Turn["spared"]): Promise<void>;
	/** How often each deed has run to its end. */
	done: Record<string, number>;
}

class NothingToPick extends Error {}

export function createActivity(
	setting: Pick<Turn, "world" | "random" | "everyone">,
): Activity {
	const done = Object.fromEntries(DEEDS.map(([name]) => [name, 0]));
	let turns = 0;

	function oneOf<Item>(items: readonly Item[]): Item {
		if (items.length === 0) throw new NothingToPick();
		return setting.random.pick(items);
	}

	return {
		done,
		async takeTurn(actor, spared = []) {
			const { name, act } = oneOf(BY_WEIGHT);
			const { phone, device } = actor;
			device.fix.set({ lat: 48.85, lon: 2.35, accuracy: 8 });
			try {
				await act({
					...setting,
					actor,
					spared,
					phone,
					oneOf,
					words: `Words ${turns++}`,
					find: async (query, suits = () => true) =>
						oneOf((await phone.storage.transact(query)).filter(suits)),
				});
				done[name] = (done[name] ?? 0) + 1;
			} catch (cause) {
				if (
					![Refusal, NothingToPick, Killed, DiskFull].some(
						(kind) => cause instanceof kind,
					)
				)
					throw new Error(`"${name}" failed on ${actor.name}: ${cause}`, {
						cause,
					});
			}
		},
	};
}
