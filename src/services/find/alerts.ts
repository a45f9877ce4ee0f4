import { SECOND } from "@/src/lib/durations";
import { logFor } from "@/src/lib/logger";
import { createAlarm, createTurns } from "@/src/lib/timing";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Notice } from "@/src/platform/types";
import type { Seeker } from "@/src/stores/find";
import {
	lookedForYouNotice,
	lookingForYouNotice,
	testRingNotice,
} from "@/src/text/find";
import type { Core } from "../core";

const log = logFor("find");
const NOTICE_PREFIX = "find-";
const TEST_LASTS = 5 * SECOND;
const TEST_NOTICE = {
	id: "test-ring",
	kind: "ring",
	route: "/contacts",
} as const;

export function seekerOfNotice(noticeId: string): string | null {
	return noticeId.startsWith(NOTICE_PREFIX)
		? noticeId.slice(NOTICE_PREFIX.length)
		: null;
}

export function searchNotice({ id, name, avatar, ringUntil }: Seeker): Notice {
	const ringing = ringUntil !== null;
	return {
		id: NOTICE_PREFIX + id,
		kind: ringing ? "ring" : "search",
		...lookingForYouNotice(name, ringing),
		route: `/chat/${id}`,
		avatar,
	};
}

/** Shown after a search that the user did not stop, so that even a short one is noticed. */
export function pastSearchNotice(seeker: Seeker): Notice {
	return {
		...searchNotice(seeker),
		id: `sought-${seeker.id}`,
		kind: "message",
		...lookedForYouNotice(seeker.name),
	};
}

/** The notifications and the one ringer that all seekers share. */
export interface Alerts {
	/** Shows the search's notification, and resolves with whether the user can see it. The phone rings only if they can. */
	raise(seeker: Seeker): Promise<boolean>;
	stopSound(seekerId: string): void;
	clear(seekerId: string): void;
	/** A tap can remove a notification. It is posted again when the user leaves the app. */
	noteOpened(noticeId: string): void;
	testing: Watchable<boolean>;
	setTesting(on: boolean): void;
}

export function createAlerts({ platform, onStop }: Core): Alerts {
	const { notifications, permissions, foreground, ringer, clock } = platform;
	/** For each notification on show, the kind and the search that it was posted for. */
	const posted = new Map<string, string>();
	const ringingFor = new Set<string>();
	const opened = new Set<string>();
	const testing = createWritable(false);
	const testEnd = createAlarm(clock);
	const inTurn = createTurns();

	/** Runs steps one at a time, or a ring that is slow to start could begin after its Stop. */
	function inOrder(step: () => Promise<unknown>): Promise<boolean> {
		return inTurn(step).then(Boolean, (error) => {
			log.failure("alert", error);
			return false;
		});
	}

	async function sound(id: string, on: boolean): Promise<void> {
		const wasRinging = ringingFor.size > 0;
		if (on) ringingFor.add(id);
		else ringingFor.delete(id);
		if (wasRinging !== ringingFor.size > 0)
			await (on ? ringer.start() : ringer.stop());
	}

	/** Each search is posted afresh, as the last one's notice may have been swiped away. */
	async function post(notice: Notice, search: number): Promise<boolean> {
		const occasion = `${notice.kind} ${search}`;
		if (!foreground.get() && opened.delete(notice.id)) posted.delete(notice.id);
		if (posted.get(notice.id) === occasion)
			return permissions.status.get().notifications === "granted";
		const shown = await notifications.show(notice);
		if (shown) posted.set(notice.id, occasion);
		return shown;
	}

	async function show(notice: Notice, search = 0): Promise<boolean> {
		const seen = inOrder(() => post(notice, search)).then(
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
			opened.delete(id);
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
		raise: (seeker) => show(searchNotice(seeker), seeker.search),
		stopSound: (seekerId) => stopSound(NOTICE_PREFIX + seekerId),
		clear: (seekerId) => hide(NOTICE_PREFIX + seekerId),
		noteOpened: (id) => void (posted.has(id) && opened.add(id)),
		testing,
		setTesting,
	};
}
