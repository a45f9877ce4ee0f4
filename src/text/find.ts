import { plural, t } from "@lingui/core/macro";
import { MINUTE } from "@/src/lib/durations";
import { formatAgo, formatDuration } from "./format";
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
	/** `age` is how long the news took to come. 0.1.0 stored none. */
	searchStarted: ({ age } = { age: 0 }) =>
		age < MINUTE
			? t`They started a search for you`
			: t`They started a search for you ${{ duration: formatDuration(age) }} earlier`,
};

/** `carried`: only news of the search has come. `reached`: the two phones have been in touch, and the search waits. */
export type SoughtStage = "carried" | "reached" | "live" | "ringing";

/** What a seeker can do or see just now. `age` is the search's. */
function whatSeekerSees(stage: SoughtStage, age: number): string {
	switch (stage) {
		case "ringing":
			return t`They are ringing your phone.`;
		case "live":
			return t`They can see roughly how near you are, but not where.`;
		case "reached":
			return t`You came within their reach, and they are told each time you do.`;
		case "carried":
			return t`They started ${{ ago: formatAgo(age) }}, and will be told when you come within reach.`;
	}
}

export function lastInTouch(silence: number): string {
	return t`Your phones were last in touch ${{ ago: formatAgo(silence) }}. They are told when you come within reach.`;
}

export function lookingForYouNotice(
	name: string,
	stage: SoughtStage,
	age: number,
): NoticeText {
	return {
		title: t`${{ name: isolated(name) }} is looking for you`,
		body: whatSeekerSees(stage, age),
	};
}

export function answerProgress(answer: "sent" | "delivered"): string {
	return answer === "sent"
		? t`Your answer is on its way.`
		: t`They have your answer.`;
}

export function youStoppedNotice(name: string): NoticeText {
	return {
		title: t`You stopped the search`,
		body: t`${{ name: isolated(name) }} can start another unless you turn Find off for them.`,
	};
}

export function phonesAway(hops: number): string {
	return plural(hops, {
		one: "About # phone away",
		other: "About # phones away",
	});
}

export function withinReachNotice(person: string, hops: number): NoticeText {
	const name = isolated(person);
	return {
		title: t`${name} is within reach`,
		body:
			hops === 1
				? t`Their phone is in range. Tap to see how near.`
				: plural(hops, {
						one: "They are about # phone away. Tap to find them.",
						other: "They are about # phones away. Tap to find them.",
					}),
	};
}

export function outOfReachNotice(name: string): NoticeText {
	return {
		title: t`${{ name: isolated(name) }} was within reach`,
		body: t`The search goes on. Tap to look for them.`,
	};
}

export function answeredNotice(name: string, age: number): NoticeText {
	return {
		title: t`${{ name: isolated(name) }} answered`,
		body: saidImHere(age),
	};
}

export function saidImHere(age: number): string {
	return t`They said “I'm here” ${{ ago: formatAgo(age) }}.`;
}

export function searchOverNotice(
	person: string,
	outcome: "stopped" | "withdrawn" | "timedOut",
): NoticeText {
	const name = isolated(person);
	if (outcome === "timedOut")
		return {
			title: t`Your search for ${name} has ended`,
			body: t`Its time ran out. Tap to search again.`,
		};
	return {
		title:
			outcome === "stopped"
				? t`${name} stopped the search`
				: t`${name} turned Find off`,
		body: t`You can still write to them.`,
	};
}

export function findChangedNotice(): NoticeText {
	return {
		title: t`Find has changed`,
		body: t`People who may find you can now see when your phone was last in their range, to the quarter hour, for a day. Their search can wait for 12 hours, and tells you both when you come within reach.`,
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
