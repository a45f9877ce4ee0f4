import { expect, test } from "./support";

const press = (phone, name) =>
	phone.getByRole("button", { name, exact: true }).click();
const heading = (phone, name) => phone.getByRole("heading", { name });
const bornYearsAgo = (years) => `01/01/${new Date().getFullYear() - years}`;

async function look(phone, title, picture) {
	await expect(heading(phone, title)).toBeVisible();
	await phone.expectAccessible();
	await phone.shoot(picture);
}

async function answer(phone, label, text) {
	await phone.getByLabel(label, { exact: true }).fill(text);
	await press(phone, "Continue");
}

test("acceptance 1: 01012015 in 2025 is refused, and nothing is stored", async ({
	demo,
	a,
	page,
}) => {
	await demo.start();
	await a.set({ clockError: Date.parse("2025-06-15T12:00Z") - Date.now() });
	const stored = () => page.evaluate(() => JSON.stringify(localStorage));
	const before = await stored();
	await press(a, "I understand");

	for (const [typed, message] of [
		["", "Type the whole date, as DD MM YYYY"],
		["31042009", "no such date"],
		["1122009", "more than one date"],
		["16.6.2025", "in the future. This phone says that today is 15 June 2025"],
	]) {
		await answer(a, "Birth date", typed);
		await expect(a.getByRole("alert")).toContainText(message);
	}
	await look(a, "When were you born?", "birth-date-error");

	await a.getByLabel("Birth date").fill("01012015");
	await expect(a.getByText("1 January 2015")).toBeVisible();
	await press(a, "Yes, I'm 10 years old");
	await look(a, "You need to be 13 or older", "too-young");
	await expect(a.getByRole("button")).toHaveText(["", "Change the date"]);
	expect(await stored()).toBe(before);
	await a.restart();
	await expect(heading(a, "Not an emergency service")).toBeVisible();
});

test("acceptance 2: a 14-year-old gets protected mode only, and no Nearby even by link", async ({
	demo,
	a,
}) => {
	await demo.start();
	await press(a, "I understand");
	await a.getByLabel("Birth date").fill(bornYearsAgo(14));
	await press(a, "Yes, I'm 14 years old");
	await look(a, "You're in protected mode", "mode-protected");
	await expect(a.getByRole("radio")).toHaveText([/^Protected/]);
	await press(a, "Continue");
	await answer(a, "Nickname", "نور");
	await expect(heading(a, "Let the app do its job")).toBeVisible();
	await press(a, "Continue");
	for (let prompts = 0; prompts < 3; prompts++) await a.allow();

	await expect(a.getByRole("tab")).toHaveText([
		"Chats",
		"Help",
		"Contacts",
		"Me",
	]);
	for (const link of ["/nearby", "/no/such/page"]) {
		await a.open(link);
		await expect(heading(a, "Chats")).toBeVisible();
	}
	await a.getByRole("tab", { name: "Me" }).click();
	await look(a, /^Me$/, "me-protected");
	await expect(a.getByText("List me in Nearby")).toHaveCount(0);
});

