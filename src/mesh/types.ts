import type { Unsubscribe, Watchable } from "@/src/lib/watchable";
import type { KeyPair } from "@/src/platform/sodium";
import type { Clock } from "@/src/platform/types";
import type { Crypto } from "@/src/protocol/crypto";
import type { BundleName, BundlePlace } from "@/src/protocol/wire/bundles";
import type { Presence } from "@/src/protocol/wire/messages";
import type { Edition } from "@/src/protocol/wire/public-packet";
import type { PieceSet } from "@/src/rules/transfers";
import type { Lifetime } from "@/src/stores/lifetime";
import type { Reader, Storage, Transaction } from "@/src/stores/transaction";
import type { PeerId, Priority, Transport } from "@/src/transport/types";

export { MAX_CARD_BYTES } from "@/src/protocol/wire/messages";
export { MAX_PAYLOAD_BYTES } from "@/src/protocol/wire/packet";

/** Names whoever shares a secret: a contact, a group, or the two ends of one exchange. */
export type Channel = string;

export interface ChannelKey {
	/** Unique on this phone; the same id always means the same secrets. */
	id: number;
	channel: Channel;
	/** 32 bytes each. The other end has them swapped; in a group they are equal. */
	outbound: Uint8Array;
	inbound: Uint8Array;
	/** One key of a channel seals new packets; the others only open. */
	sends: boolean;
	/** Whether the holder may learn that this phone is on the link. */
	provesLinks: boolean;
	/**
	 * More than two hold it: its packets are opened, carried on, and never confirmed.
	 * What is written under it is never sealed under a later key.
	 */
	shared: boolean;
}

export type Audience =
	/**
	 * `via` is a link worth trying first when the channel proves none.
	 * `pinnedKey` is the id of a key to seal under, in place of the newest.
	 */
	| { kind: "channel"; channel: Channel; via?: PeerId; pinnedKey?: number }
	/** Sealed to a wave key or an identity, with no tag and never a receipt. */
	| { kind: "sealed"; publicKey: Uint8Array; via?: PeerId }
	/** Signed with the identity key, in the clear. */
	| { kind: "public" };

export interface Sending {
	audience: Audience;
	payload: Uint8Array;
	/** Among what this phone itself sends. Relays do not learn it. */
	priority: Priority;
	/**
	 * `emergency`, on a public packet, has every relay move it first and keep it longest.
	 * `mail`, on a pair's channel, lets the recipient pick it out of a neighbour's backlog,
	 * and answer a request for a path. Either tells the neighbour as much as a receipt,
	 * so it is only for payloads that a recognised contact always confirms.
	 */
	worth?: "emergency" | "mail";
	/** On a stored public packet, has every relay drop this author's earlier revisions on that topic. */
	edition?: Edition;
	/**
	 * Makes a stored packet on a shared channel wait here for those who `gather` it.
	 * Unless it is finished soon, the phones near this one then carry it too.
	 * Sending it again while it waits under the same `ref` changes nothing.
	 */
	bundle?: BundlePlace;
	/** Milliseconds, 72 hours at most. */
	lifetime: number;
	/** May wait in the outbox and in relay stores. If not, it goes now or never. */
	store: boolean;
	/** May cross other phones. If not, only the audience's own link takes it. */
	relay: boolean;
	/** Sent again until the recipient's receipt comes or the lifetime ends. */
	confirm: boolean;
	/** For an unstored packet whose own transaction ends the channel. It is sealed while the key is still here. */
	last?: boolean;
	/** Names it in `progress` and `cancel`. A new sending replaces a waiting one of that name. */
	ref?: string;
}

/** Pieces of a bundle that this phone wants. */
export interface Wanted {
	name: BundleName;
	pieces: PieceSet;
	/** Asks only this neighbour. */
	via?: PeerId;
}

export type Origin =
	| { kind: "channel"; key: ChannelKey }
	/** `publicKey` is the one of ours that opened it. */
	| { kind: "sealed"; publicKey: Uint8Array }
	/** The mesh has checked the signature. */
	| { kind: "public"; author: Uint8Array };

