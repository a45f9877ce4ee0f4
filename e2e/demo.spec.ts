import { createHash } from "node:crypto";
import { DAY, HOUR } from "@/src/lib/durations";
import { expect, type Phone, test } from "./support";
import { axeFaults } from "./support/access";

const textsOn = async (phone: Phone) =>
	(await phone.sql("SELECT body FROM messages")).map(({ body }) => body);

test("demo: one button sets up three people, who outlast a reload and a restart", async ({
	demo,
	page,
	a,
	b,
	c,
}) => {
	await demo.start();
	const quickStart = page.getByRole("button", { name: "Set up three people" });
	await quickStart.click();
	await expect(page.getByText("Ana and Ben are verified")).toBeVisible({
		timeout: 60_000,
	});
	const [ana, cleo] = [await a.id(), await c.id()];

	await test.step("a text crosses the middle phone, unreadable", async () => {
		await demo.place("In a line");
		await expect(page.getByText("A and C: no link")).toBeAttached();
		await a.setPocketed(true);
		const heard = await demo.recordAir();
		await c.act("sendText", ana, "Found the water");
		await expect(a.notices.first()).toContainText("Found the water");
		const frames = await heard();
		const hops = new Set(frames.map(({ from, to }) => from + to));
		expect([...hops]).toEqual(expect.arrayContaining(["CB", "BA"]));
		expect(hops).not.toContain("CA");
		expect(frames.some(({ bytes }) => bytes.includes("water"))).toBe(false);
	});

	await demo.reload();
	await a.restart();
	expect(await a.id()).toBe(ana);
	expect(await textsOn(a)).toContain("Found the water");
	expect(await textsOn(b)).not.toContain("Found the water");
	await expect(page.getByText("A and C: no link, 48 m")).toBeAttached();

	await test.step("nothing is erased unasked, and a reset spares the others", async () => {
		await quickStart.click();
		await expect(
			page.getByText("This erases what is on the phones"),
		).toBeVisible();
		await page.getByRole("button", { name: "Cancel" }).click();
		await c.reset();
		await c.setUp();
		expect(await c.id()).not.toBe(cleo);
		expect(await textsOn(c)).toEqual([]);
		expect(await textsOn(a)).toContain("Found the water");
	});
});

test("demo: the map moves links, signal, position and heading", async ({
	demo,
	page,
	a,
	b,
}) => {
	await page.emulateMedia({ reducedMotion: "no-preference" });
	await demo.start("verified");
	await a.run((app) => {
		const { mesh, platform } = app.phone();
		window.sensed = { signals: [] };
		mesh.seek(mesh.neighbours.get()[0].channels[0], (dBm) =>
			sensed.signals.push(dBm),
		);
		platform.position.watch((fix) => Object.assign(sensed, fix));
		platform.position.watchHeading((heading) =>
			Object.assign(sensed, { heading }),
		);
	});
	const reading = () => a.run(() => sensed);
	async function signal() {
		await a.run(() => sensed.signals.splice(0));
		await expect
			.poll(async () => (await reading()).signals.length)
			.toBeGreaterThan(1);
		return (await reading()).signals.at(-1);
	}
	await expect(a.gpsInUse).toBeVisible();

	const marker = page.getByRole("button", { name: "Move phone A" });
	await marker.dragTo(page.getByRole("button", { name: "Move phone B" }));
	await expect(page.getByText("A and B: linked, 0 m")).toBeAttached();
	expect(await signal()).toBeGreaterThan(-60);
	const before = await reading();

	for (let strides = 0; strides < 5; strides++)
		await marker.press("Shift+ArrowRight");
	await marker.press("]");
	expect(await signal()).toBeLessThan(-75);
	expect((await reading()).lon).toBeGreaterThan(before.lon);
	expect((await reading()).heading).toBe(15);

	await a.act("sendText", await b.id(), "Watch this go");
	await page.waitForFunction(() => document.querySelector(".frames circle"));
	await b.set({ spot: { x: 10, y: 14 } });
	await expect(
		a.getByText("No one in range; messages will wait"),
	).toBeVisible();
});

