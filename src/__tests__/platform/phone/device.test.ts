import { MINUTE, SECOND } from "@/src/lib/durations";
import { createWritable } from "@/src/lib/watchable";
import { fakeSystem } from "./system";

jest.useFakeTimers();
jest.spyOn(console, "warn").mockImplementation(() => {});

const NEARBY_DEVICES = [
	"BLUETOOTH_SCAN",
	"BLUETOOTH_ADVERTISE",
	"BLUETOOTH_CONNECT",
];
const RING = {
	id: "find",
	kind: "ring",
	title: "Ana",
	body: "",
	route: "/find",
};
const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);

test.each([
	["ios", 17, ["bluetooth"]],
	["android", 30, ["ACCESS_FINE_LOCATION"]],
	["android", 34, NEARBY_DEVICES],
])(
	"%s %i prompts for Bluetooth only when asked to",
	async (os, version, prompts) => {
		const system = fakeSystem(os, version);
		const { permissions, transport } = await system.launch();
		await system.returnToApp();
		expect([system.prompts, system.centrals]).toEqual([[], 0]);
		expect(transport.state().get().bluetooth).toBe("unasked");
		expect(await permissions.request("bluetooth")).toBe("granted");
		await pass(0);
		expect([system.prompts, system.centrals]).toEqual([prompts, 1]);
		expect(transport.state().get().bluetooth).toBe("on");
	},
);

test.each([
	["ios", 17],
	["android", 34],
])(
	"field case 11: on %s each denial outlasts a restart, and a grant in settings is seen on return",
	async (os, version) => {
		const system = fakeSystem(os, version);
		system.userAllows = false;
		let { permissions } = await system.launch();
		for (const name of Object.keys(permissions.status.get())) {
			const before = permissions.status.get();
			expect(before[name]).toBe("unasked");
			const [answer] = await Promise.all([
				permissions.request(name),
				pass(SECOND),
			]);
			expect(answer).toBe("denied");
			({ permissions } = await system.launch());
			expect(permissions.status.get()).toEqual({ ...before, [name]: "denied" });
			for (const prompt of system.prompts) system.granted.add(prompt);
			await system.returnToApp();
			expect(permissions.status.get()).toEqual({
				...before,
				[name]: "granted",
			});
		}
	},
);

test("an iPhone on no network leaves the local network to be asked later", async () => {
	const system = fakeSystem("ios", 17);
	system.onWifi = false;
	const { permissions } = await system.launch();
	expect(await permissions.request("localNetwork")).toBe("unasked");
	system.onWifi = true;
	await system.returnToApp();
	expect(system.prompts).toEqual([]);
});

test.each([
	[28, ["locationOff", "batteryRestricted"]],
	[30, ["locationOff", "batteryRestricted"]],
	[34, ["batteryRestricted"]],
])(
	"Android %i with Location off and its battery use restricted reports %j",
	async (version, limits) => {
		const system = fakeSystem("android", version);
		const { transport } = await system.launch();
		Object.assign(system, { locationOn: false, restricted: true });
		system.events.emit("focus");
		await pass(0);
		expect(transport.state().get().limits).toEqual(limits);
	},
);

test.each([
	[{ lowPowerMode: true }, true],
	[{ batteryLevel: 0.15 }, true],
	[{ batteryLevel: 0.15, batteryState: 2 }, false],
	[{ batteryLevel: -1 }, false],
])(
	"in a pocket, a battery that turns to %j means saving is %s, and is no fault to mend",
	async (battery, saving) => {
		const system = fakeSystem("android", 34);
		const { permissions, settings } = await system.launch();
		const { conditions } =
			require("@/src/transport/phone/radio-conditions").watchRadioConditions(
				permissions,
				settings,
				createWritable(false),
			);
		await pass(0);
		Object.assign(system.battery, battery);
		await pass(6 * MINUTE);
		system.events.emit("onDeadline", {});
		await pass(0);
		expect(conditions.get()).toMatchObject({ saving, limits: [] });
	},
);

