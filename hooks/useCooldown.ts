import { useEffect, useState } from "react";

/** Returns whether a cooldown is running, and a function that starts one of `ms`. */
export function useCooldown(ms: number): [boolean, () => void] {
	const [calls, setCalls] = useState(0);
	useEffect(() => {
		if (calls === 0) return;
		const timer = setTimeout(() => setCalls(0), ms);
		return () => clearTimeout(timer);
	}, [calls, ms]);
	return [calls > 0, () => setCalls((before) => before + 1)];
}
