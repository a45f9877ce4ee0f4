import { bytesToHex } from "@noble/ciphers/utils.js";
import { BoundedMap } from "@/src/lib/bounded-map";
import type { Scope } from "@/src/lib/scope";
import { createEmitter, type Unsubscribe } from "@/src/lib/watchable";
import { keysFitting } from "@/src/protocol/wire/channel-packet";
import { KNOWN_TAGS } from "./limits";
import type { Channel, ChannelKey, MeshHost } from "./types";

interface KeyChange {
	added: ChannelKey[];
	/** Channels that have a new sending key. */
	sendsAnew: Channel[];
	/** The keys that this phone proves are not the same as before. */
	proofsChanged: boolean;
}

/** The host's keys, indexed. */
export interface KeyIndex {
	all(): readonly ChannelKey[];
	byId(id: number): ChannelKey | undefined;
	has(channel: Channel): boolean;
	sending(channel: Channel): ChannelKey | undefined;
	/** Sending keys first. */
	proving(): readonly ChannelKey[];
	fitting(tag: Uint8Array): readonly ChannelKey[];
	onChange(listener: (change: KeyChange) => void): Unsubscribe;
}

class Snapshot {
	readonly byId = new Map<number, ChannelKey>();
	readonly channels = new Set<Channel>();
	readonly sending = new Map<Channel, ChannelKey>();
	readonly byTag = new BoundedMap<string, ChannelKey[]>(KNOWN_TAGS);
	readonly proving: ChannelKey[];

	constructor(readonly all: readonly ChannelKey[]) {
		for (const key of all) {
			this.byId.set(key.id, key);
			this.channels.add(key.channel);
			if (key.sends) this.sending.set(key.channel, key);
		}
		this.proving = all
			.filter((key) => key.provesLinks && !key.shared)
			.sort((a, b) => Number(b.sends) - Number(a.sends));
	}
}

export function createKeyIndex(
	{ keys, crypto }: MeshHost,
	scope: Scope,
): KeyIndex {
	const changes = createEmitter<[KeyChange]>();
	let index = new Snapshot(keys.get());

	scope.onClose(
		keys.watch((all) => {
			const before = index;
			index = new Snapshot(all);
			changes.emit({
				added: all.filter((key) => !before.byId.has(key.id)),
				sendsAnew: [...index.sending.values()]
					.filter((key) => before.sending.get(key.channel)?.id !== key.id)
					.map((key) => key.channel),
				proofsChanged:
					index.proving.length !== before.proving.length ||
					index.proving.some((key) => !before.byId.get(key.id)?.provesLinks),
			});
		}),
	);

	return {
		all: () => index.all,
		byId: (id) => index.byId.get(id),
		has: (channel) => index.channels.has(channel),
		sending: (channel) => index.sending.get(channel),
		proving: () => index.proving,
		fitting(tag) {
			const name = bytesToHex(tag);
			const fits = index.byTag.get(name) ?? keysFitting(crypto, tag, index.all);
			index.byTag.set(name, fits);
			return fits;
		},
		onChange: changes.on,
	};
}
