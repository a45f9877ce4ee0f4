import type { PermissionName, PermissionStatus } from "@/src/platform/types";
import { MINIMUM_AGE } from "@/src/rules/age";
import type { Mode } from "@/src/stores/settings";

export const SET_UP_PERMISSIONS = [
	"bluetooth",
	"localNetwork",
	"notifications",
] as const;

const STEPS = [
	"welcome",
	"birthDate",
	"tooYoung",
	"mode",
	"nearby",
	"nickname",
	"permissions",
] as const;

export type Step = (typeof STEPS)[number];

/** The answer to "Chat with people nearby?". */
export type Reach = "sociable" | "listed" | "unlisted";

/** Held in memory only, until the last page. */
export interface Answers {
	typedBirthDate: string;
	birthDate: string;
	age: number;
	mode: Mode;
	reach: Reach | null;
	nickname: string;
	avatar: number;
}

export function randomAvatar(): number {
	return Math.floor(Math.random() * 2 ** 32);
}

export function blankAnswers(): Answers {
	return {
		typedBirthDate: "",
		birthDate: "",
		age: 0,
		mode: "protected",
		reach: null,
		nickname: "",
		avatar: randomAvatar(),
	};
}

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
		permissions: SET_UP_PERMISSIONS.some(
			(name) => permissions[name] !== "granted",
		),
	};
	return STEPS.slice(STEPS.indexOf(step) + 1).find(
		(later) => applies[later] ?? true,
	);
}
