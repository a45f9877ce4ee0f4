import { createEmitter } from "@/src/lib/watchable";
import type { Payload } from "@/src/protocol/payload";
import type { Door } from "@/src/protocol/payloads/wifi";
import type { Obstacle, Route, Survey } from "@/src/rules/wifi";
import type { Attachment } from "@/src/stores/attachments";
import type { FastLink } from "@/src/transport/wifi/types";
import type { Core } from "../core";
import { DIRECTLY, sendPayload, toContact } from "../sending";

/** What a large file is doing or waiting for, and whether that is on the other phone. */
export interface WifiState {
	step: Obstacle | "connecting" | "hosting" | "onNetwork" | "onHotspot";
	theirs: boolean;
}

export class AttemptFailure extends Error implements WifiState {
	readonly step: Obstacle;
	readonly theirs: boolean;

	constructor(step: Obstacle, theirs = false) {
		super(step);
		this.step = step;
		this.theirs = theirs;
	}
}

interface Deferred<Value> {
	promise: Promise<Value>;
	resolve(value: Value): void;
}

function deferred<Value>(): Deferred<Value> {
	const { on, emit } = createEmitter<[Value]>();
	return { promise: new Promise<Value>(on), resolve: emit };
}

/** One try at moving one file, from the receiver's call until its link is closed. */
export interface Attempt {
	id: Uint8Array;
	file: Attachment;
	link: FastLink;
	route: Route | null;
	reached: "nothing" | "connection" | "progress";
	answer: Deferred<Survey>;
	door: Deferred<Door>;
	show(state: WifiState): void;
	/** Sends a payload to the other phone, over their direct Bluetooth link. */
	tell(payload: Payload): void;
	/** Every wait goes through this, which rejects as soon as the attempt is stopped. */
	wait<Value>(work: Promise<Value>, timeoutMs?: number): Promise<Value>;
	stop(failure: AttemptFailure): void;
}

export function createAttempt(
	core: Core,
	id: Uint8Array,
	file: Attachment,
	show: Attempt["show"],
): Attempt {
	const ending = deferred<AttemptFailure>();
	const link = core.transport.wifi.open();

	function stop(failure: AttemptFailure): void {
		ending.resolve(failure);
		// At once, so that no record is written after a cancel has erased the file.
		void link.close();
	}

	return {
		id,
		file,
		show,
		link,
		route: null,
		reached: "nothing",
		answer: deferred(),
		door: deferred(),
		stop,
		tell: (payload) =>
			core.storage.background("wifi word", (tx) =>
				sendPayload(
					core,
					tx,
					toContact(file.conversationId),
					payload,
					DIRECTLY,
				),
			),
		async wait(work, timeoutMs) {
			const cancel = timeoutMs
				? core.platform.clock.after(timeoutMs, () =>
						stop(new AttemptFailure("cut")),
					)
				: undefined;
			const result = await Promise.race([ending.promise, work]).finally(cancel);
			if (result instanceof AttemptFailure) throw result;
			return result;
		},
	};
}
