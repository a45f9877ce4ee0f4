import { bytesToHex, utf8ToBytes } from "@noble/ciphers/utils.js";
import { derivedId } from "@/src/protocol/ids";
import type { Manifest, Piece } from "@/src/protocol/transfer";
import {
	bytesIn,
	DISK_RESERVE,
	fitsMesh,
	hasPiece,
	PIECE_BYTES,
	pieceLength,
	TRANSFER_TIMEOUT,
	UNANNOUNCED_FILES,
	withPiece,
} from "@/src/rules/transfers";
import type { Transaction } from "@/src/stores/transaction";
import {
	getTransfer,
	insertTransfer,
	listUnannounced,
	updateTransfer,
} from "@/src/stores/transfers";
import type { Core } from "../core";
import { endTransfer, forgetReceived, reopenTransfer } from "./outcome";

interface FileSource {
	/** Where the file belongs: a conversation's id, or the name of a feature. */
	scope: string;
	authorId: string;
}

/** A hash, so that a sender chooses no path and cannot write into another's file. */
function transferIdOf(
	{ crypto }: Core,
	{ scope, authorId }: FileSource,
	serial: number,
): string {
	const parts = utf8ToBytes(JSON.stringify([scope, authorId, serial]));
	return derivedId(crypto, "file name", null, parts);
}

async function checkProgress(
	core: Core,
	tx: Transaction,
	id: string,
): Promise<void> {
	const transfer = await getTransfer(tx, id);
	if (!transfer?.sizeBytes || !transfer.pieces || transfer.status === "done")
		return;
	const bytesTransferred = bytesIn(transfer.pieces, transfer.sizeBytes);
	await updateTransfer(tx, id, { bytesTransferred, status: "transferring" });
	if (bytesTransferred < transfer.sizeBytes) return;
	const intact = (await core.platform.files.sha256(id)) === transfer.sha256;
	if (!intact) await forgetReceived(core, tx, id);
	await endTransfer(core, tx, id, intact ? null : "damaged");
}

/**
 * Starts to receive a file, or goes on after a failure. `hold` writes the row that
 * refers to it, before pieces that came early can end the transfer.
 */
export async function expectFile(
	core: Core,
	tx: Transaction,
	source: FileSource,
	{ serial, sizeBytes, sha256 }: Manifest & Pick<Piece, "serial">,
	hold: (transferId: string) => Promise<unknown>,
): Promise<void> {
	const id = transferIdOf(core, source, serial);
	const wanted = { sizeBytes, sha256: bytesToHex(sha256) };
	const known = await getTransfer(tx, id);
	const replaced =
		known?.sizeBytes &&
		(known.sha256 !== wanted.sha256 || known.sizeBytes !== sizeBytes);
	if (replaced) {
		await forgetReceived(core, tx, id);
		await updateTransfer(tx, id, { status: "pending" });
	}
	await insertTransfer(tx, {
		id,
		scope: source.scope,
		authorId: source.authorId,
	});
	await updateTransfer(tx, id, wanted);
	await reopenTransfer(core, tx, id);
	await hold(id);
	await checkProgress(core, tx, id);
}

async function writePiece(
	core: Core,
	id: string,
	piece: Piece,
): Promise<boolean> {
	const { files } = core.platform;
	if ((await files.freeBytes()) < DISK_RESERVE) return false;
	return files.write(id, piece.index * PIECE_BYTES, piece.bytes).then(
		() => true,
		() => false,
	);
}

/** Stores a piece of an expected file. False refuses it, as in an inbound handler. */
export async function takePiece(
	core: Core,
	tx: Transaction,
	source: FileSource,
	piece: Piece,
): Promise<boolean> {
	const id = transferIdOf(core, source, piece.serial);
	const transfer = await getTransfer(tx, id);
	if (!transfer) return false;
	const { sizeBytes, pieces, failure } = transfer;
	const announced = sizeBytes > 0;
	const fits =
		fitsMesh(sizeBytes) &&
		piece.bytes.length === pieceLength(sizeBytes, piece.index);
	if (announced && !fits) return false;
	if (hasPiece(pieces, piece.index) || (failure && failure !== "expired"))
		return true;

	if (!(await writePiece(core, id, piece))) {
		if (announced) await endTransfer(core, tx, id, "diskFull");
		return announced;
	}
	if (failure) await reopenTransfer(core, tx, id);
	await updateTransfer(tx, id, { pieces: withPiece(pieces, piece.index) });
	await checkProgress(core, tx, id);
	return true;
}

/** Like `takePiece`, but also keeps pieces that arrive before their file's manifest. */
export async function takeOrKeepPiece(
	core: Core,
	tx: Transaction,
	source: FileSource,
	piece: Piece,
): Promise<boolean> {
	const { scope, authorId } = source;
	const id = transferIdOf(core, source, piece.serial);
	if (await getTransfer(tx, id)) return takePiece(core, tx, source, piece);
	const waiting = await listUnannounced(tx, scope);
	const hasRoom =
		waiting.length < UNANNOUNCED_FILES.perScope &&
		waiting.filter((file) => file.authorId === authorId).length <
			UNANNOUNCED_FILES.perAuthor;
	if (!hasRoom || !(await writePiece(core, id, piece))) return false;
	await insertTransfer(tx, {
		id,
		scope,
		authorId,
		pieces: withPiece(0, piece.index),
		expiresAt: core.lifetime.now() + TRANSFER_TIMEOUT,
	});
	return true;
}
