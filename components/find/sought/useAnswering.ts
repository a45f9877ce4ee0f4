import { useEffect, useState } from "react";
import { usePhone } from "@/hooks/usePhone";
import { seekerOfNotice } from "@/src/api/find";
import type { Seeker } from "@/src/stores/find";

/**
 * Whose ring screen is open, and a function that opens or closes it. A ring or a
 * tap on the search's notification opens it, and it stays when the ring ends.
 */
export function useAnswering(
	seekers: readonly Seeker[] | undefined,
): [Seeker | undefined, (seekerId: string | null) => void] {
	const { notifications } = usePhone().platform;
	const [openId, setOpenId] = useState<string | null>(null);
	useEffect(
		() =>
			notifications.onResponse(({ id, action }) => {
				const seekerId = seekerOfNotice(id);
				// Whoever answered from the notification need not answer again.
				if (seekerId) setOpenId(action === "open" ? seekerId : null);
			}),
		[notifications],
	);

	const open = seekers?.find(({ id }) => id === openId);
	const ringing = [open, ...(seekers ?? [])].find((each) => each?.ringUntil);
	const ring = ringing && `${ringing.id} ${ringing.ring}`;
	const [lastRing, setLastRing] = useState<string>();
	if (ring !== lastRing) {
		setLastRing(ring);
		if (ringing) setOpenId(ringing.id);
	} else if (seekers && openId && !open) setOpenId(null);
	return [open, setOpenId];
}
