import { createMail } from "@/sim/baseline/mail";
import { createPresence } from "@/sim/baseline/presence";
import { createRelay } from "@/sim/baseline/relay";
import { BYTES } from "@/sim/baseline/rules";
import { createRandom } from "@/src/platform/node/random";
import { createLinkGraph } from "./link-graph";
import type { PostingNetwork } from "./types";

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
