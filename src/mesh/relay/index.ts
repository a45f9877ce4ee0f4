import type { Chore } from "../chore";
import type { Context } from "../context";
import { createFeeder, type Feeder } from "../links/feeder";
import {
	createNeighbourhood,
	type Neighbourhood,
} from "../links/neighbourhood";
import { createFetcher, type Fetcher } from "./fetcher";
import { createForwarding, type Forwarding } from "./forwarding";
import { createRoutes, type Routes } from "./routes";
import { createSettlement, type Settlement } from "./settlement";

/** The machinery that moves packets, whoever wrote them. */
export interface Relay extends Context {
	neighbourhood: Neighbourhood;
	feeder: Feeder;
	fetcher: Fetcher;
	forwarding: Forwarding;
	settlement: Settlement;
	routes: Routes;
	/** Told each new expiry time. */
	sweep: Chore;
}

export function createRelay(context: Context, sweep: Chore): Relay {
	const neighbourhood = createNeighbourhood(context);
	const feeder = createFeeder(context);
	const forwarding = createForwarding(context, neighbourhood, feeder);
	return {
		...context,
		neighbourhood,
		feeder,
		fetcher: createFetcher(context),
		routes: createRoutes(context, neighbourhood),
		forwarding,
		settlement: createSettlement(context, neighbourhood, forwarding, sweep),
		sweep,
	};
}
