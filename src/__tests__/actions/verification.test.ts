import { addInPerson, idOf, meet, sighting } from "@/sim/people";
import {
	closeIntroduction,
	confirmIntroduction,
	scanInvitation,
	showInvitation,
} from "@/src/actions/introduction";
import {
	confirmWords,
	rejectWords,
	verificationCode,
	verifyByCode,
	wordsWith,
} from "@/src/actions/verification";
import { requestConsent, waveAt } from "@/src/actions/waves";
import { MINUTE } from "@/src/lib/durations";
import { listWaves } from "@/src/stores/waves";
import {
	AGED_13,
	contactOf,
	expectTalking,
	openWorld,
	read,
	say,
	strangers,
	textsOf,
	unverifiedPair,
} from "../support/scene";

const stateOf = ({ phone }) => phone.introduction.get();

async function codeShownBy(who) {
	await showInvitation(who.phone);
	return stateOf(who).code;
}

test("acceptance 4: both see the same six words, and each sees whether the other has verified", async () => {
	const { world, a, b } = await unverifiedPair();
	const words = await wordsWith(a.phone, idOf(b));
	expect(words.join(" ")).toMatch(/^[a-z-]+( [a-z-]+){5}$/);
	expect(await wordsWith(b.phone, idOf(a))).toEqual(words);
	await confirmWords(a.phone, idOf(b));
	await world.settle();
	expect(await contactOf(a, b)).toMatchObject({
		verified: true,
		verifiedByThem: false,
	});
	expect(await contactOf(b, a)).toMatchObject({
		verified: false,
		verifiedByThem: true,
	});
	expect(await verifyByCode(b.phone, idOf(a), verificationCode(a.phone))).toBe(
		"verified",
	);
	await world.settle();
	expect(await contactOf(a, b)).toMatchObject({
		verified: true,
		verifiedByThem: true,
	});
});

test("only the contact's own code verifies them", async () => {
	const { world, a, b } = await unverifiedPair();
	const code = verificationCode(b.phone);
	const scan = (text) => verifyByCode(a.phone, idOf(b), text);
	expect(
		await scan(
			verificationCode((await world.addPhone("C", { nickname: "B" })).phone),
		),
	).toBe("someoneElse");
	expect(await scan(verificationCode(a.phone))).toBe("ownCode");
	for (const text of [
		"",
		"WIFI:S:cafe;;",
		code.slice(0, -8),
		`${code.slice(0, -8)}AAAAAAAA`,
		`${code}AAAAAAAA`,
		`${code}!`,
	])
		expect(await scan(text)).toBe("notOurs");
	expect((await contactOf(a, b)).verified).toBe(false);
});

test("words that do not match end the chat", async () => {
	const { world, a, b } = await unverifiedPair();
	await rejectWords(a.phone, idOf(b));
	await say(b, a, "it really is me");
	await world.run(MINUTE);
	expect(await textsOf(a, b)).toEqual([]);
	await expect(confirmWords(a.phone, idOf(b))).rejects.toThrow("ended");
});

test("after words that did not match no wave passes either way, and only Add in person leads back", async () => {
	const { world, a, b } = await unverifiedPair();
	await requestConsent(b.phone, idOf(a));
	await world.settle();
	await rejectWords(a.phone, idOf(b));
	await world.run(MINUTE);
	await waveAt(b.phone, sighting(b, a).discoveryId);
	await world.settle();
	expect(await read(a, listWaves)).toEqual([]);
	await expect(requestConsent(a.phone, idOf(b))).rejects.toThrow("six words");

	await addInPerson(world, a, b);
	await expectTalking(world, a, b);
});

