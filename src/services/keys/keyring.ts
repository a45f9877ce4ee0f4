import { concatBytes } from "@noble/ciphers/utils.js";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Channel, ChannelKey } from "@/src/mesh/types";
import {
	type ChannelKind,
	type ChannelRole,
	channelOf,
	directionKeys,
	kindOfChannel,
} from "@/src/protocol/channels";
import { type Crypto, KEY_BYTES, NONCE_BYTES } from "@/src/protocol/crypto";
import {
	openChannelsAmong,
	type StandingContext,
} from "@/src/services/standing";
import {
	deleteKeysOf,
	insertKey,
	type KeyRow,
	listKeys,
	listKeysOf,
} from "@/src/stores/channel-keys";
import {
	createBatchedEffect,
	type Reader,
	type Transaction,
} from "@/src/stores/transaction";

export interface LiveKey
	extends ChannelKey,
		Pick<KeyRow, "rank" | "state" | "createdAt"> {}

interface NewKey extends Partial<Pick<KeyRow, "rank" | "state" | "expiresAt">> {
	kind: ChannelKind;
	subject: string;
	secret: Uint8Array;
	role: ChannelRole;
}

/** The usable keys of `channel` or, if that is absent, of every channel. */
interface Refreshed {
	channel?: Channel;
	keys: LiveKey[];
}

/** The stored keys, and which of them the mesh may use now. */
export interface Keyring {
	live: Watchable<readonly LiveKey[]>;
	/** The keys most recently found to be undecryptable. They are left out of `live`. */
	damaged: Watchable<readonly KeyRow[]>;
	liveKeysOf(channel: Channel): readonly LiveKey[];
	/** A channel's keys, even while it is closed. */
	storedKeysOf(db: Reader, channel: Channel): Promise<ChannelKey[]>;
	add(tx: Transaction, key: NewKey): Promise<number>;
	remove(tx: Transaction, channel: Channel): Promise<void>;
	/** Reloads `live`. Call it when a channel's keys change, or it opens or closes. Without a channel, it reloads all. */
	refresh(tx: Transaction, channel?: Channel): Promise<void>;
	/** Encrypts a secret for the database, under a key from the secure store. */
	wrap(secret: Uint8Array): Uint8Array;
	unwrap(wrapped: Uint8Array): Uint8Array;
}

export function createKeyring(
	standing: StandingContext,
	crypto: Crypto,
	seed: Uint8Array,
): Keyring {
	const wrappingKey = crypto.hash("wrapping key", KEY_BYTES, seed);
	const byChannel = new Map<Channel, LiveKey[]>();
	const live = createWritable<readonly LiveKey[]>([]);
	const damaged = createWritable<readonly KeyRow[]>([]);
	const gather = createBatchedEffect<Refreshed>();

	function wrap(secret: Uint8Array): Uint8Array {
		const nonce = crypto.random(NONCE_BYTES);
		return concatBytes(
			nonce,
			crypto.encrypt("stored secret", secret, nonce, wrappingKey),
		);
	}

	function tryUnwrap(wrapped: Uint8Array): Uint8Array | null {
		return crypto.decrypt(
			"stored secret",
			wrapped.slice(NONCE_BYTES),
			wrapped.slice(0, NONCE_BYTES),
			wrappingKey,
		);
	}

	function unwrap(wrapped: Uint8Array): Uint8Array {
		const secret = tryUnwrap(wrapped);
		if (!secret) throw new Error("A stored secret is damaged");
		return secret;
	}

	function toLive(
		{ id, channel, rank, state, createdAt }: KeyRow,
		secrets: Uint8Array,
	): LiveKey {
		return {
			id,
			channel,
			rank,
			state,
			createdAt,
			outbound: secrets.slice(0, KEY_BYTES),
			inbound: secrets.slice(-KEY_BYTES),
			sends: false,
			provesLinks: kindOfChannel(channel) === "contact",
			shared: secrets.length === KEY_BYTES,
		};
	}

	/** Decrypts a key only if it is not live already, as a change of mode reloads every key. */
	function load(row: KeyRow): LiveKey | null {
		const { id, channel, rank, state } = row;
		const known = byChannel.get(channel)?.find((key) => key.id === id);
		if (known) return { ...known, rank, state };
		const secrets = tryUnwrap(row.wrapped);
		return secrets && toLive(row, secrets);
	}

	async function refresh(tx: Transaction, channel?: Channel): Promise<void> {
		const rows = channel ? await listKeysOf(tx, channel) : await listKeys(tx);
		const open = await openChannelsAmong(standing, tx, [
			...new Set(rows.map((row) => row.channel)),
		]);
		const keys: LiveKey[] = [];
		const unusable: KeyRow[] = [];
		for (const row of rows.filter((each) => open.has(each.channel))) {
			const key = load(row);
			if (key) keys.push(key);
			else unusable.push(row);
		}
		if (unusable.length > 0) damaged.set(unusable);
		gather(tx, { channel, keys }, publish);
	}

	function publish(changes: Refreshed[]): void {
		for (const { channel, keys } of changes) {
			if (channel) byChannel.delete(channel);
			else byChannel.clear();
			for (const key of keys) {
				const higher = byChannel.get(key.channel) ?? [];
				const sends =
					key.state !== "offered" && !higher.some((other) => other.sends);
				byChannel.set(key.channel, [...higher, { ...key, sends }]);
			}
		}
		live.set([...byChannel.values()].flat());
	}

	return {
		live,
		damaged,
		liveKeysOf: (channel) => byChannel.get(channel) ?? [],
		storedKeysOf: async (db, channel) =>
			(await listKeysOf(db, channel)).flatMap((row) => {
				const secrets = tryUnwrap(row.wrapped);
				return secrets ? toLive(row, secrets) : [];
			}),
		async add(
			tx,
			{
				kind,
				subject,
				secret,
				role,
				rank = 0,
				state = "held",
				expiresAt = null,
			},
		) {
			const { outbound, inbound } = directionKeys(crypto, kind, secret, role);
			const channel = channelOf(kind, subject);
			const wrapped = wrap(
				role === "shared" ? outbound : concatBytes(outbound, inbound),
			);
			const id = await insertKey(tx, {
				channel,
				wrapped,
				rank,
				state,
				expiresAt,
				createdAt: standing.lifetime.now(),
			});
			await refresh(tx, channel);
			return id;
		},
		async remove(tx, channel) {
			await deleteKeysOf(tx, channel);
			await refresh(tx, channel);
		},
		refresh,
		wrap,
		unwrap,
	};
}
