import { t } from "@lingui/core/macro";
import type { Haptic } from "@/hooks/useHaptic";
import { isWithinReach, type Tracking } from "@/src/api/find";
import { type Level, MOST_WARMTH } from "@/src/rules/proximity";
import { phonesAway } from "@/src/text/find";

interface Look {
	word: string;
	/** Under the word, while there is no trend to show. */
	detail?: string;
	advice: string;
	haptic: Haptic | null;
}

const RINGS: Record<Level, number> = { none: 0, far: 1, medium: 2, near: 3 };
/** The glow of someone who is reachable. A signal adds to it, up to 1. */
const FAINT_GLOW = 0.18;

const LEVELS: Record<Exclude<Level, "none">, () => Look> = {
	near: () => ({
		word: t({ message: "Near", context: "distance" }),
		advice: t`Follow the glow as it grows, or ring their phone.`,
		haptic: "success",
	}),
	medium: () => ({
		word: t({ message: "Medium", context: "distance" }),
		advice: t`Walk slowly. Pockets and bodies weaken the signal, so they may be nearer.`,
		haptic: "heavy",
	}),
	far: () => ({
		word: t({ message: "Far", context: "distance" }),
		advice: t`Try a few steps each way. Pockets and bodies weaken the signal, so they may be nearer.`,
		haptic: "light",
	}),
};

function lookWithoutLevel({ reach, hops }: Tracking, live: boolean): Look {
	switch (reach) {
		case "asking":
			return {
				word: t({ message: "Searching", comment: "For a person" }),
				advice: t`Their phone will tell them that you are looking.`,
				haptic: null,
			};
		case "direct":
			return {
				word: t({
					message: "In range",
					comment: "A contact is within Bluetooth range",
				}),
				advice: live
					? t`There is no signal reading yet. You can ring their phone.`
					: t`Nearness shows for ten minutes at a time, and they are told each time.`,
				haptic: "light",
			};
		case "relayed":
			return {
				word: t({
					message: "Reachable",
					comment: "Their phone answers through other phones",
				}),
				detail: phonesAway(hops),
				advice: live
					? t`Their phone answers through other phones. Ring it, or keep moving.`
					: t`Their phone answered through other phones.`,
				haptic: "light",
			};
		case "untold":
			return {
				word: t({
					message: "Not told yet",
					comment: "The other person has not been told of your search",
				}),
				advice: t`Their phone could not tell them about the search. It goes on as soon as they open the app.`,
				haptic: "warning",
			};
		case "none":
			return {
				word: t`Not detected`,
				advice: t`Keep moving, or put your phone away. It will alert you when they come within reach.`,
				haptic: "warning",
			};
	}
}

export function lookOf(
	tracking: Tracking,
	live: boolean,
): Look & { rings: number; glow: number } {
	const { level, warmth } = tracking;
	return {
		...(level === "none" ? lookWithoutLevel(tracking, live) : LEVELS[level]()),
		rings: RINGS[level],
		glow: isWithinReach(tracking)
			? FAINT_GLOW + ((1 - FAINT_GLOW) * warmth) / MOST_WARMTH
			: 0,
	};
}
