import { t } from "@lingui/core/macro";

export const findAskRefusals = {
	findAskUsed: () =>
		t`You can't ask again. They can allow Find when they like.`,
};

/** Shown wherever the user can allow Find. */
export function whatFindAllows(): string {
	return t`A search shows them roughly how near you are and can ring your phone. You are told each time, and can stop it. They also see when you were last in their range, to the quarter hour, for a day. They get your position only if you send it.`;
}
