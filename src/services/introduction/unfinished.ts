import { channelOf } from "@/src/protocol/channels";
import { randomId } from "@/src/protocol/ids";
import { keyInUsePayload } from "@/src/protocol/payloads/pair";
import { standInAvatar } from "@/src/rules/alias";
import { completeConsent } from "@/src/services/consent";
import type { Core } from "@/src/services/core";
import type { RankedSecret } from "@/src/services/keys/pair";
import { notifyOfChat } from "@/src/services/notices";
import {
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
} from "@/src/services/sending";
import { type Contact, getContact } from "@/src/stores/contacts";
import type { Transaction } from "@/src/stores/transaction";
import {
	deleteUnfinishedPair,
	getUnfinishedPair,
	insertUnfinishedPair,
	listUnfinishedPairsWith,
	type UnfinishedPair,
} from "@/src/stores/unfinished-pairs";
import { addedLateNotice } from "@/src/text/introduction";
import type { PeerId } from "@/src/transport/types";
import { publishSession, sessionOnScreen } from "./sessions";
import type { Introducer } from "./types";

// An unfinished pair is a secret that this phone has stored and the other may not have.
// It becomes a contact when any packet or receipt shows that the other has stored it too.

const READY_TOPIC = "pair ready";

function sayReady(
	core: Core,
	tx: Transaction,
	pairId: string,
	via?: PeerId,
): Promise<void> {
	return sendPayload(
		core,
		tx,
		{ kind: "channel", channel: channelOf("unfinished", pairId), via },
		keyInUsePayload.make({}),
		{ ...PATIENTLY, ref: refOf(READY_TOPIC, pairId) },
	);
}

export async function beginPair(
	core: Core,
	tx: Transaction,
	person: { id: string; nickname: string; link?: PeerId },
	{ secret, role, rank }: RankedSecret,
): Promise<void> {
	const { crypto, keyring } = core;
	const id = randomId(crypto);
	await insertUnfinishedPair(tx, {
		id,
		personId: person.id,
		nickname: person.nickname,
		wrappedSecret: keyring.wrap(secret),
		role,
		rank,
	});
	await keyring.add(tx, { kind: "unfinished", subject: id, secret, role });
	await sayReady(core, tx, id, person.link);
}

export async function erasePairs(
	{ keyring, mesh }: Core,
	tx: Transaction,
	personId: string,
	upToRank: number = Number.POSITIVE_INFINITY,
): Promise<void> {
	for (const { id, rank } of await listUnfinishedPairsWith(tx, personId)) {
		if (rank > upToRank) continue;
		const channel = channelOf("unfinished", id);
		await mesh.cancel(tx, { channel });
		await keyring.remove(tx, channel);
		await deleteUnfinishedPair(tx, id);
	}
}

function showAdded(phone: Introducer, personId: string): void {
	const session = sessionOnScreen(phone);
	if (!session?.peers) return;
	publishSession(phone, {
		...session,
		peers: session.peers.map((peer) =>
			peer.id === personId && peer.state === "unfinished"
				? { ...peer, state: "added" }
				: peer,
		),
	});
}

/** Makes the pair a verified contact, and resolves with their id. Null if the pair is gone. */
export async function finishPair(
	phone: Introducer,
	tx: Transaction,
	pairId: string,
): Promise<string | null> {
	const pair = await getUnfinishedPair(tx, pairId);
	if (!pair) return null;
	const { personId: id, nickname, role, rank } = pair;
	await erasePairs(phone, tx, id, rank);
	await completeConsent(phone, tx, {
		id,
		nickname,
		secret: { secret: phone.keyring.unwrap(pair.wrappedSecret), role, rank },
		keyState: "held",
		inPerson: true,
		age: 0,
	});
	if (sessionOnScreen(phone)?.peers?.some((peer) => peer.id === id))
		tx.afterCommit(() => showAdded(phone, id));
	else
		notifyOfChat(phone, tx, id, {
			...addedLateNotice(nickname),
			avatar: standInAvatar(id),
		});
	return id;
}

function isOutranked(
	{ keyring }: Core,
	{ personId, rank }: UnfinishedPair,
): boolean {
	return keyring
		.liveKeysOf(channelOf("contact", personId))
		.some((key) => key.state === "heard" && key.rank > rank);
}

/** False for a chat that only ran out or was paused. */
function wasEndedByUser(contact: Contact | null): boolean {
	if (!contact || contact.blocked || contact.revoked) return true;
	return contact.lapsed && contact.endReason === null;
}

export function maintainUnfinishedPairs(phone: Introducer): void {
	phone.hooks.recognitionEnded.add(async (tx, id) => {
		if (wasEndedByUser(await getContact(tx, id)))
			await erasePairs(phone, tx, id);
	});
	onProgress(phone, READY_TOPIC, async (tx, pairId, progress) => {
		if (progress === "delivered") await finishPair(phone, tx, pairId);
		const pair =
			progress === "expired" && (await getUnfinishedPair(tx, pairId));
		if (!pair) return;
		// Time alone never ends a pair, as the other phone may have finished.
		if (isOutranked(phone, pair))
			await erasePairs(phone, tx, pair.personId, pair.rank);
		else await sayReady(phone, tx, pairId);
	});
}
