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
