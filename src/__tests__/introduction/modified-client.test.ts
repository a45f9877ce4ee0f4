import { overhear } from "@/sim/forging";
import { idOf, introductionsAt, meet, scanCodeOf } from "@/sim/people";
import {
	closeIntroduction,
	finishScanning,
	scanInvitation,
} from "@/src/actions/introduction";
import { MINUTE } from "@/src/lib/durations";
import { makeSeat, revealFits, signYes } from "@/src/protocol/introduction";
import {
	openCard,
	openJoin,
	sealJoin,
	writeCard,
} from "@/src/protocol/introduction-boxes";
import {
	cardPayload,
	cardsPayload,
	coinPayload,
	coinsPayload,
	joinPayload,
	revealPayload,
	seatedPayload,
	seatsPayload,
	yesPayload,
} from "@/src/protocol/payloads/introduction";
import { readPersonalCode } from "@/src/protocol/verification";
import {
	openChannel,
	sessionOnScreen,
	tell,
} from "@/src/services/introduction/sessions";
import { DIRECTLY } from "@/src/services/sending";
import { expectIgnored, sendAnyway } from "../support/modified-client";
import { read } from "../support/scene";
import {
	compareWords,
	confirmAll,
	gather,
	sentBy,
	stateOf,
	tamper,
	unfinishedOn,
	verifiedBy,
} from "./gate";

const flipped = (bytes) => bytes.map((byte) => byte ^ 1);

describe("someone who photographed the code", () => {
	test("raises the count, and learns no guest's key or name while anyone withholds their yes", async () => {
		const { world, people } = await gather("Mum Dad Kit Onlooker");
		const [mum, dad, kit, onlooker] = people;
		const heard = [];
		const stop = overhear((fields, _handler, phone) => {
			if (phone === onlooker.phone)
				heard.push(...Object.values(fields).flat(2));
			return "handle";
		});
		await compareWords(world, people);
		await confirmAll(world, [onlooker, mum, kit]);
		expect(stateOf(dad).people).toBe(4);
		await closeIntroduction(dad.phone);
		await world.settle();
		stop();
		// Four seats of two hashes each, and four coins.
		expect(heard.map(({ length }) => length)).toEqual(Array(12).fill(32));
		for (const guest of [dad, kit])
			expect(Buffer.concat(heard).toString("hex")).not.toContain(idOf(guest));
		expect(people.map(verifiedBy)).toEqual(["", "", "", ""]);
	});

	test("gets no seat once everyone has scanned", async () => {
		const { world, people } = await gather("A B Onlooker");
		const [a, b, onlooker] = people;
		const code = await compareWords(world, [a, b]);
		const before = stateOf(a);
		await scanInvitation(onlooker.phone, code);
		await world.run(MINUTE);
		expect([stateOf(a), stateOf(onlooker).cause]).toEqual([
			before,
			"unreachable",
		]);
	});

	test("cannot answer in the host's place, so a guest who is cut off shows no words and keeps trying", async () => {
		const { world, people } = await gather("Onlooker H A");
		const [onlooker, host, a] = people;
		await scanCodeOf(host, [a]);
		const { phone } = onlooker;
		const { secret } = readPersonalCode(
			phone.crypto,
			stateOf(host).code,
		).invitation;
		await read(onlooker, async (tx) => {
			const channel = await openChannel(phone, tx, secret, "maker");
			await tell(phone, tx, { channel }, seatedPayload.make({}));
		});
		const stop = overhear((_fields, _handler, reader) =>
			reader === phone ? "ignore" : "handle",
		);
		await world.run(10_000);
		stop();
		expect(stateOf(a)).toEqual({ step: "reaching" });
		await meet(world, host, a);
		await introductionsAt(world, [a], "seated");
	});

	test("cannot join through a relay", async () => {
		const { world, people } = await gather("Relay H Onlooker");
		const [, host, onlooker] = people;
		await scanCodeOf(host, [onlooker]);
		const { codeChannel: channel, join } = sessionOnScreen(onlooker.phone);
		await expectIgnored(world, host, () =>
			sendAnyway(
				onlooker,
				{ kind: "channel", channel },
				joinPayload.make({ join }),
			),
		);
		expect(stateOf(host).people).toBe(1);
	});

	test("cannot bring back a guest's earlier scan, and a code admits 32 scans", async () => {
		const { world, people } = await gather("H A");
		const [host, a] = people;
		await scanCodeOf(host, [a]);
		const { codeChannel: channel, join } = sessionOnScreen(a.phone);
		async function scanAgain() {
			await world.run(1000);
			await closeIntroduction(a.phone);
			await scanInvitation(a.phone, stateOf(host).code);
			await world.run(1000);
			return stateOf(a).step;
		}
		await scanAgain();
		const seatOnHost = () => sessionOnScreen(host.phone).guests[0].seat;
		const audience = { kind: "channel", channel };
		await sendAnyway(a, audience, joinPayload.make({ join }), DIRECTLY);
		await world.run(1000);
		expect(seatOnHost()).toEqual(sessionOnScreen(a.phone).own.seat);

		for (let scans = 2; scans < 32; scans++)
			expect(await scanAgain()).toBe("seated");
		expect(await scanAgain()).toBe("reaching");
	});
});

