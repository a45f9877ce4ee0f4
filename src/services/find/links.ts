import { TokenBucket } from "@/src/lib/token-bucket";
import type { Unsubscribe } from "@/src/lib/watchable";
import { channelOf } from "@/src/protocol/channels";
import { MAX_LINKS } from "@/src/transport/types";
import type { Core } from "../core";

/** Each call may cost every phone in reach a packet. */
const JOININGS = { burst: 6, perSecond: 1 / 60 };

export function isLinkedTo({ mesh }: Core, contactId: string): boolean {
	const channel = channelOf("contact", contactId);
	return mesh.neighbours
		.get()
		.some(({ channels }) => channels.includes(channel));
}

/** Calls back when a phone with few links gains one, and so may have come within reach of new people. */
export function onJoining(
	{ mesh, platform }: Core,
	listener: () => void,
): Unsubscribe {
	const allowance = new TokenBucket(platform.clock, JOININGS);
	let count = mesh.neighbours.get().length;
	return mesh.neighbours.watch(({ length }) => {
		const joined = length > count && length <= MAX_LINKS / 2;
		count = length;
		if (joined && allowance.take()) listener();
	});
}
