import type { Grade } from "@/src/protocol/wire/packet";
import { Priority } from "@/src/transport/types";

/** A packet's grade, unless the neighbour has claimed it as its own mail or drawn it as part of a file. */
export type Worth = Grade | "claimed" | "drawn";

/**
 * The order in which a link is given what it asks for, and the priority of each on the radio.
 * Ahead of all these go unstored packets, such as Find's, and those that follow a path.
 */
export const WORTH: Record<Worth, { rank: number; priority: Priority }> = {
	sos: { rank: 0, priority: Priority.text },
	claimed: { rank: 1, priority: Priority.text },
	text: { rank: 2, priority: Priority.text },
	sealed: { rank: 2, priority: Priority.text },
	post: { rank: 3, priority: Priority.text },
	drawn: { rank: 4, priority: Priority.media },
	file: { rank: 5, priority: Priority.carried },
	clip: { rank: 5, priority: Priority.carried },
};