describe("a modified host", () => {
	test.each([
		[
			"leaves out a seat",
			seatsPayload,
			({ seats }) => ({ seats: [seats[0], seats[1].map(flipped)] }),
		],
		[
			"counts a seat twice",
			seatsPayload,
			({ seats }) => ({ seats: [...seats, seats[0]] }),
		],
		[
			"changes its coin",
			coinsPayload,
			({ coins }) => ({ coins: coins.with(0, flipped(coins[0])) }),
		],
		[
			"leaves out a coin",
			coinsPayload,
			({ coins }) => ({ coins: coins.slice(0, 2) }),
		],
		[
			"swaps in its own throw-away key",
			revealPayload,
			({ openings, yeses }) => ({
				openings: openings.map((opening) => opening.with(1, openings[0][1])),
				yeses,
			}),
		],
		[
			"confirms for others",
			revealPayload,
			({ openings, yeses }) => ({ openings, yeses: yeses.fill(yeses[0]) }),
		],
		[
			"reveals one person more",
			revealPayload,
			({ openings, yeses }) => ({
				openings: [...openings, openings[0].map(flipped)],
				yeses: [...yeses, yeses[0]],
			}),
		],
	])("that %s gets no name", async (_name, type, change) => {
		const { world, people } = await gather("H A B");
		const [host, ...guests] = people;
		tamper(host, type, change);
		const dealt = guests.map((guest) => sentBy(guest, cardsPayload));
		await scanCodeOf(host, guests);
		await introductionsAt(world, guests, "seated");
		await finishScanning(host.phone);
		await world.run(5000);
		await confirmAll(world, people);
		expect(guests.map((guest) => stateOf(guest).cause)).toContain(
			"checkFailed",
		);
		expect(dealt.flat()).toEqual([]);
		expect(people.map(verifiedBy)).toEqual(["", "", ""]);
	});

	test("gets a guest's coin only after fixing the roster, and cannot change the roster then", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		const coins = sentBy(a, coinPayload);
		await scanCodeOf(host, [a, b]);
		await world.settle();
		expect(coins).toEqual([]);
		await finishScanning(host.phone);
		await world.settle();
		const before = [stateOf(a), stateOf(b)];
		const { guests, roster } = sessionOnScreen(host.phone);
		const seats = [...roster.seats, roster.seats[0].map(flipped)];
		for (const guest of guests)
			await read(host, (tx) =>
				tell(host.phone, tx, guest, seatsPayload.make({ seats })),
			);
		await world.settle();
		expect([stateOf(a), stateOf(b), coins.length]).toEqual([...before, 1]);
	});

	test("that gives two guests different rosters makes their words differ", async () => {
		const { world, people } = await gather("H A B");
		const [host, a, b] = people;
		for (const [type, name] of [
			[seatsPayload, "seats"],
			[coinsPayload, "coins"],
		])
			tamper(host, type, (fields, { audience }) =>
				audience.channel === sessionOnScreen(a.phone).host.channel
					? { [name]: fields[name].toReversed() }
					: fields,
			);
		await compareWords(world, people);
		expect(stateOf(a).words).not.toEqual(stateOf(b).words);
	});

	test("cannot open the cards that it passes on, or put its own in their place", async () => {
		const { world, people } = await gather("H A B");
		const [host] = people;
		await compareWords(world, people);
		const { crypto, signing } = host.phone;
		const { own, guests, roster } = sessionOnScreen(host.phone);
		const opened = [];
		tamper(host, cardPayload, ({ place, card }, { audience }) => {
			if (place === 0) return { place, card };
			opened.push(crypto.unseal(card, crypto.sealingKeys(own.throwAwaySeed)));
			const [to, key] = guests.find(
				({ channel }) => channel === audience.channel,
			).opening;
			const [from] = guests[place - 1].opening;
			const forged = {
				nickname: "Forged",
				rank: 100 + Number(Buffer.compare(from, to) < 0),
				sealedSecret: crypto.seal(crypto.random(32), key),
			};
			const content = writeCard(crypto, { roster, from, to }, forged, signing);
			return { place, card: crypto.seal(content, key) };
		});
		await confirmAll(world, people);
		expect(opened).toEqual([null, null]);
		expect(people.map(verifiedBy)).toEqual(["A B", "H", "H"]);
		expect(people.map(unfinishedOn)).toEqual(["", "", ""]);
	});
});

