import readCatalog from "@/scripts/read-catalog";
import { expect, test } from "./support";
import { button, heading, tab, tap, wordsOn } from "./support/steps";

const ARABIC = Object.values(readCatalog("ar"));
const arabic = (english: string) =>
	ARABIC.find(({ message, context }) => message === english && !context)
		.translation;

test("a language is chosen on the first page and in Me, lasts, and mirrors all but the six words", async ({
	demo,
	a,
	b,
}) => {
	const pick = (name: string) =>
		a.getByRole("radio", { name, exact: true }).click();
	const leftOf = async (locator) => (await locator.boundingBox()).x;

	await demo.start();
	await a.shoot("welcome");
	await tap(a, "Language");
	await expect(a.getByText("made by a machine")).toBeVisible();
	await pick("العربية");
	const title = heading(a, arabic("Language"));
	expect(await leftOf(button(a, arabic("Back")))).toBeGreaterThan(
		await leftOf(title),
	);
	await a.shoot("languages");
	await a.restart();
	await expect(button(a, arabic("I understand"))).toBeVisible();

	for (const phone of [a, b]) await phone.setUp();
	await demo.befriend(a, b);
	await a.open(`/verify/${await b.id()}`);
	await b.open(`/verify/${await a.id()}`);
	const words = a.getByRole("list", { name: arabic("Six words") });
	await expect(words.getByRole("listitem")).toHaveText(await wordsOn(b));
	await expect(words).toHaveCSS("direction", "ltr");
	await a.shoot("six-words");
	await tap(a, arabic("Back"));

	await a.open("/me");
	await tap(a, new RegExp(`^${arabic("Language")}`));
	await pick("English");
	await expect(heading(a, "Language")).toBeVisible();
	await tap(a, "Back");
	await expect(heading(a, "Me")).toBeVisible();
	await tab(a, "Chats").click();
	await expect(heading(a, "Chats")).toBeVisible();
});
