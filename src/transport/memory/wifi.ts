import { pause, type Timers } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Hotspot, Network, Socket } from "@/src/transport/wifi/types";
import { createPipeEnd, type PipeEnd } from "./pipe";

const HOTSPOT_MS = 800;
const DIAL_MS = 20;

interface WifiSettings {
	switchedOn: boolean;
	/** Joined to the one router there is. An isolated guest reaches nobody through it. */
	router: "none" | "joined" | "isolated";
	/** False for an iPhone. */
	canHost: boolean;
	/** The user's answer when the system asks whether to join a hotspot. */
	joins: boolean;
}

/** A phone's place on one network. */
interface Seat {
	owner: string;
	address: string;
	network: "router" | Hotspot;
	listeners: Map<number, (socket: Socket) => void>;
	sockets: Set<Socket>;
}

type Meddler = (bytes: Uint8Array, from: string) => Uint8Array;

/** Simulated Wi-Fi between named phones. It opens no socket. */
export interface SimulatedWifi {
	/** For one run of the app. Releasing it closes what that run left open, as a system would. */
	join(name: string): { network: Network; release: Unsubscribe };
	set(name: string, change: Partial<WifiSettings>): void;
	setInRange(a: string, b: string, inRange: boolean): void;
	/** Sees every write as it arrives, and may change it. */
	meddle(meddler: Meddler): void;
	/** What is open now, on all phones. A hotspot counts once for each phone on it. */
	inUse(): { hotspots: number; listeners: number; sockets: number };
}

export function createSimulatedWifi(timers: Timers): SimulatedWifi {
	const settings = new Map<string, WifiSettings>();
	const seats = new Set<Seat>();
	const near = new Set<string>();
	let meddler: Meddler = (bytes) => bytes;
	let serial = 0;

	const pairOf = (a: string, b: string): string =>
		a < b ? `${a}\n${b}` : `${b}\n${a}`;
	const settingsOf = (name: string): WifiSettings =>
		settings.get(name) ?? {
			switchedOn: true,
			router: "none",
			canHost: true,
			joins: true,
		};
	const seatsOf = (name: string): Seat[] =>
		[...seats].filter(({ owner }) => owner === name);

	function seatAt(address: string): Seat {
		const seat = [...seats].find((each) => each.address === address);
		if (!seat) throw new Error("No such address");
		return seat;
	}

	function sit(
		owner: string,
		network: Seat["network"],
		address: string,
	): Unsubscribe {
		const seat: Seat = {
			owner,
			network,
			address,
			listeners: new Map(),
			sockets: new Set(),
		};
		seats.add(seat);
		return () => leave(seat);
	}

	function hangUp({ listeners, sockets }: Seat): void {
		listeners.clear();
		for (const socket of sockets) socket.close();
	}

	function leave(seat: Seat): void {
		seats.delete(seat);
		hangUp(seat);
	}

	function reaches(a: Seat, b: Seat): boolean {
		const usable = (seat: Seat): boolean =>
			seats.has(seat) &&
			(seat.network !== "router" || settingsOf(seat.owner).router === "joined");
		return (
			a.network === b.network &&
			usable(a) &&
			usable(b) &&
			near.has(pairOf(a.owner, b.owner))
		);
	}

	function plug(from: Seat, to: Seat, otherEnd: () => PipeEnd): PipeEnd {
		let broken = false;
		const end = createPipeEnd(timers, (bytes) => {
			broken ||= !reaches(from, to);
			if (!broken) otherEnd().hear(bytes && meddler(bytes, from.owner));
		});
		from.sockets.add(end);
		end.read(
			() => {},
			() => from.sockets.delete(end),
		);
		return end;
	}

	function networkOf(name: string, running: () => boolean): Network {
		async function ready(ms: number, allowed = true): Promise<void> {
			await pause(timers, ms);
			if (!allowed || !running() || !settingsOf(name).switchedOn)
				throw new Error("Wi-Fi refused");
		}

		return {
			needs: {
				share: ["localNetwork"],
				host: ["localNetwork"],
				join: ["localNetwork"],
			},
			survey: async () => ({
				...settingsOf(name),
				addresses: seatsOf(name).map(({ address }) => ({
					address,
					prefixLength: 24,
				})),
			}),
			async host() {
				await ready(HOTSPOT_MS, settingsOf(name).canHost);
				const hotspot = {
					ssid: `AndroidShare_${++serial}`,
					passphrase: `simulated-${serial}`,
				};
				return { hotspot, close: sit(name, hotspot, `10.0.${serial % 256}.1`) };
			},
			async join({ ssid, passphrase }) {
				await ready(HOTSPOT_MS, settingsOf(name).joins);
				const host = [...seats].find(
					({ network }) =>
						network !== "router" &&
						network.ssid === ssid &&
						network.passphrase === passphrase,
				);
				if (!host || !near.has(pairOf(name, host.owner)))
					throw new Error("No such hotspot");
				return {
					close: sit(name, host.network, host.address.replace(/1$/, "2")),
				};
			},
			async listen(address, onCaller) {
				await ready(0);
				const { listeners } = seatAt(address);
				const port = 40_000 + (++serial % 20_000);
				listeners.set(port, onCaller);
				return { port, close: () => listeners.delete(port) };
			},
			async dial(from, { address, port }) {
				await ready(DIAL_MS);
				const [here, there] = [seatAt(from), seatAt(address)];
				const accept = there.listeners.get(port);
				if (!accept || !reaches(here, there))
					throw new Error("Nobody answered");
				const mine: PipeEnd = plug(here, there, () => theirs);
				const theirs = plug(there, here, () => mine);
				accept(theirs);
				return mine;
			},
		};
	}

	return {
		join(name) {
			let running = true;
			return {
				network: networkOf(name, () => running),
				release() {
					running = false;
					for (const seat of seatsOf(name))
						(seat.network === "router" ? hangUp : leave)(seat);
				},
			};
		},
		set(name, change) {
			settings.set(name, { ...settingsOf(name), ...change });
			const { switchedOn, router } = settingsOf(name);
			const atRouter = seatsOf(name).find(
				({ network }) => network === "router",
			);
			if (!switchedOn) seatsOf(name).forEach(leave);
			else if (atRouter && router === "none") leave(atRouter);
			else if (!atRouter && router !== "none")
				sit(
					name,
					"router",
					`192.168.1.${[...settings.keys()].indexOf(name) + 2}`,
				);
		},
		setInRange: (a, b, inRange) =>
			void near[inRange ? "add" : "delete"](pairOf(a, b)),
		meddle(next) {
			meddler = next;
		},
		inUse: () => ({
			hotspots: [...seats].filter(({ network }) => network !== "router").length,
			listeners: [...seats].reduce((sum, seat) => sum + seat.listeners.size, 0),
			sockets: [...seats].reduce((sum, seat) => sum + seat.sockets.size, 0),
		}),
	};
}