test("demo: a phone's switches, prompts, clock and notifications reach its app", async ({
	demo,
	a,
}) => {
	await demo.start("strangers");
	const foreground = () =>
		a.run((app) => app.install.platform.foreground.get());

	await a.setBluetooth(false);
	await expect(a.getByText("Bluetooth off")).toBeVisible();
	await a.setBluetooth(true);
	await a.setWifi(false);
	expect(await a.run(() => window.handset.network.survey())).toMatchObject({
		switchedOn: false,
	});

	await test.step("permissions", async () => {
		const askForCamera = () =>
			a.run((app) => app.install.platform.permissions.request("camera"));
		const [answer] = await Promise.all([askForCamera(), a.deny()]);
		expect([answer, await askForCamera()]).toEqual(["denied", "denied"]);
		await a.setPermission("bluetooth", "denied");
		await a.getByText("Permission denied — open settings").click();
		await a.system.getByRole("switch", { name: "Bluetooth" }).check();
		await a.system.getByRole("combobox").selectOption("3 hours fast");
		expect(await foreground()).toBe(false);
		await a.backToApp();
		await expect(a.getByText("Permission denied")).toBeHidden();
	});

	await test.step("time", async () => {
		const startedAt = await a.run(
			(
				{
					install: {
						platform: { clock },
					},
				},
				day,
			) => {
				window.fired = [];
				for (const days of [60, 2, 1])
					clock.after(days * day, () => fired.push(days));
				return clock.monotonic();
			},
			DAY,
		);
		await demo.passTime(2 * DAY);
		await expect.poll(() => a.run(() => fired)).toEqual([1, 2]);
		const [wall, monotonic] = await a.run(
			({
				install: {
					platform: { clock },
				},
			}) => [clock.wall(), clock.monotonic()],
		);
		expect(Math.round((wall - Date.now()) / HOUR)).toBe(51);
		expect(Math.round((monotonic - startedAt) / HOUR)).toBe(48);
	});

	await test.step("notifications", async () => {
		await a.setPocketed(true);
		await a.run(
			async ({
				install: {
					platform: { notifications, ringer },
				},
			}) => {
				window.responses = [];
				notifications.onResponse(({ action }) => responses.push(action));
				for (const kind of ["message", "ring"])
					await notifications.show({
						id: kind,
						kind,
						title: kind,
						body: "",
						route: "/me",
					});
				await ringer.start();
			},
		);
		await expect(a.ringing).toBeVisible();
		await a.notices.getByRole("button", { name: "Stop" }).click();
		expect(await foreground()).toBe(false);
		await a.notices.getByText("message").click();
		expect(await foreground()).toBe(true);
		expect(await a.run(() => responses)).toEqual(["stop", "open"]);
		await expect(
			a.getByRole("tab", { name: "Me", selected: true }),
		).toBeVisible();
	});

	await test.step("width and text size", async () => {
		const heading = a.getByRole("heading").first();
		const usual = await heading.boundingBox();
		await demo.setWidth(320);
		await demo.setTextSize("200%");
		expect(await a.run(() => innerWidth)).toBe(320);
		await expect
			.poll(async () => (await heading.boundingBox()).height)
			.toBeGreaterThan(usual.height);
	});
});

test("demo: Back on one phone leaves the other where it is", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("strangers");
	for (const phone of [a, b]) {
		await phone.open("/me/credits");
		await expect(phone.getByRole("heading", { name: "Credits" })).toBeVisible();
	}
	await a.getByRole("button", { name: "Back" }).click();
	await expect.poll(() => a.run(() => location.pathname)).toBe("/");
	await expect(a.getByRole("tab", { name: "Chats" })).toBeVisible();
	await expect(b.getByRole("heading", { name: "Credits" })).toBeVisible();
});

test("demo: a 60 MB file written out of order outlasts a restart", async ({
	demo,
	a,
}) => {
	const piece = 250_000;
	const pieces = Array.from({ length: 240 }, (_, at) =>
		Buffer.alloc(piece, at),
	);
	await demo.start();
	await a.run(async ({ install: { platform } }, piece) => {
		for (let step = 0; step < 240; step++) {
			const at = (step * 7) % 240;
			await platform.files.write(
				"large",
				at * piece,
				new Uint8Array(piece).fill(at),
			);
		}
	}, piece);
	await a.restart();
	const found = await a.run(
		async (
			{
				install: {
					platform: { files },
				},
			},
			piece,
		) => {
			await files.adopt(await files.uri("large"), "copy");
			await files.remove("large");
			return {
				names: await files.list(),
				sizes: [await files.size("large"), await files.size("copy")],
				seam: [...(await files.read("copy", 9 * piece - 1, 2))],
				hash: await files.sha256("copy"),
			};
		},
		piece,
	);
	expect(found).toEqual({
		names: ["copy"],
		sizes: [null, 60_000_000],
		seam: [8, 9],
		hash: createHash("sha256").update(Buffer.concat(pieces)).digest("hex"),
	});
});

test("demo: it runs under a sub-path, passes axe, and yields to a second tab", async ({
	page,
	context,
	demoUrl,
	a,
}) => {
	await context.route(`${demoUrl}**`, (route) => {
		const [, file] = new URL(route.request().url()).pathname.split(
			"/some/where/",
		);
		if (file === undefined) return route.fulfill({ status: 404 });
		return route.fulfill({
			path: `dist/demo/${file}`.replace(/\/$/, "/index.html"),
		});
	});
	await page.goto("some/where/?phones=A");
	await a.setUp();
	await expect(page.getByText("The radio is simulated")).toBeVisible();

	await a.run((app) => app.install.platform.permissions.openSettings());
	for (const colorScheme of ["dark", "light"] as const) {
		await page.emulateMedia({ colorScheme });
		const anyImpact = ["minor", "moderate", "serious", "critical"];
		expect(await axeFaults(page.locator("html"), anyImpact)).toEqual([]);
	}

	const second = await context.newPage();
	await second.goto(page.url());
	await expect(second.getByText("open in another tab")).toBeVisible();
	await page.close();
	await expect(
		second.frameLocator("iframe").getByRole("tab", { name: "Chats" }),
	).toBeVisible();
});
