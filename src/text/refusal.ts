import { appLockRefusals } from "./app-lock";
import { attachmentRefusals } from "./attachments";
import { consentRefusals } from "./consent";
import { findRefusals } from "./find";
import { findAskRefusals } from "./find-asks";
import { groupRefusals } from "./groups";
import { helpRefusals } from "./help";
import { introductionRefusals } from "./introduction";
import { messageRefusals } from "./messages";
import { profileRefusals } from "./profile";
import { reportRefusals } from "./reports";

const REFUSALS = {
	...appLockRefusals,
	...attachmentRefusals,
	...consentRefusals,
	...findAskRefusals,
	...findRefusals,
	...groupRefusals,
	...helpRefusals,
	...introductionRefusals,
	...messageRefusals,
	...profileRefusals,
	...reportRefusals,
};

type RefusalCode = keyof typeof REFUSALS;
type Params = { [Code in RefusalCode]: Parameters<(typeof REFUSALS)[Code]> };

// Typed code by code, so that the compiler pairs each function with its own parameters.
const WORDINGS: { [Code in RefusalCode]: (...params: Params[Code]) => string } =
	REFUSALS;

/** For a screen that explains a refusal before the user tries the action. */
export function refusalText<Code extends RefusalCode>(
	code: Code,
	...params: Params[Code]
): string {
	return WORDINGS[code](...params);
}

/** Thrown when an action is not allowed, which undoes its transaction. `message` says why, in the user's language. */
export class Refusal<Code extends RefusalCode = RefusalCode> extends Error {
	override name = "Refusal";
	readonly code: Code;
	readonly params: object | undefined;

	constructor(code: Code, ...params: Params[Code]) {
		super(refusalText(code, ...params));
		this.code = code;
		this.params = params[0];
	}
}
