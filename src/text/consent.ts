import { plural, t } from "@lingui/core/macro";
import { HOUR } from "@/src/lib/durations";
import { formatDuration } from "./format";
import type { NoticeText } from "./notifications";
import { isolated, type NamedPerson, nameInNotice } from "./people";

const UNRECOGNISED = {
	lapsed: () =>
		t`This chat has ended. A new wave, once accepted, continues it.`,
	mismatched: () =>
		t`This chat ended because the six words didn't match. To start a safe chat, use Add in person.`,
	paused: () =>
		t`Protected mode allows only contacts you have verified in person.`,
	revoked: () =>
		t`You revoked this contact's recognition. Restore it to write to them.`,
	blocked: () => t`You blocked this person. Unblock them first.`,
};

type Unrecognised = keyof typeof UNRECOGNISED;

export function whyUnrecognised(recognition: Unrecognised): string {
	return UNRECOGNISED[recognition]();
}

/** Rounded down to the hour, so that it never promises time that is not there. */
export function formatTimeLeft(left: number): string {
	const hours = Math.floor(left / HOUR);
	return hours > 0 ? t`${hours} h` : formatDuration(left);
}

const ENDINGS = {
	quiet: () =>
		t`You wrote nothing for 24 hours, and you haven't verified them.`,
	protected: () =>
		t`You hadn't verified them, and its 24 hours ran out in protected mode.`,
	unanswered: () =>
		t`You accepted their wave, but their phone never confirmed it.`,
	damaged: () => t`This phone's key for it was damaged.`,
};

export function whyChatEnded(reason: keyof typeof ENDINGS | null): string {
	return reason
		? ENDINGS[reason]()
		: t`Until you verify someone, a chat ends 24 hours after your last message.`;
}

export const consentRefusals = {
	unrecognised: ({ recognition }: { recognition: Unrecognised }) =>
		whyUnrecognised(recognition),
	notAContact: () =>
		t`A private chat needs their consent. Send them a request first.`,
	notVerified: () => t`Verify them in person first.`,
	tooManyWaves: ({ limit }: { limit: number }) =>
		plural(limit, {
			one: "# wave is waiting for an answer. Try again later.",
			other: "# waves are waiting for an answer. Try again later.",
		}),
	outOfRange: () => t`They are no longer in range.`,
	aliasCopied: () =>
		t`Two phones are using this name, so one is a copy. Use Add in person instead.`,
	waveGone: () => t`This wave can no longer be accepted.`,
	cannotReplacePhone: () =>
		t`A new phone can replace only an earlier contact whom you have not blocked or revoked.`,
	chatStillMoving: () =>
		t`Messages from an earlier phone are still being moved. Try again in a moment.`,
	unusableKey: () => t`This person cannot be reached.`,
};

export const consentEvents = {
	renamed: ({ before, after }: { before: string; after: string }) =>
		t`${{ before: isolated(before) }} is now called ${{ after: isolated(after) }}`,
	newPhone: ({ name }: { name: string }) =>
		t`${{ name: isolated(name) }} has a new phone. Earlier messages were with the old one`,
	newPhoneAfterUnverified: ({ name }: { name: string }) =>
		t`${{ name: isolated(name) }} has a new phone. Earlier messages were with a phone that you never verified`,
	wordsMismatched: () => t`The six words did not match, so this chat was ended`,
	contactKeyDamaged: () =>
		t`This phone's key for this chat was damaged. Your messages are kept. Add each other again to go on`,
};

export function waveAcceptedNotice(contact: NamedPerson): NoticeText {
	return {
		title: t`Your wave was accepted`,
		body: t`You can now chat with ${{ name: nameInNotice(contact) }}.`,
	};
}

export function contactWavedNotice(contact: NamedPerson): NoticeText {
	return {
		title: t`A contact waved`,
		body: t`${{ name: nameInNotice(contact) }} would like to chat again.`,
	};
}

export function strangerWavedNotice(nickname: string): NoticeText {
	return {
		title: t`Someone new waved`,
		body: t`They call themselves ${{ name: isolated(nickname) }}.`,
	};
}

export function chatEndingNotice(
	contact: NamedPerson,
	{ canWrite }: { canWrite: boolean },
): NoticeText {
	const name = nameInNotice(contact);
	return {
		title: t`A chat ends soon`,
		body: canWrite
			? t`To stay in touch with ${name}, write to them or verify them in person.`
			: t`To stay in touch with ${name}, verify them in person.`,
	};
}

export function verifyInvitationNotice(contact: NamedPerson): NoticeText {
	return {
		title: t`Verify each other?`,
		body: t`${{ name: nameInNotice(contact) }} opened Verify. If you are together, open it too.`,
	};
}
