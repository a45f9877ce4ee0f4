import { plural, t } from "@lingui/core/macro";
import { labelled } from "./labelled";
import type { NoticeText } from "./notifications";
import { isolated, type NamedPerson, nameInNotice } from "./people";

export const helpRefusals = {
	publicAreaClosed: () => t`Protected mode sends nothing public.`,
	tooManyPosts: ({ limit }: { limit: number }) =>
		plural(limit, {
			one: "You have # post out, the most that phones keep. Resolve or withdraw one first.",
			other:
				"You have # posts out, the most that phones keep. Resolve or withdraw one first.",
		}),
	postAbandoned: () => t`You left, so nothing was posted.`,
	placeBlank: () => t`Name the meeting point, or switch it off.`,
	placeTooLong: ({ limit }: { limit: number }) =>
		plural(limit, {
			one: "The meeting point is too long: the limit is # character, or fewer with emoji.",
			other:
				"The meeting point is too long: the limit is # characters, or fewer with emoji.",
		}),
	momentForNobody: () => t`Choose who gets it first.`,
	tooManyMoments: ({ limit }: { limit: number }) =>
		plural(limit, {
			one: "You can share # moment in 24 hours. Try again later.",
			other: "You can share # moments in 24 hours. Try again later.",
		}),
	momentForUnrecognised: ({ name }: { name: string }) =>
		t`You can't write to ${{ name: isolated(name) }} now. Untick them to share with the others.`,
};

const SOS_STATUSES = {
	help: () => t`I need help`,
	injured: () => t`I'm injured`,
	stuck: () => t`I'm lost or trapped`,
	helped: () => t`Help is on the way`,
	safe: () => t`I'm safe`,
	withdrawn: () => t`No longer shared publicly`,
};

export type SosStatusCode = keyof typeof SOS_STATUSES;

export function sosStatusText(status: SosStatusCode): string {
	return SOS_STATUSES[status]();
}

export function sosHeading(status: SosStatusCode): string {
	return t`SOS: ${{ status: sosStatusText(status) }}`;
}

/** A verified contact's status, in one line. */
export function sosSummary({
	name: plainName,
	status,
}: {
	name: string;
	status: SosStatusCode;
}): string {
	const name = isolated(plainName);
	if (status === "safe") return t`${name} is safe, and ended their SOS`;
	return status === "withdrawn"
		? t`${name} no longer shares their SOS publicly`
		: t`SOS from ${name}: ${{ status: sosStatusText(status) }}`;
}

export const helpEvents = { sosStatus: sosSummary };

export function postEndedNotice(ending: "resolved" | "withdrawn"): NoticeText {
	return {
		title:
			ending === "resolved"
				? t`The post you were heading to is resolved`
				: t`The post you were heading to was withdrawn`,
		body: t`There is no need to go there any more.`,
	};
}

export function postAnsweredNotice(
	waver: NamedPerson,
	quote: string,
): NoticeText {
	return {
		title: t`Someone answered your post`,
		body: t`${{ name: nameInNotice(waver) }} would like to chat about “${{ quote: isolated(quote) }}”`,
	};
}

/** Starts the user's message to a contact whose post they are answering. */
export function answerOpening(quote: string): string {
	return t`About your post “${quote}”:`;
}

/** `name` is null for an author whom the user has not verified. */
export function alertNotice(name: string | null, text: string): NoticeText {
	return {
		title:
			name === null
				? t`Alert from someone you haven't verified`
				: t`Alert from ${{ name: isolated(name) }}`,
		body: text,
	};
}

function sosTitle(name: string | null, safe: boolean): string {
	if (name === null)
		return safe
			? t`All clear from someone you haven't verified`
			: t`SOS from someone you haven't verified`;
	return safe
		? t`All clear from ${{ name: isolated(name) }}`
		: t`SOS from ${{ name: isolated(name) }}`;
}

/** `name` is null for an author whom the user has not verified. */
export function sosNotice(
	name: string | null,
	{ status, text }: { status: SosStatusCode; text: string },
): NoticeText {
	return {
		title: sosTitle(name, status === "safe"),
		body: labelled(sosStatusText(status), text),
	};
}
