import { BoundedMap } from "@/src/lib/bounded-map";
import type { Path } from "@/src/protocol/wire/path";
import type { PeerId } from "@/src/transport/types";
import type { Context } from "../context";
import { ROUTES } from "../limits";
import type { Neighbourhood } from "../links/neighbourhood";
import type { Channel } from "../types";
import type { Way } from "./forwarding";

/** The way that each of this phone's channels last brought a receipt. Relays keep no routes. */
export interface Routes {
	to(channel: Channel): (Way & { heardAt: number }) | undefined;
	learn(channel: Channel, way: Way): void;
	/** Forgets a route that has brought nothing since then. */
	doubt(channel: Channel, since: number): void;
}

export function createRoutes(
	{ lifetime }: Context,
	neighbourhood: Neighbourhood,
): Routes {
	const routes = new BoundedMap<
		Channel,
		{ via: PeerId; path: Path; heardAt: number }
	>(ROUTES);
	return {
		to(channel) {
			const route = routes.get(channel);
			const link = neighbourhood.link(route?.via);
			return route && link && { ...route, link };
		},
		learn(channel, { link, path }) {
			routes.set(channel, { via: link.id, path, heardAt: lifetime.now() });
		},
		doubt(channel, since) {
			if ((routes.get(channel)?.heardAt ?? 0) <= since) routes.delete(channel);
		},
	};
}
