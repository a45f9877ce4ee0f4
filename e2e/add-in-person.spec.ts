import { DAY, MINUTE } from "@/src/lib/durations";
import { expect, type Phone, test } from "./support";
import {
	button,
	expectSameWords,
	heading,
	setUpByHand,
	tab,
	tap,
} from "./support/steps";

async function codeOn(phone: Phone) {
	await phone.getByRole("img", { name: "QR code" }).waitFor();
	return phone.run((app) => {
		const introduction = app.phone().introduction.get();
		return introduction.step === "showing" ? introduction.code : "";
	});
}

test("a 13-year-old and a parent with fresh installs become verified contacts, with no Nearby tab", async ({
	demo,
	a: parent,
	b: child,
}) => {
	await demo.start();
	await setUpByHand(parent, "Mum");
	await setUpByHand(child, "Kit", 13);
	await expect(tab(child, "Nearby")).toHaveCount(0);

	for (const phone of [child, parent]) await tab(phone, "Contacts").click();
	await child.shoot("contacts-empty");
	for (const phone of [child, parent]) await tap(phone, "Add in person");
	await child.shoot("add-code");
	await tap(parent, "Scan their code");
	await parent.allow();
	await parent.pointWebcamAt(child);
	await tap(child, "Everyone has scanned");
	await expectSameWords(parent, child);
	await child.shoot("add-words");
	await tap(parent, "They match");
	await expect(heading(parent, "Waiting for them")).toBeVisible();
	await parent.shoot("add-waiting");
	expect(await child.sql("SELECT id FROM contacts")).toEqual([]);
	await tap(child, "They match");
	await expect(heading(child, /Mum.* is verified/)).toBeVisible();
	await expect(heading(parent, /Kit.* is verified/)).toBeVisible();
	await expect(button(child, /^Ask to allow Find/)).toBeVisible();
	await child.shoot("add-done");
	await child.expectAccessible();
	await tap(child, "Done");
	await expect(button(child, /^Mum Verified/)).toBeVisible();

	await test.step("an ask to allow Find waits in Contacts, and can be dismissed", async () => {
		await tap(parent, /^Ask to allow Find/);
		await expect(parent.getByText("You asked.")).toBeVisible();
		await child.shoot("contacts-asked");
		await tap(child, /Mum.* asks you to allow Find/);
		await button(child, "Allow to find me").waitFor();
		await child.shoot("contacts-answer");
		await tap(child, "Close");
		await tap(child, /^Mum Verified/);
		await button(child, /^Dismiss their request/).waitFor();
		await child.shoot("contact-asked");
		await tap(child, /^Dismiss their request/);
		await tap(child, "Back");
		await expect(button(child, /asks you/)).toHaveCount(0);
		await expect(child.notices).toHaveCount(0);
	});

	await test.step("no link gets round protected mode", async () => {
		await child.open("/nearby");
		await expect(heading(child, "Nearby")).toHaveCount(0);
		for (const route of ["contact", "verify", "report"]) {
			await child.open(`/${route}/${"ab".repeat(32)}`);
			await expect(child.getByText("Not one of your contacts")).toBeVisible();
			await tap(child, "Go to Contacts");
		}
		await child.open("/me/mode");
		await expect(
			child.getByText("Normal mode is available from age 16"),
		).toBeVisible();
		await expect(child.getByRole("radio")).toHaveCount(1);
		await child.shoot("mode-too-young");
		await expect(child.act("switchMode", "normal")).rejects.toThrow(
			"from age 16",
		);
		await tap(child, "Back");
	});

	await test.step("turning 16 offers normal mode once, and a clock set back takes nothing away", async () => {
		const setClock = async (clockError: number) => {
			await child.set({ clockError });
			await child.setPocketed(true);
			await child.setPocketed(false);
		};
		await setClock(3 * 365 * DAY);
		await tab(child, "Me").click();
		await child.shoot("me-turned-16");
		await tap(child, /old enough for normal mode/);
		await expect(child.getByText("You get the Nearby tab")).toBeVisible();
		await child.shoot("mode-offer");
		await tap(child, "Stay protected");
		await expect(button(child, "Mode Protected")).toBeVisible();
		await expect(button(child, /old enough/)).toHaveCount(0);

		await setClock(0);
		await expect(
			child.getByText("This phone's date looks wrong"),
		).toBeVisible();
		await tap(child, "Mode Protected");
		await child.getByRole("radio", { name: /^Normal/ }).click();
		await child.shoot("mode-wrong-date");
		await tap(child, "Switch to normal mode");
		await expect(tab(child, "Nearby")).toBeVisible();
	});
});

