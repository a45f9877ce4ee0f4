import { Scope } from "@/src/lib/scope";
import type { Transaction } from "@/src/stores/transaction";
import { createKeyIndex, type KeyIndex } from "./key-index";
import { type Rotation, startRotation } from "./rotation";
import type { MeshHost } from "./types";

/** What every part of the mesh works with. */
export interface Context extends MeshHost {
	/** Closes when the mesh stops. */
	scope: Scope;
	keyIndex: KeyIndex;
	rotation: Rotation;
	/** At random, from 0 up to 1. */
	chance(): number;
	/** A transaction that nobody waits for, skipped once the mesh has stopped. */
	later(event: string, work: (tx: Transaction) => Promise<unknown>): void;
}

export function createContext(host: MeshHost): Context {
	const scope = new Scope(host.clock);
	return {
		...host,
		scope,
		keyIndex: createKeyIndex(host, scope),
		rotation: startRotation(host, scope),
		chance: () => (host.crypto.random(1)[0] ?? 0) / 256,
		later(event, work) {
			host.storage.background(event, async (tx) => scope.open && work(tx));
		},
	};
}