export interface Arrival {
	origin: Origin;
	payload: Uint8Array;
	/** Milliseconds of its lifetime left, as the last phone reckoned. */
	remaining: number;
	/** The link that brought it. */
	link: PeerId;
	/** Links crossed: 1 is straight from its author. */
	hops: number;
}

/**
 * `relayed`: another phone has taken it. `expired`: its lifetime ended unconfirmed
 * or, if it needs no receipt, untaken. `delivered` can follow `expired`.
 * Of the packets that are not stored, only sealed ones report progress.
 */
export type Progress = "relayed" | "delivered" | "expired";

export interface Neighbour extends Presence {
	link: PeerId;
	/** The channels that it has proved, among those whose keys this phone holds. */
	channels: readonly Channel[];
}

/** A neighbour that has no wire version in common with this phone. */
export interface Mismatch {
	link: PeerId;
	discoveryId: Uint8Array;
	/** Whose app needs the update. */
	outdated: "theirs" | "ours";
}

/** What the mesh is given. It knows nothing of contacts, modes or payloads. */
export interface MeshHost {
	transport: Transport;
	storage: Storage;
	clock: Clock;
	lifetime: Lifetime;
	foreground: Watchable<boolean>;
	crypto: Crypto;
	identity: { signing: KeyPair; sealing: KeyPair };
	/** Packets for a channel with no key here wait; packets under such a key are a stranger's. */
	keys: Watchable<readonly ChannelKey[]>;
	/** The public card, possibly empty; null when unlisted. */
	card: Watchable<Uint8Array | null>;
	/**
	 * A payload may come more than once, and in any order.
	 * True means stored, now or before, and a receipt may leave after the commit.
	 * After false the mesh behaves exactly as if it could not open the packet.
	 */
	receive(tx: Transaction, arrival: Arrival): Promise<boolean>;
	progress(tx: Transaction, ref: string, progress: Progress): Promise<void>;
	/** Channels with keys here whose mail may still be refused. Picking it out would give the refusal away. */
	mayRefuse(db: Reader): Promise<Channel[]>;
}

export interface Mesh {
	/** Writes the outbox row; sealing and sending follow the commit. */
	send(tx: Transaction, sending: Sending): Promise<void>;
	/** Withdraws what waits, by name or by channel. Returns the names withdrawn. */
	cancel(
		tx: Transaction,
		which: { ref: string } | { channel: Channel },
	): Promise<string[]>;
	/**
	 * Like `cancel`, and a packet on a shared channel also ends on the phones that carry it.
	 * Only its author can do that.
	 */
	finish(tx: Transaction, ref: string): Promise<void>;
	/**
	 * Draws pieces from the nearest phone that has them, in place of any earlier try for
	 * that bundle. They come through `receive`. `onEnd` follows the last, or giving up.
	 */
	gather(wanted: Wanted, onEnd?: () => void): void;
	stopGathering(name: BundleName): void;
	/** Drops the links that proved this channel, and rotates at once. Called after its keys are gone. */
	disconnect(...channels: Channel[]): void;
	/** Links that have said hello. Changes on every rotation, card and proof. */
	neighbours: Watchable<readonly Neighbour[]>;
	/** Whether a neighbour has hinted at this inbound key, which need not be live. Rarely true by chance. Nothing is sent. */
	hintsAt(link: PeerId, key: Uint8Array): boolean;
	mismatches: Watchable<readonly Mismatch[]>;
	discoveryId: Watchable<Uint8Array>;
	/** Takes a new discovery ID at once. */
	rotate(): void;
	/** Hurries to link with the phone that advertises this hint, while no link proves the channel. */
	approach(channel: Channel, hint: Uint8Array): Unsubscribe;
	/** Wins and keeps a link to the channel's other end, and reports its signal. */
	seek(channel: Channel, onSignal: (dBm: number) => void): Unsubscribe;
	/** Drops the packets carried for others. The outbox stays. */
	clearCarried(tx: Transaction): Promise<void>;
	stop(): void;
}