test("three people add each other with two scans and 14 taps, then choose Find and make a group", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("strangers");
	await demo.setWidth(320);
	const [everyone, guests] = [
		[a, b, c],
		[b, c],
	];
	for (const phone of everyone)
		await phone.run(() => {
			Object.assign(window, { taps: 0 });
			addEventListener("pointerdown", () => window.taps++, true);
		});

	for (const phone of everyone) await tab(phone, "Contacts").click();
	for (const phone of everyone) await tap(phone, "Add in person");
	for (const guest of guests) {
		await tap(guest, "Scan their code");
		await guest.allow();
		await guest.pointCameraAt(a);
		await expect(heading(guest, "Now it's their turn")).toBeVisible();
	}
	await expect(a.getByText("3 people, counting you")).toBeVisible();
	await a.shoot("several-code");
	await b.shoot("several-seated");
	await tap(a, "Everyone has scanned");
	for (const guest of guests) {
		await expectSameWords(a, guest);
		await expect(guest.getByText("3 people, counting you")).toBeVisible();
	}
	await b.shoot("several-words");
	await b.expectAccessible();
	for (const phone of everyone) await tap(phone, "They match");
	for (const phone of everyone) {
		await expect(heading(phone, "2 people are verified")).toBeVisible();
		await expect(phone.getByRole("switch", { checked: false })).toHaveCount(2);
	}
	// With each guest's camera prompt that is 14 taps, and a fourth person makes it 19.
	expect(
		await Promise.all(everyone.map((phone) => phone.run(() => window.taps))),
	).toEqual([4, 4, 4]);

	await tap(b, /^Ask to allow Find.*Cleo/);
	await expect(c.getByText("Asks you to allow Find")).toBeVisible();
	await c.shoot("several-asked");
	await c.getByRole("switch", { name: "Ben" }).click();
	await tap(c, "Not now");
	await expect(b.getByText(/You can find .Cleo/)).toBeVisible();
	await b.shoot("several-allowed");
	await a.shoot("several-done");
	await a.expectAccessible();

	await expect(button(b, "Make a group")).toHaveCount(0);
	await tap(a, "Make a group");
	await expect(a.getByRole("checkbox", { checked: true })).toHaveCount(2);
	await a.getByRole("textbox", { name: "Group name" }).fill("Family");
	await tap(a, "Create group");
	for (const guest of guests)
		await expect
			.poll(() => guest.sql("SELECT state FROM chat_groups"))
			.toEqual([{ state: "invited" }]);
	await tap(a, "Back");
	await expect(heading(a, "2 people are verified")).toBeVisible();

	await test.step("two people with one name are pointed out, and neither is offered as the other's new phone", async () => {
		await c.act("saveNickname", "Ben");
		await expect(button(a, /^Someone else has this name/)).toHaveCount(2);
		await expect(button(a, /new phone/)).toHaveCount(0);
		await a.shoot("several-namesakes");
	});

	await test.step("someone who was not finished is listed in Contacts until removed", async () => {
		await b.run((app) =>
			app
				.phone()
				.storage.transact((tx) =>
					tx.run(
						"INSERT INTO unfinished_pairs VALUES ('1', 'abcdef12', 'Gran', x'00', 'maker', 1)",
					),
				),
		);
		await tap(b, "Done");
		await expect(b.getByText("Not finished")).toBeVisible();
		await b.shoot("contacts-unfinished");
		await tap(b, /^Remove .Gran/);
		await tap(b, "Remove");
		await expect(b.getByText("Not finished")).toHaveCount(0);
	});

	async function compareWords(host: Phone, scanners: Phone[]) {
		for (const phone of [host, ...scanners]) await tap(phone, "Add in person");
		const code = await codeOn(host);
		for (const guest of scanners) {
			await codeOn(guest);
			await guest.act("scanInvitation", code);
			await expect(heading(guest, "Now it's their turn")).toBeVisible();
		}
		await tap(host, "Everyone has scanned");
	}

	await test.step("a revoked contact is left out among three, and restored one to one", async () => {
		await c.act("saveNickname", "Cleo");
		for (const phone of [a, c]) await tap(phone, "Done");
		await b.act("setRevoked", await c.id(), true);
		await compareWords(a, guests);
		for (const phone of everyone) await tap(phone, "They match");
		await expect(b.getByText("1 person was left out")).toBeVisible();
		await b.shoot("several-left-out");
		await expect(heading(a, "2 people are verified")).toBeVisible();
		await demo.passTime(MINUTE);
		await expect(c.getByText("1 person was not added")).toBeVisible();
		await expect(button(c, /^Check who this is/)).toBeVisible();
		await c.shoot("several-missing");

		for (const phone of guests) await tap(phone, "Done");
		await compareWords(b, [c]);
		await expect(b.getByText("Going on restores it")).toBeInViewport();
		await b.shoot("add-restores");
		await expect(button(b, "They match")).toBeInViewport();
	});
});

