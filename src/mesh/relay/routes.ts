import { BoundedMap } from "@/src/lib/bounded-map";
import type { Path } from "@/src/protocol/wire/path";
import type { PeerId } from "@/src/transport/types";
import type { Context } from "../context";
import { ROUTES } from "../limits";
import type { Neighbourhood } from "../links/neighbourhood";
import type { Channel } from "../types";
import type { Way } from "./forwarding";

interface Route {
	/** Null once the path has failed. */
	via: PeerId | null;
	path: Path;
	learnedAt: number;
	/** When the channel last brought a receipt. */
	heardAt?: number;
}

/** The latest known way to the other end of each of this phone's channels. Relays keep no routes. */
export interface Routes {
	to(channel: Channel): (Way & Pick<Route, "heardAt">) | undefined;
	/** The last way, even if it has gone since. */
	last(channel: Channel): Pick<Route, "path" | "learnedAt"> | undefined;
	learn(channel: Channel, way: Way): void;
	/** Learns the way that a receipt came. */
	confirm(channel: Channel, way: Way): void;
	/** Forgets the way, unless it was learned after then. */
	doubt(channel: Channel, since: number): void;
}

export function createRoutes(
	{ lifetime }: Context,
	neighbourhood: Neighbourhood,
): Routes {
	const routes = new BoundedMap<Channel, Route>(ROUTES);

	function set(channel: Channel, { link, path }: Way, heardAt?: number): void {
		routes.set(channel, {
			via: link.id,
			path,
			heardAt,
			learnedAt: lifetime.now(),
		});
	}

	return {
		to(channel) {
			const route = routes.get(channel);
			const link = neighbourhood.link(route?.via);
			return route && link && { ...route, link };
		},
		last: (channel) => routes.get(channel),
		learn: (channel, way) => set(channel, way, routes.get(channel)?.heardAt),
		confirm: (channel, way) => set(channel, way, lifetime.now()),
		doubt(channel, since) {
			const route = routes.get(channel);
			if (route && route.learnedAt <= since) route.via = null;
		},
	};
}
