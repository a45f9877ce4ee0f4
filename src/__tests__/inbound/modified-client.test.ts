import { hexToBytes } from "@noble/ciphers/utils.js";
import { befriend, chatOf, idOf, meet, sighting, wave } from "@/sim/people";
import { blockPerson, setRevoked } from "@/src/actions/contacts";
import { discardConversation } from "@/src/actions/messages";
import { confirmWords, wordsWith } from "@/src/actions/verification";
import { ignoreWave, requestConsent, waveAt } from "@/src/actions/waves";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { plainEnvelope, signedEnvelope } from "@/src/protocol/envelope";
import {
	acceptPayload,
	waveIdOf,
	wavePayload,
} from "@/src/protocol/payloads/consent";
import { readPayload } from "@/src/protocol/payloads/messages";
import {
	renewalOfferPayload,
	trustPayload,
} from "@/src/protocol/payloads/pair";
import {
	MAX_WAITING_WAVES_PER_LINK,
	MAX_WAVE_NOTICES,
} from "@/src/rules/waves";
import { completeConsent } from "@/src/services/consent";
import { makePairSecret } from "@/src/services/keys/pair";
import { toContact } from "@/src/services/sending";
import { answerWave } from "@/src/services/waves/accepting";
import { getWave, listWaves } from "@/src/stores/waves";
import {
	expectIgnored,
	sendAnyway,
	textPayload,
	toIdentityOf,
} from "../support/modified-client";
import {
	AGED_13,
	contactOf,
	read,
	say,
	strangers,
	textsOf,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";

const throwAwayKeyOf = ({ phone: { crypto } }) =>
	crypto.sealingKeys(crypto.random(32)).publicKey;

function waveFrom(who, fields) {
	return wavePayload.make({
		nickname: who.name,
		discoveryId: null,
		throwAwayKey: throwAwayKeyOf(who),
		replySecret: who.phone.crypto.random(32),
		crosses: null,
		...fields,
	});
}

/** Names `victim` as the author without having their secret. */
const posingAs = (attacker, victim) => ({
	...attacker.phone.signing,
	publicKey: victim.phone.signing.publicKey,
});

test("it cannot write without consent", async () => {
	const { world, a, b: rogue } = await strangers();
	const { id } = await wave(world, a, rogue);
	const { phone } = rogue;
	await phone.storage.transact(async (tx) => {
		const secret = await makePairSecret(
			phone,
			tx,
			idOf(a),
			throwAwayKeyOf(rogue),
		);
		const { wrappedReplySecret } = await getWave(tx, id);
		await phone.keyring.add(tx, {
			kind: "reply",
			subject: id,
			secret: phone.keyring.unwrap(wrappedReplySecret),
			role: "taker",
		});
		await completeConsent(phone, tx, {
			id: idOf(a),
			nickname: "A",
			secret,
			keyState: "held",
			inPerson: true,
			age: 0,
		});
	});
	for (const audience of [
		toContact(idOf(a)),
		toIdentityOf(a),
		{ kind: "channel", channel: `reply:${id}` },
		{ kind: "public" },
	]) {
		await expectIgnored(world, a, () =>
			sendAnyway(rogue, audience, textPayload()),
		);
	}
});

test("it cannot wave at a protected phone, even knowing its key", async () => {
	const { world, b: rogue } = await strangers();
	const child = await world.addPhone("C", AGED_13);
	await meet(world, rogue, child);
	await expectIgnored(world, child, () =>
		sendAnyway(rogue, toIdentityOf(child), waveFrom(rogue)),
	);
});

test("it cannot get a forged, unsigned, misaddressed or malformed text in", async () => {
	const { world, a, b: rogue } = await verifiedPair();
	const other = await world.addPhone("O");
	const { crypto, signing } = rogue.phone;
	const signedFor = (recipient, keys) =>
		signedEnvelope(
			crypto,
			textPayload(),
			{ kind: "pair", recipient: recipient.phone.signing.publicKey },
			keys,
		);
	const altered = signedFor(a, signing);
	altered[12] ^= 1;
	const malformed = [
		{ body: " " },
		{ body: "x".repeat(2001) },
		{ sequence: 0 },
		{ type: -1 },
		{ waited: -1 },
	].map(textPayload);
	for (const payload of [
		altered,
		plainEnvelope(textPayload()),
		signedFor(other, signing),
		signedFor(a, other.phone.signing),
		...malformed,
	]) {
		await expectIgnored(world, a, () =>
			sendAnyway(rogue, toContact(idOf(a)), payload),
		);
	}
	await sendAnyway(rogue, toContact(idOf(a)), signedFor(a, signing));
	await world.settle();
	expect(await textsOf(a, rogue)).toEqual(["let me in"]);
});

test("a replayed text shows nothing twice, even after the chat was deleted", async () => {
	const { world, a, b: rogue } = await verifiedPair();
	const sendAll = async () => {
		for (const sequence of [3, 1, 5, 2])
			await sendAnyway(rogue, toContact(idOf(a)), textPayload({ sequence }));
		await world.settle();
	};
	await sendAll();
	await sendAll();
	expect(await chatOf(a, rogue)).toHaveLength(4);
	await discardConversation(a.phone, idOf(rogue));
	await a.restart();
	await sendAll();
	expect([await chatOf(a, rogue), a.device.noticeHistory.length]).toEqual([
		[],
		4,
	]);
});

test("a replayed wave that was ignored never prompts again", async () => {
	const { world, a, b: rogue } = await strangers();
	await meet(world, a, rogue);
	const payload = waveFrom(rogue);
	await sendAnyway(rogue, toIdentityOf(a), payload);
	await world.settle();
	await ignoreWave(a.phone, (await read(a, listWaves))[0].id);
	await world.run(2 * HOUR);
	await expectIgnored(world, a, () =>
		sendAnyway(rogue, toIdentityOf(a), payload),
	);
});

test("in the middle of a wave, it cannot pass the wave on, and the words differ", async () => {
	const { world, a, b } = await strangers();
	const middle = await world.addPhone("M");
	await befriend(world, a, middle);
	await befriend(world, middle, b);
	const meantForMiddle = signedEnvelope(
		a.phone.crypto,
		waveFrom(a),
		toIdentityOf(middle),
		a.phone.signing,
	);
	await expectIgnored(world, b, () =>
		sendAnyway(middle, toIdentityOf(b), meantForMiddle),
	);
	expect(await wordsWith(a.phone, idOf(middle))).not.toEqual(
		await wordsWith(b.phone, idOf(middle)),
	);
});

test("a contact's public key without its secret opens nothing", async () => {
	const { world, a, b } = await verifiedPair();
	const rogue = await world.addPhone("R");
	const { id } = await wave(world, a, rogue);
	const { phone } = rogue;
	const forgedWave = signedEnvelope(
		phone.crypto,
		waveFrom(rogue),
		toIdentityOf(a),
		posingAs(rogue, b),
	);
	await expectIgnored(world, a, () =>
		sendAnyway(rogue, toIdentityOf(a), forgedWave),
	);

	const reply = { kind: "channel", channel: `reply:${id}` };
	const secret = await phone.storage.transact(async (tx) => {
		const received = await getWave(tx, id);
		await phone.keyring.add(tx, {
			kind: "reply",
			subject: id,
			secret: phone.keyring.unwrap(received.wrappedReplySecret),
			role: "taker",
		});
		return makePairSecret(phone, tx, idOf(a), received.throwAwayKey);
	});
	const forgedAccept = signedEnvelope(
		phone.crypto,
		acceptPayload.make({ ...secret, nickname: "B" }),
		reply,
		posingAs(rogue, b),
	);
	await expectIgnored(world, a, () => sendAnyway(rogue, reply, forgedAccept));
	expect(sighting(a, rogue).contactId).toBeNull();
});

test("claiming the ID of someone who was waved at earns a prompt, not a chat, and a cleaned name", async () => {
	const { world, a, b } = await strangers();
	const rogue = await world.addPhone("R");
	for (const other of [b, rogue]) await meet(world, a, other);
	const { discoveryId } = sighting(a, b);
	await waveAt(a.phone, discoveryId);
	await sendAnyway(
		rogue,
		toIdentityOf(a),
		waveFrom(rogue, {
			nickname: "\u202eB\n",
			discoveryId: hexToBytes(discoveryId),
			crosses: new Uint8Array(16),
		}),
	);
	await world.settle();
	expect(await read(a, listWaves)).toMatchObject([
		{ authorId: idOf(rogue), nickname: "B" },
	]);
	expect([await contactOf(a, rogue), await read(rogue, listWaves)]).toEqual([
		null,
		[],
	]);
});

test.each([
	["expiry", (world) => world.run(25 * HOUR)],
	["revocation", (_world, a, contact) => setRevoked(a.phone, contact.id, true)],
	["blocking", (_world, a, contact) => blockPerson(a.phone, contact)],
])("after %s its probes meet a stranger", async (_name, end) => {
	const { world, a, b: rogue } = await unverifiedPair();
	await say(a, rogue, "hello");
	await confirmWords(rogue.phone, idOf(a));
	await world.settle();
	world.part(a, rogue);
	await end(world, a, await contactOf(a, rogue));
	await world.run(MINUTE);
	await meet(world, a, rogue);
	const probes = [
		textPayload(),
		readPayload.make({ first: 1, last: 1 }),
		trustPayload.make({ revision: 99, verified: false, findAllowed: true }),
		renewalOfferPayload.make({ throwAwayKey: throwAwayKeyOf(rogue) }),
	];
	for (const probe of probes)
		await expectIgnored(world, a, () =>
			sendAnyway(rogue, toContact(idOf(a)), probe),
		);
	expect(sighting(rogue, a).contactId).toBeNull();
});

test("a revoked contact cannot wave their way back", async () => {
	const { world, a, b: rogue } = await verifiedPair();
	await setRevoked(a.phone, idOf(rogue), true);
	await world.run(MINUTE);
	await expectIgnored(world, a, () =>
		sendAnyway(rogue, toIdentityOf(a), waveFrom(rogue)),
	);
});

test("waves under fresh keys fill only their own link's share of the inbox", async () => {
	const { world, a, b: rogue } = await strangers();
	await meet(world, a, rogue);
	const { crypto } = rogue.phone;
	for (let count = 0; count < 40; count++) {
		await sendAnyway(
			rogue,
			toIdentityOf(a),
			signedEnvelope(
				crypto,
				waveFrom(rogue),
				toIdentityOf(a),
				crypto.signingKeys(crypto.random(32)),
			),
		);
	}
	await world.run(5 * MINUTE);
	await wave(world, await world.addPhone("H"), a);
	expect(await read(a, listWaves)).toHaveLength(MAX_WAITING_WAVES_PER_LINK + 1);
	expect(a.device.noticeHistory).toHaveLength(MAX_WAVE_NOTICES);
});

test("it gains no consent by carrying someone's request and being waved at", async () => {
	const { world, a, b } = await strangers();
	const rogue = await world.addPhone("R");
	for (const other of [a, b]) await meet(world, rogue, other);
	await requestConsent(a.phone, idOf(b));
	await world.settle();
	const decoding = jest.spyOn(wavePayload, "decode");
	await wave(world, b, rogue);
	const { crosses } = decoding.mock.results.at(-1).value;
	decoding.mockRestore();
	const [request] = await read(b, listWaves);
	await sendAnyway(
		rogue,
		toIdentityOf(a),
		waveFrom(rogue, { crosses: hexToBytes(request.id) }),
	);
	await world.settle();
	expect([crosses, await contactOf(a, rogue)]).toEqual([null, null]);
});

test("it cannot tell which neighbour holds a key by sending a request to it", async () => {
	const { world, a, b } = await strangers();
	const rogue = await world.addPhone("R");
	await wave(world, a, b);
	await meet(world, rogue, a);
	const { id } = (await read(b, listWaves))[0];
	const discoveryId = b.phone.mesh.discoveryId.get();
	let probe = waveFrom(rogue, { discoveryId });
	while (
		waveIdOf(a.phone.crypto, idOf(rogue), wavePayload.decode(probe.body)) < id
	)
		probe = waveFrom(rogue, { discoveryId });
	const sending = jest.spyOn(a.phone.mesh, "send");
	await sendAnyway(rogue, toIdentityOf(a), probe);
	await world.settle();
	expect(await read(a, listWaves)).toHaveLength(1);
	expect(sending).toHaveBeenCalledTimes(0);
});

test("it cannot catch a wave by copying a neighbour's discovery ID", async () => {
	const { world, a, b } = await strangers();
	const rogue = await world.addPhone("R");
	rogue.phone.mesh.discoveryId.get().set(b.phone.mesh.discoveryId.get());
	for (const other of [rogue, b]) {
		world.link(a, other);
		await world.settle();
	}
	await expect(waveAt(a.phone, sighting(a, b).discoveryId)).rejects.toThrow(
		"one is a copy",
	);
});

test("it cannot renew the window by waving back, and accepting the same wave hours later", async () => {
	const { world, a, b: rogue } = await strangers();
	const kept = await read(rogue, getWave, (await wave(world, a, rogue)).id);
	await waveAt(rogue.phone, sighting(rogue, a).discoveryId);
	await world.run(23 * HOUR);
	await rogue.phone.storage.transact((tx) => answerWave(rogue.phone, tx, kept));
	await world.run(HOUR + MINUTE);
	expect((await contactOf(a, rogue)).lapsed).toBe(true);
});
