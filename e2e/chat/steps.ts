import { expect, type Phone } from "../support";
import { translated } from "../support/language";

export const field = (phone: Phone) =>
	phone.getByRole("textbox", { name: "Message" });
export const bubbles = (phone: Phone) => phone.getByTestId("bubble");
export const cards = (phone: Phone) => phone.getByTestId("chat-card");
export const button = (phone: Phone, name: string | RegExp) =>
	phone.getByRole("button", { name, exact: true });

export const bubble = (phone: Phone, text: string) =>
	bubbles(phone).filter({ has: phone.getByText(text, { exact: true }) });

export const expectState = (phone: Phone, text: string, state: string) =>
	expect(bubble(phone, text)).toHaveAccessibleName(new RegExp(`, ${state}$`));

/** In the open sheet or dialog. */
export const choose = (phone: Phone, name: string | RegExp) =>
	phone
		.locator("[aria-modal]")
		.getByRole("button", {
			name: translated(name, { whole: true }),
			exact: true,
		})
		.click();

export async function send(phone: Phone, text: string) {
	await field(phone).fill(text);
	await button(phone, "Send").click();
}

export async function openChat(phone: Phone, other: Phone) {
	await cards(phone).filter({ hasText: other.nickname }).click();
	await button(phone, "Chat menu").waitFor();
}

export async function chooseInMenu(phone: Phone, name: string) {
	await button(phone, "Chat menu").click();
	await choose(phone, name);
}

/** "Note 1" to "Note `count`", a minute apart and older than anything sent later. */
export async function seedHistory(phone: Phone, other: Phone, count: number) {
	await phone.run(
		(app, [id, count]) =>
			app.phone().storage.transact((tx) =>
				tx.run(
					`WITH RECURSIVE counted(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counted WHERE n < ${count})
					INSERT INTO messages (id, conversationId, senderId, mine, sequence, position, type, state, unread, sentOn, writtenAt, folded, body)
					SELECT 'seed-' || n, '${id}', iif(n % 2, '${app.phone().me.get().id}', '${id}'), n % 2, -n, n - ${count}, 'text', 'read', 0,
						${Date.now()} - (${count} - n) * 60000, 0, 'NOTE ' || n, 'Note ' || n FROM counted`,
				),
			),
		[await other.id(), count] as const,
	);
}
