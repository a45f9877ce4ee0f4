export type Unsubscribe = () => void;

export interface Watchable<Value> {
	get(): Value;
	watch(listener: (value: Value) => void): Unsubscribe;
}

export interface Writable<Value> extends Watchable<Value> {
	set(value: Value): void;
}

export interface Emitter<Args extends unknown[]> {
	on(listener: (...args: Args) => void): Unsubscribe;
	emit(...args: Args): void;
}

export function createEmitter<Args extends unknown[] = []>(): Emitter<Args> {
	const listeners = new Set<(...args: Args) => void>();
	return {
		on(listener) {
			listeners.add(listener);
			return () => void listeners.delete(listener);
		},
		emit(...args) {
			for (const listener of [...listeners]) listener(...args);
		},
	};
}

export function createWritable<Value>(initial: Value): Writable<Value> {
	const changes = createEmitter<[Value]>();
	let current = initial;
	return {
		get: () => current,
		watch: changes.on,
		set(value) {
			if (Object.is(value, current)) return;
			current = value;
			changes.emit(value);
		},
	};
}
