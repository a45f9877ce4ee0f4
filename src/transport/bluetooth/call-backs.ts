import { SECOND } from "@/src/lib/durations";
import type { Calls } from "./calls";
import type { LinkTable } from "./link-table";
import { CALL_BACK_TAKES, hasLasted, mayCallBack } from "./room";
import type { Sightings } from "./sightings";
import type { BluetoothHost } from "./types";

const CONNECT_PATIENCE = 5 * SECOND;
/** The rest of the time is for connecting and discovering the service. */
const DIALLING_FOR = CALL_BACK_TAKES / 2;

/**
 * Only an Android phone that dialled can drop a link to low power, and it can dial only an iPhone
 * that is on screen. So such an iPhone asks its Android neighbours to call it back.
 */
export interface CallBacks {
	/** True while an advert is being looked for. `hasCome` arranges another review for a time that is still ahead. */
	review(hasCome: (time: number) => boolean): boolean;
}

export function createCallBacks(
	{ clock, os, foreground }: BluetoothHost,
	{
		calls,
		linkTable,
		sightings,
	}: { calls: Calls; linkTable: LinkTable; sightings: Sightings },
): CallBacks {
	function ask(): false {
		const now = clock.monotonic();
		const lasting = [...linkTable.slots.values()].filter((slot) =>
			hasLasted(slot, now),
		);
		// A walking phone's links end before they have repaid the dial.
		const walking = lasting.length < linkTable.slots.size / 3;
		if (walking || !foreground.get()) return false;
		for (const slot of linkTable.strangers()) {
			if (!slot.outgoing || !slot.android || !mayCallBack(slot, now)) continue;
			slot.callBackAt = now;
			slot.session.askForCallBack();
		}
		return false;
	}

	function dial(hasCome: (time: number) => boolean): boolean {
		let looking = false;
		for (const { outgoing, callBackAt, hint } of linkTable.strangers()) {
			if (outgoing || hasCome(callBackAt + DIALLING_FOR)) continue;
			if (calls.to(sightings.named(hint ?? "").address ?? "")) continue;
			const iphone = sightings.inRange().find((seen) => seen.hint === hint);
			const free = calls.at("connecting").length === 0;
			if (iphone && free && hasCome((iphone.triedAt ?? 0) + SECOND))
				calls.place(iphone, clock.monotonic() + CONNECT_PATIENCE);
			else looking = true;
		}
		return looking;
	}

	return { review: os === "ios" ? ask : dial };
}
