import { fakeSystem } from "./system";

jest.useFakeTimers();

const NOTICE = { id: "find", title: "Ana", body: "", route: "/chat" };

test.each([
	["ios", 17],
	["android", 34],
])(
	"on %s, every button of a notification reaches the engine as itself",
	async (os, version) => {
		const system = fakeSystem(os, version);
		system.granted.add("notifications");
		const { notifications } = await system.launch("background");
		const heard = [];
		notifications.onResponse(({ action }) => heard.push(action));
		const tap = (actionIdentifier) =>
			system.events.emit("response", {
				notification: system.tray.get("find"),
				actionIdentifier,
			});
		for (const kind of ["ring", "stopped"]) {
			await notifications.show({ ...NOTICE, kind });
			for (const { identifier } of system.categories.get(kind)) tap(identifier);
		}
		tap("expo.modules.notifications.actions.DEFAULT");
		expect(heard).toEqual(["here", "silence", "stop", "turnOff", "open"]);
	},
);

test("an iPhone that keeps notifications nowhere does not count a search as shown", async () => {
	const system = fakeSystem("ios", 17);
	system.granted.add("notifications");
	const search = { ...NOTICE, kind: "search" };
	system.iosAlerts.allowsDisplayOnLockScreen = false;
	expect(await (await system.launch()).notifications.show(search)).toBe(true);

	system.iosAlerts.allowsDisplayInNotificationCenter = false;
	const { notifications, permissions } = await system.launch();
	expect(await notifications.show(search)).toBe(false);
	expect(permissions.status.get().notifications).toBe("denied");
	expect(await notifications.show({ ...NOTICE, kind: "message" })).toBe(true);
});
