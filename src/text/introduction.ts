import { t } from "@lingui/core/macro";
import type { NoticeText } from "./notifications";
import { isolated } from "./people";

export const introductionRefusals = {
	tooManyUnfinished: () =>
		t`Too many people are marked “Not finished” in Contacts. Remove some of them first.`,
};

export function addedLateNotice(nickname: string): NoticeText {
	return {
		title: t`${{ name: isolated(nickname) }} is verified`,
		body: t`Your phones have finished adding each other.`,
	};
}
