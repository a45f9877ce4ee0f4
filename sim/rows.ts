import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { parse } from "csv-parse/sync";
import { UsageError } from "./scenarios/types";

const GZIP_FIRST_BYTE = 0x1f;
const PLAIN_NUMBER = /^[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?$/i;
const POINTED_THOUSANDS = /^[1-9]\d{0,2}\.\d{3}$/;
const FIRST_DATA_LINE = /^[ \t"]*[-+.]?\d.*/m;

export interface Row<Column extends string> {
	number(column: Column): number;
	/** A name or a number that stands for somebody: 7, 07 and 7.0 are one. */
	id(column: Column): string;
	/** Stops the run with a message that names this row. */
	refuse(problem: string): never;
}

interface TableRow {
	number: number;
	cells: string[];
	mark: string | undefined;
}

function readLines(path: string): TableRow[] {
	const lines: TableRow[] = [];
	try {
		const bytes = readFileSync(path);
		const text = new TextDecoder("utf-8", { fatal: true }).decode(
			bytes[0] === GZIP_FIRST_BYTE ? gunzipSync(bytes) : bytes,
		);
		// One separator a file, so that a decimal comma is refused and never split.
		const sample = FIRST_DATA_LINE.exec(text)?.[0] ?? text;
		const mark = [";", "\t", ","].find((mark) => sample.includes(mark));
		const spaced = mark === undefined || mark === "\t";
		parse(spaced ? text.replace(/^[ \t]+/gm, "").replace(/ +/g, "\t") : text, {
			delimiter: mark ?? "\t",
			record_delimiter: ["\r\n", "\n", "\r"],
			// With its space, so that a spreadsheet's #N/A is refused and not skipped.
			comment: spaced ? "#\t" : "# ",
			comment_no_infix: true,
			trim: !spaced,
			relax_column_count: true,
			on_record(cells: string[], { lines: number }) {
				if (cells.some(Boolean)) lines.push({ number, cells, mark });
				return null;
			},
		});
	} catch (error) {
		const cause = error instanceof Error ? error.message : error;
		throw new UsageError(
			`Cannot read ${path} as UTF-8 text or its gzip: ${cause}`,
		);
	}
	return lines;
}

/**
 * Rows separated by spaces, tabs, commas or semicolons, gzipped or plain. Columns
 * come in the given order unless a header names them all; further ones are ignored.
 */
export function readRows<Column extends string>(
	path: string,
	columns: readonly Column[],
): Row<Column>[] {
	const lines = readLines(path);
	const shape = `"${columns.join(" ")}"`;
	const start = lines.findIndex(
		({ cells }) =>
			/^[-+.]?\d/.test(cells[0] ?? "") || PLAIN_NUMBER.test(cells[1] ?? ""),
	);
	if (start < 0)
		throw new UsageError(`${path} has no rows of the form ${shape}.`);
	const header =
		lines[start - 1]?.cells.map((cell) => cell.toLowerCase()) ?? [];
	const named = columns.map((column) => header.indexOf(column.toLowerCase()));
	const places = named.includes(-1) ? [...columns.keys()] : named;

	return lines.slice(start).map(({ number: line, cells, mark }) => {
		function refuse(problem: string): never {
			throw new UsageError(`${path}, line ${line}: ${problem}.`);
		}
		const cell = (column: Column): string =>
			cells[places[columns.indexOf(column)] ?? -1] ||
			refuse(`${column} is missing; each row is ${shape}`);
		return {
			refuse,
			id: (column) => cell(column).replace(/^0*(\d+)(\.0*)?$/, "$1"),
			number(column) {
				const text = cell(column);
				if (mark === ";" && POINTED_THOUSANDS.test(text))
					refuse(
						`the point in "${text}" may mark thousands; remove it, or separate the columns with commas`,
					);
				return PLAIN_NUMBER.test(text) && Number.isFinite(Number(text))
					? Number(text)
					: refuse(`${column} is "${text}", not a plain number such as 1234.5`);
			},
		};
	});
}
