import type { Ether } from "./ether";
import { type Stack, wake } from "./stack";

/** One run of the app on one modelled phone. */
export interface Process {
	ether: Ether;
	self: Stack;
	alive: boolean;
}

/** Made once, as recording a stack trace for every failed call would slow a crowd. */
const NOT_CONNECTED = new Error("Not connected");

/** A call from a killed run does nothing, and one under way at the kill is never answered. */
export function nativeCall<Result = void>(
	process: Process,
	work: (resolve: (result: Result) => void, fail: () => void) => void,
): Promise<Result> {
	return new Promise((resolve, reject) => {
		if (!process.alive) return;
		work(
			(result) => process.alive && resolve(result),
			() => process.alive && reject(NOT_CONNECTED),
		);
	});
}

/** A callback that involves no other phone. It wakes an Android phone, but not a suspended iPhone app. */
export function callBack(
	{ ether, self }: Process,
	ms: number,
	callback: () => void,
): void {
	ether.timeline.after(ms, () => {
		if (self.os === "android") wake(self);
		if (self.processor.running()) callback();
		else self.processor.after(0, callback);
	});
}

export function listenTo<Event>(
	{ self, alive }: Process,
	source: keyof Stack["listeners"],
	name: string,
	listener: (event: Event) => void,
): { remove(): void } {
	if (alive) self.listeners[source].on(name, listener);
	return { remove: () => self.listeners[source].off(name, listener) };
}
