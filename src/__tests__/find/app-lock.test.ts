import { lockApp, setAppLock } from "@/src/actions/app-lock";
import { SECOND } from "@/src/lib/durations";
import { NOTICE_BUTTONS } from "@/src/platform/notice-buttons";
import { createFamily } from "./family";

test("the app lock leaves a search's notification its name and Stop, but offers no Turn Find off", async () => {
	const { world, child, find } = await createFamily();
	await find.start();
	const before = find.notice();
	await setAppLock(child.phone, true);
	lockApp(child.phone);
	expect(find.notice()).toEqual(before);

	await find.ring();
	expect(child.device.ringing.get()).toBe(true);
	expect(find.notice().title).toContain("Parent");
	expect(NOTICE_BUTTONS[find.notice().kind]).toEqual([
		"here",
		"silence",
		"stop",
	]);

	find.tap("stop");
	await world.run(2 * SECOND);
	expect(await find.outcome()).toBe("stopped");
	expect([...child.device.notices.values()]).toMatchObject([
		{ title: "You stopped the search", kind: "message" },
	]);
});

test("with notifications off, a locked app on screen gives the seeker nothing", async () => {
	const { child, find } = await createFamily();
	child.device.foreground.set(true);
	child.device.setPermission("notifications", "denied");
	await setAppLock(child.phone, true);
	lockApp(child.phone);
	await find.start();
	await find.ring();
	expect(find.live()).toMatchObject({ reach: "untold", level: "none" });
	expect([(await find.row())?.toldAt, child.device.ringing.get()]).toEqual([
		null,
		false,
	]);
});
