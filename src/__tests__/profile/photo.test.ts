import { idOf, meet, sighting } from "@/sim/people";
import { blockPerson } from "@/src/actions/contacts";
import { removePhoto, savePhoto, setSociable } from "@/src/actions/profile";
import { setListed, switchMode } from "@/src/actions/settings";
import { MINUTE, SECOND } from "@/src/lib/durations";
import {
	photoPiecePayload,
	photoRequestPayload,
	strangerPhotoRequestPayload,
} from "@/src/protocol/payloads/profile";
import { PHOTO_QUOTAS } from "@/src/rules/profile";
import { PIECE_BYTES } from "@/src/rules/transfers";
import { fetchFromStranger } from "@/src/services/profile/fetching";
import { serialOf } from "@/src/services/profile/photo-packets";
import { DIRECTLY, toContact } from "@/src/services/sending";
import { getTransfer } from "@/src/stores/transfers";
import { hashesOn } from "../attachments/files";
import {
	expectIgnored,
	sendAnyway,
	toIdentityOf,
	traceOf,
} from "../support/modified-client";
import {
	contactOf,
	read,
	recordAir,
	strangers,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";
import {
	askContact,
	askStranger,
	contactCard,
	givePhoto,
	offerOf,
	PHOTO_BYTES,
	sizeOf,
} from "./scene";

async function sharing(kind, options) {
	const scene = await (kind === "contact" ? unverifiedPair : strangers)(
		options,
	);
	const { world, a, b } = scene;
	await setSociable(a.phone, true);
	const hash = await givePhoto(a, kind === "contact" ? "contacts" : "public");
	await meet(world, a, b);
	await world.settle();
	return {
		...scene,
		hash,
		ask: () => (kind === "contact" ? askContact : askStranger)(b, a),
	};
}

const untilHeld = (world, viewer, id, bytes) =>
	world.until(
		async () => (await read(viewer, getTransfer, id)).bytesTransferred >= bytes,
	);

describe.each(["contact", "stranger"])("a %s's fetch", (kind) => {
	test("starts only on request, and is not repeated for a second look", async () => {
		const { world, a, b, hash, ask } = await sharing(kind);
		expect(hashesOn(b)).toEqual([]);
		const frames = recordAir(world, a);
		await ask();
		await world.run(3.5 * SECOND);
		expect(hashesOn(b)).toEqual([hash]);
		await ask();
		await world.run(5 * MINUTE);
		expect(sizeOf(frames)).toBeLessThan(1.15 * PHOTO_BYTES);
	});

	test("resumes after a cut and both phones' restart", async () => {
		const { world, a, b, hash, ask } = await sharing(kind);
		await untilHeld(world, b, await ask(), 3 * PIECE_BYTES);
		world.part(a, b);
		await world.run(3 * MINUTE);
		for (const who of [a, b]) await who.restart();
		const frames = recordAir(world, a);
		await meet(world, a, b);
		await world.settle();
		await ask();
		await world.settle();
		expect(hashesOn(b)).toEqual([hash]);
		expect(sizeOf(frames)).toBeLessThan(0.6 * PHOTO_BYTES);
	});

	test("ends whole on a lossy radio", async () => {
		const { world, b, hash, ask } = await sharing(kind, {
			radio: { loss: 0.05 },
		});
		await ask();
		await world.run(MINUTE);
		expect(hashesOn(b)).toEqual([hash]);
	});
});

test("a stranger who leaves mid-way has their pieces taken back, not handed to the next phone", async () => {
	const { world, a, b, ask } = await sharing("stranger");
	await meet(world, a, await world.addPhone("C"));
	let toBystander = 0;
	world.air.tap((event) => {
		if (event.kind === "frame" && event.to === "C")
			toBystander += event.frame.length;
	});
	await untilHeld(world, b, await ask(), PIECE_BYTES);
	world.part(a, b);
	await world.run(3 * MINUTE);
	expect(toBystander).toBeLessThan(PIECE_BYTES);
});

test.each([
	["contact", "narrowing", (phone) => savePhoto(phone, null, "verified")],
	["contact", "removing", removePhoto],
	["contact", "protected mode", (phone) => switchMode(phone, "protected")],
	["stranger", "narrowing", (phone) => savePhoto(phone, null, "contacts")],
	["stranger", "removing", removePhoto],
	["stranger", "protected mode", (phone) => switchMode(phone, "protected")],
	["stranger", "Sociable off", (phone) => setSociable(phone, false)],
	["stranger", "unlisting", (phone) => setListed(phone, false)],
])(
	"a %s's fetch stops at once on %s, and the copy goes",
	async (kind, _how, withdraw) => {
		const { world, a, b, ask } = await sharing(kind);
		await untilHeld(world, b, await ask(), PIECE_BYTES);
		const frames = recordAir(world, a);
		await withdraw(a.phone);
		await world.run(MINUTE);
		// What the radio already had in hand.
		expect(sizeOf(frames)).toBeLessThan(2.3 * PIECE_BYTES);
		expect(hashesOn(b)).toEqual([]);
	},
);

test("a photo crosses a relay, and a new one replaces the copy without being sent", async () => {
	const { world, a, b } = await verifiedPair();
	const relay = await world.addPhone("R");
	world.part(a, b);
	for (const end of [a, b]) await meet(world, end, relay);
	await world.run(MINUTE);
	const hash = await givePhoto(a, "verified");
	await world.settle();
	await askContact(b, a);
	await world.settle();
	expect([hashesOn(b), hashesOn(relay)]).toEqual([[hash], []]);

	const next = await givePhoto(a, "verified", "picked:another");
	await world.settle();
	expect([hashesOn(a), hashesOn(b)]).toEqual([[next], []]);
	expect((await contactCard(b, a)).photo).toEqual(offerOf(a));
});

test("a stranger's fetch tells neither side, nor a listener, who the other is", async () => {
	const { world, a, b, hash, ask } = await sharing("stranger", {
		radio: { frameBytes: 512 },
	});
	const recordings = [a, b].map((who) => recordAir(world, who));
	const spies = [a, b].map(({ phone }) => jest.spyOn(phone.mesh, "send"));
	await ask();
	await world.settle();
	expect(hashesOn(b)).toEqual([hash]);
	const plain = spies.flatMap(({ mock }) =>
		mock.calls.map(([, { payload }]) => payload),
	);
	expect(plain).toHaveLength(7);
	const everything = Buffer.concat([...recordings.flat(), ...plain]);
	for (const who of [a, b])
		for (const key of [
			who.phone.signing.publicKey,
			toIdentityOf(who).publicKey,
		])
			expect(everything.includes(Buffer.from(key.subarray(0, 8)))).toBe(false);

	await world.run(16 * MINUTE);
	expect(hashesOn(b)).toEqual([]);
	for (const who of [a, b])
		expect(traceOf(who)).toMatchObject({
			channel_keys: [],
			photo_servings: [],
			photo_copies: [],
		});
});

test("a request sealed to the identity key is not answered, as that would name the card's owner", async () => {
	const { world, a, b } = await sharing("stranger");
	const before = traceOf(a);
	await read(b, (tx) =>
		fetchFromStranger(
			b.phone,
			tx,
			offerOf(a),
			sighting(b, a),
			toIdentityOf(a).publicKey,
		),
	);
	await world.settle();
	expect(hashesOn(b)).toEqual([]);
	expect(traceOf(a)).toEqual(before);
});

test("a blocked contact gets what any stranger gets, and no more", async () => {
	const { world, a, b, hash } = await sharing("contact");
	await blockPerson(a.phone, await contactOf(a, b));
	await world.run(MINUTE);
	await askContact(b, a);
	await meet(world, a, b);
	expect(await askStranger(b, a)).toBeNull();
	await savePhoto(a.phone, null, "public", true);
	await world.settle();
	expect(hashesOn(b)).toEqual([]);
	await askStranger(b, a);
	await world.settle();
	expect(hashesOn(b)).toEqual([hash]);
});

test("an owner cannot push the photo before the tap", async () => {
	const { world, a, b } = await sharing("contact");
	const piece = {
		serial: serialOf(offerOf(a)),
		index: 0,
		bytes: new Uint8Array(PIECE_BYTES),
	};
	await expectIgnored(world, b, async () => {
		const heard = await sendAnyway(
			a,
			toContact(idOf(b)),
			photoPiecePayload.make(piece),
		);
		await world.run(MINUTE);
		return heard;
	});
	expect(hashesOn(b)).toEqual([]);
});

test("asking again and again is answered only up to the cap", async () => {
	const { world, a, b } = await sharing("contact");
	const sent = jest.spyOn(a.phone.mesh, "send");
	const lastPiece = photoRequestPayload.make({
		...offerOf(a),
		pieces: 0b11111,
	});
	for (let tries = 0; tries < 30; tries++)
		await sendAnyway(b, toContact(idOf(a)), lastPiece);
	await world.run(MINUTE);
	expect(sent).toHaveBeenCalledTimes(PHOTO_QUOTAS.contact.perSource);
});

/** As a modified client would: it keeps no key, so it confirms no piece. */
function demand(viewer, offer, { link }, publicKey) {
	return sendAnyway(
		viewer,
		{ kind: "sealed", publicKey, via: link },
		strangerPhotoRequestPayload.make({
			...offer,
			pieces: 0,
			replySecret: viewer.phone.crypto.random(32),
		}),
		DIRECTLY,
	);
}

test("strangers who ask without end, on ever new links, get under a fifth of the radio", async () => {
	const { world, a, b, hash, ask } = await sharing("stranger");
	const greedy = [];
	for (const name of "CDE") greedy.push(await world.addPhone(name));
	const frames = recordAir(world, a);
	const end = world.timeline.monotonic() + PHOTO_QUOTAS.stranger.within;
	async function askRepeatedly(askers) {
		for (const who of askers) await meet(world, a, who);
		for (let round = 0; round < 6; round++) {
			if (world.timeline.monotonic() >= end) return;
			for (const who of askers) {
				const seen = sighting(who, a);
				await demand(who, offerOf(a), seen, seen.listing.waveKey);
			}
			await world.run(8 * SECOND);
		}
		for (const who of askers) await who.restart();
	}

	await askRepeatedly(greedy);
	await ask();
	await world.run(5 * SECOND);
	expect(hashesOn(b)).toEqual([hash]);
	while (world.timeline.monotonic() < end) await askRepeatedly(greedy);
	const radio = (20_000 * PHOTO_QUOTAS.stranger.within) / SECOND;
	expect(sizeOf(frames) / radio).toBeLessThan(0.2);
});

test("a request tells a protected phone from an unlisted one by nothing, even with its old key and photo", async () => {
	async function answersAfter(withdraw) {
		const { world, a, b } = await sharing("stranger");
		const { waveKey } = sighting(b, a).listing;
		await withdraw(a.phone);
		await world.run(MINUTE);
		const frames = recordAir(world, a);
		const before = traceOf(a);
		const heard = [];
		for (const key of [waveKey, toIdentityOf(a).publicKey])
			heard.push(await demand(b, offerOf(a), sighting(b, a), key));
		await world.run(MINUTE);
		expect(traceOf(a)).toEqual(before);
		return [heard, frames.map(({ length }) => length)];
	}
	expect(await answersAfter((phone) => switchMode(phone, "protected"))).toEqual(
		await answersAfter((phone) => setListed(phone, false)),
	);
});
