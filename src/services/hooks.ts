import type { Progress } from "@/src/mesh/types";
import type { Resend } from "@/src/stores/resends";
import type { Mode } from "@/src/stores/settings";
import type { Transaction } from "@/src/stores/transaction";
import type { TransferFailure } from "@/src/stores/transfers";

type Listener<Args extends unknown[]> = (
	tx: Transaction,
	...args: Args
) => Promise<unknown>;

/** An event whose listeners join the transaction that caused it. */
interface Hook<Args extends unknown[]> {
	add(listener: Listener<Args>): void;
	run(tx: Transaction, ...args: Args): Promise<void>;
}

export interface Hooks {
	/** Consent completed, or recognition was restored. */
	recognitionBegan: Hook<[contactId: string]>;
	/** It lapsed, was revoked or paused, or the contact was blocked or removed. */
	recognitionEnded: Hook<[contactId: string]>;
	/** A recognised contact was verified, or their Find permission changed. */
	trustChanged: Hook<[contactId: string]>;
	/** A contact came into direct range. */
	met: Hook<[contactId: string]>;
	blocked: Hook<[personId: string]>;
	/** The user took a new nickname, which `me` shows only after the commit. */
	renamed: Hook<[nickname: string]>;
	modeChanged: Hook<[mode: Mode]>;
	progress: Hook<[ref: string, progress: Progress]>;
	/** See `onResend`. */
	resend: Hook<[resend: Resend]>;
	/** A file is whole on the receiver's disk or, with a failure, has stopped moving. */
	transferEnded: Hook<[transferId: string, failure: TransferFailure | null]>;
}

function createHook<Args extends unknown[]>(): Hook<Args> {
	const listeners: Listener<Args>[] = [];
	return {
		add: (listener) => void listeners.push(listener),
		async run(tx, ...args) {
			for (const listener of listeners) await listener(tx, ...args);
		},
	};
}

export function createHooks(): Hooks {
	return {
		recognitionBegan: createHook(),
		recognitionEnded: createHook(),
		trustChanged: createHook(),
		met: createHook(),
		blocked: createHook(),
		renamed: createHook(),
		modeChanged: createHook(),
		progress: createHook(),
		resend: createHook(),
		transferEnded: createHook(),
	};
}
