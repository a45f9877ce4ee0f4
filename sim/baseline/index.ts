import { createLinkGraph, type LinkGraph } from "@/sim/networks/link-graph";
import type { PostingNetwork } from "@/sim/networks/types";
import { createRandom } from "@/src/platform/node/random";
import { STANDARD_RADIO } from "@/src/transport/memory/types";
import { createMail } from "./mail";
import { createPresence } from "./presence";
import { createRelay, type RelayRadio } from "./relay";
import { BYTES } from "./rules";

interface Setting {
	graph?: LinkGraph;
	radio?: RelayRadio;
	/** In place of the rule for a phone in use. */
	announceEvery?: number;
}

/** A model of bitchat's rules: sizes and timing only. It is on the ideal radio unless told. */
export function createBaseline(
	seed: number,
	{
		graph = createLinkGraph(),
		radio = STANDARD_RADIO,
		announceEvery,
	}: Setting = {},
): PostingNetwork {
	const random = createRandom(seed, "baseline");
	const relay = createRelay(graph, radio, random);
	const presence = createPresence(graph, relay, random, announceEvery);
	return {
		...createMail(graph, relay, presence),
		timeline: graph.timeline,
		setInRange: graph.setInRange,
		post: async (from) =>
			relay.send(from, { kind: "post", bytes: BYTES.post, onArrival() {} }),
		bytes: relay.bytes,
	};
}
