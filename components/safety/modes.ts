import { t } from "@lingui/core/macro";
import { NORMAL_MODE_AGE } from "@/src/rules/age";
import type { Mode } from "@/src/stores/settings";

interface ModeOption {
	value: Mode;
	label: string;
	detail: string;
}

export const MODES: Record<Mode, () => ModeOption> = {
	normal: () => ({
		value: "normal",
		label: t({ message: "Normal", comment: "A mode" }),
		detail: t`Wave at people nearby and read public posts. A chat needs your yes.`,
	}),
	protected: () => ({
		value: "protected",
		label: t({ message: "Protected", comment: "A mode" }),
		detail: t`Talk only with people you verify in person. Strangers can't see you.`,
	}),
};

export function modesOpenAt(age: number): ModeOption[] {
	return age >= NORMAL_MODE_AGE
		? [MODES.normal(), MODES.protected()]
		: [MODES.protected()];
}
