import { MINUTE } from "@/src/lib/durations";
import { expect, test } from "../support";
import { button, heading, tab, tap } from "../support/steps";
import { pickOption, save } from "./steps";

const WRITTEN = [
	[
		"About",
		"Public",
		"Nurse, here with two kids. I have a first-aid kit and spare water.",
	],
	["Availability", "Contacts", "Free to help until 8"],
	["Interests", "Verified", "الشطرنج، الإسعافات الأولية"],
];

test("fields reach their audiences as previewed, and a card can be hidden", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("contacts");
	const shown = (phone) =>
		Promise.all(
			WRITTEN.map(([, , text]) =>
				phone.getByText(text).filter({ visible: true }).count(),
			),
		);
	await b.open(`/contact/${await a.id()}`);
	await heading(b, "Ana").waitFor();
	await expect(
		b.getByText(/^(About|Availability|Interests|Show photo)$/),
	).toHaveCount(0);

	await tab(a, "Me").click();
	await a.shoot("me");
	await tap(a, "Edit profile");
	await a.shoot("editor-blank");
	await tap(a, /^Nickname/);
	await a.getByRole("textbox").fill("A".repeat(25));
	await tap(a, "Save");
	await expect(a.getByRole("alert")).toHaveText(/up to 24/);
	await a.getByRole("textbox").fill("Ana María");
	await tap(a, "Back");
	await tap(a, "Keep editing");
	await save(a);
	await tap(a, /^Avatar/);
	await tap(a, "Next colour");
	await a.shoot("editor-avatar");
	await save(a);
	for (const [field, audience, text] of WRITTEN) {
		await tap(a, field);
		await a.getByRole("textbox", { name: field }).fill(text);
		await pickOption(a, audience);
		if (field === "About") await a.shoot("editor-about");
		await save(a);
	}
	await a.shoot("editor");
	await tap(a, "Back");

	await tab(c, "Nearby").click();
	await expect(button(c, /^Wave at/)).toHaveCount(2);
	expect(await shown(c)).toEqual([0, 0, 0]);
	await a.getByRole("switch", { name: "Sociable" }).click();
	await expect(
		a.getByText(
			/Strangers see your avatar and About\. That lets them recognise you/,
		),
	).toBeVisible();
	await tap(a, "Turn on");
	await expect.poll(() => shown(c)).toEqual([1, 0, 0]);
	await expect.poll(() => shown(b)).toEqual([1, 1, 0]);
	await c.shoot("nearby");
	await b.shoot("contact");
	await tap(b, "Message");
	await expect(
		b.getByText(/Ana. is now called .Ana María/).filter({ visible: true }),
	).toBeVisible();

	await tap(a, "Preview");
	for (const [viewer, seen] of Object.entries({
		Stranger: [1, 0, 0],
		Contact: [1, 1, 0],
		Verified: [1, 1, 1],
	})) {
		await pickOption(a, viewer);
		await expect.poll(() => shown(a)).toEqual(seen);
		await expect(heading(a, "Ana María")).toHaveCount(
			viewer === "Stranger" ? 0 : 1,
		);
	}
	await a.shoot("preview");

	await tap(c, /Nurse/);
	await tap(c, "Hide card");
	const undo = button(c, /^Undo hiding/);
	const label = await undo.getAttribute("aria-label");
	await demo.passTime(16 * MINUTE);
	await expect(undo).not.toHaveAttribute("aria-label", label);
	expect(await shown(c)).toEqual([0, 0, 0]);
	await c.shoot("nearby-hidden");
	await undo.click();
	await expect.poll(() => shown(c)).toEqual([1, 0, 0]);

	await a.open(`/contact/${await b.id()}`);
	await tap(a, /^Block/);
	await expect(
		a.getByText(/your public avatar and About can give you away/),
	).toBeVisible();
	await a.shoot("block");
	await tap(a, /^Block and hide my public profile/);
	await expect.poll(() => shown(c)).toEqual([0, 0, 0]);

	await a.act("setSociable", true);
	await a.act("saveAvatar", 7, "nobody");
	await a.open("/me");
	await expect(a.getByText(/trangers see your About\./).last()).toBeVisible();
	await a.act("switchMode", "protected");
	await a.open("/me/preview");
	await pickOption(a, "Contact");
	await expect(a.getByText("They get nothing new").last()).toBeVisible();
	await a.shoot("preview-protected");
});
