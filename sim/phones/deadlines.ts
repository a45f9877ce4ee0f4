import { MINUTE, SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import type { DeadlineSystem } from "@/src/platform/phone/clock";
import type { Clock } from "@/src/platform/types";
import { listenTo, type Process } from "./native-call";

const ALARM = {
	shortest: 5 * SECOND,
	/** A longer wait may run over by this share of itself. */
	exactUpTo: 10 * SECOND,
	overrun: 0.75,
	/** Doze's limit, which holds here at all times. */
	oneIn: 9 * MINUTE,
};

/** Stands in for our native module's timer, alarm and lock. An iPhone gets no time for asking. */
export function createDeadlines(
	process: Process,
	{ monotonic: uptime, boot }: Pick<Clock, "monotonic" | "boot">,
): DeadlineSystem {
	const { self } = process;
	const { timeline, random } = process.ether;
	const android = self.os === "android";
	const timer = createAlarm(self.processor);
	const alarm = createAlarm(timeline);
	let alarmedAt = Number.NEGATIVE_INFINITY;

	function fire(): void {
		if (!process.alive || self.frozen.get()) return;
		if (android) self.processor.wake();
		self.listeners.module.emit("onDeadline", {});
	}

	self.frozen.watch(fire);
	return {
		uptime,
		bootId: boot,
		addListener: (name, listener) =>
			listenTo(process, "module", name, listener),
		setTimer: (at) => timer.set(at - uptime(), fire),
		stayAwake(ms) {
			if (android && process.alive) self.processor.lock(ms);
		},
		setAlarm(at) {
			if (!android) process.ether.misuses.push("an alarm on an iPhone");
			let wait = Math.max(at - uptime(), ALARM.shortest);
			if (wait > ALARM.exactUpTo) wait *= 1 + ALARM.overrun * random.fraction();
			alarm.set(Math.max(wait, alarmedAt + ALARM.oneIn - uptime()), () => {
				alarmedAt = uptime();
				fire();
			});
		},
	};
}
