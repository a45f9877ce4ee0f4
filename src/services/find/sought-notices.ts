import type { Notice } from "@/src/platform/types";
import type { Person } from "@/src/stores/contacts";
import type { Seeker } from "@/src/stores/find";
import {
	answerProgress,
	lookedForYouNotice,
	lookingForYouNotice,
	type SoughtStage,
	youStoppedNotice,
} from "@/src/text/find";

const RUNNING = "find-";
const PAST = "sought-";

export const searchNoticeId = (seekerId: string): string => RUNNING + seekerId;
export const pastNoticeId = (seekerId: string): string => PAST + seekerId;
export const isSearchNotice = (noticeId: string): boolean =>
	noticeId.startsWith(RUNNING);

export function seekerOfNotice(noticeId: string): string | null {
	const prefix = [RUNNING, PAST].find((each) => noticeId.startsWith(each));
	return prefix ? noticeId.slice(prefix.length) : null;
}

export function stageOf({
	ringUntil,
	liveUntil,
	heardAt,
}: Seeker): SoughtStage {
	if (ringUntil !== null) return "ringing";
	if (liveUntil !== null) return "live";
	return heardAt === null ? "carried" : "reached";
}

export function searchNotice(seeker: Seeker, now: number): Notice {
	const { id, name, avatar, startedAt, round, toldRound, answer } = seeker;
	const stage = stageOf(seeker);
	const { title, body } = lookingForYouNotice(name, stage, now - startedAt);
	return {
		id: searchNoticeId(id),
		kind: stage === "ringing" ? "ring" : "search",
		title,
		body: answer ? [answerProgress(answer), body].join("\n") : body,
		route: `/chat/${id}`,
		avatar,
		quiet: stage !== "ringing" && toldRound === round,
	};
}

/** Shown after a search that the user did not stop, so that even a short one is noticed. */
export function pastSearchNotice({ id, name, avatar }: Person): Notice {
	return {
		id: pastNoticeId(id),
		kind: "message",
		...lookedForYouNotice(name),
		route: `/chat/${id}`,
		avatar,
	};
}

/** Follows a Stop in the notification, and offers to turn Find off. */
export function stoppedNotice({ id, name, avatar }: Person): Notice {
	return {
		id: pastNoticeId(id),
		kind: "stopped",
		...youStoppedNotice(name),
		route: `/contact/${id}`,
		avatar,
		quiet: true,
	};
}
