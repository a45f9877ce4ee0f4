import { pause, type Timers } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Hotspot, Network, Socket } from "@/src/transport/wifi/types";
import { createPipeEnd, type PipeEnd } from "./pipe";

const HOTSPOT_MS = 800;
const DIAL_MS = 20;

interface WifiSettings {
	switchedOn: boolean;
	/** Whether the phone is on the simulation's only router. An isolated guest cannot reach other phones through it. */
	router: "none" | "joined" | "isolated";
	/** False for an iPhone. */
	canHost: boolean;
	/** The user's answer when the system asks whether to join a hotspot. */
	joins: boolean;
}

/** A phone's address on one network. */
interface Lease {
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
	const leases = new Set<Lease>();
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
	const seatsOf = (name: string): Lease[] =>
		[...leases].filter(({ owner }) => owner === name);

	function leaseAt(address: string): Lease {
		const lease = [...leases].find((each) => each.address === address);
		if (!lease) throw new Error("No such address");
		return lease;
	}

	function assignAddress(
		owner: string,
		network: Lease["network"],
		address: string,
	): Unsubscribe {
		const lease: Lease = {
			owner,
			network,
			address,
			listeners: new Map(),
			sockets: new Set(),
		};
		leases.add(lease);
		return () => leave(lease);
	}

	function hangUp({ listeners, sockets }: Lease): void {
		listeners.clear();
		for (const socket of sockets) socket.close();
	}

	function leave(lease: Lease): void {
		leases.delete(lease);
		hangUp(lease);
	}

	function reaches(a: Lease, b: Lease): boolean {
		const usable = (lease: Lease): boolean =>
			leases.has(lease) &&
			(lease.network !== "router" ||
				settingsOf(lease.owner).router === "joined");
		return (
			a.network === b.network &&
			usable(a) &&
			usable(b) &&
			near.has(pairOf(a.owner, b.owner))
		);
	}

	function plug(from: Lease, to: Lease, otherEnd: () => PipeEnd): PipeEnd {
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
				return {
					hotspot,
					close: assignAddress(name, hotspot, `10.0.${serial % 256}.1`),
				};
			},
			async join({ ssid, passphrase }) {
				await ready(HOTSPOT_MS, settingsOf(name).joins);
				const host = [...leases].find(
					({ network }) =>
						network !== "router" &&
						network.ssid === ssid &&
						network.passphrase === passphrase,
				);
				if (!host || !near.has(pairOf(name, host.owner)))
					throw new Error("No such hotspot");
				return {
					close: assignAddress(
						name,
						host.network,
						host.address.replace(/1$/, "2"),
					),
				};
			},
			async listen(address, onCaller) {
				await ready(0);
				const { listeners } = leaseAt(address);
				const port = 40_000 + (++serial % 20_000);
				listeners.set(port, onCaller);
				return { port, close: () => listeners.delete(port) };
			},
			async dial(from, { address, port }) {
				await ready(DIAL_MS);
				const [here, there] = [leaseAt(from), leaseAt(address)];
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
					for (const lease of seatsOf(name))
						(lease.network === "router" ? hangUp : leave)(lease);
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
				assignAddress(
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
			hotspots: [...leases].filter(({ network }) => network !== "router")
				.length,
			listeners: [...leases].reduce(
				(sum, lease) => sum + lease.listeners.size,
				0,
			),
			sockets: [...leases].reduce((sum, lease) => sum + lease.sockets.size, 0),
		}),
	};
}
