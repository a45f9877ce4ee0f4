import { createJob } from "@/src/lib/scheduler";
import { Scope } from "@/src/lib/scope";
import { createWritable } from "@/src/lib/watchable";
import type { Core } from "@/src/services/core";
import { giveUpOnAbsentGuests } from "./absent-guests";
import { keepReaching } from "./reaching";
import { endSession, leaveSessions, saveSession } from "./sessions";
import type { Introducer, Introduction, IntroductionSession } from "./types";
import { maintainUnfinishedPairs } from "./unfinished";

function deadlineOf({ expiresAt, timeoutAt }: IntroductionSession): number {
	return Math.min(expiresAt, timeoutAt ?? expiresAt);
}

function keepDeadlines(phone: Introducer, scope: Scope): void {
	const { lifetime, storage, introductionSessions } = phone;
	const check = createJob({ scope, lifetime }, "introduction deadline", () =>
		storage.transact(async (tx) => {
			const now = lifetime.now();
			const sessions = introductionSessions.get();
			const due = sessions.find((session) => deadlineOf(session) <= now);
			if (!due) return Math.min(...sessions.map(deadlineOf));
			// Once everyone has confirmed, the screen shows whoever is added so far, and late cards still count.
			if (due.peers) saveSession(phone, tx, { ...due, timeoutAt: null });
			if (due.expiresAt <= now) await endSession(phone, tx, due, "timedOut");
			else if (!due.peers) await endSession(phone, tx, due, "unreachable");
			return null;
		}),
	);
	scope.onClose(introductionSessions.watch(() => check()));
}

/** A code works only while its owner can see it. */
function closeCodeInPocket(phone: Introducer, scope: Scope): void {
	const { platform, storage, introduction } = phone;
	scope.onClose(
		platform.foreground.watch((visible) => {
			if (visible) return;
			storage.background("introduction", async (tx) => {
				if (introduction.get().step !== "showing") return;
				await leaveSessions(phone, tx);
				tx.afterCommit(() => introduction.set({ step: "closed" }));
			});
		}),
	);
}

export function startIntroductions(core: Core): Introducer {
	const phone = {
		...core,
		introduction: createWritable<Introduction>({ step: "closed" }),
		introductionSessions: createWritable<readonly IntroductionSession[]>([]),
	};
	const scope = new Scope(core.platform.clock);
	core.onStop(() => scope.close());
	keepDeadlines(phone, scope);
	keepReaching(phone, scope);
	giveUpOnAbsentGuests(phone, scope);
	closeCodeInPocket(phone, scope);
	maintainUnfinishedPairs(phone);
	return phone;
}
