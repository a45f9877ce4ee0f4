import type { Timers } from "@/src/lib/timing";
import { createWritable } from "@/src/lib/watchable";
import type { Link } from "@/src/transport/framing/link";
import { createLinks } from "@/src/transport/framing/links";
import type {
	LinkListener,
	PeerId,
	Radio,
	RadioState,
} from "@/src/transport/types";
import type { Antenna, FromAir } from "./antenna";

interface Connection {
	link: Link;
	frameBytes: number;
	written?(): void;
}

/** The in-memory bus as one phone sees it. */
export function createMemoryTransport(antenna: Antenna, timers: Timers): Radio {
	const links = createLinks(timers);
	const connections = new Map<PeerId, Connection>();
	const state = createWritable<RadioState>({
		bluetooth: "starting",
		limits: [],
	});
	let listener: LinkListener | null = null;

	function connect(peerId: PeerId, frameBytes: number): void {
		if (!listener) return;
		const link = links.open(peerId, {
			frameBytes: () => connection.frameBytes,
			write: (frame) =>
				new Promise<void>((resolve) => {
					connection.written = resolve;
					antenna.post({ kind: "write", link: peerId, frame });
				}),
			closed() {
				connections.delete(peerId);
				antenna.post({ kind: "drop", link: peerId });
				listener?.down(peerId);
			},
		});
		const connection: Connection = { link, frameBytes };
		connections.set(peerId, connection);
		listener.up(peerId);
	}

	function hearOn(connection: Connection, message: FromAir): void {
		if (message.kind === "frame") connection.link.receive(message.frame);
		else if (message.kind === "written") connection.written?.();
		else if (message.kind === "down") connection.link.close();
		else if (message.kind === "resize")
			connection.frameBytes = message.frameBytes;
		else if (message.kind === "signal")
			listener?.signal(message.link, message.dBm);
	}

	antenna.onMessage((message) => {
		if (message.kind === "state") return state.set(message.state);
		if (message.kind === "up") return connect(message.link, message.frameBytes);
		const connection = connections.get(message.link);
		if (connection) hearOn(connection, message);
	});
	antenna.post({ kind: "start" });

	return {
		advertise: (id) => antenna.post({ kind: "advertise", id }),
		scan(newListener) {
			listener = newListener;
			antenna.post({ kind: "scan" });
			return {
				prefer({ wanted = [], ...rest }) {
					// This radio cannot dial by hint, so a phone that wants one goes through everyone.
					const searching = rest.searching || wanted.length > 0;
					antenna.post({ kind: "prefer", preferences: { ...rest, searching } });
				},
				drop: (peerId) => connections.get(peerId)?.link.close(),
				stop() {
					antenna.post({ kind: "stop" });
					for (const { link } of connections.values()) link.close();
					listener = null;
				},
			};
		},
		send: links.send,
		onPacket: links.onPacket,
		state: () => state,
	};
}