test.each([
	["ios", 17],
	["android", 34],
])("on %s an approximate location is not enough", async (os, version) => {
	const system = fakeSystem(os, version);
	system.preciseLocation = false;
	const { permissions } = await system.launch();
	expect(permissions.status.get().location).toBe("unasked");
	expect(await permissions.request("location")).toBe("denied");
	// Android offers to make it precise when it is asked again.
	await permissions.request("location");
	expect(system.prompts).toEqual(["location", "location"]);
	system.preciseLocation = true;
	await system.returnToApp();
	expect(permissions.status.get().location).toBe("granted");
});

test("an iPhone's data stays out of iCloud, and a reinstall inherits no key", async () => {
	const system = fakeSystem("ios", 17);
	await (await system.launch()).secrets.set("seed", "old");
	expect(await (await system.launch()).secrets.get("seed")).toBe("old");
	expect(system.excluded).toEqual(["documents/private"]);
	system.paths.clear();
	expect(await (await system.launch()).secrets.get("seed")).toBeNull();
});

test("a ring sounds as an alarm for a minute at most, and Stop needs no screen", async () => {
	const system = fakeSystem("android", 34);
	const { notifications, permissions } = await system.launch();
	expect(await notifications.show(RING)).toBe(false);
	await permissions.request("notifications");
	expect(await notifications.show(RING)).toBe(true);
	const notification = system.tray.get("find");
	const { trigger, content } = notification.request;
	expect(system.channels.get(trigger.channelId)).toMatchObject({
		sound: "ring.wav",
		audioAttributes: { usage: 4 },
	});
	expect(system.categories.get(content.categoryIdentifier)).toMatchObject(
		["here", "silence", "stop"].map((identifier) => ({
			identifier,
			options: { opensAppToForeground: false },
		})),
	);
	await pass(5 * MINUTE);
	expect(system.posts).toBe(3);

	const heard = jest.fn();
	notifications.onResponse(heard);
	system.events.emit("response", { notification, actionIdentifier: "stop" });
	expect(heard.mock.calls).toEqual([
		[{ id: "find", route: "/find", action: "stop" }],
	]);
	void notifications.show({ ...RING });
	await notifications.dismiss("find");
	await pass(MINUTE);
	expect([system.posts, system.tray.size]).toEqual([4, 0]);

	await notifications.show({ ...RING, kind: "search", quiet: true });
	expect(system.tray.get("find").request.content).toMatchObject({
		sound: false,
		sticky: true,
	});
	expect(await notifications.isShown("find")).toBe(true);

	system.channels.get("ring").importance = 2;
	expect(await notifications.show(RING)).toBe(false);
});

test.each([
	["ios", 17],
	["android", 34],
])(
	"a locked %s phone stays awake to send a notification's Stop",
	async (os, version) => {
		const system = fakeSystem(os, version);
		system.granted.add("notifications");
		await (await system.launch("background")).notifications.show(RING);
		await pass(10 * MINUTE);
		const notification = system.tray.get("find");
		system.events.emit("response", { notification, actionIdentifier: "stop" });
		await pass(0);
		expect((system.awakeUntil - performance.now()) / SECOND).toBeCloseTo(5, 0);
	},
);

test("a notice never starts with Expo's marker for bytes, which would kill the app on Android", async () => {
	const system = fakeSystem("android", 34);
	system.granted.add("notifications");
	const { notifications } = await system.launch();
	const text = "__expo_dynamic_extension__#1";
	await notifications.show({ ...RING, title: text, body: text });
	expect(system.tray.get("find").request.content).toMatchObject({
		title: `\u2060${text}`,
		body: `\u2060${text}`,
	});
});

test("a launch clears a dead search's notice, and hands on the tap that caused it", async () => {
	const system = fakeSystem("ios", 17);
	system.granted.add("notifications");
	const first = await system.launch();
	await first.notifications.show(RING);
	await first.notifications.show({ ...RING, id: "chat", kind: "message" });
	system.lastResponse = { notification: system.tray.get("chat") };
	const { notifications } = await system.launch();
	expect([...system.tray.keys()]).toEqual(["chat"]);
	const heard = jest.fn();
	notifications.onResponse(heard);
	await pass(MINUTE);
	notifications.onResponse(heard);
	expect(heard.mock.calls).toMatchObject([[{ id: "chat", action: "open" }]]);
});

