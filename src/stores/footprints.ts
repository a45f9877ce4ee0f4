// What a statement reads and writes is taken from the program that SQLite compiles it to,
// which holds its views, triggers and cascades. Of the ways to ask, only EXPLAIN is offered
// by all three bindings. The opcodes are described at https://sqlite.org/opcode.html.
import { BoundedMap } from "@/src/lib/bounded-map";
import type { Database, SqlStatement } from "@/src/platform/types";
import {
	type BTree,
	type Layout,
	readBTrees,
	readLayout,
	wordsOf,
} from "./b-trees";

type Columns = readonly string[] | "all";

/** The tables that are read or written, each with the columns concerned. */
export type Footprint = ReadonlyMap<string, Columns>;

/** "anything" where any commit may change the answer, as for the database's size. */
export type Reads = Footprint | "anything";

/** Each statement is explained once, so the schema must not change after the first call. */
export interface Footprints {
	readsOf(statement: SqlStatement): Promise<Reads>;
	/** All that it can write, which may be more than one run of it does. */
	writesOf(statement: SqlStatement): Promise<Footprint>;
}

interface Instruction {
	addr: number;
	opcode: string;
	p1: number;
	p2: number;
}

/** More than the app has statements. */
const MOST_REMEMBERED = 1024;
/** What `updateRow` writes. Any other write counts as changing whole rows. */
const PLAIN_UPDATE = /^UPDATE \w+ SET ((?:\w+ = \?,? ?)+) WHERE/;
/** With a generated column or ON CONFLICT REPLACE, an update can change more than it sets. */
const HAS_SIDE_EFFECTS = /\bAS\s*\(|\bREPLACE\b/i;

export function addToFootprint(
	footprint: Map<string, Columns>,
	table: string,
	columns: Columns,
): void {
	const earlier = footprint.get(table) ?? [];
	footprint.set(
		table,
		earlier === "all" || columns === "all"
			? "all"
			: [...new Set([...earlier, ...columns])],
	);
}

export function overlaps(reads: Reads, writes: Footprint): boolean {
	if (reads === "anything") return true;
	for (const [table, written] of writes) {
		const read = reads.get(table);
		if (!read) continue;
		if (read === "all" || written === "all") return true;
		if (written.some((column) => read.includes(column))) return true;
	}
	return false;
}

/** The program does not say which virtual table it opens. `json_each` reads only its argument. */
function readsVirtualTable(sql: string, program: Instruction[]): boolean {
	const opened = program.filter(({ opcode }) => opcode === "VOpen");
	return opened.length > (sql.match(/\bjson_each\(/g)?.length ?? 0);
}

/** Works out each key's answer once. A failure is not remembered. */
function memoize<Input, Answer>(
	keyOf: (input: Input) => string,
	find: (input: Input) => Promise<Answer>,
): (input: Input) => Promise<Answer> {
	const answers = new BoundedMap<string, Promise<Answer>>(MOST_REMEMBERED);
	return (input) => {
		const key = keyOf(input);
		const known = answers.get(key);
		if (known) return known;
		const answer = find(input);
		answers.set(key, answer);
		answer.catch(() => answers.delete(key));
		return answer;
	};
}

export function createFootprints(database: Database): Footprints {
	let trees: Map<number, BTree> | undefined;
	const layoutOf = memoize<BTree, Layout>(
		({ name }) => name,
		(tree) => readLayout(database, tree),
	);

	async function explain(statement: SqlStatement): Promise<Instruction[]> {
		trees ??= await readBTrees(database);
		const [program] = await database.run<Instruction>([
			{ ...statement, sql: `EXPLAIN ${statement.sql}` },
		]);
		return program?.rows ?? [];
	}

	async function findReads(statement: SqlStatement): Promise<Reads> {
		const program = await explain(statement);
		if (readsVirtualTable(statement.sql, program)) return "anything";
		const reads = new Map<string, Columns>();
		for (const { opcode, p1: cursor, p2: rootPage } of program) {
			const opens = opcode === "OpenRead" || opcode === "ReopenIdx";
			const tree = opens && trees?.get(rootPage);
			if (!tree) continue;
			const { stored, keys } = await layoutOf(tree);
			const fetched = program
				.filter((each) => each.opcode === "Column" && each.p1 === cursor)
				.flatMap(({ p2: position }) => stored[position] ?? []);
			addToFootprint(reads, tree.table, [...keys, ...fetched]);
		}
		return reads;
	}

	function writtenBy({ opcode, p1, p2 }: Instruction): BTree | undefined {
		if (opcode === "OpenWrite") return trees?.get(p2);
		return opcode === "Clear" ? trees?.get(p1) : undefined;
	}

	async function findWrites(statement: SqlStatement): Promise<Footprint> {
		const assignments = PLAIN_UPDATE.exec(statement.sql)?.[1];
		const writes = new Map<string, Columns>();
		for (const [line, instruction] of (await explain(statement)).entries()) {
			const tree = writtenBy(instruction);
			if (tree?.type !== "table") continue;
			// Triggers and cascades are listed after the statement's own program, each from address 0.
			const isDirect =
				instruction.addr === line && !HAS_SIDE_EFFECTS.test(tree.sql ?? "");
			addToFootprint(
				writes,
				tree.table,
				assignments && isDirect ? wordsOf(assignments) : "all",
			);
		}
		return writes;
	}

	const sqlOf = ({ sql }: SqlStatement): string => sql;
	return {
		readsOf: memoize(sqlOf, findReads),
		writesOf: memoize(sqlOf, findWrites),
	};
}
