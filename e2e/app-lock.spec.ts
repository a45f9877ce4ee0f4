import { MINUTE } from "@/src/lib/durations";
import { bubble, expectState, field } from "./chat/steps";
import { expect, test } from "./support";
import { button, heading, tap } from "./support/steps";

test("the app lock hides everything but a ring, and loses nothing", async ({
	demo,
	a,
	b,
}) => {
	const prompt = b.system.getByRole("alertdialog");
	const answer = (name: string) => prompt.getByRole("button", { name }).click();
	const locked = heading(b, "The app is locked");
	async function stayAway(ms: number) {
		await b.setPocketed(true);
		await expect(b.getByTestId("cover")).toBeVisible();
		await demo.passTime(ms);
		await b.setPocketed(false);
	}

	await demo.start("family");
	const [ana, ben] = [await a.id(), await b.id()];
	await b.act("setFindAllowed", ana, true);
	await b.open("/me");
	const setting = b.getByRole("switch", { name: "App lock" });
	await setting.click();
	await b.shoot("lock-prompt");
	await answer("Use fingerprint");
	await expect(setting).toBeChecked();
	await expect(
		b.getByText("history on this phone is not encrypted"),
	).toBeVisible();
	await b.shoot("lock-setting");

	await b.open(`/chat/${ana}`);
	await field(b).fill("Half a thought");
	await tap(b, "Chat menu");
	await stayAway(MINUTE);
	await answer("Cancel");
	await a.open(`/chat/${ben}`);
	await a.act("sendText", ben, "Under the mat");
	await a.act("raiseSos", { status: "help", audience: "verified" });
	await expect(b.notices).toHaveText([/to see more/, /to see more/]);
	await expect(b.getByRole("button")).toHaveText(["Unlock"]);
	expect(await b.locator("body").innerText()).not.toMatch(/Ana|mat|SOS/);
	await expectState(a, "Under the mat", "Delivered");
	await b.expectAccessible();
	await b.shoot("lock");

	await a.act("startSearch", ben);
	await expect(button(b, "Stop the search")).toBeVisible();
	await b.shoot("lock-sought");
	await a.act("setRinging", ben, true);
	await expect(b.getByRole("button")).toHaveText([
		"I'm here",
		"Silence",
		"Stop the search",
	]);
	await b.shoot("lock-ring");
	await tap(b, "Stop the search");
	await tap(b, "Unlock");
	await answer("Use fingerprint");
	await tap(b, "Close");
	await expect(bubble(b, "Under the mat")).toBeVisible();
	await expect(field(b)).toHaveValue("Half a thought");
	await expectState(a, "Under the mat", "Read");

	await b.restart();
	await answer("Cancel");
	await b.open("/me/profile/nickname");
	await expect(locked).toBeVisible();
	await expect(b.locator("input")).toHaveCount(0);
	await b.set({ passcode: false });
	await tap(b, "Unlock");
	await expect(b.getByText("Anyone can open this app")).toBeVisible();
	await expect(b.getByRole("textbox", { name: "Nickname" })).toHaveValue("Ben");
});
