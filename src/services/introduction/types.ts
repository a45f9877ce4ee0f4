import type { Writable } from "@/src/lib/watchable";
import type { Channel } from "@/src/mesh/types";
import type {
	IntroductionRoster,
	Opening,
	OwnSeat,
	SeatCommitment,
} from "@/src/protocol/introduction";
import type { Invitation } from "@/src/protocol/verification";
import type { Core } from "@/src/services/core";
import type { PairSecret } from "@/src/services/keys/pair";
import type { PeerId } from "@/src/transport/types";

/** In each step, `people` counts the user too. */
export interface Comparison {
	step: "comparing";
	people: number;
	words: string[];
	confirmed: boolean;
	/** The other person, when there are only two. */
	partnerId: string | null;
}

export interface Outcome {
	step: "adding" | "done";
	people: number;
	hosting: boolean;
	addedIds: string[];
	/** How many are stored as unfinished pairs. */
	unfinished: number;
	/** How many were left out because the user has blocked or revoked them. */
	shutOut: number;
}

export type Failure = "unreachable" | "stopped" | "timedOut" | "checkFailed";

/** All that the screen is told of Add in person. It holds no secret but the code that it shows. */
export type Introduction =
	| { step: "closed" }
	| { step: "showing"; code: string; people: number }
	/** The user has scanned, and the host has not answered yet. */
	| { step: "reaching" }
	/** The host has answered, and others may still scan. */
	| { step: "seated" }
	/** Everyone has scanned, and the words are being worked out. */
	| { step: "preparing" }
	| Comparison
	| Outcome
	| { step: "failed"; cause: Failure };

/** How the host reaches one guest, or a guest the host. */
export interface Endpoint {
	channel: Channel;
	/** Where the other end was last heard. */
	link?: PeerId;
}

/** Another person, once everyone has confirmed. */
export type Peer = { id: string; place: number } & (
	| { state: "awaited"; ownSecret: PairSecret }
	| { state: "unfinished" | "added" | "shutOut" }
);

/** What the host and a guest both keep. Each nullable field is set once, in this order. */
export interface Participation {
	id: string;
	codeHash: Uint8Array;
	/** Under the secret in the code, which anyone who saw it may hold. Only joins use it. */
	codeChannel: Channel;
	hostId: string;
	invitation: Invitation;
	own: OwnSeat;
	/** After everyone has confirmed, a session goes on without its screen. */
	onScreen: boolean;
	expiresAt: number;
	/** When to stop waiting for other phones. Null while it waits for a person, or for nothing. */
	timeoutAt: number | null;
	roster: IntroductionRoster | null;
	words: string[] | null;
	/** `restores` is true if the user knowingly confirmed a revoked contact. */
	confirmation: { yes: Uint8Array; restores: boolean } | null;
	peers: Peer[] | null;
}

/** What the host has heard from one guest. */
export interface Guest extends Endpoint {
	id: string;
	seat: SeatCommitment;
	opening: Opening;
	coin?: Uint8Array;
	yes?: Uint8Array;
	cards?: Uint8Array[];
}

export interface Hosting extends Participation {
	role: "host";
	/** In the order of their seats, which follow the host's. */
	guests: Guest[];
	/** Of every join that was taken, so that a replayed one is not taken again. */
	usedChannels: Channel[];
	ownCards?: Uint8Array[];
}

export interface Joining extends Participation {
	role: "guest";
	join: Uint8Array;
	/** It has a link once the host has answered. */
	host: Endpoint;
}

/** This phone's part in one code. It is kept in memory only. */
export type IntroductionSession = Hosting | Joining;

export interface Introducer extends Core {
	introduction: Writable<Introduction>;
	introductionSessions: Writable<readonly IntroductionSession[]>;
}
