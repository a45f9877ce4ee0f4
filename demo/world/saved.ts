import { createWritable, type Watchable } from "@/src/lib/watchable";

export const STORAGE_PREFIX = "nearby-demo";

export interface State<Value> extends Watchable<Value> {
	update(change: Partial<Value>): void;
}

export function createState<Value extends object>(
	initial: Value,
): State<Value> {
	const { get, set, watch } = createWritable(initial);
	return { get, watch, update: (change) => set({ ...get(), ...change }) };
}

/** State that outlasts a reload. */
export function createSavedState<Value extends object>(
	name: string,
	initial: Value,
): State<Value> {
	const key = `${STORAGE_PREFIX}/${name}`;
	const state = createState(initial);
	state.watch((value) => localStorage.setItem(key, JSON.stringify(value)));
	state.update(JSON.parse(localStorage.getItem(key) ?? "{}"));
	return state;
}
