import type { Haptic } from "@/hooks/useHaptic";
import type { Tracking } from "@/src/api/find";
import type { Level } from "@/src/rules/proximity";

interface LevelLook {
	word: string;
	/** How their phone answers while it gives no signal. */
	contact?: string;
	advice: string;
	rings: number;
	glow: number;
	haptic: Haptic | null;
}

const LEVELS: Record<Level, LevelLook> = {
	near: {
		word: "Near",
		advice: "Look around, or ring their phone.",
		rings: 3,
		glow: 1,
		haptic: "success",
	},
	medium: {
		word: "Medium",
		advice:
			"Walk slowly. Pockets and bodies weaken the signal, so they may be nearer.",
		rings: 2,
		glow: 0.6,
		haptic: "heavy",
	},
	far: {
		word: "Far",
		advice:
			"Try a few steps each way. Pockets and bodies weaken the signal, so they may be nearer.",
		rings: 1,
		glow: 0.28,
		haptic: "light",
	},
	none: {
		word: "Not detected",
		advice:
			"Keep moving. Their phone may be out of range or off, or behind walls and people.",
		rings: 0,
		glow: 0,
		haptic: "warning",
	},
};

export function lookOf({ level, reach }: Tracking): LevelLook {
	const look = LEVELS[level];
	if (reach === "waiting")
		return {
			...look,
			word: "Searching",
			advice: "Their phone will tell them that you are looking.",
			haptic: null,
		};
	if (level !== "none" || reach === "none") return look;
	return {
		...look,
		contact:
			reach === "relayed"
				? "Reachable only through other phones"
				: "Connected, with no signal reading yet",
		advice: "You can still ring their phone or write to them.",
	};
}
