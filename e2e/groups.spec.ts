import {
	bubble,
	bubbles,
	cards,
	choose,
	chooseInMenu,
	expectState,
	field,
	send,
} from "./chat/steps";
import { attach } from "./media/steps";
import { expect, type Phone, test } from "./support";
import { button, heading, tab, tap } from "./support/steps";

const shown = (phone: Phone, text: string | RegExp) =>
	phone.getByText(text).filter({ visible: true });
const members = (phone: Phone) =>
	phone.getByTestId("member").filter({ visible: true });
const senders = (phone: Phone) => phone.getByTestId("sender");
const camp = (phone: Phone) => cards(phone).filter({ hasText: "Camp" });
const reason = (phone: Phone, text: string) =>
	phone.getByRole("status").filter({ hasText: text });
const pick = (phone: Phone, name: string) =>
	phone.getByRole("checkbox", { name }).click();

async function join(phone: Phone) {
	await camp(phone).click();
	await tap(phone, "Accept");
	await field(phone).waitFor();
}

async function startCamp(owner: Phone, ...others: Phone[]) {
	const ids = await Promise.all(others.map((other) => other.id()));
	const id = await owner.act("createGroup", "Camp", ids);
	for (const other of others) await join(other);
	await camp(owner).click();
	return id;
}

