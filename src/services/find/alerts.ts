import { SECOND } from "@/src/lib/durations";
import { logFor } from "@/src/lib/logger";
import { createAlarm, createTurns } from "@/src/lib/timing";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Notice } from "@/src/platform/types";
import { LIVE_LASTS } from "@/src/rules/find";
import type { Seeker } from "@/src/stores/find";
import { testRingNotice } from "@/src/text/find";
import type { Core } from "../core";
import { searchNotice, searchNoticeId, stageOf } from "./sought-notices";

const log = logFor("find");
const NEAR_DEADLINE = 10 * SECOND;
const TEST_LASTS = 5 * SECOND;
const TEST_NOTICE = {
	id: "test-ring",
	kind: "ring",
	route: "/contacts",
} as const;

/** The notifications and the one ringer that all seekers share. */
export interface Alerts {
	/**
	 * Shows the search's notification, and resolves with whether the user is being told. The phone
	 * rings only if they are. With `insist`, one that was swiped away long ago comes back.
	 */
	raise(seeker: Seeker, insist: boolean): Promise<boolean>;
	stopSound(seekerId: string): void;
	clear(seekerId: string): void;
	/** A tap can remove a notification. It is posted again once the app is in the background. */
	noteTapped(noticeId: string): void;
	testing: Watchable<boolean>;
	setTesting(on: boolean): void;
}

export function createAlerts({ lifetime, platform, onStop }: Core): Alerts {
	const { notifications, permissions, foreground, ringer, clock } = platform;
	/** For each notification, what it was posted for and when. */
	const posted = new Map<string, { occasion: string; at: number }>();
	const ringingFor = new Set<string>();
	const tapped = new Set<string>();
	const testing = createWritable(false);
	const testEnd = createAlarm(clock);
	const awake = createAlarm(clock);
	const inTurn = createTurns();

	/** Runs steps one at a time, or a ring that is slow to start could begin after its Stop. */
	function inOrder(step: () => Promise<unknown>): Promise<boolean> {
		return inTurn(step).then(Boolean, (error) => {
			log.failure("alert", error);
			return false;
		});
	}

	/** A near deadline keeps a pocketed phone from sleeping through the ring's end. */
	function stayAwake(): void {
		if (ringingFor.size > 0) awake.set(NEAR_DEADLINE, stayAwake);
		else awake.cancel();
	}

	async function sound(id: string, on: boolean): Promise<void> {
		const wasRinging = ringingFor.size > 0;
		if (on) ringingFor.add(id);
		else ringingFor.delete(id);
		stayAwake();
		if (wasRinging !== ringingFor.size > 0)
			await (on ? ringer.start() : ringer.stop());
	}

	async function post(
		notice: Notice,
		occasion: string,
		insist: boolean,
	): Promise<boolean> {
		const { id } = notice;
		if (!foreground.get() && tapped.delete(id)) posted.delete(id);
		const last = posted.get(id);
		const isRepeat = last?.occasion === occasion;
		if (isRepeat) {
			if (permissions.status.get().notifications !== "granted") return false;
			// A notification that was swiped away comes back within ten minutes.
			if (
				lifetime.now() - last.at < LIVE_LASTS ||
				(await notifications.isShown(id))
			)
				return true;
			if (!insist || foreground.get()) return false;
		}
		const shown = await notifications.show(
			isRepeat ? { ...notice, quiet: false } : notice,
		);
		if (shown) posted.set(id, { occasion, at: lifetime.now() });
		return shown;
	}

	async function show(
		notice: Notice,
		occasion = "",
		insist = true,
	): Promise<boolean> {
		const seen = inOrder(() => post(notice, occasion, insist)).then(
			(shown) => shown || foreground.get(),
		);
		await inOrder(async () =>
			sound(notice.id, notice.kind === "ring" && (await seen)),
		);
		return seen;
	}

	function stopSound(id: string): void {
		void inOrder(() => sound(id, false));
	}

	function hide(id: string): void {
		stopSound(id);
		void inOrder(() => {
			posted.delete(id);
			tapped.delete(id);
			return notifications.dismiss(id);
		});
	}

	function setTesting(on: boolean): void {
		testEnd.cancel();
		testing.set(on);
		if (on) {
			testEnd.set(TEST_LASTS, () => setTesting(false));
			void show({ ...TEST_NOTICE, ...testRingNotice() });
		} else hide(TEST_NOTICE.id);
	}

	onStop(() => {
		testEnd.cancel();
		for (const id of new Set([...posted.keys(), ...ringingFor])) hide(id);
	});

	return {
		raise: (seeker, insist) =>
			show(
				searchNotice(seeker, lifetime.now()),
				`${seeker.search} ${seeker.round} ${stageOf(seeker)} ${seeker.answer}`,
				insist,
			),
		stopSound: (seekerId) => stopSound(searchNoticeId(seekerId)),
		clear: (seekerId) => hide(searchNoticeId(seekerId)),
		noteTapped: (id) => void (posted.has(id) && tapped.add(id)),
		testing,
		setTesting,
	};
}
