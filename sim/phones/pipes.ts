import { SECOND } from "@/src/lib/durations";
import { createAlarm } from "@/src/lib/timing";
import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import type { Ether } from "./ether";
import { emit, type Pipe, pipesOf, type Stack } from "./stack";

export const PHONE_RADIO = { bytesPerSecond: 8000, hopMs: 30 };
/** At low-power priority a link's two ends meet this many times less often. */
const LOW_POWER_SLOWER = 4;
const SUPERVISION_TIMEOUT = 5 * SECOND;
const HANGING_UP_TAKES = 50;
const LARGEST_VALUE = 512;
export const ATT_HEADER_BYTES = 3;

/** The connections between modelled phones. */
export interface Pipes {
	open(dialler: Stack, answerer: Stack, address: string, central: string): void;
	/** One end hangs up, and both are told. */
	close(pipe: Pipe): void;
	/** The phone's radio has gone off. Its neighbours notice only by its silence. */
	cutOff(stack: Stack): void;
	/** Call when a phone has changed course. */
	followRange(stack: Stack): void;
	setLowPower(pipe: Pipe, lowPower: boolean): void;
	/** Gives the time until the stack can take another frame. Throws as the stack would. */
	transmit(
		pipe: Pipe,
		from: Stack,
		frame: Uint8Array,
		arrive: () => void,
	): number;
	onFrame(
		listener: (pipe: Pipe, from: Stack, frame: Uint8Array) => void,
	): Unsubscribe;
	/** A pipe has closed, left range or come back into it. */
	onChange(listener: (pipe: Pipe) => void): Unsubscribe;
}

export function carries({ open, inRange, dialler, answerer }: Pipe): boolean {
	return open && inRange && !dialler.vanished && !answerer.vanished;
}

export function hopMs({ lowPower }: Pipe): number {
	return PHONE_RADIO.hopMs * (lowPower ? LOW_POWER_SLOWER : 1);
}

function meter({ dialler, answerer, lowPower }: Pipe, change: number): void {
	for (const { gauges } of [dialler, answerer])
		gauges[lowPower ? "lowPowerLink" : "link"].add(change);
}

function reportEnd(pipe: Pipe): void {
	const { dialler, answerer, address, central, subscribed } = pipe;
	if (dialler.vanished || answerer.vanished) return;
	if (!dialler.silent && !dialler.dialled.has(address))
		emit(dialler, "disconnections", address);
	if (!answerer.silent && subscribed && !answerer.answered.has(central))
		emit(answerer, "module", "onGone", { central });
}

export function createPipes({
	timeline,
	random,
	space,
	misuses,
}: Pick<Ether, "timeline" | "random" | "space" | "misuses">): Pipes {
	const frames = createEmitter<[Pipe, Stack, Uint8Array]>();
	const changes = createEmitter<[Pipe]>();
	const cut = new WeakSet<Pipe>();
	const chance = (share: number): boolean =>
		share > 0 && random.fraction() < share;

	function close(pipe: Pipe): void {
		if (!pipe.open) return;
		pipe.open = false;
		pipe.dialler.dialled.delete(pipe.address);
		pipe.answerer.answered.delete(pipe.central);
		pipe.rangeCheck.cancel();
		pipe.supervision.cancel();
		meter(pipe, -1);
		changes.emit(pipe);
		timeline.after(HANGING_UP_TAKES, () => reportEnd(pipe));
	}

	function setInRange(pipe: Pipe, inRange: boolean): void {
		if (inRange === pipe.inRange) return;
		pipe.inRange = inRange;
		if (inRange) pipe.supervision.cancel();
		else pipe.supervision.set(SUPERVISION_TIMEOUT, () => close(pipe));
		changes.emit(pipe);
	}

	function follow(pipe: Pipe): void {
		const { dialler, answerer, rangeCheck } = pipe;
		const crossing = space.nextCrossing(dialler, answerer);
		if (crossing === null) rangeCheck.cancel();
		else rangeCheck.set(crossing, () => follow(pipe));
		setInRange(pipe, !cut.has(pipe) && space.inRange(dialler, answerer));
	}

	return {
		close,
		onFrame: frames.on,
		onChange: changes.on,
		followRange: (stack) => pipesOf(stack).forEach(follow),
		cutOff(stack) {
			for (const pipe of pipesOf(stack)) {
				cut.add(pipe);
				setInRange(pipe, false);
			}
		},
		open(dialler, answerer, address, central) {
			const pipe: Pipe = {
				dialler,
				answerer,
				address,
				central,
				mtu: 23,
				open: true,
				inRange: true,
				subscribed: false,
				lowPower: false,
				arrivals: [0, 0],
				rangeCheck: createAlarm(timeline),
				supervision: createAlarm(timeline),
			};
			dialler.dialled.set(address, pipe);
			answerer.answered.set(central, pipe);
			meter(pipe, 1);
			follow(pipe);
		},
		setLowPower(pipe, lowPower) {
			if (!pipe.open) return;
			meter(pipe, -1);
			pipe.lowPower = lowPower;
			meter(pipe, 1);
		},
		transmit(pipe, from, frame, arrive) {
			const { length } = frame;
			if (chance(from.queueFull)) throw new Error("Busy");
			if (length > Math.min(pipe.mtu - ATT_HEADER_BYTES, LARGEST_VALUE))
				misuses.push(`${length} bytes at MTU ${pipe.mtu}`);
			const now = timeline.monotonic();
			const airtime = (length / PHONE_RADIO.bytesPerSecond) * SECOND;
			from.sendsUntil = Math.max(now, from.sendsUntil) + airtime;
			from.counts.bytes += length;
			from.largestFrame = Math.max(from.largestFrame, length);
			pipe.dialler.counts.frameMs += airtime;
			pipe.answerer.counts.frameMs += airtime;
			frames.emit(pipe, from, frame);

			const slowed = pipe.lowPower ? airtime * LOW_POWER_SLOWER : 0;
			const takes = Math.max(from.sendsUntil - now, slowed);
			const end = from === pipe.dialler ? 0 : 1;
			pipe.arrivals[end] = Math.max(
				pipe.arrivals[end],
				Math.ceil(now + takes + hopMs(pipe)),
			);
			const late = from.jitterMs && random.between(0, from.jitterMs);
			timeline.after(pipe.arrivals[end] + late - now, () => {
				if (!carries(pipe) || chance(from.dropped)) return;
				arrive();
				if (chance(from.repeated)) arrive();
			});
			return takes;
		},
	};
}
