import { t } from "@lingui/core/macro";
import { formatDuration } from "./format";
import type { NoticeText } from "./notifications";
import { isolated } from "./people";

const OBSTACLES = {
	unrecognised: () =>
		t`Find is off while this contact is blocked, revoked or no longer recognised.`,
	unverified: () =>
		t`Verify each other in person first. They can then allow you to find them.`,
	unverifiedByThem: () =>
		t`Ask them to verify you on their phone, then turn on “Allow to find me”.`,
	notAllowed: () =>
		t`Ask them to open your name in Contacts and turn on “Allow to find me”.`,
};

type Obstacle = keyof typeof OBSTACLES;

export function whyNoFind(obstacle: Obstacle): string {
	return OBSTACLES[obstacle]();
}

export const findRefusals = {
	cannotFind: ({ obstacle }: { obstacle: Obstacle }) => whyNoFind(obstacle),
	searchTooSoon: ({ waitMs }: { waitMs: number }) =>
		t`They stopped two searches. You can search again in ${{ duration: formatDuration(waitMs) }}.`,
	searchEnded: () => t`This search has ended.`,
	searchStopped: () =>
		t`You stopped the search, so your position was not sent.`,
	locationDenied: () =>
		t`Allow precise location in settings to share your position.`,
	noPosition: () =>
		t`No position was found, so none was sent. Check that location is on, and try under open sky.`,
};

export const findEvents = {
	searchStarted: () => t`They started a search for you`,
};

export function lookingForYouNotice(
	name: string,
	ringing: boolean,
): NoticeText {
	return {
		title: t`${{ name: isolated(name) }} is looking for you`,
		body: ringing
			? t`They are ringing your phone.`
			: t`They can see roughly how near you are, but not where.`,
	};
}

export function lookedForYouNotice(name: string): NoticeText {
	return {
		title: t`${{ name: isolated(name) }} looked for you`,
		body: t`The search has ended.`,
	};
}

export function testRingNotice(): NoticeText {
	return {
		title: t({ message: "Test ring", context: "notification title" }),
		body: t`This is how your phone rings when a contact looks for you.`,
	};
}
