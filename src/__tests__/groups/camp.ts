import { databaseOf, rowCountsOn, valuesOn } from "@/sim/inspection";
import { addInPerson, idOf } from "@/sim/people";
import { createGroup, inviteToGroup, joinGroup } from "@/src/actions/groups";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { memberMark, shortMark } from "@/src/protocol/group-marks";
import { groupStatusPayload } from "@/src/protocol/payloads/group-sync";
import { listGroupRecipients } from "@/src/stores/group-receipts";
import { getGroup } from "@/src/stores/groups";
import { getMessage, listMessages } from "@/src/stores/messages";
import { eventText } from "@/src/text/events";
import { sendAnyway } from "../support/modified-client";
import { openWorld, read } from "../support/scene";

const bodiesIn = async (who, id, wanted) =>
	(await read(who, listMessages, id, -1))
		.filter(({ type }) => type === wanted)
		.map(({ body }) => body)
		.reverse();
export const textsIn = (who, id) => bodiesIn(who, id, "text");
export const linesIn = async (who, id) =>
	(await bodiesIn(who, id, "event")).map((body) =>
		eventText(body).replace(/[\u2068\u2069]/g, ""),
	);
export const groupOn = (who, id) => read(who, getGroup, id);
export const namesIn = async (who, id) =>
	(await groupOn(who, id)).members.map(({ name }) => name).sort();
export const stateIn = async (who, id) => (await groupOn(who, id))?.state;
export const keysOf = (who, id) =>
	who.phone.keyring.liveKeysOf(`group:${id}`).map(({ inbound }) => inbound);
export const fillChannelsOn = (who) =>
	valuesOn(who, "SELECT channel FROM channel_keys WHERE channel LIKE 'fill:%'");
export const markOf = (who, id) => memberMark(who.phone.crypto, id, idOf(who));

/** The state of the user's message, and how it stands with each recipient. */
export async function receiptsOf(who, messageId) {
	const message = await read(who, getMessage, messageId);
	const { state, conversationId, sequence } = message;
	const recipients = await read(
		who,
		listGroupRecipients,
		conversationId,
		sequence,
	);
	return {
		state,
		...Object.fromEntries(recipients.map((one) => [one.name, one.standing])),
	};
}

/** O has verified everyone, and is the only one in range of each. Those named in `members` have joined. */
export async function camp(members, outsiders = "") {
	const world = openWorld();
	const o = await world.addPhone("O");
	const people = { o };
	for (const name of members + outsiders) {
		people[name] = await world.addPhone(name.toUpperCase());
		await addInPerson(world, o, people[name]);
	}
	const joiners = [...members].map((name) => people[name]);
	const id = await createGroup(o.phone, "Camp", joiners.map(idOf));
	await world.settle();
	for (const { phone } of joiners) await joinGroup(phone, id);
	await world.settle();
	const pass = (ms) => passAsleep(world, Object.values(people), ms);
	return { world, id, pass, ...people };
}

/** Asleep for most of the time, which spares hundreds of rotations. */
export async function passAsleep(world, everyone, ms) {
	for (let left = ms; left > 0; left -= 8 * HOUR)
		for (const asleep of [true, false]) {
			for (const { device } of everyone) device.setSuspended(asleep);
			await world.run(asleep ? Math.min(left, 8 * HOUR) - MINUTE : MINUTE);
		}
}

export async function bringIn(world, owner, who, id) {
	await inviteToGroup(owner.phone, id, [idOf(who)]);
	await world.settle();
	await joinGroup(who.phone, id);
	await world.settle();
}

export const tellGroup = (who, id, payload) =>
	sendAnyway(who, { kind: "channel", channel: `group:${id}` }, payload, {
		confirm: false,
	});

/** What a modified client would send to get every message and first file of these authors. */
export function askForEverything(who, id, authors) {
	const marks = authors.map((author) => shortMark(markOf(author, id)));
	const status = groupStatusPayload.make({
		revision: 1000,
		nickname: who.name,
		written: 0,
		firsts: [],
		has: [],
		lacks: marks.map((mark) => [mark, [[1, 1000]]]),
		lacksFiles: marks.map((mark) => [mark, 1, 0]),
	});
	return tellGroup(who, id, status);
}

/** Whether any row on a phone holds this text, or these bytes if it is hex. */
export function isOnDisk(who, text) {
	return rowCountsOn(who).some(([table]) =>
		databaseOf(who)
			.prepare(`SELECT * FROM ${table}`)
			.raw()
			.all()
			.flat()
			.some((value) =>
				(Buffer.isBuffer(value) ? value.toString("hex") : `${value}`).includes(
					text,
				),
			),
	);
}

/** Records what a phone decrypts from now on, as a modified client would, also if it then refuses it. */
export function overhearOn(who) {
	const plaintexts = [];
	for (const method of ["decrypt", "unseal"]) {
		const open = who.phone.crypto[method];
		who.phone.crypto[method] = (...args) => {
			const opened = open(...args);
			if (opened) plaintexts.push(Buffer.from(opened));
			return opened;
		};
	}
	return (secret) => plaintexts.some((bytes) => bytes.includes(secret));
}
