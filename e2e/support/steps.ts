import { expect } from "@playwright/test";
import type { Phone } from "./phone";

type Name = string | RegExp;

export const button = (phone: Phone, name: Name) =>
	phone.getByRole("button", { name, exact: true });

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
