import { equalBytes } from "@noble/ciphers/utils.js";
import type { Watchable } from "@/src/lib/watchable";
import {
	type Call,
	wifiChoicePayload,
	wifiGiveUpPayload,
} from "@/src/protocol/payloads/wifi";
import { fitsMesh } from "@/src/rules/transfers";
import {
	answerOf,
	flagsOf,
	type Obstacle,
	type WifiAnswer,
} from "@/src/rules/wifi";
import {
	type Attachment,
	attachmentOfTransfer,
} from "@/src/stores/attachments";
import type { Transaction } from "@/src/stores/transaction";
import { updateTransfer } from "@/src/stores/transfers";
import {
	forgetWifiChoice,
	getWifiChoice,
	listChosen,
	markStream,
	setWifiChoice,
} from "@/src/stores/wifi";
import type { Core } from "../core";
import type { NearbyPhone } from "../nearby";
import { DIRECTLY, sendPayload, toContact } from "../sending";
import { type Attempt, AttemptFailure } from "./attempt";
import type { AttemptRunner } from "./attempt-runner";
import { startQueue } from "./queue";
import { answerCall } from "./streaming";

/** Moves the files that are too large for the mesh. */
export interface Wifi extends Pick<AttemptRunner, "states"> {
	/** Records whether this user allows Wi-Fi for the file. Approving again retries every route. */
	choose(tx: Transaction, file: Attachment, approved: boolean): Promise<void>;
	hearChoice(
		tx: Transaction,
		file: Attachment,
		answer: WifiAnswer,
	): Promise<void>;
	hearCall(tx: Transaction, file: Attachment, call: Call): Promise<void>;
	attemptWith(contactId: string, attemptId: Uint8Array): Attempt | null;
}

export function startWifi(
	core: Core,
	nearby: Watchable<readonly NearbyPhone[]>,
): Wifi {
	const { storage, hooks, platform, onStop } = core;
	const { runner, review, stopIf, startAfresh, skipWait } = startQueue(
		core,
		nearby,
	);

	function tellChoice(
		tx: Transaction,
		{ conversationId, sequence, mine }: Attachment,
		answer: WifiAnswer,
	): Promise<void> {
		const choice = wifiChoicePayload.make({
			sequence,
			fromSender: mine,
			...flagsOf(answer),
		});
		return sendPayload(core, tx, toContact(conversationId), choice, DIRECTLY);
	}

	async function followChoice(
		tx: Transaction,
		file: Attachment,
		answer: WifiAnswer,
		theirs: boolean,
	): Promise<void> {
		if (answer !== "approved") await markStream(tx, file.transferId, "paused");
		tx.afterCommit(() => {
			// If the other person said no, keep showing that until they themselves approve.
			const shown = runner.states.get().get(file.id);
			const theirStep = theirs ? answer : shown?.theirs && shown.step;
			if (answer === "approved") startAfresh(file);
			else
				stopIf(
					(attempt) => attempt.file.id === file.id,
					new AttemptFailure(answer, theirs),
				);
			if (theirStep === "declined" || theirStep === "paused")
				runner.show(file.id, { step: theirStep, theirs: true });
			review();
		});
	}

	async function choose(
		tx: Transaction,
		file: Attachment,
		approved: boolean,
	): Promise<void> {
		const before = await getWifiChoice(tx, file.id);
		const paused = before === "approved" || before === "paused";
		const answer = answerOf({ approved, paused });
		await setWifiChoice(tx, file.id, answer);
		await tellChoice(tx, file, answer);
		await followChoice(tx, file, answer, false);
	}

	async function whyNotNow(
		tx: Transaction,
		file: Attachment,
	): Promise<Obstacle | null> {
		const choice = await getWifiChoice(tx, file.id);
		if (choice !== "approved") return choice;
		if (file.status === "failed") return "cut";
		const running = runner.current()?.file;
		// A new request from the same receiver replaces the running attempt, which they have abandoned.
		const replaces =
			running?.mine && running.conversationId === file.conversationId;
		return running && !replaces ? "busy" : null;
	}

	hooks.met.add(async (tx, contactId) => {
		for (const file of await listChosen(tx, false)) {
			if (file.conversationId !== contactId) continue;
			const choice = await getWifiChoice(tx, file.id);
			if (choice !== "undecided") await tellChoice(tx, file, choice);
		}
		const approved = await listChosen(tx, true);
		tx.afterCommit(() => skipWait(contactId, approved));
	});
	hooks.recognitionEnded.add(async (tx, contactId) =>
		tx.afterCommit(() =>
			stopIf(({ file }) => file.conversationId === contactId),
		),
	);
	hooks.transferEnded.add(async (tx, transferId, failure) => {
		const file = await attachmentOfTransfer(tx, transferId);
		if (!file || fitsMesh(file.sizeBytes)) return;
		// The approval is kept after a full disk or a damaged file, so that a retry need not ask again.
		if (failure !== "diskFull" && failure !== "damaged")
			await forgetWifiChoice(tx, file.id);
		if (failure && failure !== "diskFull" && failure !== "expired")
			await updateTransfer(tx, transferId, { bytesTransferred: 0 });
		tx.afterCommit(() => {
			stopIf((attempt) => attempt.file.id === file.id);
			startAfresh(file);
		});
	});

	onStop(
		platform.permissions.status.watch(() =>
			storage.background("wifi permission", async (tx) => {
				for (const file of await listChosen(tx, true)) {
					const state = runner.states.get().get(file.id);
					if (state?.step === "permission" && !state.theirs)
						await choose(tx, file, true);
				}
			}),
		),
	);
	storage.background("wifi restart", async (tx) => {
		for (const { transferId, status } of await listChosen(tx, true))
			if (status === "transferring") await markStream(tx, transferId, "paused");
	});

	return {
		states: runner.states,
		choose,
		hearChoice: (tx, file, approved) => followChoice(tx, file, approved, true),
		async hearCall(tx, file, call) {
			const { attemptId } = call;
			const obstacle = await whyNotNow(tx, file);
			if (obstacle)
				await sendPayload(
					core,
					tx,
					toContact(file.conversationId),
					wifiGiveUpPayload.make({ attemptId, obstacle }),
					DIRECTLY,
				);
			else
				tx.afterCommit(() =>
					runner.begin(attemptId, file, (attempt) =>
						answerCall(core, attempt, call),
					),
				);
		},
		attemptWith(contactId, attemptId) {
			const attempt = runner.current();
			return attempt?.file.conversationId === contactId &&
				equalBytes(attempt.id, attemptId)
				? attempt
				: null;
		},
	};
}
