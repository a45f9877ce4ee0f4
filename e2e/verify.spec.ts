import { expect, test } from "./support";
import {
	button,
	expectSameWords,
	heading,
	setUpByHand,
	tab,
	tap,
	wordsOn,
} from "./support/steps";

test("acceptance 4, field case 7: fresh installs with Bluetooth only wave, compare the six words and chat", async ({
	demo,
	a,
	b,
}) => {
	await demo.start();
	for (const phone of [a, b]) {
		await phone.setWifi(false);
		await setUpByHand(phone);
		await tab(phone, "Nearby").click();
	}
	await tap(a, /^Wave at/);
	await tap(b, "Accept Ana");

	await tab(a, "Contacts").click();
	await tap(a, /^Ben Not verified Ends in 2[34] h/);
	await a.shoot("contact-unverified");
	await tap(a, "Verify");
	await b.open(`/verify/${await a.id()}`);
	await expectSameWords(a, b);
	await a.shoot("verify-words");

	await tap(a, "They match");
	await expect(b.getByText("They have verified you")).toBeVisible();
	await expect(b.getByText("You haven't verified them yet")).toBeVisible();
	await expectSameWords(a, b);
	await a.shoot("verify-their-turn");
	await tap(b, "They match");
	await expect(a.getByText("They have verified you too")).toBeVisible();
	await a.shoot("verify-done");

	for (const phone of [a, b]) {
		await tap(phone, "Message");
		await phone
			.getByRole("textbox", { name: "Message" })
			.fill(`${phone.nickname} is here`);
		await tap(phone, "Send");
		await expect(button(phone, /Verified/)).toBeVisible();
	}
	await expect(
		a.getByText("Ben is here").filter({ visible: true }),
	).toBeVisible();
	await expect(
		b.getByText("Ana is here").filter({ visible: true }),
	).toBeVisible();
});

test("acceptance 4: the camera is denied, then allowed, and each scans the other's QR code", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("contacts");
	await a.open(`/verify/${await b.id()}`);
	await b.open(`/verify/${await a.id()}`);
	await b.getByRole("radio", { name: "My code" }).click();
	await b.shoot("verify-code");
	await a.getByRole("radio", { name: "Scan" }).click();
	await a.deny();
	await expect(
		a.getByText("You can compare the six words instead"),
	).toBeVisible();
	await a.shoot("verify-camera-denied");
	await tap(a, "Open settings");
	await a.setPermission("camera", "granted");
	await a.backToApp();

	await a.pointWebcamAt(b);
	await expect(heading(a, /Ben.* is verified/)).toBeVisible();
	await a.shoot("verify-their-turn-code");
	await b.getByRole("radio", { name: "Scan" }).click();
	await b.allow();
	await b.pointWebcamAt(a);
	for (const phone of [a, b]) {
		await expect(phone.getByText("They have verified you too")).toBeVisible();
		await tap(phone, "Done");
		await tab(phone, "Contacts").click();
		await expect(button(phone, /^(Ana|Ben) Verified In range/)).toBeVisible();
	}
});

test("field case 9: a look-alike of a verified contact is plainly someone else, and fails by code and by words", async ({
	demo,
	a,
	b,
	c,
}) => {
	const lookAlike = "\u0412\u0435n";
	await demo.start();
	await a.setUp();
	await b.setUp();
	await demo.addInPerson(a, b);
	await c.setUp({ nickname: lookAlike });
	await tab(c, "Nearby").click();
	await expect(button(c, /^Wave at/)).toHaveCount(2);
	await button(c, /^Wave at/)
		.last()
		.click();
	await button(c, /^Wave at/)
		.first()
		.click();

	await tab(a, "Nearby").click();
	await expect(a.getByText(/This is not your contact .?Ben/)).toBeVisible();
	await tap(a, `Accept ${lookAlike}`);
	await expect.poll(() => c.sql("SELECT id FROM contacts")).toHaveLength(1);
	await c.act("sendText", await a.id(), "It's me, on a new phone");
	const claim = a
		.getByText("It's me, on a new phone")
		.filter({ visible: true });
	await expect(claim).toBeVisible();
	await tap(a, "Back");

	await tab(a, "Contacts").click();
	await a.shoot("contacts-namesakes");
	await tap(a, /^Ben Verified/);
	await tap(a, "Message");
	await expect(a.getByRole("textbox", { name: "Message" })).toBeVisible();
	await expect(claim).toHaveCount(0);
	await tap(a, "Back");
	await tap(a, new RegExp(`^${lookAlike} Not verified`));
	await expect(
		a.getByRole("status").getByText(/This is not the .?Ben.? you verified/),
	).toBeVisible();
	await a.shoot("contact-namesake");
	await tap(a, "Verify");

	await test.step("codes that prove nothing", async () => {
		await a.getByRole("radio", { name: "Scan" }).click();
		await a.allow();
		await a.pointWebcamAtText("WIFI:S:Cafe;T:nopass;;");
		await expect(a.getByText("That isn't a Nearby Chat code")).toBeVisible();
		await a.shoot("verify-not-ours");
		await a.getByRole("radio", { name: "Words" }).click();
		await a.getByRole("radio", { name: "Scan" }).click();
		await a.pointWebcamAtText(await a.act("verificationCode"));
		await expect(a.getByText("That's your own code")).toBeVisible();
	});

	await b.open(`/verify/${await a.id()}`);
	await b.getByRole("radio", { name: "My code" }).click();
	await a.pointCameraAt(b);
	await expect(heading(a, "That's someone else's code")).toBeVisible();
	await a.shoot("verify-someone-else");
	await b.getByRole("radio", { name: "Words" }).click();
	await tap(a, "Scan again");
	await a.getByRole("radio", { name: "Words" }).click();
	expect(await wordsOn(a)).not.toEqual(await wordsOn(b));
	await tap(a, "They don't match");
	await a.shoot("verify-mismatch");
	await tap(a, "End chat");
	await expect(heading(a, "Chat ended")).toBeVisible();
	await a.shoot("verify-ended");
	expect(
		await a.sql(
			"SELECT nickname, lapsed, verifiedOn IS NOT NULL AS verified FROM contacts ORDER BY rowid",
		),
	).toEqual([
		{ nickname: "Ben", lapsed: 0, verified: 1 },
		{ nickname: lookAlike, lapsed: 1, verified: 0 },
	]);
	for (const route of ["contact", "chat"]) {
		await a.open(`/${route}/${await c.id()}`);
		await expect(
			a.getByText(/six words didn't match/).filter({ visible: true }),
		).toBeVisible();
		await expect(button(a, "Add in person")).toBeVisible();
		await expect(button(a, "Wave again")).toHaveCount(0);
		await a.shoot(`${route}-mismatched`);
	}
});
