import { equalBytes } from "@noble/ciphers/utils.js";
import { MINUTE } from "@/src/lib/durations";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import { WIRE_VERSIONS } from "@/src/protocol/wire/hello";
import type { LinkMessage } from "@/src/protocol/wire/messages";
import type { Context } from "../context";
import type { Mismatch } from "../types";
import type { Link } from "./link";

/** Such a link is dropped and made again, so its neighbour stays listed in between. */
const LISTED_AFTER_PARTING = 2 * MINUTE;
const MOST_LISTED = 16;

interface Mismatches {
	listed: Watchable<readonly Mismatch[]>;
	/** Takes what is said on a link that has agreed on no version. */
	hear(link: Link, message: LinkMessage): void;
}

/** Lists the neighbours that have no wire version in common with this phone. */
export function createMismatches({ scope }: Context): Mismatches {
	const outdatedEnds = new WeakMap<Link, Mismatch["outdated"]>();
	const listed = createWritable<readonly Mismatch[]>([]);
	const allBut = ({ id }: Link): Mismatch[] =>
		listed.get().filter(({ link }) => link !== id);

	function list(link: Link, discoveryId: Uint8Array): void {
		const outdated = outdatedEnds.get(link);
		if (!outdated) return;
		const others = allBut(link).filter(
			(other) => !equalBytes(other.discoveryId, discoveryId),
		);
		listed.set(
			[...others, { link: link.id, discoveryId, outdated }].slice(-MOST_LISTED),
		);
	}

	return {
		listed,
		hear(link, message) {
			if (message.type === "presence") list(link, message.presence.discoveryId);
			if (message.type !== "hello" || outdatedEnds.has(link)) return;
			const older = message.versions.newest < WIRE_VERSIONS.oldest;
			outdatedEnds.set(link, older ? "theirs" : "ours");
			link.onClose(() =>
				scope.after(LISTED_AFTER_PARTING, () => listed.set(allBut(link))),
			);
		},
	};
}
