import { expect, type Page } from "@playwright/test";
import type { Letter } from "@/demo/world/demo-phone";
import type { ARRANGEMENTS } from "@/demo/world/world";
import type { RadioModel } from "@/src/transport/memory/types";
import { createPhone, type Phone } from "./phone";

/**
 * Beyond `fresh`, everyone is a listed adult in range, and C knows nobody.
 * `contacts` and `verified` join A and B. `family` is `verified` with B aged 14.
 */
type Opening = "fresh" | "strangers" | "contacts" | "verified" | "family";

export type Demo = ReturnType<typeof createDemo>;

export function createDemo(page: Page, webcamFile: string) {
	const phones: Phone[] = [];
	const faults: string[] = [];

	const choose = (group: string, name: string) =>
		page
			.getByRole("group", { name: group })
			.getByRole("button", { name, exact: true })
			.click();

	const between =
		(step: "meeting" | "befriend" | "addInPerson") => (x: Phone, y: Phone) =>
			page.evaluate(
				async ([step, ...indexes]) => {
					const { people, world } = window;
					const apps = indexes.map((index) =>
						people.appOn(world.phones[index]),
					);
					return people[step](await apps[0], await apps[1]);
				},
				[step, x.index, y.index] as const,
			);

	const allStarted = () => Promise.all(phones.map((phone) => phone.started()));

	const demo = {
		/** The test fails at its end unless this is empty. */
		faults,
		/** Waits for a console error that the test means to cause, and forgives it. */
		async expectFault(pattern: RegExp) {
			await expect.poll(() => faults.join("\n")).toMatch(pattern);
			faults.push(...faults.splice(0).filter((fault) => !pattern.test(fault)));
		},

		phone(letter: Letter, nickname: string) {
			const phone = createPhone(page, letter, nickname, webcamFile);
			phones.push(phone);
			return phone;
		},

		async start(opening: Opening = "fresh") {
			const [a, b] = phones.sort((x, y) => x.index - y.index);
			await page.goto(`?phones=${phones.map(({ letter }) => letter).join("")}`);
			await allStarted();
			if (opening === "fresh") return;
			for (const phone of phones)
				await phone.setUp({
					age: opening === "family" && phone === b ? 14 : 30,
				});
			for (const [index, x] of phones.entries())
				for (const y of phones.slice(index + 1)) await demo.linked(x, y);
			if (opening === "contacts") await demo.befriend(a, b);
			else if (opening !== "strangers") await demo.addInPerson(a, b);
		},
		/** Waits until two set-up phones see each other, and gives how the first sees the second. */
		linked: between("meeting"),
		/** The first waves and the second accepts. */
		befriend: between("befriend"),
		/** Leaves the two verified both ways. */
		addInPerson: between("addInPerson"),

		async reload() {
			await page.reload();
			await allStarted();
		},
		/** In a line, A and C reach each other only through B. */
		place: (name: keyof typeof ARRANGEMENTS) => choose("Place them", name),
		passTime: (ms: number) =>
			page.evaluate((ms) => window.world.time.pass(ms), ms),
		setWidth: (width: 320 | 360 | 430) => choose("Phone width", `${width}`),
		setTextSize: (size: "100%" | "200%") => choose("Text size", size),
		tuneRadio: (radio: Partial<RadioModel>) =>
			page.evaluate((radio) => window.world.air.tune(radio), radio),

		/** Starts listening. The result gives every frame since, keep-alives included. */
		async recordAir() {
			const heard = await page.evaluateHandle(() => {
				const frames: { from: string; to: string; bytes: number[] }[] = [];
				window.world.air.tap((event) => {
					if (event.kind === "frame")
						frames.push({
							from: event.from,
							to: event.to,
							bytes: [...event.frame],
						});
				});
				return frames;
			});
			return async () =>
				(await heard.jsonValue()).map((frame) => ({
					...frame,
					bytes: Buffer.from(frame.bytes),
				}));
		},
	};
	return demo;
}
