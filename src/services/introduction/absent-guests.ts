import { createJob } from "@/src/lib/scheduler";
import type { Scope } from "@/src/lib/scope";
import type { Channel } from "@/src/mesh/types";
import { STEP_TIMEOUT } from "@/src/rules/introduction";
import { loseGuest } from "./hosting";
import { sessionOnScreen } from "./sessions";
import type { Guest, Hosting, Introducer } from "./types";

/** A guest who has confirmed keeps nobody waiting. */
function absentGuests({ mesh }: Introducer, { guests }: Hosting): Guest[] {
	const neighbours = mesh.neighbours.get();
	return guests.filter(
		({ yes, link }) => !yes && !neighbours.some((each) => each.link === link),
	);
}

/** A guest who walks off, or whose phone dies, cannot say so. The host gives up on them, so that the others need not wait. */
export function giveUpOnAbsentGuests(phone: Introducer, scope: Scope): void {
	const { lifetime, storage, mesh } = phone;
	let deadlines = new Map<Channel, number>();
	const check = createJob({ scope, lifetime }, "absent guests", () =>
		storage.transact(async (tx) => {
			const hosting = sessionOnScreen(phone);
			if (hosting?.role !== "host") return null;
			const now = lifetime.now();
			const deadlineOf = ({ channel }: Guest): number =>
				deadlines.get(channel) ?? now + STEP_TIMEOUT;
			const absent = absentGuests(phone, hosting);
			deadlines = new Map(
				absent.map((guest) => [guest.channel, deadlineOf(guest)]),
			);
			const gone = absent.find((guest) => deadlineOf(guest) <= now);
			if (gone) await loseGuest(phone, tx, hosting, gone, "unreachable");
			return gone ? null : Math.min(...deadlines.values());
		}),
	);
	for (const value of [mesh.neighbours, phone.introductionSessions])
		scope.onClose(value.watch(() => sessionOnScreen(phone) && check()));
}
