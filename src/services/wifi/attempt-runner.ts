import { createTurns } from "@/src/lib/timing";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import { wifiGiveUpPayload } from "@/src/protocol/payloads/wifi";
import type { Core } from "@/src/services/core";
import type { Attachment } from "@/src/stores/attachments";
import {
	type Attempt,
	AttemptFailure,
	createAttempt,
	type WifiState,
} from "./attempt";

/** A phone can host or join only one network, so it runs one attempt at a time. */
export interface AttemptRunner {
	/** By message id. */
	states: Watchable<ReadonlyMap<string, WifiState>>;
	show(messageId: string, state: WifiState | null): void;
	current(): Attempt | null;
	/** Stops the current attempt, and begins once that one has let go of the network. */
	begin(
		id: Uint8Array,
		file: Attachment,
		work: (attempt: Attempt) => Promise<void>,
		onFailure?: (attempt: Attempt, obstacle: AttemptFailure["step"]) => void,
	): void;
}

export function createAttemptRunner(
	core: Core,
	onFree: () => void,
): AttemptRunner {
	const states = createWritable<ReadonlyMap<string, WifiState>>(new Map());
	let current: Attempt | null = null;
	const inTurn = createTurns();

	function show(messageId: string, state: WifiState | null): void {
		const next = new Map(states.get());
		if (state) next.set(messageId, { step: state.step, theirs: state.theirs });
		if (state || next.delete(messageId)) states.set(next);
	}

	return {
		states,
		show,
		current: () => current,
		begin(id, file, work, onFailure) {
			const attempt = createAttempt(core, id, file, (state) =>
				show(file.id, state),
			);
			current?.stop(new AttemptFailure("cut", true));
			current = attempt;
			void inTurn(async () => {
				try {
					await work(attempt);
					show(file.id, null);
				} catch (error) {
					const failure =
						error instanceof AttemptFailure ? error : new AttemptFailure("cut");
					attempt.stop(failure);
					attempt.show(failure);
					if (!failure.theirs)
						attempt.tell(
							wifiGiveUpPayload.make({ attemptId: id, obstacle: failure.step }),
						);
					onFailure?.(attempt, failure.step);
				}
				await attempt.link.close();
				if (current === attempt) current = null;
				onFree();
			});
		},
	};
}