test.each([
	["coin", coinPayload, ({ coin }) => ({ coin: flipped(coin) })],
	["yes", yesPayload, ({ yes }) => ({ yes: flipped(yes) })],
])("a guest's false %s reveals nobody", async (_name, type, change) => {
	const { world, people } = await gather("H A B");
	const [host, ...guests] = people;
	tamper(guests[0], type, change);
	const revealed = sentBy(host, revealPayload);
	await scanCodeOf(host, guests);
	await introductionsAt(world, guests, "seated");
	await finishScanning(host.phone);
	await world.run(5000);
	await confirmAll(world, people);
	expect([stateOf(host).cause, revealed]).toEqual(["checkFailed", []]);
});

test.each([
	["its own ranks is taken", 0, "B"],
	["the other end's ranks is refused", 1, ""],
])("a card with one of %s", async (_name, shift, stored) => {
	const { world, people } = await gather("A B");
	const [a, b] = people;
	await compareWords(world, people);
	const { crypto, signing } = b.phone;
	const { roster, invitation } = sessionOnScreen(b.phone);
	const seal = (content) => crypto.seal(content, invitation.throwAwayKey);
	const card = writeCard(
		crypto,
		{ roster, from: signing.publicKey, to: a.phone.signing.publicKey },
		{
			nickname: "B",
			rank: 10 + Number(idOf(b) < idOf(a)) + shift,
			sealedSecret: seal(crypto.random(32)),
		},
		signing,
	);
	tamper(b, cardsPayload, ({ cards }) => ({
		cards: cards.with(0, seal(card)),
	}));
	await confirmAll(world, people);
	// B never stored that secret, so A must not have B as a contact.
	expect([unfinishedOn(a), verifiedBy(a)]).toEqual([stored, ""]);
});

test("a join, a yes and a card each hold for one author, reader and roster", async () => {
	const { crypto } = (await gather("A")).people[0].phone;
	const [codeHash, otherCode, seed] = [1, 2, 3].map(() => crypto.random(32));
	const [a, b] = [1, 2].map(() => crypto.signingKeys(crypto.random(32)));
	const seatOf = ({ publicKey }) => makeSeat(crypto, codeHash, publicKey, seed);
	const { opening, seat } = seatOf(a);
	const [, key] = opening;

	const join = { opening, coinHash: seat[1], secret: crypto.random(32) };
	const joins = (signer, code) =>
		openJoin(crypto, code, sealJoin(crypto, codeHash, join, signer, key), seed);
	expect([joins(a, codeHash), joins(b, codeHash), joins(a, otherCode)]).toEqual(
		[join, null, null],
	);

	function fits(signers, signedCode = codeHash) {
		const own = signers.map(seatOf);
		const seats = own.map((each) => each.seat);
		const yeses = signers.map((signer, place) =>
			signYes(crypto, { codeHash: signedCode, seats }, seats[place], signer),
		);
		const openings = own.map((each) => each.opening);
		const hostId = Buffer.from(a.publicKey).toString("hex");
		return revealFits(crypto, { codeHash, seats }, hostId, { openings, yeses });
	}
	expect(fits([a, b])).toBe(true);
	expect([fits([b, a]), fits([a, b, b]), fits([a, b], otherCode)]).toEqual([
		false,
		false,
		false,
	]);

	const roster = { codeHash, seats: [seat] };
	const address = { roster, from: a.publicKey, to: b.publicKey };
	const card = { nickname: "A", rank: 1, sealedSecret: crypto.random(80) };
	const box = crypto.seal(writeCard(crypto, address, card, a), key);
	expect(
		[
			{},
			{ from: b.publicKey },
			{ to: a.publicKey },
			{ roster: { ...roster, codeHash: otherCode } },
		].map((change) => openCard(crypto, { ...address, ...change }, box, seed)),
	).toEqual([card, null, null, null]);
});
