import { idOf } from "@/sim/people";
import { messagePayload } from "@/src/protocol/payloads/messages";
import { PATIENTLY, sendPayload } from "@/src/services/sending";
import { meshTables } from "@/src/stores/migrations/002-mesh";

/** Every row but those that any relay would write, and every notification. */
export function traceOf({ device }) {
	const { database } = device.disk;
	const tables = database
		.prepare(
			"SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT IN ('lifetime', 'sqlite_sequence')",
		)
		.pluck()
		.all()
		.filter((name) => !meshTables.includes(`CREATE TABLE ${name} `));
	return {
		notices: device.noticeHistory.length,
		...Object.fromEntries(
			tables.map((name) => [
				name,
				database.prepare(`SELECT * FROM ${name}`).all(),
			]),
		),
	};
}

export function textPayload(fields) {
	return messagePayload.make({
		sequence: 1000,
		position: 1000,
		waited: 0,
		type: 0,
		body: "let me in",
		detail: new Uint8Array(),
		...fields,
	});
}

let attempts = 0;

/** Sends a payload, or raw bytes, past the sender's own rules. The list fills with what it hears back. */
export async function sendAnyway({ phone }, audience, payload, delivery) {
	const ref = `attempt:${attempts++}`;
	const heard = [];
	phone.hooks.progress.add(
		async (_tx, about, progress) => about === ref && heard.push(progress),
	);
	const sending = {
		...PATIENTLY,
		confirm: audience.kind === "channel",
		...delivery,
		ref,
	};
	await phone.storage.transact((tx) =>
		"code" in payload
			? sendPayload(phone, tx, audience, payload, sending)
			: phone.mesh.send(tx, { ...sending, audience, payload }),
	);
	return heard;
}

/** The attempt leaves no row or notification, and brings no receipt. */
export async function expectIgnored(world, victim, attempt) {
	await world.settle();
	const before = traceOf(victim);
	const heard = await attempt();
	await world.settle();
	expect(traceOf(victim)).toEqual(before);
	expect(heard).toEqual(["relayed"]);
}

export function toIdentityOf(victim) {
	const { crypto } = victim.phone;
	return {
		kind: "sealed",
		publicKey: crypto.sealingKeyOf(
			Uint8Array.from(Buffer.from(idOf(victim), "hex")),
		),
	};
}
