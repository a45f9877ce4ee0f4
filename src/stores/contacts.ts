import type { SqlValue } from "@/src/platform/types";
import type { PhoneOwner } from "@/src/rules/new-phone";
import type { EndReason, RecognitionFacts } from "@/src/rules/recognition";
import { withName } from "@/src/rules/search";
import {
	deleteRow,
	insertRow,
	type Stored,
	updateRow,
	withFlags,
} from "./rows";
import type { Reader, Transaction } from "./transaction";

/** Anyone known by their key: a contact, a waver, a group member or a post's author. */
export interface Person {
	id: string;
	name: string;
	avatar: number;
}

export interface Contact extends Person, RecognitionFacts, PhoneOwner {
	/** The name that they chose. `name` is the user's label for them if there is one, and otherwise this. */
	nickname: string;
	label: string | null;
	verifiedOn: number | null;
	findAllowed: boolean;
	verifiedByThem: boolean;
	findAllowedByThem: boolean;
	/** When they last renewed their recognition of the user, as far as this phone knows. */
	lastIncomingAt: number;
	endReason: EndReason | null;
	revokedAt: number;
	/** The `lastOutgoingAt` of the last window whose reminder came due. */
	remindedFor: number | null;
}

type ContactChange = Partial<
	Omit<Contact, "id" | "name" | "verified" | "blocked" | "serial">
>;

type Named = Pick<Contact, "id" | "name" | "nickname">;

const NAMES =
	"SELECT id, coalesce(label, nickname) AS name, nickname FROM contacts";
const DERIVED = `rowid AS serial, coalesce(label, nickname) AS name, verifiedOn IS NOT NULL AS verified,
	EXISTS (SELECT 1 FROM blocks WHERE blocks.id = contacts.id) AS blocked`;
const CONTACTS = `SELECT *, ${DERIVED} FROM contacts`;
const OWNER_FLAGS = [
	"verified",
	"blocked",
	"revoked",
	"lapsed",
	"mismatched",
	"toldApart",
] as const;
const WINDOW_OPEN = "verifiedOn IS NULL AND lapsed = 0";

function toContact(row: Stored<Contact>): Contact {
	return withFlags(
		row,
		...OWNER_FLAGS,
		"findAllowed",
		"verifiedByThem",
		"findAllowedByThem",
	);
}

export async function getContact(
	db: Reader,
	id: string,
): Promise<Contact | null> {
	const row = await db.get<Stored<Contact>>(`${CONTACTS} WHERE id = ?`, id);
	return row ? toContact(row) : null;
}

const BY_NAME = "ORDER BY name COLLATE NOCASE, id";

async function selectContacts(
	db: Reader,
	clauses: string,
	...params: SqlValue[]
): Promise<Contact[]> {
	return (
		await db.all<Stored<Contact>>(`${CONTACTS} ${clauses}`, ...params)
	).map(toContact);
}

export function listContacts(db: Reader): Promise<Contact[]> {
	return selectContacts(db, BY_NAME);
}

/** `ids` are joined by spaces, as a live query takes no lists. */
export function listContactsAmong(db: Reader, ids: string): Promise<Contact[]> {
	return selectContacts(
		db,
		`WHERE id IN (SELECT value FROM json_each(?)) ${BY_NAME}`,
		JSON.stringify(ids.split(" ")),
	);
}

/** An empty search matches every contact. */
export async function searchContacts(
	db: Reader,
	typed: string,
	limit: number,
): Promise<Contact[]> {
	if (typed === "") return selectContacts(db, `${BY_NAME} LIMIT ?`, limit);
	const found = withName(
		await db.all<Named>(`${NAMES} ${BY_NAME}`),
		typed,
	).slice(0, limit);
	return listContactsAmong(db, found.map(({ id }) => id).join(" "));
}

const KINDS_OF_CONTACT = {
	verified: "verifiedOn IS NOT NULL",
	unverified: WINDOW_OPEN,
	blockedOrRevoked: "revoked OR id IN (SELECT id FROM blocks)",
};

/** Those the user last wrote to come first. Unverified contacts whose recognition has lapsed are left out. */
export async function listContactIds(
	db: Reader,
	kind: keyof typeof KINDS_OF_CONTACT,
): Promise<string[]> {
	const rows = await db.all<{ id: string }>(
		`SELECT id FROM contacts WHERE ${KINDS_OF_CONTACT[kind]} ORDER BY lastOutgoingAt DESC`,
	);
	return rows.map(({ id }) => id);
}

export function listVerifiedNames(db: Reader): Promise<Named[]> {
	return db.all(`${NAMES} WHERE verifiedOn IS NOT NULL`);
}

/** Reads no column that a message changes, so an open chat does not repeat it. */
export async function listPhoneOwners(db: Reader): Promise<PhoneOwner[]> {
	const rows = await db.all<Stored<PhoneOwner>>(
		`SELECT id, nickname, revoked, lapsed, mismatched, toldApart, ${DERIVED} FROM contacts`,
	);
	return rows.map((row) => withFlags(row, ...OWNER_FLAGS));
}

export async function insertContact(
	tx: Transaction,
	contact: Pick<
		Contact,
		"id" | "nickname" | "avatar" | "lastOutgoingAt" | "lastIncomingAt"
	>,
): Promise<void> {
	await insertRow(tx, "contacts", contact);
}

export function updateContact(
	tx: Transaction,
	id: string,
	change: ContactChange,
): Promise<void> {
	return updateRow(tx, "contacts", id, change);
}

export function deleteContact(tx: Transaction, id: string): Promise<void> {
	return deleteRow(tx, "contacts", id);
}

/** The unverified contact whose reminder or end comes next. Both times count from the user's last message. */
export function nextWindowStep(
	db: Reader,
	remindAfter: number,
	endAfter: number,
): Promise<{ id: string; dueAt: number } | undefined> {
	return db.get(
		`SELECT id, lastOutgoingAt + iif(remindedFor IS lastOutgoingAt, ?, ?) AS dueAt
		FROM contacts WHERE ${WINDOW_OPEN} ORDER BY dueAt LIMIT 1`,
		endAfter,
		remindAfter,
	);
}
