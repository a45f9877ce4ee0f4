import { SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Ether } from "./ether";
import { CONTINUOUS, LOW_POWER } from "./scanning";
import { isPocketedIphone, pipesOf, type Stack, wake } from "./stack";

const CONNECTING_TAKES = { android: [900, 2000], ios: [600, 700] } as const;
const ANDROID_GIVES_UP = 30 * SECOND;

interface Call {
	address: string;
	settle(connected: boolean): void;
	/** A scan start that waits behind it. */
	behind?(): void;
}

/** Android works through its dials one at a time. iOS keeps them all pending, for ever. */
export interface Dialling {
	connect(address: string, settle: Call["settle"]): void;
	/** False if that address was not being dialled. */
	cancel(address: string): boolean;
	pending(): string[];
	/** On Android, scan starts wait in the same queue as dials. */
	inTurn(start: () => void): void;
}

export function createDialling(ether: Ether, self: Stack): Dialling {
	const { timeline, random } = ether;
	const android = self.os === "android";
	const calls: Call[] = [];
	const givingUp = createAlarm(timeline);
	let connecting: Call | null = null;
	let cancelStep: Unsubscribe | undefined;

	const rhythm = (): typeof LOW_POWER =>
		isPocketedIphone(self) ? LOW_POWER : CONTINUOUS;

	function meter(): void {
		const { period, window } = connecting ? CONTINUOUS : rhythm();
		self.gauges.dial.set(calls.length > 0 ? window / period : 0);
	}

	function begin(wait: number): void {
		const [first] = calls;
		connecting = null;
		cancelStep?.();
		givingUp.cancel();
		meter();
		if (!first) return;
		if (android) givingUp.set(ANDROID_GIVES_UP, () => answer(first, false));
		cancelStep = timeline.after(wait, listen);
	}

	function listen(): void {
		for (const call of android ? calls.slice(0, 1) : calls) {
			const other = ether.answering(self, call.address);
			if (!other) continue;
			const [least, most] = CONNECTING_TAKES[self.os];
			connecting = call;
			self.counts.dials++;
			meter();
			cancelStep = timeline.after(random.between(least, most), () =>
				complete(call, other),
			);
			return;
		}
		cancelStep = ether.nextWindow(self, rhythm().period, listen);
	}

	function complete(call: Call, other: Stack): void {
		const gone = !ether.sees(self, other) || !ether.space.inRange(self, other);
		const full = [self, other].some(
			(end) => pipesOf(end).length >= end.mostConnections,
		);
		if (gone || full || random.fraction() < self.failedDials) {
			answer(call, false);
			return;
		}
		const central = `${ether.addressOf(self)} calling ${call.address}`;
		ether.pipes.open(self, other, call.address, central);
		answer(call, true);
	}

	function answer(call: Call, connected: boolean): void {
		wake(self);
		finish(call, connected);
	}

	function finish(call: Call, connected: boolean): void {
		const heldTheRadio = android ? call === calls[0] : call === connecting;
		calls.splice(calls.indexOf(call), 1);
		if (heldTheRadio || calls.length === 0) begin(0);
		call.behind?.();
		call.settle(connected);
	}

	self.foreground.watch(meter);
	return {
		pending: () => calls.map(({ address }) => address),
		connect(address, settle) {
			if (calls.push({ address, settle }) > 1) return;
			begin(isPocketedIphone(self) ? random.between(0, LOW_POWER.period) : 0);
		},
		cancel(address) {
			const call = calls.find((each) => each.address === address);
			if (call) finish(call, false);
			return call !== undefined;
		},
		inTurn(start) {
			const last = android && calls.at(-1);
			if (last) last.behind = start;
			else start();
		},
	};
}
