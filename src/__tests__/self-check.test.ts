import { MINUTE, SECOND } from "@/src/lib/durations";
import { createSelfCheck } from "@/src/services/self-check";
import { openWorld } from "./support/scene";

async function checked(probes?) {
	const world = openWorld();
	const a = await world.addPhone("Amina");
	const { platform, transport, storage } = a.phone;
	const screen = {
		preparePhoto: async () => ({ width: 32, height: 16, discard() {} }),
		askIfRingIsHeard: jest.fn(async () => a.device.ringing.get()),
	};
	const device = { platform: { ...platform }, transport, probes };
	const scene = { world, a, device, screen, storage };
	const check = createSelfCheck(device, () => scene.storage);
	return Object.assign(scene, {
		check,
		/** Gives whatever did not pass. */
		async run() {
			await Promise.all([
				check.run(screen),
				check.run(screen),
				world.run(MINUTE),
			]);
			return Object.fromEntries(
				Object.entries(check.outcomes.get())
					.filter(([, { status }]) => status !== "passed")
					.map(([name, { status, detail }]) => [name, detail ?? status]),
			);
		},
	});
}

test("a sound phone passes, also when tapped twice and checked again, and nothing is left behind", async () => {
	const { a, run, check, screen } = await checked();
	const secrets = [...a.device.disk.secrets];
	expect([await run(), await run()]).toEqual([{}, {}]);
	expect(Object.keys(check.outcomes.get())).toHaveLength(10);
	expect(screen.askIfRingIsHeard).toHaveBeenCalledTimes(2);
	expect([...a.device.disk.secrets]).toEqual(secrets);
	expect(await a.phone.platform.files.list()).toEqual([]);
	expect([a.device.notices.size, a.device.ringing.get()]).toEqual([0, false]);
});

const fails = (message: string) => async () => {
	throw Object.assign(new Error(message), { code: "ERR_NATIVE" });
};

test.each([
	[
		"sodium",
		"crypto_box_seal",
		undefined,
		"cryptography",
		/^crypto_box_seal: .*not a function/,
	],
	[
		"sodium",
		"crypto_sign_verify_detached",
		() => true,
		"cryptography",
		/verify_detached: .* got \[true,true\]/,
	],
	[
		"files",
		"sha256",
		async () => "00",
		"files",
		/^sha256: expected "cdc7.* got "00"/,
	],
	["files", "write", () => new Promise(() => {}), "files", /^no answer$/],
	[
		"secrets",
		"get",
		fails("Locked"),
		"keyStore",
		/^read: Locked \(ERR_NATIVE\)$/,
	],
	["ringer", "start", async () => {}, "ring", /^heard by the user/],
])(
	"a broken %s.%s is named, and the other checks go on",
	async (part, call, broken, name, detail) => {
		const { device, run } = await checked();
		device.platform[part] = { ...device.platform[part], [call]: broken };
		expect(await run()).toEqual({ [name]: expect.stringMatching(detail) });
	},
);

test("the report says why the database did not open, and holds no key, name, path or address", async () => {
	const scene = await checked();
	scene.storage = undefined;
	scene.device.platform.openDatabase = fails(
		"Cannot open file:///var/mobile/0A1B-77/nearby.db near 4C:11:AE:00:9F:02",
	);
	await scene.run();
	const report = scene.check.report();
	expect(report).toContain(
		"database: FAILED, open: Cannot open … near … (ERR_NATIVE)",
	);
	const { id, nickname } = scene.a.phone.me.get();
	for (const secret of [
		id,
		nickname,
		"en-GB",
		...scene.a.device.disk.secrets.values(),
	])
		expect(report).not.toContain(secret);
});

test("what the user has switched off is no fault", async () => {
	const { world, a, run } = await checked();
	a.device.setPermission("notifications", "denied");
	world.air.setState("Amina", { bluetooth: "off" });
	expect(await run()).toEqual({
		notification: "noNotifications",
		advertising: "noRadio",
		scanning: "noRadio",
	});
});

describe("while locked", () => {
	const android = { isServiceRunning: async () => true };
	const late = {
		status: "failed",
		detail: expect.stringContaining("deadline of 20000 ms took"),
	};

	test.each([
		["deadlines come", MINUTE, false, { status: "passed" }, 1],
		["the user returns too soon", 0, false, { status: "notLocked" }, 0],
		["the alarm does not wake the phone", MINUTE, true, late, 0],
	])("%s", async (_case, lockedFor, asleep, outcome, notices) => {
		const { world, a, check } = await checked(android);
		const done = check.runLocked();
		await world.run(3 * SECOND);
		a.device.foreground.set(false);
		await world.run(6 * SECOND);
		a.device.setAsleep(asleep);
		await world.run(lockedFor);
		a.device.setAsleep(false);
		a.device.foreground.set(true);
		await done;
		expect(check.outcomes.get().locked).toEqual(outcome);
		expect(a.device.noticeHistory).toHaveLength(notices);
	});

	test("an engine that never started is not blamed on the battery settings or on being alone", async () => {
		const no = async () => false;
		const { check, run } = await checked({
			isInUse: () => false,
			isAdvertising: no,
			hasHeardAnyone: no,
			isServiceRunning: no,
		});
		await check.runLocked();
		await run();
		const { locked, scanning } = check.outcomes.get();
		expect([locked.status, scanning.status]).toEqual(["noRadio", "noRadio"]);
	});

	test("Android's service must be running", async () => {
		const { check } = await checked({ isServiceRunning: async () => false });
		await check.runLocked();
		expect(check.outcomes.get().locked.detail).toMatch(/^service is running/);
	});
});
