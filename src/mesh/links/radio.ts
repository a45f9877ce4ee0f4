import type { Unsubscribe } from "@/src/lib/watchable";
import type { LinkMessage } from "@/src/protocol/wire/messages";
import type { Transaction } from "@/src/stores/transaction";
import type { PeerId } from "@/src/transport/types";
import type { Context } from "../context";
import type { Channel, Mesh } from "../types";
import { createInbox } from "./inbox";
import { Link } from "./link";
import type { Neighbourhood } from "./neighbourhood";

export type LinkMessageHandler = (
	tx: Transaction,
	link: Link,
	message: LinkMessage,
) => Promise<void>;

/** Milliseconds for a last packet to be written. */
const LINGERING = 700;

interface Search {
	channel: Channel;
	onSignal(dBm: number): void;
}

/** Starts the transport, and decides which links it keeps. */
export function startRadio(
	context: Context,
	neighbourhood: Neighbourhood,
	handle: LinkMessageHandler,
): Pick<Mesh, "seek" | "approach" | "disconnect"> {
	const { rotation, scope, transport } = context;
	const up = new Map<PeerId, { link: Link; take(bytes: Uint8Array): void }>();
	const searches = new Set<Search>();
	const approaches = new Set<{ channel: Channel; hint: Uint8Array }>();

	function open(id: PeerId): void {
		const link = new Link(context, id);
		const take = createInbox(context, link, async (tx, message) => {
			neighbourhood.hear(link, message);
			if (link.met) await handle(tx, link, message);
		});
		up.set(id, { link, take });
		link.onClose(() => up.delete(id) && scope.open && scan.drop(id));
		neighbourhood.greet(link);
	}

	function prefer(): void {
		if (!scope.open) return;
		const found = [...searches].map(({ channel }) =>
			neighbourhood.proving(channel).map((link) => link.id),
		);
		scan.prefer({
			keep: neighbourhood
				.links()
				.filter((link) => link.channels.length > 0)
				.map((link) => link.id),
			measure: [...new Set(found.flat())],
			// With a hint to go by, there is no need to go through everyone.
			searching: [...searches].some(
				({ channel }) =>
					neighbourhood.proving(channel).length === 0 &&
					![...approaches].some((each) => each.channel === channel),
			),
			wanted: [...approaches]
				.filter(({ channel }) => neighbourhood.proving(channel).length === 0)
				.map(({ hint }) => hint),
		});
	}

	function wish<Wish>(wishes: Set<Wish>, added: Wish): Unsubscribe {
		wishes.add(added);
		prefer();
		return () => {
			if (wishes.delete(added)) prefer();
		};
	}

	scope.onClose(transport.onPacket((id, bytes) => up.get(id)?.take(bytes)));
	const scan = transport.scan({
		up: open,
		down(id) {
			const link = up.get(id)?.link;
			up.delete(id);
			link?.close();
		},
		signal(id, dBm) {
			const channels = neighbourhood.link(id)?.channels ?? [];
			for (const { channel, onSignal } of [...searches])
				if (channels.includes(channel)) onSignal(dBm);
		},
	});
	transport.advertise(rotation.discoveryId.get());
	rotation.discoveryId.watch((id) => transport.advertise(id));
	neighbourhood.neighbours.watch(prefer);
	scope.onClose(() => {
		for (const { link } of [...up.values()]) link.close();
		scan.stop();
	});

	return {
		seek: (channel, onSignal) => wish(searches, { channel, onSignal }),
		approach: (channel, hint) => wish(approaches, { channel, hint }),
		disconnect(...channels) {
			const links = [...up.values()]
				.map(({ link }) => link)
				.filter((link) =>
					channels.some((channel) => link.everShown.has(channel)),
				);
			for (const link of links) {
				up.delete(link.id);
				link.close();
			}
			// First the link, so that the new ID is not sent along it.
			function drop(): void {
				for (const { id } of links) scan.drop(id);
				rotation.rotate();
			}
			if (links.some((link) => link.lingers)) scope.after(LINGERING, drop);
			else drop();
		},
	};
}
