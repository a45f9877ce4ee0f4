import type { PermissionName, PermissionStatus } from "@/src/platform/types";
import { MINIMUM_AGE } from "@/src/rules/age";
import type { Mode } from "@/src/stores/settings";

const PERMISSION_STEPS = [
	"bluetooth",
	"localNetwork",
	"notifications",
] as const;

const STEPS = [
	"warning",
	"birthDate",
	"readBack",
	"tooYoung",
	"mode",
	"nearby",
	"sociable",
	"nickname",
	...PERMISSION_STEPS,
] as const;

export type Step = (typeof STEPS)[number];
export type PermissionStep = (typeof PERMISSION_STEPS)[number];

/** Held in memory only, until the last page. */
export interface Answers {
	typedBirthDate: string;
	birthDate: string;
	age: number;
	mode: Mode;
	listed: boolean;
	sociable: boolean;
	nickname: string;
}

export const NO_ANSWERS: Answers = {
	typedBirthDate: "",
	birthDate: "",
	age: 0,
	mode: "protected",
	listed: false,
	sociable: false,
	nickname: "",
};

export interface StepProps {
	answers: Answers;
	change(answers: Partial<Answers>): void;
	/** Saves these answers and goes to the next step. */
	next(answers?: Partial<Answers>): void;
}

/** Undefined after the last page that applies. */
export function stepAfter(
	step: Step,
	answers: Answers,
	permissions: Record<PermissionName, PermissionStatus>,
): Step | undefined {
	const applies: Partial<Record<Step, boolean>> = {
		tooYoung: answers.age < MINIMUM_AGE,
		nearby: answers.mode === "normal",
		sociable: answers.listed,
	};
	for (const name of PERMISSION_STEPS)
		applies[name] = permissions[name] !== "granted";
	return STEPS.slice(STEPS.indexOf(step) + 1).find(
		(later) => applies[later] ?? true,
	);
}
