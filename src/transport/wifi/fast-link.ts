import { SECOND } from "@/src/lib/durations";
import { pause, type Timers } from "@/src/lib/timing";
import { createEmitter } from "@/src/lib/watchable";
import { addressFacing, type LocalAddress } from "@/src/rules/wifi";
import { greet } from "./connection";
import type { Closable, Connection, FastLink, Network } from "./types";

/** Callers that may wait without having proved the key. A new one evicts the oldest, so idle strangers cannot keep the contact out. */
const UNPROVED_CALLERS = 8;
/** Polled, as the system sends no event when a newly joined network assigns an address. */
const ADDRESS_LOOKS = { count: 30, apart: SECOND / 2 };

export function openFastLink(network: Network, timers: Timers): FastLink {
	const holdings: Promise<Closable>[] = [];
	const greetings = new Set<Closable>();
	let closed = false;
	let released: Promise<unknown> | undefined;

	async function hold<Held extends Closable>(
		open: () => Promise<Held>,
	): Promise<Held> {
		if (!closed) {
			const opening = open();
			holdings.push(opening);
			const held = await opening;
			if (!closed) return held;
		}
		throw new Error("The link is closed");
	}

	function drop(greeting: Closable): void {
		greetings.delete(greeting);
		greeting.close();
	}

	async function awaitAddress(
		pick: (own: LocalAddress[]) => string | null | undefined,
	): Promise<string> {
		for (let look = 0; look < ADDRESS_LOOKS.count && !closed; look++) {
			const address = pick((await network.survey()).addresses);
			if (address) return address;
			await pause(timers, ADDRESS_LOOKS.apart);
		}
		throw new Error("The network gave no address");
	}

	return {
		async host() {
			const before = (await network.survey()).addresses.map(
				({ address }) => address,
			);
			const { hotspot } = await hold(() => network.host());
			const address = await awaitAddress(
				(own) => own.find(({ address }) => !before.includes(address))?.address,
			);
			return { hotspot, address };
		},
		async join(hotspot, address) {
			await hold(() => network.join(hotspot));
			await awaitAddress((own) => addressFacing(address, own));
		},
		async listen(address, newCipher) {
			const proofs = createEmitter<[Connection]>();
			const connection = new Promise<Connection>(proofs.on);
			let taken = false;
			const listener = await hold(() =>
				network.listen(address, (socket) => {
					if (closed || taken) return void socket.close();
					const [oldest] = greetings;
					if (oldest && greetings.size >= UNPROVED_CALLERS) drop(oldest);
					const greeting = greet(socket, newCipher(), timers, "listener");
					greetings.add(greeting);
					greeting.proved.then(
						(proved) => {
							taken = true;
							for (const other of greetings)
								if (other !== greeting) drop(other);
							proofs.emit(proved);
						},
						() => drop(greeting),
					);
				}),
			);
			return {
				port: listener.port,
				connection: connection.finally(listener.close),
			};
		},
		async dial(to, cipher) {
			const from = addressFacing(
				to.address,
				(await network.survey()).addresses,
			);
			if (!from) throw new Error("That is not a local address");
			const socket = await hold(() => network.dial(from, to));
			const greeting = greet(socket, cipher, timers, "dialler");
			greetings.add(greeting);
			return greeting.proved;
		},
		async close() {
			closed = true;
			greetings.forEach(drop);
			// Something may still be opening behind a system prompt, which cannot be cancelled. Wait for it, then close it.
			released ??= Promise.allSettled(
				holdings.reverse().map(async (held) => (await held).close()),
			);
			await released;
		},
	};
}
