import BetterSqlite from "better-sqlite3";
import { readPhone, thawPhone } from "@/sim/freeze/release";
import { valuesOn } from "@/sim/inspection";
import { applyMigration } from "@/src/stores/migrations/migration";
import { listEvidence, listReports } from "@/src/stores/reports";
import { eventText } from "@/src/text/events";
import { evidenceText, reportKindText } from "@/src/text/reports";
import { openWorld, read } from "../support/scene";

const EVENTS = "SELECT body FROM messages WHERE type = 'event' ORDER BY rowid";

/** Starts today's app on 0.1.0's phone, once `prepare` has had its database. */
async function upgrade(prepare) {
	const frozen = readPhone("0.1.0");
	const old = new BetterSqlite(Buffer.from(frozen.database));
	prepare(old);
	const database = old.serialize();
	old.close();
	return thawPhone(openWorld(), "0.1.0", { ...frozen, database });
}

async function upgradeEvents(sentences) {
	const user = await upgrade((old) => {
		old.exec("DELETE FROM messages WHERE type = 'event'");
		for (const [at, body] of sentences.entries())
			old
				.prepare(
					"INSERT INTO messages VALUES (?, '', '', 0, 0, 0, 'event', 'read', NULL, 0, 0, 0, '', ?, NULL, NULL)",
				)
				.run(`event ${at}`, body);
	});
	return valuesOn(user, EVENTS);
}

test("the events on 0.1.0's phone become codes, and read as they did", async () => {
	let sentences = [];
	const user = await upgrade((old) => {
		sentences = old.prepare(EVENTS).pluck().all();
	});
	const bodies = valuesOn(user, EVENTS);
	expect(bodies.map((body) => JSON.parse(body).code)).toContain("memberJoined");
	expect(bodies.map(eventText)).toEqual(sentences);
});

test("every event that 0.1.0 could store is converted, whatever the names in it", async () => {
	const names = [
		"Ana",
		"joined",
		"Bo left",
		"A is now called B",
		"You left this group.",
		'{"code":"x"} \\u0041 %_\'',
		"نور 👋",
	];
	const events = [
		...names.flatMap((name) => [
			...Object.entries({
				memberJoined: "joined",
				memberGone: "is no longer in the group",
				memberLeft: "left",
				memberRemoved: "was removed",
				inviteeDeclined: "declined the invitation",
				inviteeRemoved: "is no longer invited",
				inviteeNotReached: "was not reached by the invitation",
			}).map(([code, words]) => [
				`\u2068${name}\u2069 ${words}`,
				code,
				{ name },
			]),
			...names.map((after) => [
				`\u2068${name}\u2069 is now called \u2068${after}\u2069`,
				"renamed",
				{ before: name, after },
			]),
		]),
		...Object.entries({
			left: "You left this group.",
			removed: "The owner removed you from this group.",
			ownerLeft: "This group closed when its owner left.",
			ownerBlocked: "This group closed because you blocked its owner.",
		}).map(([ending, sentence]) => [sentence, "groupEnded", { ending }]),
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
	];
	const sentences = events.map(([sentence]) => sentence);
	const bodies = await upgradeEvents(sentences);
	expect(bodies.map((body) => JSON.parse(body))).toEqual(
		events.map(([, code, params]) => ({ code, params })),
	);
	expect(bodies.map(eventText)).toEqual(sentences);
});

test("an event that is not recognised is kept, and shown as it was", async () => {
	const sentences = ["Ana joined", "\u2068Ana\u2069 danced", "constructor", ""];
	const bodies = await upgradeEvents(sentences);
	expect(bodies).toEqual(sentences);
	expect(bodies.map(eventText)).toEqual(sentences);
});

test("a report's reason becomes a kind and a note", async () => {
	const reasons = [
		"Bullying or threats\nSpam or a scam\ntwice",
		"Sexual or upsetting content",
		"Pretending to be someone\nMy aunt",
		"Spam or a scam",
		"Something else",
	];
	const user = await upgrade((old) => {
		for (const reason of reasons)
			old
				.prepare("INSERT INTO reports VALUES (NULL, '', '', 0, ?, 0)")
				.run(reason);
	});
	const [kindless, ...reports] = (await read(user, listReports)).reverse();
	expect(kindless).toMatchObject({ kind: "other", note: "Rudeness" });
	expect(
		reports.map(({ kind, note }) => `${reportKindText(kind)}\n${note}`.trim()),
	).toEqual(reasons);
});

test("evidence loses the heading that the app wrote, and none of the sender's words", async () => {
	const pieces = [
		...["message", "alert", "need", "offer"].map((type) => [
			type,
			`Public ${type}\nPublic need\nGate 3`,
			type,
		]),
		...Object.entries({
			help: "I need help",
			injured: "I'm injured",
			stuck: "I'm lost or trapped",
			helped: "Help is on the way",
			safe: "I'm safe",
			withdrawn: "No longer shared publicly",
		}).map(([status, words]) => ["sos", `SOS: ${words}`, status]),
		["text", "SOS: I need help", null],
		["document", "Public need", null, "Document: Public need"],
		["walkie", "Public walkie", "walkie", "Walkie-talkie clip: Public walkie"],
	];
	const user = await upgrade((old) => {
		old.exec("DELETE FROM evidence");
		for (const [at, [type, body]] of pieces.entries())
			old
				.prepare("INSERT INTO evidence VALUES (1, ?, ?, ?, ?)")
				.run(`piece ${at}`, type, body, at);
	});
	const evidence = await read(user, listEvidence, 1);
	expect(evidence.map((piece) => [piece.heading, evidenceText(piece)])).toEqual(
		pieces.map(([, body, heading, shown = body]) => [heading, shown]),
	);
});

test("a migration function that fails halfway changes nothing", async () => {
	const phone = await openWorld().addPhone("A", null);
	const before = valuesOn(phone, "PRAGMA user_version");
	const database = await phone.device.launch().platform.openDatabase();
	await expect(
		applyMigration(
			database,
			async (tx) => {
				await tx.run("DROP TABLE drafts");
				await tx.run("DROP TABLE absent");
			},
			99,
		),
	).rejects.toMatchObject({ message: "no such table: absent" });
	expect(valuesOn(phone, "SELECT count(*) FROM drafts")).toEqual([0]);
	expect(valuesOn(phone, "PRAGMA user_version")).toEqual(before);
});
