import { decode, encode } from "cborg";
import { intercept, nameOf } from "@/sim/forging";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Random } from "@/src/platform/node/random";
import type { Inventor } from "./fields";
import { addedField } from "./mutation";
import { countInput, type Tally } from "./tally";

export interface Tampering {
	random: Random;
	tally: Tally;
	/** The payloads that no phone has yet accepted with honest values. */
	unseen: Set<string>;
}

/** Any more often, and few exchanges would reach their last step. */
const HOSTILE_ONE_IN = 6;

/** Gives every arriving payload one more field and, with an inventor, some of them hostile values. */
export function tamper(
	{ random, tally, unseen }: Tampering,
	inventor?: Inventor,
): Unsubscribe {
	return intercept((handle, handler) => async (phone, tx, body, admitted) => {
		const { shape } = handler.type;
		const sent: unknown[] = decode(body);
		const honest = Object.fromEntries(
			Object.keys(shape).map((name, place) => [name, sent[place] ?? null]),
		);
		const fields =
			inventor && random.between(1, HOSTILE_ONE_IN) === 1
				? inventor.invent(shape, honest)
				: honest;
		const changed = encode([...Object.values(fields), addedField(random)]);
		const accepted = await handle(phone, tx, changed, admitted);
		countInput(tally, `payload ${nameOf(handler)}`, accepted);
		if (accepted && !inventor) unseen.delete(nameOf(handler));
		return accepted;
	});
}
