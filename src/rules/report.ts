import type { TextLimit } from "./text";

export const REPORT_KINDS = [
	"bullying",
	"upsetting",
	"impersonation",
	"spam",
	"other",
] as const;

export type ReportKind = (typeof REPORT_KINDS)[number];

export const REPORT_NOTE_LIMIT: TextLimit = { characters: 450, bytes: 7900 };
