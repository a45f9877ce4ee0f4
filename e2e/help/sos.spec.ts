import { choose } from "../chat/steps";
import { expect, test } from "../support";
import { button, heading, tab, tap } from "../support/steps";

test("an SOS is raised, narrowed and ended, and a protected phone has only the private kind", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("family");
	for (const phone of [b, c]) await tab(phone, "Help").click();
	await b.setPermission("location", "granted");
	await b.set({ gps: false });
	await a.setPocketed(true);

	await tap(b, "Raise an SOS");
	await expect(
		b.getByRole("radiogroup", { name: "Who gets it" }).getByRole("radio"),
	).toHaveText([/^Verified contacts only/]);
	await b.getByRole("radio", { name: "I'm lost or trapped" }).click();
	await b.getByRole("switch", { name: "Add my position" }).click();
	await tap(b, "Send SOS");
	await expect(b.getByTestId("own-sos")).toContainText("No position sent yet");
	await b.shoot("sos-locating");
	await b.set({ gps: true });
	await expect(b.getByTestId("own-sos")).toContainText(
		/Reached 1 of 1.*Position taken just now.*not an emergency service/,
	);
	await expect(button(b, "Write a post")).toHaveCount(0);
	await b.shoot("sos-protected");
	await b.expectAccessible();
	await expect(a.notices).toHaveText([/SOS from .Ben/]);
	await a.setPocketed(false);
	await tab(a, "Contacts").click();
	const strip = a.getByTestId("sos-strip");
	await expect(strip).toContainText(
		/SOS from .Ben.: I'm lost or trapped.*MessageFindGuide me there/,
	);
	await a.shoot("sos-strip");
	await strip.getByRole("button", { name: "Message" }).click();
	await expect(
		a
			.getByRole("main")
			.getByText(/^SOS from .Ben/)
			.filter({ visible: true }),
	).toBeVisible();
	await a.shoot("sos-chat");
	await a.expectAccessible();
	await b.act("setFindAllowed", await a.id(), true);
	await a.open(`/find/${await b.id()}`);
	await tap(a, "Start search");
	await tap(a, "Back");
	await button(a, /^Looking for/).waitFor();
	await expect(strip.getByRole("button")).toHaveCount(1);
	await a.shoot("sos-and-search");
	await a.act("endSearch", await b.id());
	await strip.getByRole("button", { name: "Find" }).waitFor();
	await strip.getByRole("button", { name: /^SOS from/ }).click();
	await expect(tab(a, "Help, 1 SOS")).toBeVisible();
	await expect(a.getByTestId("sos")).toContainText(
		/Verified.*lost or trapped.*MessageFindGuide me there/,
	);
	await expect(c.getByTestId("sos")).toHaveCount(0);
	await a.shoot("sos-received");
	await tap(a, "Guide me there");
	await heading(a, "Ben").waitFor();
	await a.shoot("sos-guidance");
	await tab(b, "Chats").click();
	await b.shoot("sos-reminder");
	await tap(b, "Your SOS is still on");
	await tap(b, "I'm safe");
	await choose(b, "Mark me safe");
	await expect(a.getByText(/^.Ben. is safe$/)).toBeVisible();
	await expect(strip).toHaveCount(0);
	await a.shoot("sos-safe");
	await b.shoot("sos-ended");
	await tap(a, "Back");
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
