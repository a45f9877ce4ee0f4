import type { SearchOutcome } from "@/src/rules/find";
import type { Person } from "./contacts";
import { hasRow, insertRow, selectValue, updateRow } from "./rows";
import type { Reader, Transaction } from "./transaction";

interface Session {
	/** The search's number, which is higher for each new search by the same person. */
	search: number;
	/** Null once it has ended. */
	expiresAt: number | null;
	outcome: SearchOutcome | null;
	waitUntil: number;
}

/** The user's latest search for a contact. */
export interface Search extends Person, Session {
	detectedAt: number | null;
}

/** A contact's latest search for the user. */
export interface Seeker extends Person, Session {
	ring: number;
	ringUntil: number | null;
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
	search: Columns<Search>,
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
	search: number,
	expiresAt: number,
): Promise<void> {
	await insertRow(tx, "seekers", { id, search }, "IGNORE");
	await updateSeeker(tx, id, { search, expiresAt, outcome: null, ring: 0 });
}

export function updateSeeker(
	tx: Transaction,
	id: string,
	change: Partial<Columns<Seeker>>,
): Promise<void> {
	return updateRow(tx, "seekers", id, change);
}

/** When the next ring or search for the user ends. */
export function nextSeekerDeadline(db: Reader): Promise<number | null> {
	return selectValue(
		db,
		"SELECT min(min(expiresAt, coalesce(ringUntil, expiresAt))) FROM seekers",
	);
}

export function isFindAllowedToAnyone(db: Reader): Promise<boolean> {
	return hasRow(db, "SELECT 1 FROM contacts WHERE findAllowed = 1 LIMIT 1");
}
