import type { SosFields } from "@/src/protocol/payloads/help";
import {
	deleteRow,
	insertRow,
	type Stored,
	updateRow,
	withFlags,
} from "./rows";
import type { Reader, Transaction } from "./transaction";

const ONLY_ROW = 1;

export interface OwnSos extends Omit<SosFields, "nickname"> {
	/** The last revision that went to everyone; 0 for none. */
	publicRevision: number;
	/** The latest public update has not yet been handed to any other phone. */
	owedToPublic: boolean;
	/** A public status has been on the air, so strangers may hold it. */
	wentPublic: boolean;
	/** The user asked to add their position, and GPS has not given one yet. */
	locating: boolean;
	writtenAt: number;
	expiresAt: number;
}

export interface OwnSosSummary extends Omit<OwnSos, "point"> {
	hasPoint: boolean;
	pointTakenAt: number;
	recipients: number;
	reached: number;
}

export async function getOwnSos(db: Reader): Promise<OwnSos | null> {
	const row = await db.get<Stored<OwnSos>>("SELECT * FROM own_sos");
	return row ? withFlags(row, "owedToPublic", "wentPublic", "locating") : null;
}

export async function getOwnSosSummary(
	db: Reader,
): Promise<OwnSosSummary | null> {
	const own = await getOwnSos(db);
	if (!own) return null;
	const { point, ...rest } = own;
	const told = await db.all<{ delivered: number }>(
		"SELECT delivered FROM sos_recipients",
	);
	return {
		...rest,
		hasPoint: point !== null,
		pointTakenAt: own.writtenAt - (own.pointAge ?? 0),
		recipients: told.length,
		reached: told.filter(({ delivered }) => delivered).length,
	};
}

/** Also clears the list of recipients, since none of them has the new revision. */
export async function saveOwnSos(tx: Transaction, sos: OwnSos): Promise<void> {
	await insertRow(tx, "own_sos", { ...sos, id: ONLY_ROW }, "REPLACE");
	await tx.run("DELETE FROM sos_recipients");
}

export function markPublicTold(tx: Transaction): Promise<void> {
	return updateRow(tx, "own_sos", ONLY_ROW, {
		owedToPublic: false,
		wentPublic: true,
	});
}

/** False if this revision is already on its way to them. */
export async function addSosRecipient(
	tx: Transaction,
	contactId: string,
): Promise<boolean> {
	const { changes } = await tx.runNow(
		"INSERT OR IGNORE INTO sos_recipients (id) VALUES (?)",
		contactId,
	);
	return changes > 0;
}

export function markSosDelivered(
	tx: Transaction,
	contactId: string,
): Promise<void> {
	return updateRow(tx, "sos_recipients", contactId, { delivered: true });
}

export function dropSosRecipient(
	tx: Transaction,
	contactId: string,
): Promise<void> {
	return deleteRow(tx, "sos_recipients", contactId);
}
