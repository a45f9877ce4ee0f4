import { Refusal, refusalText } from "@/src/text/refusal";
import { fitsLimit, type TextLimit } from "./text";

export const NICKNAME_LIMIT: TextLimit = { characters: 24, bytes: 840 };

type NicknameProblem = "blank" | "tooLong";

export type NicknameReading =
	{ ok: true; nickname: string } | { ok: false; reason: NicknameProblem };

export function explainNickname(reason: NicknameProblem): string {
	return refusalText("badNickname", {
		reason,
		limit: NICKNAME_LIMIT.characters,
	});
}

const SPACES = /[\p{White_Space}\u2800\uFFFC\u{1D159}]+/gu;
// Joiners, variation selectors and tags stay: emoji, Persian and Indic names need them.
const INVISIBLE =
	/(?!\p{Join_Control}|\p{Variation_Selector}|[\u{E0020}-\u{E007F}])[\p{Cc}\p{Cs}\p{Default_Ignorable_Code_Point}\uFFF9-\uFFFB]/gu;
// Outside those uses, they would only let two different names look identical.
const STRAY_TAGS =
	/(\u{1F3F4}[\u{E0030}-\u{E007A}]{3,7}\u{E007F})|[\u{E0020}-\u{E007F}]/gu;
const STRAY_JOINERS =
	/(^|[ \p{Script=Latin}\p{Script=Cyrillic}\p{Script=Greek}])[\p{Join_Control}\p{Variation_Selector}]+/gu;
const PILED_MARKS = /([\p{M}\p{Join_Control}]{5})[\p{M}\p{Join_Control}]+/gu;
const VISIBLE = /[^\s\p{M}\p{Cf}]/u;

/** Makes one line of it, without invisible characters or long stacks of combining marks. */
export function tidyLine(typed: string): string {
	const line = typed
		.replace(SPACES, " ")
		.replace(INVISIBLE, "")
		.replace(STRAY_TAGS, "$1")
		.replace(STRAY_JOINERS, "$1")
		.normalize("NFC")
		.replace(PILED_MARKS, "$1")
		.replace(SPACES, " ")
		.trim();
	// Removing one character can expose another, so repeat until nothing changes. Receivers refuse an untidy name.
	return line === typed ? line : tidyLine(line);
}

export function readNickname(typed: string): NicknameReading {
	const nickname = tidyLine(typed);
	if (!VISIBLE.test(nickname)) return { ok: false, reason: "blank" };
	return fitsLimit(nickname, NICKNAME_LIMIT)
		? { ok: true, nickname }
		: { ok: false, reason: "tooLong" };
}

export function requireNickname(typed: string): string {
	const reading = readNickname(typed);
	if (!reading.ok)
		throw new Refusal("badNickname", {
			reason: reading.reason,
			limit: NICKNAME_LIMIT.characters,
		});
	return reading.nickname;
}
