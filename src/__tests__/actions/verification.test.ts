import { addInPerson, idOf, sighting } from "@/sim/people";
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
	contactOf,
	expectTalking,
	read,
	say,
	textsOf,
	unverifiedPair,
} from "../support/scene";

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
