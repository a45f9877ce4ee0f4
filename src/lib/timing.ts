import type { Unsubscribe } from "./watchable";

export interface Timers {
	/** Milliseconds since the phone booted, sleep included. */
	monotonic(): number;
	/** Calls back once `monotonic` has advanced by `ms`, or on waking after that. */
	after(ms: number, callback: () => void): Unsubscribe;
}

export function pause(
	timers: Pick<Timers, "after">,
	ms: number,
): Promise<void> {
	return new Promise((resume) => timers.after(ms, resume));
}

/** Rejects if the call has not settled in time. The call itself is not stopped. */
export function withTimeout<Value>(
	timers: Pick<Timers, "after">,
	ms: number,
	call: Promise<Value>,
): Promise<Value> {
	return new Promise((resolve, reject) => {
		const cancel = timers.after(ms, () => reject(new Error("no answer")));
		call.then(resolve, reject).finally(cancel);
	});
}

/** A timer with one deadline at a time. */
export interface Alarm {
	set(ms: number, callback: () => void): void;
	cancel(): void;
}

export function createAlarm(timers: Pick<Timers, "after">): Alarm {
	let cancel: Unsubscribe | undefined;
	return {
		set(ms, callback) {
			cancel?.();
			cancel = timers.after(ms, callback);
		},
		cancel: () => cancel?.(),
	};
}

type InTurn = <Result>(step: () => Promise<Result>) => Promise<Result>;

/** A queue that runs steps one at a time, in order, starting once `ready` resolves. It carries on after a step fails. */
export function createTurns(
	ready: Promise<unknown> = Promise.resolve(),
): InTurn {
	let last = ready;
	return (step) => {
		const result = last.then(() => step());
		last = result.catch(() => {});
		return result;
	};
}

/** Like `map`, but awaits each item before starting the next. A failure stops the rest. */
export async function mapInTurn<Item, Result>(
	items: readonly Item[],
	step: (item: Item) => Promise<Result>,
): Promise<Result[]> {
	const results: Result[] = [];
	for (const item of items) results.push(await step(item));
	return results;
}
