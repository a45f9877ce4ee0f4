import { choose } from "../chat/steps";
import { expect, test } from "../support";
import { button, tab, tap } from "../support/steps";

test("an SOS is raised, narrowed and ended, and a protected phone has only the private kind", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("family");
	for (const phone of [b, c]) await tab(phone, "Help").click();
	await b.setPermission("location", "granted");
	await a.setPocketed(true);

	await tap(b, "Raise an SOS");
	await expect(
		b.getByRole("radiogroup", { name: "Who gets it" }).getByRole("radio"),
	).toHaveText([/^Verified contacts only/]);
	await b.getByRole("radio", { name: "I'm lost or trapped" }).click();
	await b.getByRole("switch", { name: "Add my position" }).click();
	await tap(b, "Send SOS");
	await expect(b.getByTestId("own-sos")).toContainText(
		/with your position. Reached 1 of 1.*not an emergency service/,
	);
	await expect(button(b, "Write a post")).toHaveCount(0);
	await b.shoot("sos-protected");
	await b.expectAccessible();
	await expect(a.notices).toHaveText([/SOS from .Ben/]);
	await a.setPocketed(false);
	await tab(a, "Help, 1 SOS").click();
	await expect(a.getByTestId("sos")).toContainText(
		/Verified.*lost or trapped.*Guide me there/,
	);
	await expect(c.getByTestId("sos")).toHaveCount(0);
	await a.shoot("sos-received");
	await tap(b, "I'm safe");
	await choose(b, "Mark me safe");
	await expect(a.getByTestId("sos")).toContainText("I'm safe");
	await expect(button(a, "Guide me there")).toHaveCount(0);

	await tap(a, "Raise an SOS");
	await a.getByRole("radio", { name: /^Everyone nearby/ }).click();
	await expect(a.getByText("Signed, not encrypted")).toBeVisible();
	await a.shoot("sos-form");
	await tap(a, "Send SOS");
	await expect(c.getByTestId("sos")).toContainText(
		/I need help.*Signed, not encrypted/,
	);
	await a.shoot("sos-public");
	await tap(a, "Update my SOS");
	await a.getByRole("radio", { name: /^Verified contacts only/ }).click();
	await tap(a, "Send update");
	await expect(c.getByTestId("sos")).toHaveCount(0);
	await expect(c.notices).toHaveCount(0);
	await expect(b.getByTestId("sos")).toContainText(
		/I need help.*Sent privately/,
	);
	await b.open("/new-post");
	await expect(button(b, "Raise an SOS")).toBeVisible();
	await expect(b.getByRole("textbox")).toHaveCount(0);
});
