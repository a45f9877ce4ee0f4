import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import type {
	LinkPreferences,
	PeerId,
	RadioState,
} from "@/src/transport/types";

export type ToAir =
	/** The app has started, so any links from its previous launch are dropped. */
	| { kind: "start" }
	| { kind: "advertise"; id: Uint8Array }
	| { kind: "scan" }
	| { kind: "stop" }
	| { kind: "prefer"; preferences: LinkPreferences }
	| { kind: "write"; link: PeerId; frame: Uint8Array }
	| { kind: "drop"; link: PeerId };

export type FromAir =
	| { kind: "state"; state: RadioState }
	| { kind: "up"; link: PeerId; frameBytes: number }
	| { kind: "resize"; link: PeerId; frameBytes: number }
	| { kind: "frame"; link: PeerId; frame: Uint8Array }
	| { kind: "written"; link: PeerId }
	| { kind: "signal"; link: PeerId; dBm: number }
	| { kind: "down"; link: PeerId };

/** The message channel between one phone and the simulated radio (`Air`). Messages keep their order and survive `postMessage`. */
export interface Antenna<Posted = ToAir, Heard = FromAir> {
	post(message: Posted): void;
	onMessage(listener: (message: Heard) => void): Unsubscribe;
}

/** The air's end of an antenna. */
export type AirAntenna = Antenna<FromAir, ToAir>;

/** Both ends of an antenna, for a phone in the same process as the air. */
export function createAntennaPair(): { phone: Antenna; air: AirAntenna } {
	const up = createEmitter<[ToAir]>();
	const down = createEmitter<[FromAir]>();
	return {
		phone: { post: up.emit, onMessage: down.on },
		air: { post: down.emit, onMessage: up.on },
	};
}
