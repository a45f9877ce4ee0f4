import { fakeSystem } from "./system";

jest.useFakeTimers();
jest.spyOn(console, "warn").mockImplementation(() => {});

test.each([
	["android", 34],
	["ios", 18],
])(
	"%s checks its owner with only a PIN, and tells a failed prompt from a removed passcode",
	async (os, version) => {
		const system = fakeSystem(os, version);
		const { screenLock } = await system.launch();
		const check = () => screenLock.checkOwner("Unlock");
		system.authenticate
			.mockResolvedValueOnce({ success: true })
			.mockResolvedValueOnce({ success: false, error: "lockout" })
			.mockRejectedValueOnce(new Error("No activity"));
		expect([await check(), await check(), await check()]).toEqual([
			"passed",
			"failed",
			"failed",
		]);
		system.securityLevel = 0;
		expect(await check()).toBe("noPasscode");
		screenLock.hideInSwitcher(true);
		expect(system.hiddenInSwitcher).toBe(os === "android");
	},
);

test("a prompt that Android never answers gives way to the next", async () => {
	const system = fakeSystem("android", 34);
	const { screenLock } = await system.launch();
	system.authenticate
		.mockReturnValueOnce(new Promise(() => {}))
		.mockResolvedValueOnce({ success: true });
	const lost = screenLock.checkOwner("Unlock");
	await jest.advanceTimersByTimeAsync(5000);
	expect(await screenLock.checkOwner("Unlock")).toBe("passed");
	expect(await lost).toBe("failed");
});
