import { expect } from "@playwright/test";
import { NORMAL_MODE_AGE } from "@/src/rules/age";
import { translated } from "./language";
import type { Phone } from "./phone";

type Name = string | RegExp;

export const button = (phone: Phone, name: Name) =>
	phone.getByRole("button", {
		name: translated(name, { whole: true }),
		exact: true,
	});

export const heading = (phone: Phone, name: Name) =>
	phone.getByRole("heading", { name, exact: true });

export const tab = (phone: Phone, name: string) =>
	phone.getByRole("tab", { name });

export const tap = (phone: Phone, name: Name) => button(phone, name).click();

export async function wordsOn(phone: Phone) {
	const words = phone
		.getByRole("list", { name: "Six words" })
		.getByRole("listitem");
	await expect(words).toHaveCount(6);
	return words.allTextContents();
}

export async function expectSameWords(one: Phone, other: Phone) {
	expect(await wordsOn(one)).toEqual(await wordsOn(other));
}

/** Goes through set-up in at most 7 taps, as a listed user where the age allows it. */
export async function setUpByHand(
	phone: Phone,
	nickname = phone.nickname,
	age = 30,
) {
	await tap(phone, "I understand");
	await phone
		.getByRole("textbox", { name: "Birth date" })
		.fill(`0101${new Date().getFullYear() - age}`);
	await tap(phone, `Yes, I'm ${age} years old`);
	await tap(phone, "Continue");
	if (age >= NORMAL_MODE_AGE) {
		await phone.getByRole("radio", { name: "Yes, just list me" }).click();
		await tap(phone, "Continue");
	}
	await phone.getByRole("textbox", { name: "Nickname" }).fill(nickname);
	await tap(phone, "Continue");
	await heading(phone, "Let the app do its job").waitFor();
	await tap(phone, "Continue");
	for (let prompts = 0; prompts < 3; prompts++) await phone.allow();
}
