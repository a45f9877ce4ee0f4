import { t } from "@lingui/core/macro";
import type { Haptic } from "@/hooks/useHaptic";
import type { Tracking } from "@/src/api/find";
import type { Level } from "@/src/rules/proximity";

interface LevelLook {
	word: string;
	/** How their phone can be reached while there is no signal reading. */
	contact?: string;
	advice: string;
	rings: number;
	glow: number;
	haptic: Haptic | null;
}

const LEVELS: Record<Level, () => LevelLook> = {
	near: () => ({
		word: t({ message: "Near", context: "distance" }),
		advice: t`Look around, or ring their phone.`,
		rings: 3,
		glow: 1,
		haptic: "success",
	}),
	medium: () => ({
		word: t({ message: "Medium", context: "distance" }),
		advice: t`Walk slowly. Pockets and bodies weaken the signal, so they may be nearer.`,
		rings: 2,
		glow: 0.6,
		haptic: "heavy",
	}),
	far: () => ({
		word: t({ message: "Far", context: "distance" }),
		advice: t`Try a few steps each way. Pockets and bodies weaken the signal, so they may be nearer.`,
		rings: 1,
		glow: 0.28,
		haptic: "light",
	}),
	none: () => ({
		word: t`Not detected`,
		advice: t`Keep moving. Their phone may be out of range or off, or behind walls and people.`,
		rings: 0,
		glow: 0,
		haptic: "warning",
	}),
};

export function lookOf({ level, reach }: Tracking): LevelLook {
	const look = LEVELS[level]();
	if (reach === "waiting")
		return {
			...look,
			word: t({ message: "Searching", comment: "For a person" }),
			advice: t`Their phone will tell them that you are looking.`,
			haptic: null,
		};
	if (level !== "none" || reach === "none") return look;
	return {
		...look,
		contact:
			reach === "relayed"
				? t`Reachable only through other phones`
				: t`Connected, with no signal reading yet`,
		advice: t`You can still ring their phone or write to them.`,
	};
}
