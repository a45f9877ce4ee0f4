import { valuesOn } from "@/sim/inspection";
import { introductionsAt, meet, scanCodeOf } from "@/sim/people";
import {
	confirmIntroduction,
	finishScanning,
} from "@/src/actions/introduction";
import { plainEnvelope } from "@/src/protocol/envelope";
import { AGED_13, openWorld } from "../support/scene";

export const stateOf = ({ phone }) => phone.introduction.get();

/** Strangers, each in range of the first alone. Anyone called Kit is 13. */
export async function gather(names, options) {
	const world = openWorld(options);
	const people = [];
	for (const name of names.split(" "))
		people.push(await world.addPhone(name, name === "Kit" ? AGED_13 : {}));
	for (const guest of people.slice(1)) await meet(world, people[0], guest);
	return { world, people };
}

/** The first hosts. It ends with the words on every screen, and gives the code. */
export async function compareWords(world, people) {
	const [host, ...guests] = people;
	await scanCodeOf(host, guests);
	await introductionsAt(world, guests, "seated");
	const { code } = stateOf(host);
	await finishScanning(host.phone);
	await introductionsAt(world, people, "comparing");
	return code;
}

export async function confirmAll(world, people) {
	for (const { phone } of people) await confirmIntroduction(phone);
	await world.run(45_000);
}

export const verifiedBy = (who) =>
	valuesOn(
		who,
		"SELECT nickname FROM contacts WHERE verifiedOn AND NOT revoked ORDER BY 1",
	).join(" ");

export const unfinishedOn = (who) =>
	valuesOn(who, "SELECT nickname FROM unfinished_pairs ORDER BY 1").join(" ");

/** Makes a modified client: `change` gives what to send in place of each such payload, or null for nothing. */
export function tamper({ phone: { mesh } }, type, change) {
	const { send } = mesh;
	mesh.send = async (tx, sending) => {
		if (sending.payload[0] !== type.code) return send(tx, sending);
		const fields = change(type.decode(sending.payload.slice(1)), sending);
		if (fields)
			await send(tx, { ...sending, payload: plainEnvelope(type.make(fields)) });
	};
	return () => Object.assign(mesh, { send });
}

/** Fills with the fields of each such payload that the phone sends. */
export function sentBy(who, type) {
	const sent = [];
	tamper(who, type, (fields) => sent.push(fields) && fields);
	return sent;
}
