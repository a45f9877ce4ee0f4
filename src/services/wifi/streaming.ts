import { SECOND } from "@/src/lib/durations";
import {
	type Call,
	wifiAnswerPayload,
	wifiCallPayload,
} from "@/src/protocol/payloads/wifi";
import { DISK_RESERVE } from "@/src/rules/transfers";
import type { Route } from "@/src/rules/wifi";
import { getTransfer, type TransferFailure } from "@/src/stores/transfers";
import { markStream } from "@/src/stores/wifi";
import type { StreamedFile } from "@/src/transport/wifi/types";
import type { Core } from "../core";
import { endTransfer, forgetReceived } from "../transfers/outcome";
import type { Attempt } from "./attempt";
import { connect, surveyWifi } from "./connect";

const ANSWER_TIMEOUT = 15 * SECOND;
/** Progress is saved this often, so at most about this much is sent again if the app is killed. */
const CHECKPOINT_BYTES = 2 ** 20;

/** Keeps the transfer's row in step with the stream. */
async function tracked<Result>(
	{ storage }: Core,
	attempt: Attempt,
	offset: number,
	stream: (file: StreamedFile) => Promise<Result>,
): Promise<Result> {
	const { transferId, sizeBytes } = attempt.file;
	let written = offset;
	let saved = offset;
	let over = false;

	function save(): void {
		const bytes = written;
		const status = over && bytes < sizeBytes ? "paused" : "transferring";
		saved = bytes;
		storage.background("wifi progress", (tx) =>
			markStream(tx, transferId, status, bytes),
		);
	}

	function onProgress(bytes: number): void {
		attempt.reached = "progress";
		written = bytes;
		if (!over && written - saved >= CHECKPOINT_BYTES) save();
	}

	save();
	try {
		return await attempt.wait(
			stream({ name: transferId, sizeBytes, onProgress }),
		);
	} finally {
		over = true;
		save();
	}
}

export async function answerCall(
	core: Core,
	attempt: Attempt,
	call: Call,
): Promise<void> {
	const own = await attempt.wait(surveyWifi(core));
	attempt.tell(wifiAnswerPayload.make({ attemptId: attempt.id, ...own }));
	const connection = await connect(core, attempt, own, call, call.failed);
	await tracked(core, attempt, call.offset, (file) =>
		core.transport.sendFile(connection, file, call.offset),
	);
}

/** False when the disk has no room for the rest. */
async function fetchRest(
	core: Core,
	attempt: Attempt,
	failed: Route[],
): Promise<boolean> {
	const { transferId, sequence, sizeBytes, bytesTransferred } = attempt.file;
	const { files } = core.platform;
	// After a power cut the row may be ahead of the file.
	const offset = Math.min(
		bytesTransferred,
		(await files.size(transferId)) ?? 0,
	);
	if (offset === sizeBytes) return true;
	if ((await files.freeBytes()) < sizeBytes - offset + DISK_RESERVE)
		return false;

	const own = await attempt.wait(surveyWifi(core));
	attempt.tell(
		wifiCallPayload.make({
			attemptId: attempt.id,
			sequence,
			offset,
			failed,
			...own,
		}),
	);
	const theirs = await attempt.wait(attempt.answer.promise, ANSWER_TIMEOUT);
	const connection = await connect(core, attempt, own, theirs, failed);
	return tracked(core, attempt, offset, (file) =>
		core.transport.receiveFile(connection, file, offset),
	);
}

export async function callForFile(
	core: Core,
	attempt: Attempt,
	failed: Route[],
): Promise<void> {
	const { transferId, sha256 } = attempt.file;
	let failure: TransferFailure | null = "diskFull";
	if (await fetchRest(core, attempt, failed)) {
		await attempt.link.close();
		const hash = await attempt.wait(core.platform.files.sha256(transferId));
		failure = hash === sha256 ? null : "damaged";
	}
	await core.storage.transact(async (tx) => {
		if ((await getTransfer(tx, transferId))?.status === "failed") return;
		if (failure === "damaged") await forgetReceived(core, tx, transferId);
		await endTransfer(core, tx, transferId, failure);
	});
}
