import type { Watchable } from "@/src/lib/watchable";
import { ATTEMPT_ID_BYTES } from "@/src/protocol/payloads/wifi";
import { phoneOfContact } from "@/src/services/nearby";
import type { Attachment } from "@/src/stores/attachments";
import { listChosen } from "@/src/stores/wifi";
import type { Core } from "../core";
import type { NearbyPhone } from "../nearby";
import { type Attempt, AttemptFailure } from "./attempt";
import { type AttemptRunner, createAttemptRunner } from "./attempt-runner";
import { createRetries, type Retries } from "./retries";
import { callForFile } from "./streaming";

const OUT_OF_RANGE = new AttemptFailure("apart");

/** The approved files that wait their turn. */
interface Queue {
	runner: AttemptRunner;
	/** Requests the next file that is due. */
	review(): void;
	/** Ends the attempt under way, if this applies to it. */
	stopIf(
		applies: (attempt: Attempt) => boolean,
		failure?: AttemptFailure,
	): void;
	/** Forgets the file's failures. */
	startAfresh(file: Attachment): void;
	/** Retries this contact's files at once. */
	skipWait(contactId: string, approved: Attachment[]): void;
}

export function startQueue(
	core: Core,
	nearby: Watchable<readonly NearbyPhone[]>,
): Queue {
	const { storage, onStop } = core;
	const runner = createAttemptRunner(core, review);
	const retries = new Map<string, Retries>();

	const inRange = ({ conversationId }: Attachment): boolean =>
		phoneOfContact(nearby.get(), conversationId) !== undefined;

	function stopIf(
		applies: (attempt: Attempt) => boolean,
		failure?: AttemptFailure,
	): void {
		const attempt = runner.current();
		if (attempt && applies(attempt))
			attempt.stop(failure ?? new AttemptFailure("cut"));
	}

	function startAfresh({ id }: Attachment): void {
		retries.get(id)?.skipWait();
		retries.delete(id);
		if (runner.current()?.file.id !== id) runner.show(id, null);
	}

	function callNext(approved: Attachment[]): void {
		stopIf(({ file }) => !approved.some(({ id }) => id === file.id));
		const file = approved.find(
			(each) =>
				!each.mine && inRange(each) && (retries.get(each.id)?.due ?? true),
		);
		if (!file || runner.current()) return;
		const plan = retries.get(file.id) ?? createRetries(core, review);
		retries.set(file.id, plan);
		runner.begin(
			core.crypto.random(ATTEMPT_ID_BYTES),
			file,
			(attempt) => callForFile(core, attempt, plan.failed),
			plan.noteFailure,
		);
	}

	function review(): void {
		storage.background("wifi review", async (tx) => {
			const approved = await listChosen(tx, true);
			tx.afterCommit(() => callNext(approved));
		});
	}

	onStop(
		storage.onCommit(
			(tables) =>
				(tables.has("transfers") || tables.has("attachments")) && review(),
		),
	);
	// Once connected, a stream no longer needs Bluetooth.
	onStop(
		nearby.watch(() =>
			stopIf(
				({ file, reached }) => reached === "nothing" && !inRange(file),
				OUT_OF_RANGE,
			),
		),
	);
	onStop(() => {
		// "undecided" schedules no retry, so no timer outlives the phone.
		stopIf(() => true, new AttemptFailure("undecided"));
		for (const each of retries.values()) each.skipWait();
	});

	return {
		runner,
		review,
		stopIf,
		startAfresh,
		skipWait(contactId, approved) {
			for (const { id, conversationId } of approved)
				if (conversationId === contactId) retries.get(id)?.skipWait();
			callNext(approved);
		},
	};
}
