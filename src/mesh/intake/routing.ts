import { tagOf } from "@/src/protocol/wire/channel-packet";
import { gradeOf, type PacketId } from "@/src/protocol/wire/packet";
import type { Course } from "@/src/protocol/wire/path";
import { Priority } from "@/src/transport/types";
import { PATHS } from "../limits";
import type { Link } from "../links/link";
import type { Relay } from "../relay";

/** Sends a stored packet on along its path. A text that gets no further is left to its author for a while. */
export function routeOn(
	{ forwarding, neighbourhood, scope }: Relay,
	from: Link,
	id: PacketId,
	content: Uint8Array,
	{ path: [turn, ...path], back }: Course,
): void {
	const isPiece = gradeOf(id) === "file";
	const link = neighbourhood
		.links()
		.find((other) => other !== from && other.turn === turn);
	const spread = (): void => forwarding.release(id);

	function onBroken(): void {
		if (isPiece || !from.open) {
			spread();
			return;
		}
		forwarding.hold(id, scope.after(PATHS.repairTakes, spread), from);
		void from.say({ type: "pathBroken", id });
	}

	const packet = {
		id,
		onBroken,
		tag: tagOf(content),
		priority: isPiece ? Priority.media : Priority.text,
		back: [from.turn, ...back],
	};
	if (link) forwarding.push({ link, path }, packet, from);
	else onBroken();
}