test("field case 11: Back keeps every answer, and set-up finishes with each permission denied", async ({
	demo,
	a,
}) => {
	await demo.start();
	await look(a, "Chat with no internet", "welcome");
	await expect(heading(a, "Not an emergency service")).toBeInViewport();
	await press(a, "I understand");
	await a.locator("input[type=date]").fill("1990-05-12", { force: true });
	await expect(a.getByText("12 May 1990")).toBeVisible();
	await look(a, "When were you born?", "read-back");
	// The second tap of a double tap must not answer the next page.
	await a.getByRole("button", { name: /^Yes, I'm/ }).dblclick();
	await look(a, "Choose your mode", "mode");
	await a.getByRole("radio", { name: "Protected" }).click();
	await press(a, "Continue");
	await answer(a, "Nickname", "\u3164");
	await expect(a.getByRole("alert")).toContainText(
		"a name that people can see",
	);
	await a.getByLabel("Nickname").fill("👨‍👩‍👧".repeat(25));
	await expect(a.getByText("1 too many")).toBeVisible();
	await a.getByLabel("Nickname").fill("Zoë 🌊");

	for (let pages = 0; pages < 2; pages++) await press(a, "Back");
	await expect(a.getByLabel("Birth date")).toHaveValue("12 05 1990");
	await press(a, /^Yes, I'm/);
	await expect(a.getByRole("radio", { name: "Protected" })).toBeChecked();
	await a.getByRole("radio", { name: "Normal" }).click();
	await press(a, "Continue");
	await look(a, "Chat with people nearby?", "ask-nearby");
	await press(a, "Continue");
	await expect(a.getByText("Choose an answer first.")).toBeVisible();
	await a.getByRole("radio", { name: "Yes, with Sociable on" }).click();
	await press(a, "Continue");
	await expect(a.getByLabel("Nickname")).toHaveValue("Zoë 🌊");
	await look(a, "Pick a nickname", "nickname");
	const drawing = () =>
		a.locator("svg[viewBox='0 0 64 64']").first().innerHTML();
	const offered = await drawing();
	await expect(async () => {
		await press(a, "Shuffle your avatar");
		expect(await drawing()).not.toBe(offered);
	}).toPass();
	const chosen = await drawing();
	await press(a, "Continue");

	await look(a, "Let the app do its job", "permissions");
	await press(a, "Continue");
	for (let prompts = 0; prompts < 3; prompts++) await a.deny();
	await look(a, "Some things won't work", "permissions-denied");
	await expect(a.getByText(/^Without/)).toHaveCount(3);
	await expect(a.getByRole("button", { name: "Open settings" })).toBeVisible();
	await press(a, "Continue anyway");

	await expect(
		a.getByText("No conversations yet — wave or add a contact."),
	).toBeVisible();
	await look(a, "Chats", "home");
	expect(await a.run((app) => app.phone().settings.get())).toMatchObject({
		mode: "normal",
		listed: true,
		sociable: true,
	});
	await press(a, "Permission denied — open settings");
	await a.setPermission("bluetooth", "granted");
	await a.backToApp();
	await expect(
		a.getByText("No one in range; messages will wait"),
	).toBeVisible();
	await a.setBluetooth(false);
	await expect(a.getByText("Bluetooth off", { exact: true })).toBeVisible();
	await a.getByRole("tab", { name: "Me" }).click();
	await expect.poll(drawing).toBe(chosen);
});

test("a missing key is explained, recovers on Try again, and is erased only when asked", async ({
	demo,
	a,
}) => {
	await demo.start("strangers");
	await a.getByRole("tab", { name: "Me" }).click();
	await a.getByRole("radio", { name: "Dark" }).click();
	await expect(heading(a, /^Me$/)).toHaveCSS("color", "rgb(247, 247, 250)");
	const id = await a.id();
	const loseKey = () =>
		a.run(async ({ install }) => {
			const seed = await install.platform.secrets.get("identity-seed");
			await install.platform.secrets.remove("identity-seed");
			await install.retry();
			return seed;
		});

	const seed = await loseKey();
	await press(a, "Try again");
	await expect(a.getByRole("alert")).toContainText("still can't be opened");
	await look(a, "Your key is missing", "broken");
	await press(a, "Check this phone");
	await press(a, "Start the check");
	await press(a, "I hear it");
	await expect(a.getByTestId("check-database")).toContainText("Works");
	await press(a, "Back");
	await press(a, "Erase and start over");
	await look(a, "Erase everything?", "confirm");
	await press(a, "Cancel");
	await a.run(
		(app, seed) => app.install.platform.secrets.set("identity-seed", seed),
		seed,
	);
	await press(a, "Try again");
	await a.getByRole("tab", { name: "Me" }).click();
	expect(await a.id()).toBe(id);
	await expect(a.getByRole("radio", { name: "Dark" })).toBeChecked();
	await press(a, "Credits");
	await look(a, "Credits", "credits");

	await loseKey();
	await press(a, "Erase and start over");
	await press(a, "Erase everything");
	await expect(heading(a, "Not an emergency service")).toBeVisible();
	await a.open("/me/credits");
	await expect(heading(a, "Credits")).toHaveCount(0);
	await a.setUp();
	await expect(heading(a, "Chats")).toBeVisible();
});
