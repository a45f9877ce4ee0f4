import { bytesToHex } from "@noble/ciphers/utils.js";
import type { PayloadType } from "@/src/protocol/payload";
import {
	groupFarewellPayload,
	groupJoinPayload,
	groupRosterPayload,
} from "@/src/protocol/payloads/groups";
import { messagePayload } from "@/src/protocol/payloads/messages";
import {
	reachablePosition,
	witnessPosition,
} from "@/src/rules/conversation-clock";
import type { Phone } from "@/src/services";
import {
	addGroupKey,
	correctOwnName,
	endGroup,
	noteGroupKeyHeard,
} from "@/src/services/groups/belonging";
import { noteChanges } from "@/src/services/groups/changes";
import {
	dropMembership,
	MEMBERSHIP_TOPIC,
} from "@/src/services/groups/membership";
import {
	allowRename,
	changeGroupKey,
	removeMember,
	sendRosters,
} from "@/src/services/groups/owning";
import { ageOf, PATIENTLY } from "@/src/services/sending";
import { isBlocked } from "@/src/stores/blocks";
import {
	getConversation,
	updateConversation,
} from "@/src/stores/conversations";
import { type GroupRow, getGroupRow, updateGroup } from "@/src/stores/groups";
import { listMembers, replaceMembers, saveMember } from "@/src/stores/members";
import {
	getMembership,
	type Membership,
	updateMembership,
} from "@/src/stores/memberships";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision, isStaleRevision } from "@/src/stores/updates";
import { fromAuthor, type PayloadHandler } from "./handler";
import { receiveMessage } from "./messages";

/** Handles a payload on the channel between a group's owner and one member, while that membership lasts. */
function onMembership<Fields>(
	type: PayloadType<Fields>,
	handle: (
		phone: Phone,
		tx: Transaction,
		payload: Fields,
		membership: Membership,
		group: GroupRow,
		sentAt: number,
	) => Promise<boolean>,
): PayloadHandler {
	return fromAuthor(
		"membership",
		type,
		async (phone, tx, payload, { subject, authorId, arrival }) => {
			const membership = await getMembership(tx, subject);
			const group = membership && (await getGroupRow(tx, membership.groupId));
			if (!group || membership.peerId !== authorId) return false;
			const sentAt = phone.lifetime.now() - ageOf(arrival, PATIENTLY.lifetime);
			// If both sides ended it at once, their farewell is still acknowledged, so that they stop resending it.
			const taken =
				membership.expiresAt === null
					? await handle(phone, tx, payload, membership, group, sentAt)
					: type.code === groupFarewellPayload.code;
			// A blocked member's farewell takes effect, but a receipt would tell them that this phone is near.
			return taken && !(await isBlocked(tx, authorId));
		},
	);
}

/** Sets a new member's conversation clock from the owner's, as they have seen no earlier message. */
async function catchUpClock(
	tx: Transaction,
	groupId: string,
	claimed: number,
	sentAt: number,
): Promise<void> {
	const clock = await getConversation(tx, groupId);
	if (clock)
		await updateConversation(
			tx,
			groupId,
			witnessPosition(clock, reachablePosition(clock, claimed), sentAt),
		);
}

export const groupHandlers: PayloadHandler[] = [
	onMembership(
		groupJoinPayload,
		async (
			phone,
			tx,
			{ revision, nickname, sealingKey },
			membership,
			group,
		) => {
			if (group.ownerId !== phone.me.get().id) return false;
			if (await isStaleRevision(tx, membership.id, MEMBERSHIP_TOPIC, revision))
				return true;
			const before = await listMembers(tx, group.id);
			const renamed = before.some(
				(was) =>
					was.id === membership.peerId &&
					!was.invited &&
					was.nickname !== nickname,
			);
			if (renamed && !(await allowRename(phone, tx, membership))) return false;
			await hearRevision(tx, membership.id, MEMBERSHIP_TOPIC, revision);
			await updateMembership(tx, membership.id, {
				sealingKey: membership.sealingKey ?? sealingKey,
			});
			await saveMember(tx, group.id, { id: membership.peerId, nickname });
			await noteChanges(phone, tx, group.id, before);
			if (!membership.sealingKey) await changeGroupKey(phone, tx, group.id);
			else if (renamed) await sendRosters(phone, tx, group.id);
			return true;
		},
	),

	onMembership(
		groupRosterPayload,
		async (phone, tx, roster, membership, group, sentAt) => {
			const { crypto, keyring, me } = phone;
			const members = roster.members.map(([key, nickname]) => ({
				id: bytesToHex(key),
				nickname,
			}));
			const namesBoth = [me.get().id, group.ownerId].every((id) =>
				members.some((member) => member.id === id),
			);
			if (
				group.ownerId !== membership.peerId ||
				!group.wrappedSecret ||
				!namesBoth ||
				roster.rank === 0
			)
				return false;
			const secret = crypto.unseal(
				roster.sealedSecret,
				crypto.sealingKeys(keyring.unwrap(group.wrappedSecret)),
			);
			if (!secret) return false;
			if (
				roster.rank >= group.rank &&
				(await hearRevision(
					tx,
					membership.id,
					MEMBERSHIP_TOPIC,
					roster.revision,
				))
			) {
				const before = await listMembers(tx, group.id);
				await updateGroup(tx, group.id, {
					state: "active",
					rank: roster.rank,
					unknownMembers: 0,
				});
				await replaceMembers(tx, group.id, members);
				if (group.state === "active")
					await noteChanges(phone, tx, group.id, before);
				else await catchUpClock(tx, group.id, roster.position, sentAt);
			}
			await addGroupKey(phone, tx, group.id, secret, roster.rank);
			await correctOwnName(phone, tx, group.id);
			return true;
		},
	),

	onMembership(
		groupFarewellPayload,
		async (phone, tx, { closed }, membership, group) => {
			await dropMembership(phone, tx, membership);
			if (group.ownerId === membership.peerId)
				await endGroup(phone, tx, group.id, closed ? "ownerLeft" : "removed");
			else
				await removeMember(
					phone,
					tx,
					membership,
					membership.sealingKey ? "memberLeft" : "inviteeDeclined",
				);
			return true;
		},
	),

	fromAuthor("group", messagePayload, async (phone, tx, payload, from) => {
		const sender = (await listMembers(tx, from.subject)).find(
			({ id }) => id === from.authorId,
		);
		const { origin } = from.arrival;
		if (!sender || origin.kind !== "channel") return false;
		if (!(await receiveMessage(phone, tx, payload, from, sender))) return false;
		await noteGroupKeyHeard(phone, tx, from.subject, sender.id, origin.key.id);
		return true;
	}),
];
