import type { Transaction } from "@/src/stores/transaction";
import { createKeyring, type Keyring } from "./keyring";
import { type Rotation, startRotation } from "./rotation";
import { Scope } from "./scope";
import type { MeshHost } from "./types";

/** What every part of the mesh works with. */
export interface Context extends MeshHost {
	/** Closes when the mesh stops. */
	scope: Scope;
	keyring: Keyring;
	rotation: Rotation;
	/** A transaction that nobody waits for, skipped once the mesh has stopped. */
	later(event: string, work: (tx: Transaction) => Promise<unknown>): void;
}

export function createContext(host: MeshHost): Context {
	const scope = new Scope(host.clock);
	return {
		...host,
		scope,
		keyring: createKeyring(host, scope),
		rotation: startRotation(host, scope),
		later(event, work) {
			host.storage.background(event, async (tx) => scope.open && work(tx));
		},
	};
}
