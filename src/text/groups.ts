import { t } from "@lingui/core/macro";
import type { NoticeText } from "./notifications";
import { isolated } from "./people";

const ENDINGS = {
	left: () => t`You left this group.`,
	removed: () => t`The owner removed you from this group.`,
	ownerLeft: () => t`This group closed when its owner left.`,
	ownerBlocked: () => t`This group closed because you blocked its owner.`,
};

const SHUT = {
	...ENDINGS,
	invited: () => t`Accept the invitation first.`,
	joining: () => t`You are in once the owner's phone hears that you accepted.`,
	paused: () =>
		t`Protected mode allows only groups in which you have verified everyone in person.`,
};

/** A standing in which the user cannot write to a group. */
export type Shut = keyof typeof SHUT;

export function whyGroupIsShut(standing: Shut): string {
	return SHUT[standing]();
}

export const groupRefusals = {
	groupShut: ({ standing }: { standing: Shut }) => whyGroupIsShut(standing),
	groupFull: ({ limit }: { limit: number }) => t`Group full (${limit})`,
	notGroupOwner: () => t`Only the group's owner can add or remove members.`,
	invitationWithdrawn: () => t`This invitation was withdrawn.`,
};

interface Member {
	name: string;
}

export const groupEvents = {
	memberJoined: ({ name }: Member) => t`${{ name: isolated(name) }} joined`,
	/** What members see, as only the owner knows whether someone left or was removed. */
	memberGone: ({ name }: Member) =>
		t`${{ name: isolated(name) }} is no longer in the group`,
	memberLeft: ({ name }: Member) => t`${{ name: isolated(name) }} left`,
	memberRemoved: ({ name }: Member) =>
		t`${{ name: isolated(name) }} was removed`,
	inviteeDeclined: ({ name }: Member) =>
		t`${{ name: isolated(name) }} declined the invitation`,
	inviteeRemoved: ({ name }: Member) =>
		t`${{ name: isolated(name) }} is no longer invited`,
	inviteeNotReached: ({ name }: Member) =>
		t`${{ name: isolated(name) }} was not reached by the invitation`,
	groupEnded: ({ ending }: { ending: keyof typeof ENDINGS }) =>
		ENDINGS[ending](),
	groupKeyDamaged: () =>
		t`This phone's key for this group was damaged. Messages come again once the owner adds or removes someone`,
};

export function invitationNotice(owner: string, group: string): NoticeText {
	return {
		title: t`Group invitation`,
		body: t`${{ owner: isolated(owner) }} invited you to ${{ group: isolated(group) }}.`,
	};
}
