import { BoundedMap } from "@/src/lib/bounded-map";
import { TokenBucket } from "@/src/lib/token-bucket";
import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import { type Label, startOf } from "@/src/protocol/wire/labels";
import { MAX_HOPS } from "@/src/protocol/wire/packet";
import { extendPath, type PathMessage } from "@/src/protocol/wire/path";
import type { Reader } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import type { Context } from "../context";
import { PATHS, ROUTES } from "../limits";
import { type Link, perLink } from "../links/link";
import type { Neighbourhood } from "../links/neighbourhood";
import type { Channel } from "../types";
import type { Way } from "./forwarding";
import { isAwaited } from "./mail";
import type { Routes } from "./routes";

type Request = PathMessage & { type: "pathRequest" };
type Reply = PathMessage & { type: "pathReply" };
type OnEnd = (listener: () => void) => Unsubscribe;

/** What one request has left at this phone, for its reply to follow. */
interface Trail {
	/** Links from the phone that began it. */
	hops: number;
	/** The neighbours that have passed it here, and so need not hear it. */
	heardFrom: PeerId[];
	/** The neighbour to tell, or on the asking phone what to do. Null once it has been answered. */
	asker: PeerId | ((way: Way) => void) | null;
}

/** Finds a path by sending everyone a packet's label, which costs far less than sending them the packet. */
export interface Pathfinder {
	/** Does nothing if a request for that channel is out, or would probably be wasted. */
	ask(channel: Channel, label: Label, round: number): void;
	/** While a request is out: how to be told of its end. A path that it found is then in `routes`. */
	pending(channel: Channel): OnEnd | undefined;
	takeRequest(db: Reader, link: Link, request: Request): Promise<void>;
	takeReply(link: Link, reply: Reply): void;
}

/** A request that first came the long way round is passed on again, or it could run out of hops. */
function isShortCut(known: Trail, hops: number, far: boolean): boolean {
	const { from, saves } = far ? { from: 0, saves: 1 } : PATHS.shortCut;
	return (
		known.asker !== null && known.hops >= from && known.hops - hops >= saves
	);
}

export function createPathfinder(
	context: Context,
	neighbourhood: Neighbourhood,
	routes: Routes,
): Pathfinder {
	const { clock, lifetime, scope } = context;
	const trails = new BoundedMap<string, Trail>(PATHS.requestsRemembered);
	// Anyone can record a label and flush `trails`. Answering it again would tell them how far away this phone is now.
	const answered = new BoundedMap<string, true>(PATHS.requestsRemembered);
	const pending = new Map<Channel, OnEnd>();
	const unansweredAt = new BoundedMap<Channel, number>(ROUTES);
	const allowanceOf = perLink(() => new TokenBucket(clock, PATHS.allowance));

	function isWorthAsking(channel: Channel): boolean {
		const now = lifetime.now();
		const reachedAt =
			routes.last(channel)?.learnedAt ?? Number.NEGATIVE_INFINITY;
		const failedAt = unansweredAt.get(channel) ?? reachedAt;
		if (failedAt > reachedAt && now - failedAt < PATHS.restAfterSilence)
			return false;
		return (
			neighbourhood.links().length >= PATHS.crowdedAt ||
			now - reachedAt < PATHS.likelyNearFor
		);
	}

	// The first copy to arrive sets the path, so a head start keeps paths on links that last.
	function passOn(
		{ label, far, round }: Pick<Request, "label" | "far" | "round">,
		trail: Trail,
	): void {
		trails.set(startOf(label) + round, trail);
		function sendTo(links: Link[]): void {
			for (const link of links)
				if (trail.asker && !trail.heardFrom.includes(link.id))
					void link.say({
						type: "pathRequest",
						label,
						far,
						round,
						hops: trail.hops,
					});
		}
		if (!trail.asker || trail.hops === MAX_HOPS) return;
		const goesFirst = ({ openedAt }: Link): boolean =>
			far || lifetime.now() - openedAt >= PATHS.steadyAfter;
		const young = neighbourhood.links().filter((link) => !goesFirst(link));
		sendTo(neighbourhood.links().filter(goesFirst));
		if (young.length > 0) scope.after(PATHS.headStart, () => sendTo(young));
	}

	return {
		pending: (channel) => pending.get(channel),
		ask(channel, label, round) {
			if (pending.has(channel) || !isWorthAsking(channel)) return;
			const ended = createEmitter();
			const cancel = scope.after(PATHS.replyPatience, end);
			function end(way?: Way): void {
				cancel();
				pending.delete(channel);
				unansweredAt.delete(channel);
				if (way) routes.learn(channel, way);
				else unansweredAt.set(channel, lifetime.now());
				trail.asker = null;
				ended.emit();
			}
			const trail: Trail = { hops: 0, heardFrom: [], asker: end };
			pending.set(channel, ended.on);
			const links = (routes.last(channel)?.path.length ?? 0) + 1;
			const far =
				links >= PATHS.farFrom || unansweredAt.get(channel) !== undefined;
			passOn({ label, far, round }, trail);
		},
		async takeRequest(db, link, request) {
			const hops = request.hops + 1;
			const known = trails.get(startOf(request.label) + request.round);
			if (known && !known.heardFrom.includes(link.id))
				known.heardFrom.push(link.id);
			if (known && !isShortCut(known, hops, request.far)) return;
			if (!allowanceOf(link).take()) return;
			const { label, round } = request;
			const own =
				!answered.get(label + round) && (await isAwaited(context, db, label));
			passOn(request, {
				hops,
				heardFrom: [link.id],
				asker: own ? null : link.id,
			});
			if (!own) return;
			answered.set(label + round, true);
			void link.say({
				type: "pathReply",
				start: startOf(label),
				round,
				path: [],
			});
		},
		takeReply(link, reply) {
			const trail = trails.get(reply.start + reply.round);
			const { path } = reply;
			if (
				!trail?.asker ||
				trail.asker === link.id ||
				trail.hops + path.length >= MAX_HOPS
			)
				return;
			const { asker } = trail;
			trail.asker = null;
			if (typeof asker === "function") asker({ link, path });
			else
				void neighbourhood
					.link(asker)
					?.say({ ...reply, path: extendPath(link.turn, path) });
		},
	};
}
