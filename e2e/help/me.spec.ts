import { HOUR } from "@/src/lib/durations";
import { choose } from "../chat/steps";
import { expect, test } from "../support";
import { tab, tap } from "../support/steps";

test("acceptance 11: a moment reaches the chosen contact, and after 24 hours is gone on both phones", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("family");
	for (const name of ["Moments", "Write a moment"]) await tap(a, name);
	await a
		.getByRole("textbox", { name: "Your moment" })
		.fill("Sunset from the hill");
	await tap(a, "Share");
	await expect(a.getByText("Choose who gets it")).toBeVisible();
	await a.getByRole("checkbox", { name: /^Ben/ }).click();
	await a.shoot("moment-form");
	await tap(a, "Share");
	await tap(b, "1 new moment");
	await expect(a.getByTestId("moment")).toContainText("(delivered)");
	await a.shoot("moments");
	await demo.passTime(23 * HOUR);
	await expect(b.getByTestId("moment")).toContainText(
		/(1 h|59 min) left.*Sunset/,
	);
	await demo.passTime(HOUR);
	for (const phone of [a, b]) {
		await expect(phone.getByText("No moments")).toBeVisible();
		expect(await phone.sql("SELECT * FROM moments")).toEqual([]);
	}
});

test("Me frees storage, states the limits, and erases everything", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("verified");
	await b.act("sendText", await a.id(), "a private line");
	await b.act("publishPost", { type: "alert", text: "Road closed" });
	await expect(a.notices).toHaveCount(2);
	await tab(a, "Me").click();
	await tap(a, "Storage");
	await a.shoot("storage");
	await tap(a, "Delete: Other people's posts");
	await choose(a, "Delete");
	await expect(a.getByText("· 1 post")).toHaveCount(0);
	await tap(a, "Back");
	await tap(a, "Privacy and limits");
	for (const limit of [
		"Delivery is not guaranteed",
		"not yet encrypted",
		"No data is collected",
	])
		await expect(a.getByText(limit)).toBeVisible();
	await a.shoot("limits");
	await tap(a, "Back");

	const erasedId = await a.id();
	await tap(a, "Erase everything");
	await choose(a, "Erase everything");
	await a.getByRole("button", { name: "I understand" }).waitFor();
	await expect(a.notices).toHaveCount(0);
	await a.setUp();
	await expect(a.getByText("No conversations yet")).toBeVisible();
	expect(await a.id()).not.toBe(erasedId);
});
