import type { RingEnd, SearchOutcome } from "@/src/rules/find";
import type { Person } from "./contacts";
import { getMessage, listMessages, type MessageRow } from "./messages";
import { hasRow, insertRow, selectValue, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

interface SearchRow {
	/** The search's number, which is higher for each new search by the same person. */
	search: number;
	startedAt: number;
	/** Null once it has ended. */
	expiresAt: number | null;
	/** Null while it waits. */
	liveUntil: number | null;
	outcome: SearchOutcome | null;
	waitUntil: number;
}

/** The user's latest search for a contact. */
export interface Search extends Person, SearchRow {
	/** When another phone first took the news of it. */
	relayedAt: number | null;
	/** When their phone told them. */
	toldAt: number | null;
	/** When they last said "I'm here". */
	answeredAt: number | null;
}

/** A contact's latest search for the user. */
export interface Seeker extends Person, SearchRow {
	/** 0 while only carried news has come. */
	round: number;
	/** The last round that the user was told of. */
	toldRound: number | null;
	/** When the last request came. */
	heardAt: number | null;
	ring: number;
	ringUntil: number | null;
	ringEnd: RingEnd | null;
	/** How far the user's "I'm here" has got. */
	answer: "sent" | "delivered" | null;
	stoppedAt: number | null;
}

type Columns<Row> = Omit<Row, keyof Person>;
type Running<Row> = Row & { expiresAt: number };

function withPerson(table: string): string {
	return `SELECT ${table}.*, coalesce(label, nickname) AS name, avatar FROM ${table} JOIN contacts USING (id)`;
}

export async function getSearch(
	db: Reader,
	id: string,
): Promise<Search | null> {
	return (
		(await db.get<Search>(`${withPerson("searches")} WHERE id = ?`, id)) ?? null
	);
}

export function listRunningSearches(db: Reader): Promise<Running<Search>[]> {
	return db.all(
		`${withPerson("searches")} WHERE expiresAt IS NOT NULL ORDER BY expiresAt`,
	);
}

export async function putSearch(
	tx: Transaction,
	id: string,
	search: Omit<SearchRow, "outcome">,
): Promise<void> {
	await insertRow(tx, "searches", { id, ...search }, "REPLACE");
}

export function updateSearch(
	tx: Transaction,
	id: string,
	change: Partial<Columns<Search>>,
): Promise<void> {
	return updateRow(tx, "searches", id, change);
}

export async function getSeeker(
	db: Reader,
	id: string,
): Promise<Seeker | null> {
	return (
		(await db.get<Seeker>(`${withPerson("seekers")} WHERE id = ?`, id)) ?? null
	);
}

export function listRunningSeekers(db: Reader): Promise<Running<Seeker>[]> {
	return db.all(
		`${withPerson("seekers")} WHERE expiresAt IS NOT NULL ORDER BY expiresAt`,
	);
}

/** Starts a contact's new search for the user. The record of when the user last stopped them is kept. */
export async function admitSeeker(
	tx: Transaction,
	id: string,
	terms: Pick<SearchRow, "search" | "startedAt" | "expiresAt">,
): Promise<void> {
	const stoppedAt = (await getSeeker(tx, id))?.stoppedAt ?? null;
	await insertRow(tx, "seekers", { id, ...terms, stoppedAt }, "REPLACE");
}

export function updateSeeker(
	tx: Transaction,
	id: string,
	change: Partial<Columns<Seeker>>,
): Promise<void> {
	return updateRow(tx, "seekers", id, change);
}

const DEADLINES = {
	searches: "expiresAt, coalesce(liveUntil, expiresAt)",
	seekers:
		"expiresAt, coalesce(liveUntil, expiresAt), coalesce(ringUntil, expiresAt)",
};

/** When a search, its live spell or its ring next ends. */
export function nextFindDeadline(
	db: Reader,
	table: keyof typeof DEADLINES,
): Promise<number | null> {
	return selectValue(db, `SELECT min(min(${DEADLINES[table]})) FROM ${table}`);
}

/** A chat's last text, if no more than a few search lines and positions have followed it. */
export async function getLatestText(
	db: Reader,
	contactId: string,
): Promise<MessageRow | null> {
	const text = (await listMessages(db, contactId, 5)).find(
		({ type }) => type === "text",
	);
	return text ? getMessage(db, text.id) : null;
}

export function isFindAllowedToAnyone(db: Reader): Promise<boolean> {
	return hasRow(db, "SELECT 1 FROM contacts WHERE findAllowed = 1 LIMIT 1");
}

/** Contacts whom the user allowed in 0.1.0, until the user has read what Find now shows them. */
export function listEarlyGrants(db: Reader): Promise<Person[]> {
	return db.all(
		`${withPerson("early_find_grants")} WHERE findAllowed = 1 ORDER BY name`,
	);
}

/** True only the first time, and only if there are any. */
export async function markEarlyGrantsNotified(
	tx: Transaction,
): Promise<boolean> {
	if (!(await hasRow(tx, "SELECT 1 FROM early_find_grants WHERE notified = 0")))
		return false;
	await tx.run("UPDATE early_find_grants SET notified = 1");
	return true;
}

export function clearEarlyGrants(tx: Transaction): Promise<void> {
	return tx.run("DELETE FROM early_find_grants");
}
