import { plural, t } from "@lingui/core/macro";
import type { NoticeText } from "./notifications";
import { isolated } from "./people";

const ENDINGS = {
	left: () => t`You left this group.`,
	removed: () => t`The owner removed you from this group.`,
	ownerLeft: () => t`This group closed when its owner left.`,
	ownerBlocked: () => t`This group closed because you blocked its owner.`,
	impostor: () =>
		t`This group closed because someone in it posed as a person you know.`,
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

/** In place of a name that has not reached this phone. */
export function unnamedMember(): string {
	return t`Unnamed member`;
}

export const groupRefusals = {
	groupShut: ({ standing }: { standing: Shut }) => whyGroupIsShut(standing),
	groupFull: ({ limit }: { limit: number }) => t`Group full (${limit})`,
	notGroupOwner: () => t`Only the group's owner can add or remove members.`,
	invitationWithdrawn: () => t`This invitation was withdrawn.`,
	recipientsGone: () =>
		t`Nobody this message was for is in the group now. Send it as a new message.`,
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
	inviteeSilent: ({ name }: Member) =>
		t`${{ name: isolated(name) }} did not answer the invitation in time`,
	someoneJoined: () => t`Someone joined`,
	someoneGone: () => t`Someone is no longer in the group`,
	ownerChanged: ({ name }: Member) =>
		t`${{ name: isolated(name) }} now owns the group`,
	becameOwner: () => t`You now own the group`,
	messagesMissing: ({ count, ...author }: Member & { count: number }) => {
		const name = isolated(author.name);
		return plural(count, {
			one: `# message from ${name} has not arrived`,
			other: `# messages from ${name} have not arrived`,
		});
	},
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