test("Add in person adds nobody when a step fails, and always has a way on", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("strangers");
	for (const phone of [a, b]) {
		await phone.setPermission("camera", "granted");
		await phone.open("/add-in-person");
	}

	await test.step("a code dies when the app or the screen is left", async () => {
		const leavings = [
			async () => {
				await a.setPocketed(true);
				await a.setPocketed(false);
			},
			async () => {
				await tap(a, "Back");
				await a.open("/add-in-person");
			},
		];
		for (const leave of leavings) {
			const photographed = await codeOn(a);
			await leave();
			expect(await codeOn(a)).not.toBe(photographed);
			await tap(b, "Scan their code");
			await b.pointWebcamAtText(photographed);
			await expect(heading(b, "Reaching their phone…")).toBeVisible();
			await b.shoot("add-reaching");
			await demo.passTime(MINUTE);
			await expect(heading(b, "A phone didn't answer")).toBeVisible();
			await b.shoot("add-unreachable");
			await tap(b, "Start again");
		}
	});

	await test.step("a code runs out", async () => {
		await codeOn(b);
		await demo.passTime(11 * MINUTE);
		for (const phone of [a, b]) {
			await expect(heading(phone, "Time ran out")).toBeVisible();
			await tap(phone, "Start again");
		}
	});

	await test.step("a blocked person's code", async () => {
		const id = await a.id();
		await b.act("blockPerson", { id, name: "Ana", avatar: 0 });
		await tap(b, "Scan their code");
		await b.pointCameraAt(a);
		await expect(b.getByText("You blocked this person")).toBeVisible();
		await b.act("unblockPerson", id);
		await tap(b, "Show my code");
	});

	await test.step("the words don't match", async () => {
		await tap(b, "Scan their code");
		await b.pointWebcamAtText(await a.act("verificationCode"));
		await expect(
			b.getByText("That code is from their Verify screen"),
		).toBeVisible();
		await b.shoot("add-wrong-code");
		await b.pointCameraAt(a);
		await tap(a, "Everyone has scanned");
		await tap(a, "They don't match");
		await expect(heading(a, "Nobody was added")).toBeVisible();
		await expect(heading(b, "Someone stopped")).toBeVisible();
		await a.shoot("add-mismatch");
		for (const phone of [a, b]) {
			expect(await phone.sql("SELECT id FROM contacts")).toEqual([]);
			await tap(phone, "Start again");
		}
	});

	await test.step("a scan while Bluetooth is still off", async () => {
		await a.setBluetooth(false);
		await expect(a.getByText("Both phones need Bluetooth")).toBeVisible();
		await a.shoot("add-bluetooth-off");
		await tap(b, "Scan their code");
		await b.pointCameraAt(a);
		await expect(heading(b, "Reaching their phone…")).toBeVisible();
		await a.setBluetooth(true);
		await button(a, "Everyone has scanned").dblclick({ delay: 150 });
		await expect(button(a, "They match")).toBeEnabled();
		await expectSameWords(a, b);
		for (const phone of [a, b]) await tap(phone, "They match");
		for (const phone of [a, b]) await tap(phone, "Message");
		await a.act("sendText", await b.id(), "Got you");
		await expect(
			b.getByText("Got you").filter({ visible: true }),
		).toBeVisible();
	});
});
