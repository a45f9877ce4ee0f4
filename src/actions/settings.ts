import { NORMAL_MODE_AGE } from "@/src/rules/age";
import type { Phone } from "@/src/services";
import { applyModeChange } from "@/src/services/mode";
import { requireNormalMode } from "@/src/services/standing";
import type { Mode, Settings } from "@/src/stores/settings";
import { Refusal } from "@/src/text/refusal";

/** Any change of mode turns Listed and Sociable off, until the user turns them on again. */
export async function switchMode(phone: Phone, mode: Mode): Promise<void> {
	const mayChoose = phone.me.get().age >= NORMAL_MODE_AGE;
	if (mode === phone.settings.get().mode)
		return phone.settings.update({ modeSetByAge: !mayChoose });
	if (mode === "normal" && !mayChoose)
		throw new Refusal("tooYoungForNormalMode", { age: NORMAL_MODE_AGE });
	await phone.settings.update({
		mode,
		modeSetByAge: false,
		listed: false,
		sociable: false,
	});
	await phone.storage.transact((tx) => applyModeChange(phone, tx));
}

export async function setListed(phone: Phone, listed: boolean): Promise<void> {
	if (listed) requireNormalMode(phone);
	await phone.settings.update({ listed });
}

export function chooseAppearance(
	phone: Phone,
	appearance: Settings["appearance"],
): Promise<void> {
	return phone.settings.update({ appearance });
}
