import type { Scope } from "@/src/lib/scope";
import {
	createWritable,
	type Unsubscribe,
	type Watchable,
} from "@/src/lib/watchable";
import type { KeyPair } from "@/src/platform/sodium";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { DISCOVERY_ID_BYTES } from "@/src/protocol/ids";
import { makeTag } from "@/src/protocol/wire/channel-packet";
import { RETIRED_WAVE_KEYS, ROTATION_PERIOD, SHORTEST_PERIOD } from "./limits";
import type { ChannelKey, MeshHost } from "./types";

/** All that a stranger can see of this phone for up to a quarter of an hour. */
interface Period {
	startedAt: number;
	discoveryId: Uint8Array;
	waveKeys: KeyPair;
	tags: Map<number, Uint8Array>;
	/** It ends as soon as the phone is in a pocket. */
	ending?: true;
}

export interface Rotation {
	discoveryId: Watchable<Uint8Array>;
	period(): Period;
	tag(key: ChannelKey): Uint8Array;
	/** The current pair, and those retired less than a period ago. */
	waveKeys(): KeyPair[];
	rotate(): void;
	/** A neighbour has rotated. Pocketed phones that all do so together wake each other only once. */
	joinIn(): void;
}

export function startRotation(
	{ clock, crypto, foreground, lifetime }: MeshHost,
	scope: Scope,
): Rotation {
	let cancel: Unsubscribe | undefined;
	let retired: { keys: KeyPair; opensUntil: number }[] = [];
	let current = begin();
	const discoveryId = createWritable(current.discoveryId);

	function begin(): Period {
		cancel?.();
		cancel = (clock.within ?? clock.after)(ROTATION_PERIOD, rotate);
		return {
			startedAt: lifetime.now(),
			discoveryId: crypto.random(DISCOVERY_ID_BYTES),
			waveKeys: crypto.sealingKeys(crypto.random(KEY_BYTES)),
			tags: new Map(),
		};
	}

	function rotate(): void {
		if (!scope.open) return;
		const end = Math.min(lifetime.now(), current.startedAt + ROTATION_PERIOD);
		retired = [
			{ keys: current.waveKeys, opensUntil: end + ROTATION_PERIOD },
			...retired,
		].slice(0, RETIRED_WAVE_KEYS);
		current = begin();
		discoveryId.set(current.discoveryId);
	}

	// On waking, the radio may call before the overdue timer does.
	function period(): Period {
		if (lifetime.now() >= current.startedAt + ROTATION_PERIOD) rotate();
		return current;
	}

	// Not on screen, where the user may be telling someone the label to look for.
	function catchUp(): void {
		if (current.ending && !foreground.get()) rotate();
	}

	scope.onClose(foreground.watch(catchUp));
	scope.onClose(() => cancel?.());
	return {
		discoveryId,
		period,
		rotate,
		joinIn() {
			const age = lifetime.now() - current.startedAt;
			if (age >= SHORTEST_PERIOD) current.ending = true;
			catchUp();
		},
		tag(key) {
			const { tags } = period();
			const tag = tags.get(key.id) ?? makeTag(crypto, key.outbound);
			tags.set(key.id, tag);
			return tag;
		},
		waveKeys: () => [
			period().waveKeys,
			...retired
				.filter(({ opensUntil }) => lifetime.now() < opensUntil)
				.map(({ keys }) => keys),
		],
	};
}