describe("Add in person", () => {
	async function confirmedByA() {
		const { world, a, b } = await strangers();
		await meet(world, a, b);
		await scanInvitation(b.phone, await codeShownBy(a));
		await world.settle();
		await confirmIntroduction(a.phone);
		await world.settle();
		return { world, a, b };
	}

	test("makes a 13-year-old and a parent verified contacts", async () => {
		const world = openWorld();
		const [child, parent] = [
			await world.addPhone("C", AGED_13),
			await world.addPhone("P"),
		];
		await addInPerson(world, child, parent);
		expect(await contactOf(child, parent)).toMatchObject({
			name: "P",
			verified: true,
			verifiedByThem: true,
			findAllowed: false,
		});
		expect((await contactOf(parent, child)).verified).toBe(true);
		await expectTalking(world, child, parent);
	});

	test.each([1, 2, 3, 4])(
		"works when both scan at the same moment (seed %i)",
		async (seed) => {
			const { world, a, b } = await strangers({ seed });
			await meet(world, a, b);
			const codes = [await codeShownBy(a), await codeShownBy(b)];
			await Promise.all([
				scanInvitation(a.phone, codes[1]),
				scanInvitation(b.phone, codes[0]),
			]);
			await world.run(2000);
			expect([stateOf(a), stateOf(b)]).toMatchObject(
				Array(2).fill({ step: "comparing", reached: true }),
			);
			for (const who of [a, b]) await confirmIntroduction(who.phone);
			await world.settle();
			await expectTalking(world, a, b);
		},
	);

	test.each([
		["leaves the screen", (a) => closeIntroduction(a.phone)],
		["loses the app", (a) => a.restart()],
	])(
		"nobody is added if the first to confirm %s as the second does",
		async (_name, leave) => {
			const { world, a, b } = await confirmedByA();
			await Promise.all([leave(a), confirmIntroduction(b.phone)]);
			await world.run(11 * MINUTE);
			expect([await contactOf(a, b), await contactOf(b, a)]).toEqual([
				null,
				null,
			]);
			expect(stateOf(b).step).toBe("failed");
		},
	);

	test("both are added if the link drops before the last receipt and the first closes the screen", async () => {
		const { world, a, b } = await confirmedByA();
		a.phone.introduction.watch(
			({ step }) => step === "done" && world.part(a, b),
		);
		await confirmIntroduction(b.phone);
		await world.settle();
		await closeIntroduction(a.phone);
		await meet(world, a, b);
		await world.settle();
		await expectTalking(world, a, b);
	});

	test("a code works once, and whoever snapped it gets no name and no contact", async () => {
		const { world, a, b } = await strangers();
		const onlooker = await world.addPhone("O");
		for (const other of [b, onlooker]) await meet(world, a, other);
		const code = await codeShownBy(a);
		await scanInvitation(onlooker.phone, code);
		await confirmIntroduction(onlooker.phone);
		await world.settle();
		await scanInvitation(b.phone, code);
		expect(stateOf(b).words).not.toEqual(stateOf(a).words);
		await world.run(MINUTE);
		expect(stateOf(b)).toEqual({ step: "failed", cause: "unreachable" });
		expect(stateOf(onlooker).theirNickname).toBeNull();
		await closeIntroduction(a.phone);
		await world.settle();
		expect(stateOf(onlooker)).toEqual({ step: "failed", cause: "declined" });
		expect([
			await contactOf(a, onlooker),
			await contactOf(onlooker, a),
		]).toEqual([null, null]);
	});

	test.each([
		["its screen is closed", (_world, a) => closeIntroduction(a.phone)],
		["the app restarts", (_world, a) => a.restart()],
		["ten minutes pass", (world) => world.run(11 * MINUTE)],
	])("a code is dead once %s", async (_name, end) => {
		const { world, a, b } = await strangers();
		await meet(world, a, b);
		const code = await codeShownBy(a);
		await end(world, a);
		await scanInvitation(b.phone, code);
		await world.run(MINUTE);
		expect(["closed", "failed"]).toContain(stateOf(a).step);
		expect(stateOf(b)).toEqual({ step: "failed", cause: "unreachable" });
	});
});
