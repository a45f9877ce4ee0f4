import type { MigrationTransaction } from "./migration";

// Release 0.1.0 stored English sentences. This replaces them with codes, which src/text/ words when they are shown.

// 0.1.0 put every name between two invisible marks, so a name cannot be mistaken for the words around it.
const RENAMING = /^\u2068(.*)\u2069 is now called \u2068(.*)\u2069$/s;
const NAME_THEN_WORDS = /^\u2068(.*)\u2069 ([a-z ]+)$/s;

const AFTER_A_NAME = new Map([
	["joined", "memberJoined"],
	["is no longer in the group", "memberGone"],
	["left", "memberLeft"],
	["was removed", "memberRemoved"],
	["declined the invitation", "inviteeDeclined"],
	["is no longer invited", "inviteeRemoved"],
	["was not reached by the invitation", "inviteeNotReached"],
]);

const GROUP_ENDINGS = new Map([
	["You left this group.", "left"],
	["The owner removed you from this group.", "removed"],
	["This group closed when its owner left.", "ownerLeft"],
	["This group closed because you blocked its owner.", "ownerBlocked"],
]);

const FIXED_EVENTS = new Map([
	["They started a search for you", "searchStarted"],
	["The six words did not match, so this chat was ended", "wordsMismatched"],
	[
		"This phone's key for this chat was damaged. Your messages are kept. Add each other again to go on",
		"contactKeyDamaged",
	],
	[
		"This phone's key for this group was damaged. Messages come again once the owner adds or removes someone",
		"groupKeyDamaged",
	],
]);

const REPORT_KINDS = new Map([
	["Bullying or threats", "bullying"],
	["Sexual or upsetting content", "upsetting"],
	["Pretending to be someone", "impersonation"],
	["Spam or a scam", "spam"],
	["Something else", "other"],
]);

const EVIDENCE_HEADINGS = new Map([
	["Public message", "message"],
	["Public alert", "alert"],
	["Public need", "need"],
	["Public offer", "offer"],
	["Public walkie", "walkie"],
	["SOS: I need help", "help"],
	["SOS: I'm injured", "injured"],
	["SOS: I'm lost or trapped", "stuck"],
	["SOS: Help is on the way", "helped"],
	["SOS: I'm safe", "safe"],
	["SOS: No longer shared publicly", "withdrawn"],
]);

function eventOf(sentence: string): { code: string; params?: object } | null {
	const [renaming, before, after] = RENAMING.exec(sentence) ?? [];
	if (renaming) return { code: "renamed", params: { before, after } };
	const ending = GROUP_ENDINGS.get(sentence);
	if (ending) return { code: "groupEnded", params: { ending } };
	const fixed = FIXED_EVENTS.get(sentence);
	if (fixed) return { code: fixed };
	const [, name, words = ""] = NAME_THEN_WORDS.exec(sentence) ?? [];
	const code = AFTER_A_NAME.get(words);
	return code ? { code, params: { name } } : null;
}

async function convertEvents(tx: MigrationTransaction): Promise<void> {
	for (const { id, body } of await tx.all<{ id: string; body: string }>(
		"SELECT id, body FROM messages WHERE type = 'event'",
	)) {
		const event = eventOf(body);
		if (event)
			await tx.run(
				"UPDATE messages SET body = ? WHERE id = ?",
				JSON.stringify(event),
				id,
			);
	}
}

/** A report's kind was the first line of its reason. A reason with no known kind becomes the note, whole. */
async function convertReports(tx: MigrationTransaction): Promise<void> {
	await tx.run("ALTER TABLE reports RENAME COLUMN reason TO note");
	await tx.run(
		"ALTER TABLE reports ADD COLUMN kind TEXT NOT NULL DEFAULT 'other'",
	);
	for (const { id, note } of await tx.all<{ id: number; note: string }>(
		"SELECT id, note FROM reports",
	)) {
		const [firstLine = "", ...rest] = note.split("\n");
		const kind = REPORT_KINDS.get(firstLine);
		if (kind)
			await tx.run(
				"UPDATE reports SET kind = ?, note = ? WHERE id = ?",
				kind,
				rest.join("\n"),
				id,
			);
	}
}

/** The copy of a post or an SOS began with a heading. In a text or a document's name, the same words are the sender's own. */
async function convertEvidence(tx: MigrationTransaction): Promise<void> {
	await tx.run("ALTER TABLE evidence ADD COLUMN heading TEXT");
	for (const { rowid, body } of await tx.all<{ rowid: number; body: string }>(
		"SELECT rowid, body FROM evidence WHERE type NOT IN ('text', 'document')",
	)) {
		const [firstLine = "", ...rest] = body.split("\n");
		const heading = EVIDENCE_HEADINGS.get(firstLine);
		if (heading)
			await tx.run(
				"UPDATE evidence SET heading = ?, body = ? WHERE rowid = ?",
				heading,
				rest.join("\n"),
				rowid,
			);
	}
}

export async function sentencesToCodes(
	tx: MigrationTransaction,
): Promise<void> {
	await convertEvents(tx);
	await convertReports(tx);
	await convertEvidence(tx);
}
