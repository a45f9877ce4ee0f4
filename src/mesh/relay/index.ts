import type { Job } from "@/src/lib/scheduler";
import { createSendQueue, type SendQueue } from "@/src/mesh/links/send-queue";
import type { Context } from "../context";
import {
	createNeighbourhood,
	type Neighbourhood,
} from "../links/neighbourhood";
import { createFetcher, type Fetcher } from "./fetcher";
import { createFlows, type Flows } from "./flows";
import { createForwarding, type Forwarding } from "./forwarding";
import { createPathfinder, type Pathfinder } from "./pathfinder";
import { createRoutes, type Routes } from "./routes";
import { createTombstones, type Tombstones } from "./tombstones";

/** The machinery that moves packets, whoever wrote them. */
export interface Relay extends Context {
	neighbourhood: Neighbourhood;
	sendQueue: SendQueue;
	fetcher: Fetcher;
	forwarding: Forwarding;
	tombstones: Tombstones;
	routes: Routes;
	pathfinder: Pathfinder;
	flows: Flows;
	/** Told each new expiry time. */
	sweep: Job;
}

export function createRelay(context: Context, sweep: Job): Relay {
	const neighbourhood = createNeighbourhood(context);
	const sendQueue = createSendQueue(context);
	const forwarding = createForwarding(context, neighbourhood, sendQueue);
	const routes = createRoutes(context, neighbourhood);
	return {
		...context,
		neighbourhood,
		sendQueue,
		fetcher: createFetcher(context),
		routes,
		pathfinder: createPathfinder(context, neighbourhood, routes),
		flows: createFlows(context, neighbourhood, sendQueue),
		forwarding,
		tombstones: createTombstones(context, neighbourhood, forwarding, sweep),
		sweep,
	};
}
