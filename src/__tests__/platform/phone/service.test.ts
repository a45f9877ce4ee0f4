import readCatalog from "@/scripts/read-catalog";
import { MINUTE } from "@/src/lib/durations";
import { fakeSystem } from "./system";

jest.useFakeTimers();
jest.spyOn(console, "warn").mockImplementation(() => {});

const pass = (ms: number) => jest.advanceTimersByTimeAsync(ms);
const spanish = (english: string) =>
	Object.values(readCatalog("es")).find(({ message }) => message === english)
		.translation;

/** An Android phone whose owner has set the app up. */
async function setUp(version = 34) {
	const system = fakeSystem("android", version);
	const app = await system.launch();
	await app.permissions.request("bluetooth");
	await app.permissions.request("notifications");
	await system.returnToApp();
	expect(system.service).toBeNull();
	app.transport.scan({});
	await pass(0);
	return { system, app };
}

test("the notification says what the radio is doing, in the user's language", async () => {
	const { system, app } = await setUp();
	expect(system.service.title).toBe("Staying in touch nearby");
	system.events.emit("power", "PoweredOff");
	await pass(0);
	expect(system.service.title).toBe("Waiting for Bluetooth");

	const language = require("@/src/services/language").createLanguageSetting(
		app,
	);
	language.watch(require("@/src/text/activate").activateLanguage);
	system.locales = [{ languageTag: "es-419", regionCode: "MX" }];
	await system.returnToApp();
	expect(language.get().dateLocale).toBe("es-MX");
	expect(system.service.title).toBe(spanish("Waiting for Bluetooth"));
	expect(system.channels.get("alert").name).toBe(spanish("Alerts and SOS"));
	expect(system.categories.get("search").at(-1).buttonTitle).toBe(
		spanish("Stop the search"),
	);
});

test("a start that Android refuses is reported, and tried again on return", async () => {
	const system = fakeSystem("android", 34);
	const { permissions, transport } = await system.launch();
	await permissions.request("bluetooth");
	await system.leaveApp();
	transport.scan({});
	await pass(0);
	expect(transport.state().get().limits).toEqual(["foregroundOnly"]);
	await system.returnToApp();
	expect(transport.state().get().limits).toEqual([]);
	expect(system.service).not.toBeNull();
});

test("if Android refuses to bring the service back after a kill, the user is told once", async () => {
	const { system } = await setUp();
	system.service = null;
	(await system.launch("background")).transport.scan({});
	await pass(MINUTE);
	system.events.emit("power", "PoweredOff");
	await pass(MINUTE);
	expect(system.posts).toBe(1);
	expect([...system.tray.values()]).toMatchObject([
		{ request: { content: { title: "Messages can't reach you" } } },
	]);
	await system.returnToApp();
	expect(system.tray.size).toBe(0);
});

test("a service that the system ended comes back when the app is opened", async () => {
	const { system } = await setUp();
	system.service = null;
	await system.returnToApp();
	expect(system.service).not.toBeNull();
});

test("a pause ends the service across restarts, with no warning", async () => {
	const { system, app } = await setUp();
	void app.radioControls.setPaused(true);
	await system.leaveApp();
	expect([system.service, system.tray.size]).toEqual([null, 0]);

	const again = await system.launch();
	again.transport.scan({});
	await system.returnToApp();
	expect(again.transport.state().get().bluetooth).toBe("paused");
	expect(system.service).toBeNull();
	await again.radioControls.setPaused(false);
	await pass(0);
	expect(system.service).not.toBeNull();
});

test("started with no screen, the service outlasts a slow engine, and nothing prompts", async () => {
	const { system } = await setUp();
	system.prompts.length = 0;
	const { transport } = await system.launch("background");
	await pass(MINUTE);
	transport.scan({});
	await pass(10 * MINUTE);
	expect(transport.state().get()).toEqual({ bluetooth: "on", limits: [] });
	expect(system.service.title).toBe("Staying in touch nearby");
	expect([system.prompts, system.tray.size]).toEqual([[], 0]);
});

test.each([
	["the engine never starts", async () => {}],
	[
		"the engine halts",
		async ({ transport }) => {
			const scan = transport.scan({});
			await pass(MINUTE);
			scan.stop();
		},
	],
])("if in a pocket %s, the user is told", async (_case, happen) => {
	const { system } = await setUp();
	const app = await system.launch("background");
	await happen(app);
	await pass(10 * MINUTE);
	expect(system.service).toBeNull();
	expect([...system.tray.values()]).toMatchObject([
		{ request: { content: { title: "Messages can't reach you" } } },
	]);

	await system.returnToApp();
	app.transport.scan({});
	await pass(0);
	expect([system.service.title, system.tray.size]).toEqual([
		"Staying in touch nearby",
		0,
	]);
});

test.each([
	[29, "Staying in touch nearby"],
	[30, "Open Nearby Chat once"],
	[31, "Staying in touch nearby"],
])("after a reboot, Android %i shows %j", async (version, title) => {
	const { system } = await setUp(version);
	(await system.launch("background")).transport.scan({});
	await pass(0);
	expect(system.service.title).toBe(title);
	await system.returnToApp();
	await system.leaveApp();
	for (const power of ["PoweredOff", "PoweredOn"]) {
		system.events.emit("power", power);
		await pass(0);
	}
	expect(system.service.title).toBe("Staying in touch nearby");
});
