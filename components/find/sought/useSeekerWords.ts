import { useTimeSince } from "@/hooks/useLifetime";
import { stageOf } from "@/src/api/find";
import { MINUTE } from "@/src/lib/durations";
import type { Seeker } from "@/src/stores/find";
import { lastInTouch, lookingForYouNotice } from "@/src/text/find";
import type { NoticeText } from "@/src/text/notifications";

/** The notification's words, kept up to date. A seeker whose phone has fallen silent is shown as such. */
export function useSeekerWords(seeker: Seeker): NoticeText {
	const stage = stageOf(seeker);
	const words = lookingForYouNotice(
		seeker.name,
		stage,
		useTimeSince(seeker.startedAt),
	);
	const silence = useTimeSince(seeker.heardAt);
	return silence >= MINUTE && stage !== "ringing"
		? { ...words, body: lastInTouch(silence) }
		: words;
}
