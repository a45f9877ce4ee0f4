// A leaving owner gives their end of every membership to a successor, and signs that they did.
// The successor tells the members, so the owner need reach only one phone.

import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import { HOUR } from "@/src/lib/durations";
import { channelOf } from "@/src/protocol/channels";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { signHandover } from "@/src/protocol/group-proofs";
import type { PayloadFields } from "@/src/protocol/payload";
import {
	encodeRoster,
	groupHandoverPayload,
	storedHandovers,
} from "@/src/protocol/payloads/groups";
import {
	MAX_HANDOVERS,
	type RosterEntry,
	rosterSince,
} from "@/src/rules/groups";
import { addEvent } from "@/src/services/conversations/history";
import { insertKey, listKeysOf } from "@/src/stores/channel-keys";
import { getConversation } from "@/src/stores/conversations";
import { type GroupRow, updateGroup } from "@/src/stores/groups";
import {
	getMembership,
	insertMembership,
	listMemberships,
	type Membership,
	updateMembership,
} from "@/src/stores/memberships";
import { outboxRows } from "@/src/stores/mesh/outbox";
import {
	listOthers,
	listSeats,
	type Seat,
	updateSeat,
} from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { isNormalMode } from "../standing";
import { setInvitationDeadline } from "./inviting";
import {
	dropMembership,
	handoversOf,
	invitationRef,
	sendFarewell,
} from "./membership";
import { stampRoster } from "./owning";

type HandedMemberships = PayloadFields<
	typeof groupHandoverPayload
>["memberships"];

/** The longest-standing member among those who are best placed to take over. */
function chooseSuccessor(
	core: Core,
	others: readonly Seat[],
): Seat | undefined {
	const inRange = core.mesh.neighbours
		.get()
		.flatMap(({ channels }) => channels);
	const lastHeard = Math.max(...others.map(({ heardAt }) => heardAt ?? 0));
	const preferences: ((seat: Seat) => boolean)[] = [
		({ blocked }) => !blocked,
		({ mustVerify }) => mustVerify.length === 0,
		({ id }) => inRange.includes(channelOf("contact", id ?? "")),
		({ heardAt }) => heardAt !== null && heardAt > lastHeard - HOUR,
	];
	const candidates = others.filter(
		({ state, id, verified }) =>
			state === "joined" && id !== null && (verified || isNormalMode(core)),
	);
	return preferences.reduce(
		(left, suits) => (left.some(suits) ? left.filter(suits) : left),
		candidates,
	)[0];
}

/** Only this phone could send these invitations, as they travel between contacts. */
async function withdrawUnsentInvitations(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	for (const membership of await listMemberships(tx, groupId)) {
		const { id, mark, sealingKey } = membership;
		const [unsent] = await outboxRows(tx, "ref", invitationRef(id));
		if (!unsent || sealingKey || mark === null) continue;
		await sendFarewell(core, tx, membership);
		await updateSeat(tx, { groupId, mark }, { state: "gone" });
	}
}

async function exportMemberships(
	core: Core,
	db: Reader,
	memberships: readonly Membership[],
): Promise<HandedMemberships> {
	const handed: HandedMemberships = [];
	for (const { id, mark, signedKey } of memberships) {
		const [key] = await listKeysOf(db, channelOf("membership", id));
		if (!key || mark === null) continue;
		const keys = core.keyring.unwrap(key.wrapped);
		handed.push([hexToBytes(id), hexToBytes(mark), keys, signedKey]);
	}
	return handed;
}

/** Hands on a group that the user has left. With nobody to take it, it closes. */
export async function handOver(
	core: Core,
	tx: Transaction,
	group: GroupRow,
): Promise<void> {
	const { id: groupId } = group;
	await withdrawUnsentInvitations(core, tx, groupId);
	const memberships = await listMemberships(tx, groupId);
	const successor = chooseSuccessor(core, await listOthers(tx, groupId));
	const theirs = memberships.find(({ mark }) => mark === successor?.mark);
	if (!successor?.id || !theirs) {
		for (const membership of memberships)
			await sendFarewell(core, tx, membership);
		return;
	}

	await addEvent(core, tx, groupId, "ownerChanged", { name: successor.name });
	const position = await stampRoster(core, tx, groupId);
	const lastSequence = (await getConversation(tx, groupId))?.sequence ?? 0;
	const entries = (await listSeats(tx, groupId)).map(
		(seat): RosterEntry =>
			seat.mine ? { ...seat, state: "gone", position, lastSequence } : seat,
	);
	const succession = {
		groupId,
		position,
		successor: hexToBytes(successor.mark),
	};
	const handovers = [
		...handoversOf(group),
		signHandover(core.crypto, succession, core.signing, isNormalMode(core)),
	].slice(-MAX_HANDOVERS);
	const rest = memberships.filter((membership) => membership !== theirs);
	const { body } = groupHandoverPayload.make({
		rank: group.rank,
		position,
		members: encodeRoster(rosterSince(entries, 0)),
		handovers,
		memberships: await exportMemberships(core, tx, rest),
	});

	const wrappedHandover = core.keyring.wrap(body);
	await updateMembership(tx, theirs.id, { wrappedHandover });
	await sendFarewell(core, tx, { ...theirs, wrappedHandover });
	for (const membership of rest) await dropMembership(core, tx, membership);
	await updateGroup(tx, groupId, {
		ownerId: successor.id,
		handovers: storedHandovers.encode({ handovers }),
	});
}

/** The leaver could have put in a key of their own, so it counts only for a member whose identity key is not known. */
function sealingKeyFor(
	{ crypto }: Core,
	{ state, id }: Seat,
	signedKey: Uint8Array | null,
): Uint8Array | null {
	if (state !== "joined") return null;
	return id
		? crypto.sealingKeyOf(hexToBytes(id))
		: (signedKey?.slice(0, KEY_BYTES) ?? null);
}

/** Takes over the owner's end of the other members' channels. */
export async function adoptMemberships(
	core: Core,
	tx: Transaction,
	groupId: string,
	handed: HandedMemberships,
): Promise<void> {
	const now = core.lifetime.now();
	for (const seat of await listOthers(tx, groupId)) {
		const { mark, state } = seat;
		const [rawId, , keys, signedKey = null] =
			handed.find((each) => bytesToHex(each[1]) === mark) ?? [];
		const id = rawId ? bytesToHex(rawId) : "";
		// Without a channel, this phone could neither give them the key nor remove them.
		if (!keys || (await getMembership(tx, id))) {
			await updateSeat(tx, seat, { state: "gone" });
			continue;
		}
		const membership: Membership = {
			id,
			groupId,
			mark,
			signedKey,
			sealingKey: sealingKeyFor(core, seat, signedKey),
			unchecked: state === "joined" && !seat.id ? 1 : 0,
			wrappedHandover: null,
			expiresAt: null,
		};
		await insertMembership(tx, membership);
		const channel = channelOf("membership", id);
		await insertKey(tx, {
			channel,
			wrapped: core.keyring.wrap(keys),
			rank: 0,
			state: "held",
			createdAt: now,
			expiresAt: null,
		});
		await core.keyring.refresh(tx, channel);
		if (state === "invited") await setInvitationDeadline(tx, seat, now);
		// With no key that anyone could check, they are removed, and can be invited again.
		if (state === "joined" && !membership.sealingKey) {
			await updateSeat(tx, seat, { state: "gone" });
			await sendFarewell(core, tx, membership);
		}
	}
}