test("erasing can clear an earlier run's notifications, and the cache", async () => {
	const system = fakeSystem("ios", 17);
	system.granted.add("notifications");
	await (await system.launch()).notifications.show({ ...RING, kind: "alert" });
	system.paths.add("cache/lent");
	const { notifications, clearCache } = await system.launch();
	expect(system.tray.size).toBe(1);
	await notifications.dismissAll();
	await clearCache();
	expect([system.tray.size, system.paths.has("cache/lent")]).toEqual([
		0,
		false,
	]);
});

test("a start erases what a killed run was recording or choosing, and nothing else in the cache", async () => {
	const system = fakeSystem("android", 34);
	for (const name of ["Audio", "ImagePicker", "ExponentAsset-font.ttf"])
		system.paths.add(`cache/${name}`);
	await system.launch();
	expect([...system.paths]).toEqual(["cache/ExponentAsset-font.ttf"]);
});

test("one fix is the best fresh one, and GPS stops with or without it", async () => {
	const system = fakeSystem("ios", 17);
	const { position } = await system.launch();
	const fix = position.once();
	await pass(0);
	for (const [accuracy, age] of [
		[5, 5 * MINUTE],
		[400, 0],
		[60, 0],
		[90, 0],
	])
		system.events.emit("fix", {
			coords: { latitude: 1, longitude: 2, accuracy },
			timestamp: Date.now() - age,
		});
	await pass(10 * SECOND);
	expect(await fix).toEqual({ lat: 1, lon: 2, accuracy: 60 });
	const [none] = await Promise.all([position.once(), pass(MINUTE)]);
	expect([none, system.events.listenerCount("fix")]).toEqual([null, 0]);
});

test.each([
	["is attached", async () => ({}), ["file:///avatar.png"]],
	["is left out if it cannot be drawn", () => Promise.reject(new Error()), []],
	["is not waited for", () => new Promise(() => {}), []],
])("on an iPhone a notice's avatar %s", async (_outcome, load, urls) => {
	const system = fakeSystem("ios", 17);
	system.granted.add("notifications");
	const { notifications } = await system.launch();
	require("expo-image").Image.loadAsync = load;
	void notifications.show({ ...RING, avatar: 7 });
	await pass(SECOND);
	const { attachments = [] } = system.tray.get("find").request.content;
	expect(attachments.map(({ url }) => url)).toEqual(urls);
});

test("on Android the avatar follows the chime, and never touches a ring or a newer notice", async () => {
	const system = fakeSystem("android", 34);
	system.granted.add("notifications");
	const { notifications } = await system.launch();
	require("expo-image").Image.loadAsync = async () => "avatar";
	const show = (id, kind) =>
		notifications.show({ ...RING, id, kind, avatar: 7 });
	const pictured = () =>
		[...system.tray.keys()].filter((id) => system.tray.get(id).picture);

	await Promise.all([
		show("quiet", "message"),
		show("busy", "message"),
		show("find", "search"),
	]);
	await pass(4 * SECOND);
	expect(pictured()).toEqual([]);
	await Promise.all([show("busy", "message"), show("find", "ring")]);
	await pass(4 * SECOND);
	expect(pictured()).toEqual(["quiet"]);
	await pass(4 * SECOND);
	expect([pictured(), system.posts]).toEqual([["quiet", "busy"], 5]);
});

test("switching off Android's channel for searches counts as denying notifications", async () => {
	const system = fakeSystem("android", 34);
	system.granted.add("notifications");
	const { permissions } = await system.launch();
	for (const [channel, importance, status] of [
		["message", 2, "granted"],
		["search", 2, "denied"],
		["search", 6, "granted"],
	]) {
		system.channels.get(channel).importance = importance;
		await system.returnToApp();
		expect(permissions.status.get().notifications).toBe(status);
	}
});
