import { createLinkGraph } from "@/sim/networks/link-graph";
import type { PostingNetwork } from "@/sim/networks/types";
import { createRandom } from "@/src/platform/node/random";
import { createMail } from "./mail";
import { createPresence } from "./presence";
import { createRelay } from "./relay";
import { BYTES } from "./rules";

/** A model of bitchat's rules: sizes and timing only. */
export function createBaseline(seed: number): PostingNetwork {
	const graph = createLinkGraph();
	const random = createRandom(seed, "baseline");
	const relay = createRelay(graph, random);
	return {
		...createMail(graph, relay, createPresence(graph, relay, random)),
		timeline: graph.timeline,
		setInRange: graph.setInRange,
		post: async (from) =>
			relay.send(from, { kind: "post", bytes: BYTES.post, onArrival() {} }),
		bytes: relay.bytes,
	};
}
