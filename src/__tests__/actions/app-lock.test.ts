import { addInPerson, idOf } from "@/sim/people";
import { setAppLock, unlockApp } from "@/src/actions/app-lock";
import { raiseSos } from "@/src/actions/sos";
import { DAY, MINUTE, SECOND } from "@/src/lib/durations";
import { sendFile } from "../attachments/files";
import { say, strangers, textsOf, verifiedPair } from "../support/scene";

const stateOf = ({ phone }) => phone.appLock.state.get();

async function withLock(open = strangers) {
	const scene = await open();
	const { world, a } = scene;
	await setAppLock(a.phone, true);
	async function away(ms) {
		a.device.foreground.set(false);
		await world.run(ms);
		a.device.foreground.set(true);
	}
	return { ...scene, away };
}

test("it is off until chosen, and only the owner of a passcode turns it on or off", async () => {
	const { a } = await strangers();
	const turn = async (on, check) => {
		a.device.answerOwnerCheck.set(async () => check);
		await setAppLock(a.phone, on);
		await a.restart();
		return stateOf(a);
	};
	await expect(turn(true, "noPasscode")).rejects.toThrow("set a passcode");
	expect(await turn(true, "failed")).toBe("open");
	expect(await turn(true, "passed")).toBe("locked");
	expect(await turn(false, "failed")).toBe("locked");
	expect(await turn(false, "noPasscode")).toBe("open");
});

test("it covers at once, and locks after a minute away, whatever the clock is set to", async () => {
	const { world, a, away } = await withLock();
	await away(59 * SECOND);
	expect(stateOf(a)).toBe("open");

	a.device.foreground.set(false);
	expect(stateOf(a)).toBe("covered");
	const shown = jest.fn();
	a.phone.platform.foreground.watch(shown);
	await world.run(MINUTE);
	a.device.shiftWallClock(-DAY);
	a.device.foreground.set(true);
	await away(SECOND);
	expect([stateOf(a), shown.mock.calls]).toEqual(["locked", []]);

	a.device.answerOwnerCheck.set(async () => "noPasscode");
	await unlockApp(a.phone, "tap");
	expect([stateOf(a), shown.mock.calls]).toEqual(["open", [[true]]]);
});

test.each(["before", "after"])(
	"a slow prompt that answers %s the app is back on screen is not repeated",
	async (order) => {
		const { world, a, away } = await withLock();
		await away(MINUTE);
		const answers = ["failed", "passed"];
		a.device.answerOwnerCheck.set(async () => {
			a.device.foreground.set(false);
			await world.run(2 * MINUTE);
			a.device.foreground.set(order === "after");
			return answers.shift();
		});
		async function arrive() {
			await unlockApp(a.phone, "arrival");
			a.device.foreground.set(true);
			return [stateOf(a), answers.length];
		}
		expect(await arrive()).toEqual(["locked", 1]);
		expect(await arrive()).toEqual(["locked", 1]);
		await away(SECOND);
		expect(await arrive()).toEqual(["open", 0]);
	},
);

test("a prompt that never answers does not lock the owner out, and a double tap asks once", async () => {
	const { a, away } = await withLock();
	await away(MINUTE);
	a.device.answerOwnerCheck.set(() => new Promise(() => {}));
	void unlockApp(a.phone, "tap");
	a.device.answerOwnerCheck.set(async () => "passed");
	await unlockApp(a.phone, "tap");
	expect(stateOf(a)).toBe("locked");
	await away(5 * SECOND);
	await unlockApp(a.phone, "tap");
	expect(stateOf(a)).toBe("open");
});

test("no notification holds a text, a file's name or an SOS's words, not even one from before", async () => {
	const { world, a, b } = await verifiedPair();
	await say(b, a, "secret");
	await world.settle();
	await a.restart();
	expect(a.device.notices.size).toBe(1);
	await setAppLock(a.phone, true);
	expect(a.device.notices.size).toBe(0);

	a.device.noticeHistory.length = 0;
	await say(b, a, "secret");
	await sendFile(b, a, 100, { name: "secret.pdf" });
	await raiseSos(b.phone, {
		status: "help",
		audience: "verified",
		text: "secret",
	});
	await world.settle();
	expect(a.device.noticeHistory).toHaveLength(3);
	expect(JSON.stringify(a.device.noticeHistory)).not.toContain("secret");
});

test("locked on an open chat, the phone receives, notifies and relays", async () => {
	const { world, a, b, away } = await withLock(verifiedPair);
	const c = await world.addPhone("C");
	await addInPerson(world, b, c);
	world.part(b, c);
	world.link(a, c);
	a.phone.onScreen.set(idOf(b));
	await away(MINUTE);
	await say(b, a, "For A");
	await say(b, c, "Through A");
	await world.settle();
	expect(stateOf(a)).toBe("locked");
	expect(await textsOf(a, b)).toContain("For A");
	expect(await textsOf(c, b)).toContain("Through A");
	expect([...a.device.notices.values()]).toMatchObject([{ title: "B" }]);

	await unlockApp(a.phone, "tap");
	await world.settle();
	expect(a.device.notices.size).toBe(0);
});