test("a group is made and joined, passes text, a photo and a position through the middle phone, and outlives its owner", async ({
	page,
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("strangers");
	await demo.addInPerson(a, c);
	await demo.place("In a line");
	await expect(a.getByRole("img", { name: "In range" })).toHaveCount(0);
	for (const name of ["New chat", "New group"]) await tap(a, name);
	await pick(a, "Cleo");
	await tap(a, "Create group");
	await expect(a.getByRole("alert")).toContainText("Type a name");
	await a.shoot("new");
	await a.expectAccessible();
	await a.getByRole("textbox", { name: "Group name" }).fill("Camp");
	await tap(a, "Create group");
	await send(a, "Before anyone came");
	await a.shoot("alone");

	await expect(tab(c, "Chats, 1 unread")).toBeVisible();
	await expect(camp(c)).toContainText(/Invitation from .Ana/);
	await c.shoot("chats");
	await camp(c).click();
	await c.shoot("invitation");
	await c.setBluetooth(false);
	await tap(c, "Accept");
	await expect(reason(c, "once the owner's phone hears")).toBeVisible();
	await c.shoot("joining");
	await c.setBluetooth(true);

	await expect(bubble(c, "Before anyone came")).toBeVisible();
	await send(c, "Where are you?");
	await expect(bubble(a, "Where are you?")).toBeVisible();
	await expect(senders(a)).toHaveText(["CleoVerified"]);
	await expectState(c, "Where are you?", "Delivered");
	await bubble(c, "Where are you?").click();
	await expect(shown(c, /^Confirmed: .Ana/)).toBeVisible();
	await c.shoot("receipts");
	await choose(c, "Close");

	await attach(page, a, "Photo", "assets/images/icon.png");
	await tap(a, "Send");
	const photo = c.locator('img[src^="blob:"]');
	await expect(button(c, "Show photo from Ana")).toBeVisible();
	await expect(photo).toHaveCount(0);
	await tap(c, "Show photo from Ana");
	await expect(photo).toHaveJSProperty("naturalWidth", 1024);
	await expect(button(a, /^You: Photo.*Delivered$/)).toBeVisible();
	await expect(bubbles(c)).toHaveCount(3);
	await c.shoot("photo");
	await expect(cards(b)).toHaveCount(0);
	await expect(b.notices).toHaveCount(0);

	await tap(a, /^Photo, document/);
	await choose(a, "My position");
	await a.shoot("position");
	await choose(a, "Send position");
	await a.allow();
	await expect(shown(c, "Guide me there")).toBeVisible();

	await chooseInMenu(c, "Mute");
	await expect(c.getByRole("img", { name: "Muted" })).toBeVisible();
	await chooseInMenu(a, "Leave group");
	await a.shoot("leave");
	await choose(a, "Leave");
	await expect(shown(c, "You now own the group")).toBeVisible();
	await expect(shown(c, "nobody will get what you write now")).toBeVisible();
	await c.shoot("handed-on");
	await expect(field(a)).toHaveCount(0);
	await tap(a, "Delete chat");
	await choose(a, "Delete");
	await expect(cards(a)).toHaveText([/^Cleo/]);
});

test("acceptance 6: the owner of a group of 16 cannot add a 17th, until a place is free", async ({
	demo,
	a,
	b,
}) => {
	await demo.start("contacts");
	const id = await startCamp(a);
	// The demo has three phones; the engine's test of this check runs seventeen.
	await a.run(
		(app, id) =>
			app.phone().storage.transact((tx) =>
				tx.run(
					`INSERT INTO members (groupId, mark, id, nickname)
		WITH RECURSIVE counted(n) AS (SELECT 2 UNION ALL SELECT n + 1 FROM counted WHERE n < 16)
		SELECT '${id}', lower(hex(randomblob(16))), lower(hex(randomblob(32))), 'Member ' || n FROM counted`,
				),
			),
		id,
	);
	await a.sql(
		"INSERT INTO memberships (id, groupId, mark) SELECT id, groupId, mark FROM members WHERE nickname LIKE 'Member%'",
	);
	await chooseInMenu(a, "Members");
	await expect(members(a)).toHaveCount(16);
	await a.shoot("sixteen");
	await tap(a, /^Invite contacts/);
	await pick(a, "Ben");
	await tap(a, "Invite");
	await expect(reason(a, "full")).toHaveText("Group full (16)");
	await a.shoot("full");
	await tap(a, "Back");
	await expect(members(a)).toHaveCount(16);
	await expect(camp(b)).toHaveCount(0);

	await members(a).filter({ hasText: "Member 2" }).click();
	await tap(a, "Remove from group");
	await choose(a, "Remove");
	await tap(a, /^Invite contacts.*1 place left/);
	await pick(a, "Ben");
	await b.setPocketed(true);
	await tap(a, "Invite");
	await heading(a, "Invited").scrollIntoViewIfNeeded();
	await expect(button(a, /^Invite contacts/)).toContainText("Group full (16)");
	await a.shoot("pending");
	await b.notices.getByText("Group invitation").click();
	await expect(shown(b, "14 other people")).toBeVisible();
	await tap(b, "Decline");
	await expect(members(a)).toHaveCount(15);
	await b.open(`/group/${id}`);
	await expect(shown(b, "no longer open")).toBeVisible();
	await b.shoot("declined");
});

test("acceptance 7: a member who is not a contact gets no chat until their consent request is accepted", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("verified");
	await demo.befriend(b, c);
	await startCamp(b, a, c);
	await c.open(`/chat/${await a.id()}`);
	await expect(shown(c, "There is no chat here")).toBeVisible();
	await c.open("/");
	await camp(c).filter({ visible: true }).click();
	await chooseInMenu(c, "Members");
	await c.shoot("members");
	await members(c).filter({ hasText: "Ana" }).click();
	await expect(shown(c, "gives no private chat")).toBeVisible();
	await c.shoot("stranger");
	await tap(c, "Send a consent request");
	await expect(reason(c, "A chat opens if they accept")).toBeVisible();
	await expect(button(c, "Open private chat")).toHaveCount(0);
	await expect(field(c)).toHaveCount(0);
	await c.shoot("requested");

	await tap(a, "Back");
	await expect(cards(a).filter({ hasText: /^Cleo/ })).toHaveCount(0);
	await tab(a, "Nearby, 1 waving").click();
	await tap(a, "Accept Cleo");
	await tap(c, "Open private chat");
	await send(c, "Just us");
	await expect(bubble(a, "Just us")).toBeVisible();
});

