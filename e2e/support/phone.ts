import { join } from "node:path";
import { expect, type Page, test } from "@playwright/test";
import QRCode from "qrcode";
import type { Remote } from "@/demo/frame/remote";
import type { Letter, Switches } from "@/demo/world/demo-phone";
import type { PermissionName, PermissionStatus } from "@/src/platform/types";
import { axeFaults } from "./access";
import { writeWebcamPicture } from "./webcam";

/** The app's frame locator, with the demo's controls for that phone. */
export type Phone = ReturnType<typeof createPhone>;

export function createPhone(
	page: Page,
	letter: Letter,
	nickname: string,
	webcamFile: string,
) {
	const index = "ABC".indexOf(letter);
	const selector = `iframe[name=${letter}]`;
	const frame = page.frameLocator(selector);
	/** Everything around the app: its switches, prompts and system settings. */
	const system = page.getByRole("region", { name: `Phone ${letter}` });
	const control = (name: string) =>
		system.getByRole("button", { name, exact: true });

	const toggle = (name: string) => async (on: boolean) => {
		if ((await control(name).getAttribute("aria-pressed")) !== `${on}`)
			await control(name).click();
	};

	async function started() {
		await system.waitFor();
		return page.evaluateHandle(
			(index) => window.people.appOn(window.world.phones[index]),
			index,
		);
	}

	/** Runs inside the app's frame. */
	async function run<Result, Arg>(
		work: (app: Remote, arg: Arg) => Result | Promise<Result>,
		arg?: Arg,
	): Promise<Result> {
		await started();
		const app = await frame.locator("html").evaluateHandle(() => window.remote);
		return app.evaluate(work, arg);
	}

	return Object.assign(frame, {
		letter,
		index,
		nickname,
		system,
		notices: system.getByRole("list", { name: "Notifications" }).locator("li"),
		ringing: system.getByRole("status").getByText("Ringing"),
		gpsInUse: system.getByRole("img", { name: "GPS in use" }),

		started,
		run,
		/** Also the id of every direct conversation with this person. */
		id: () => run((app) => app.phone().me.get().id),
		/** Calls any export of src/actions/ with this phone. */
		act: (name: string, ...args: unknown[]) =>
			run((app, call) => app.actions[call.name](app.phone(), ...call.args), {
				name,
				args,
			}),
		sql: (sql: string) =>
			run((app, sql) => app.phone().storage.transact((tx) => tx.all(sql)), sql),
		open: (route: string) => run((app, route) => app.open(route), route),
		async setUp(answers: { nickname?: string; age?: number } = {}) {
			await started();
			await page.evaluate(
				async ({ index, nickname, age }) => {
					await window.people.setUp(window.world.phones[index], nickname, age);
				},
				{ index, nickname, ...answers },
			);
			await frame.getByRole("tablist").waitFor();
		},

		setBluetooth: toggle("Bluetooth"),
		setWifi: toggle("Wi-Fi"),
		/** True sends the app to the background. */
		setPocketed: toggle("In a pocket"),
		allow: () => control("Allow").click(),
		deny: () => control("Don’t allow").click(),
		backToApp: () => control("Back to the app").click(),
		setPermission: (name: PermissionName, status: PermissionStatus) =>
			page.evaluate(
				([index, name, status]) =>
					window.world.phones[index].setPermission(name, status),
				[index, name, status] as const,
			),
		/** `spot` in metres, `heading`, `clockError` in ms, `gps`, `compass`. */
		set: (change: Partial<Switches>) =>
			page.evaluate(
				([index, change]) => window.world.phones[index].switches.update(change),
				[index, change] as const,
			),
		async restart() {
			await control("Restart").click();
			await started();
		},
		async reset() {
			await control("Permissions, clock and reset").click();
			await control("Reset this phone").click();
			await control("Erase its keys and chats").click();
			await started();
		},

		/** With this phone's scanner open and the other's code on screen. */
		pointCameraAt: (other: { letter: Letter }) =>
			control(`Phone ${other.letter}`).click(),
		/** The same, through Chromium's fake camera. */
		async pointWebcamAt(other: typeof frame) {
			const svg = await other
				.getByRole("img", { name: "QR code", exact: true })
				.locator("svg")
				.evaluate((code) => new XMLSerializer().serializeToString(code));
			writeWebcamPicture(webcamFile, svg);
			await control("Webcam").click();
		},
		/** Holds up a QR code of any text. The scanner must have just opened. */
		async pointWebcamAtText(text: string) {
			writeWebcamPicture(
				webcamFile,
				await QRCode.toString(text, { type: "svg" }),
			);
			await control("Webcam").click();
		},

		/** Writes NAME-light.png and NAME-dark.png when SHOTS names a folder. */
		async shoot(name: string) {
			const folder = process.env.SHOTS;
			if (!folder) return;
			test.setTimeout(test.info().timeout + 5000);
			for (const colorScheme of ["dark", "light"] as const) {
				await page.emulateMedia({ colorScheme });
				// The frame hears of the change later than the page, and redraws later still.
				await frame.locator("html").evaluate(async (_, scheme) => {
					while (!matchMedia(`(prefers-color-scheme: ${scheme})`).matches)
						await new Promise(requestAnimationFrame);
					await new Promise(requestAnimationFrame);
					await new Promise((done) =>
						requestIdleCallback(done, { timeout: 2000 }),
					);
				}, colorScheme);
				await system
					.locator(".glass")
					.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
			}
		},
		/** Fails on anything that axe finds serious. For states that e2e/screens/ does not reach. */
		async expectAccessible() {
			expect(await axeFaults(frame.locator("body"))).toEqual([]);
		},
	});
}
