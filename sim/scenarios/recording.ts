import type { Pair } from "@/sim/networks/types";
import { type Row, readRows } from "@/sim/rows";
import type { PlannedText } from "@/sim/script";
import { DAY, SECOND } from "@/src/lib/durations";
import type { Random } from "@/src/platform/node/random";
import { MAX_PHONES, UsageError } from "./types";

const ROW_COVERS = 20 * SECOND;
const DRAWN_MESSAGES = 200;
const MAX_DAYS = 60;

interface Contact {
	pair: Pair;
	from: number;
	until: number;
}

/** Times are milliseconds from the first contact or message. */
export interface Recording {
	phones: number;
	duration: number;
	contacts: Contact[];
	friends: Pair[];
	texts: PlannedText[];
}

function keyOf(pair: Pair): string {
	return `${Math.min(...pair)} ${Math.max(...pair)}`;
}

function merge(rows: PlannedText[]): Contact[] {
	const contacts: Contact[] = [];
	const latest = new Map<string, Contact>();
	for (const { at, pair } of [...rows].sort((a, b) => a.at - b.at)) {
		const key = keyOf(pair);
		const ongoing = latest.get(key);
		if (ongoing && ongoing.until >= at - ROW_COVERS) ongoing.until = at;
		else {
			const contact = { pair, from: at - ROW_COVERS, until: at };
			contacts.push(contact);
			latest.set(key, contact);
		}
	}
	return contacts;
}

function draw(
	rows: PlannedText[],
	phones: number,
	random: Random,
): PlannedText[] {
	const firstThird = rows.slice(0, Math.ceil(rows.length / 3));
	return Array.from({ length: DRAWN_MESSAGES }, () => {
		const { at, pair } = random.pick(firstThird);
		const from = random.pick(pair);
		return {
			at,
			pair: [from, (from + random.between(1, phones - 1)) % phones],
		};
	});
}

/** Those who have the app: everyone in `texts`, and others at random up to the share. */
function chooseUsers(
	people: number,
	texts: PlannedText[],
	share: number,
	random: Random,
): number[] {
	const everyone = [...Array(people).keys()];
	if (share === 1) return everyone;
	const users = new Set(texts.flatMap(({ pair }) => pair));
	for (const person of random.shuffled(everyone))
		if (users.size < share * people) users.add(person);
	return [...users];
}

/** The rows between two users, who are numbered afresh from 0. */
function among(users: number[], rows: PlannedText[]): PlannedText[] {
	const phones = new Map(users.map((person, phone) => [person, phone]));
	return rows.flatMap(({ at, pair }) => {
		const [a, b] = pair.map((person) => phones.get(person));
		return a === undefined || b === undefined ? [] : { at, pair: [a, b] };
	});
}

export function readRecording(
	contactsPath: string,
	messagesPath: string | undefined,
	random: Random,
	shareWithApp = 1,
): Recording {
	const numbers = new Map<string, number>();

	function readPairs(path: string, a: string, b: string): PlannedText[] {
		return readRows(path, ["t", a, b]).map((row) => {
			const at = Math.round(row.number("t") * SECOND);
			if (row.id(a) === row.id(b))
				row.refuse(`${a} and ${b} are both ${row.id(a)}`);
			return { at, pair: [phoneIn(row, a), phoneIn(row, b)] };
		});
	}

	function phoneIn(row: Row<string>, column: string): number {
		const number = numbers.get(row.id(column)) ?? numbers.size;
		numbers.set(row.id(column), number);
		return number;
	}

	const allRows = readPairs(contactsPath, "a", "b");
	const met = numbers.size;
	const given = messagesPath ? readPairs(messagesPath, "from", "to") : [];
	const users = chooseUsers(numbers.size, given, shareWithApp, random);
	const rows = among(users, allRows);
	if (rows.length === 0)
		throw new UsageError(
			"No two people with the app ever meet. Raise --adoption.",
		);
	const texts = messagesPath
		? among(users, given)
		: draw(rows, users.length, random);
	const unmet = [...numbers.keys()].slice(met);
	if (unmet.length > 0)
		console.warn(
			`In ${messagesPath} but never in range of anyone: ${unmet.join(", ")}`,
		);

	const times = [...rows, ...texts].map(({ at }) => at);
	const start = times.reduce((a, b) => Math.min(a, b)) - ROW_COVERS;
	const duration = times.reduce((a, b) => Math.max(a, b)) - start;
	if (duration > MAX_DAYS * DAY)
		throw new UsageError(
			`The rows span ${Math.ceil(duration / DAY)} days; the limit is ${MAX_DAYS}. Is t in seconds, from the same start in every file?`,
		);
	if (numbers.size > MAX_PHONES)
		throw new UsageError(
			`The rows name ${numbers.size} people; the limit is ${MAX_PHONES}. Is t the first column?`,
		);

	const fromStart = ({ at, pair }: PlannedText): PlannedText => ({
		at: at - start,
		pair,
	});
	return {
		phones: users.length,
		duration,
		contacts: merge(rows.map(fromStart)),
		friends: [
			...new Map(texts.map(({ pair }) => [keyOf(pair), pair])).values(),
		],
		texts: texts.map(fromStart),
	};
}