test("a member who copies a verified name is plainly someone else, and is reported, blocked and removed", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("verified");
	await demo.befriend(b, c);
	await startCamp(b, a, c);
	await c.setBluetooth(false);
	await send(b, "Meet at the gate");
	await expect(shown(b, "1 of 2 has it")).toBeVisible();
	await b.shoot("one-of-two");
	await c.setBluetooth(true);
	await expectState(b, "Meet at the gate", "Delivered");
	await c.act("saveNickname", "Вen");
	await expect(shown(a, /Cleo.* is now called/)).toBeVisible();
	await send(c, "No, come to the car park");
	await expect(senders(a)).toHaveText([
		/Not the .Ben. you verified/,
		"BenVerified",
	]);
	await a.shoot("namesake");
	await demo.setWidth(320);
	await demo.setTextSize("200%");
	await a.shoot("namesake-large");
	await senders(a).first().click();
	await a.shoot("member-large");
	await demo.setTextSize("100%");
	await demo.setWidth(360);

	await tap(a, "Report");
	await a.getByRole("radio").first().click();
	await pick(a, "car park");
	await tap(a, "Save report");
	await expect(shown(a, "What they sent")).toBeVisible();
	await expect(shown(a, "car park")).toBeVisible();
	await tap(a, "Back");
	await tap(a, "Block");
	await expect(shown(a, "They still read what you write")).toBeVisible();
	await a.shoot("block");
	await choose(a, "Leave Camp");
	await a.shoot("block-leave");
	await choose(a, "Leave");
	await expect(button(a, "Leave Camp")).toHaveCount(0);
	await choose(a, "Block");
	await expect(button(a, "Unblock")).toBeVisible();
	await expect(shown(b, /Ana. left/)).toBeVisible();

	await senders(b).click();
	await b.shoot("contact-member");
	await tap(b, "Remove from group");
	await choose(b, "Remove");
	await expect(reason(c, "The owner removed you")).toBeVisible();
	await expect(senders(b)).toHaveText([/^Вen/]);
	await c.shoot("removed");

	await chooseInMenu(c, "Members");
	await tap(c, /^Start afresh/);
	await c.shoot("afresh");
	await tap(c, "Create group");
	await b.open("/");
	await expect(shown(b, /Invitation from/)).toBeVisible();
});

test("in protected mode a group pauses while it holds someone unverified, and such an invitation cannot be accepted", async ({
	demo,
	a,
	b,
	c,
}) => {
	await demo.start("family");
	await demo.befriend(a, c);
	const id = await startCamp(a);
	await a.act("inviteToGroup", id, [await b.id()]);
	await expect(tab(b, "Chats, 1 unread")).toBeVisible();
	await join(b);
	await a.act("inviteToGroup", id, [await c.id()]);
	await join(c);
	await send(c, "From a stranger");
	await expect(bubble(a, "From a stranger")).toBeVisible();
	await expect(reason(b, "verified everyone in person")).toContainText(
		"Paused",
	);
	await expect(bubbles(b)).toHaveCount(0);
	await b.shoot("paused");
	await expect(shown(a, "1 not receiving")).toBeVisible();
	await a.shoot("not-receiving");
	await tap(a, /Ben. gets no messages here, and must first verify .Cleo/);
	await expect(members(a).filter({ hasText: "Ben" })).toContainText(
		"Not receiving",
	);
	await a.shoot("not-receiving-members");
	await a.open("/");
	await expect(camp(a).filter({ visible: true })).toContainText(
		/Cleo.: From a stranger/,
	);
	await a.shoot("preview");
	await chooseInMenu(c, "Members");
	await expect(members(c)).toHaveText([/^Ana/, /^You/]);
	await tap(b, "See the members");
	await b.shoot("paused-members");
	await expect(shown(b, "1 other person")).toBeVisible();
	await tap(b, "Leave group");
	await choose(b, "Leave");
	await tap(b, "Back");

	await expect(shown(a, /Ben. left/)).toBeVisible();
	await a.act("inviteToGroup", id, [await b.id()]);
	await tap(b, "See the invitation");
	await expect(button(b, "Accept")).toBeDisabled();
	await b.shoot("barred");
});
