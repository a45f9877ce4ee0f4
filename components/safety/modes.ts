import { NORMAL_MODE_AGE } from "@/src/rules/age";
import type { Mode } from "@/src/stores/settings";

export const MODES = {
	normal: {
		value: "normal",
		label: "Normal",
		detail:
			"Wave at people nearby and read public posts. A chat needs your yes.",
	},
	protected: {
		value: "protected",
		label: "Protected",
		detail:
			"Talk only with people you verify in person. Strangers can't see you.",
	},
} as const;

export function modesOpenAt(age: number): (typeof MODES)[Mode][] {
	return age >= NORMAL_MODE_AGE
		? [MODES.normal, MODES.protected]
		: [MODES.protected];
}
