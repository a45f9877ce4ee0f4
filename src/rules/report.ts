import { Refusal } from "@/src/text/refusal";
import { requireText, type TextLimit } from "./text";

export const REPORT_KINDS = [
	"Bullying or threats",
	"Sexual or upsetting content",
	"Pretending to be someone",
	"Spam or a scam",
	"Something else",
] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

/** Leaves room for the kind within a reason's limit. */
export const REPORT_NOTE_LIMIT: TextLimit = { characters: 450, bytes: 7900 };

/** A reason is its kind, then the user's own words from the next line on. */
export function writeReason(kind: ReportKind | null, note: string): string {
	if (!kind) throw new Refusal("Choose what happened first.");
	return note.trim() === ""
		? kind
		: `${kind}\n${requireText(note, REPORT_NOTE_LIMIT)}`;
}

export function readReason(reason: string): { kind: string; note: string } {
	const [kind = "", ...note] = reason.split("\n");
	return { kind, note: note.join("\n") };
}
