import assert from "node:assert/strict";
import { utf8ToBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import { encode } from "cborg";
import { version } from "@/package.json";
import { greetingOf } from "@/sim/bare-radio";
import { nameOf, overhear, packetFor, waysOf } from "@/sim/forging";
import { createInventor } from "@/sim/fuzz/fields";
import { databaseOf, valuesOn } from "@/sim/inspection";
import { idOf } from "@/sim/people";
import { pickPhoto } from "@/sim/picked-files";
import { type Cast, tourFeatures } from "@/sim/tour";
import { createWorld, type Handset } from "@/sim/world";
import { sendAttachment } from "@/src/actions/attachments";
import { sendText } from "@/src/actions/messages";
import { sendPosition } from "@/src/actions/points";
import { saveWritten } from "@/src/actions/profile";
import type { PayloadHandler } from "@/src/inbound/handler";
import { HANDLERS } from "@/src/inbound/handlers";
import { MINUTE } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { subjectOfChannel } from "@/src/protocol/channels";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { createStreamCipher } from "@/src/protocol/wifi-cipher";
import { encodePacket, MAX_LIFETIME } from "@/src/protocol/wire/packet";
import { partFamily } from "./family";
import {
	type FrozenFamily,
	type FrozenPhone,
	type FrozenWire,
	fieldsAsText,
	hashMigrations,
	writeRelease,
} from "./release";

const LONGEST_SAMPLE = 400;
const world = createWorld();
const bodyOf = (fields: object): Uint8Array => encode(Object.values(fields));

function asMessage(content: Uint8Array): string {
	return base64.encode(
		encodePacket({ content, hops: 0, remaining: MAX_LIFETIME }),
	);
}

function freezePhone(handset: Handset): FrozenPhone {
	const { disk, kill } = handset.device;
	kill();
	return {
		wall: handset.phone.platform.clock.wall(),
		database: databaseOf(handset).serialize(),
		settings: [...disk.settings],
		secrets: [...disk.secrets],
		files: [...disk.files],
	};
}

async function freezeFamily(): Promise<FrozenFamily> {
	const { a, b, c, d } = await partFamily(world);
	return {
		a: freezePhone(a),
		b: freezePhone(b),
		c: freezePhone(c),
		d: freezePhone(d),
	};
}

/** A payload that the tour never sent is made up from its schema. */
function samplePayloads(
	{ user, friend }: Cast,
	sent: Map<PayloadHandler["type"], Uint8Array>,
): FrozenWire["payloads"] {
	const { invent } = createInventor(
		createRandom(1, "samples"),
		friend.phone.crypto,
	);
	const shared = valuesOn(friend, "SELECT id FROM chat_groups");
	return HANDLERS.map((handler) => {
		const { type, source } = handler;
		let body = sent.get(type);
		while (!body || body.length > LONGEST_SAMPLE)
			body = bodyOf(invent(type.shape));
		const way = waysOf(source, friend, user).find(
			({ origin }) =>
				source !== "group" ||
				("key" in origin &&
					shared.includes(subjectOfChannel(origin.key.channel))),
		);
		assert(way, `The tour leaves the user no ${source} key`);
		return {
			name: nameOf(handler),
			message: asMessage(packetFor(way, way.enclose({ ...type, body }))),
			fields: fieldsAsText(type.decode(body)),
		};
	});
}

async function writeMail({ user, friend, stranger }: Cast): Promise<string[]> {
	const { phone } = friend;
	const [last] = valuesOn(
		friend,
		"SELECT seq FROM sqlite_sequence WHERE name = 'outbox'",
	);
	await sendText(phone, idOf(user), "Written before the update");
	await sendPosition(phone, idOf(user));
	await sendAttachment(phone, idOf(user), {
		type: "photo",
		...pickPhoto(friend),
	});
	await saveWritten(phone, "interests", "Maps", "contacts");
	// Packets are sealed only once there is someone to carry them.
	world.link(friend, stranger);
	await world.run(MINUTE);
	return valuesOn<Uint8Array>(
		friend,
		`SELECT content FROM outbox JOIN relay_packets p ON p.id = copy_id WHERE outbox.id > ${last} ORDER BY outbox.id`,
	).map(asMessage);
}

function sampleWifi({ phone: { crypto } }: Handset): FrozenWire["wifi"] {
	const key = crypto.random(KEY_BYTES);
	const { salt, seal } = createStreamCipher(crypto, key, "dialler");
	const records = ["first", "second"].map((text) =>
		base64.encode(seal(utf8ToBytes(text))),
	);
	return { key: base64.encode(key), salt: base64.encode(salt), records };
}

const family = await freezeFamily();
const sent = new Map<PayloadHandler["type"], Uint8Array>();
overhear((fields, { type }) => {
	if (bodyOf(fields).length <= LONGEST_SAMPLE) sent.set(type, bodyOf(fields));
	return "handle";
});
const cast = await tourFeatures(world);
const payloads = samplePayloads(cast, sent);
const disks = { phone: freezePhone(cast.user), family };
const folder = writeRelease(version, disks, {
	migrations: hashMigrations(),
	greeting: (await greetingOf(world, cast.friend)).map(base64.encode),
	payloads,
	mail: await writeMail(cast),
	wifi: sampleWifi(cast.friend),
});
await world.stop();
console.log(`Wrote ${folder}`);
