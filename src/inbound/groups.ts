import { bytesToHex } from "@noble/ciphers/utils.js";
import type { PayloadType } from "@/src/protocol/payload";
import {
	groupFarewellPayload,
	groupIdOf,
	groupInvitationPayload,
	groupJoinPayload,
	groupRosterPayload,
	memberMark,
	membershipIdOf,
} from "@/src/protocol/payloads/groups";
import { messagePayload } from "@/src/protocol/payloads/messages";
import { hasEnded, MAX_INVITATIONS_PER_CONTACT } from "@/src/rules/groups";
import { isolated, newsOfRenaming } from "@/src/rules/wording";
import type { Phone } from "@/src/services";
import {
	addGroupKey,
	correctOwnName,
	endGroup,
	invitationNoticeId,
	noteGroupKeyHeard,
} from "@/src/services/groups/belonging";
import {
	dropMembership,
	openMembership,
} from "@/src/services/groups/membership";
import {
	changeGroupKey,
	sendRosters,
	strikeOff,
	takeRenameTurn,
} from "@/src/services/groups/owning";
import { addEvent } from "@/src/services/history";
import { notify } from "@/src/services/notices";
import { isBlocked } from "@/src/stores/blocks";
import { listContacts } from "@/src/stores/contacts";
import {
	type GroupRow,
	getGroupRow,
	listGroupInvitations,
	listMembers,
	type Member,
	replaceMembers,
	saveGroup,
	saveMember,
	updateGroup,
} from "@/src/stores/groups";
import {
	getMembership,
	type Membership,
	updateMembership,
} from "@/src/stores/memberships";
import type { Transaction } from "@/src/stores/transaction";
import { hearRevision } from "@/src/stores/updates";
import { fromAuthor, fromContact, type Handler } from "./handler";
import { receiveMessage } from "./messages";

/** From the other end of a membership that has not ended. */
function onMembership<Fields>(
	type: PayloadType<Fields>,
	handle: (
		phone: Phone,
		tx: Transaction,
		payload: Fields,
		membership: Membership,
		group: GroupRow,
	) => Promise<boolean>,
): Handler {
	return fromAuthor(
		"membership",
		type,
		async (phone, tx, payload, { subject, authorId }) => {
			const membership = await getMembership(tx, subject);
			const group = membership && (await getGroupRow(tx, membership.groupId));
			if (!group || membership.peerId !== authorId) return false;
			// Two farewells that crossed confirm each other.
			const taken =
				membership.expiresAt === null
					? await handle(phone, tx, payload, membership, group)
					: type.code === groupFarewellPayload.code;
			// A blocked member's farewell takes effect, but a receipt would tell them that this phone is near.
			return taken && !(await isBlocked(tx, authorId));
		},
	);
}

async function noteChanges(
	phone: Phone,
	tx: Transaction,
	groupId: string,
	before: Member[],
): Promise<void> {
	const after = await listMembers(tx, groupId);
	const onlyIn = (these: Member[], those: Member[]): Member[] =>
		these.filter(
			(one) =>
				!one.invited &&
				!those.some(({ id, invited }) => id === one.id && !invited),
		);
	for (const { name } of onlyIn(before, after))
		await addEvent(
			phone,
			tx,
			groupId,
			`${isolated(name)} is no longer in the group`,
		);
	for (const { name } of onlyIn(after, before))
		await addEvent(phone, tx, groupId, `${isolated(name)} joined`);
	for (const { id, nickname, mine } of after) {
		const was = before.find((member) => member.id === id);
		if (was && !was.invited && !mine && was.nickname !== nickname)
			await addEvent(
				phone,
				tx,
				groupId,
				newsOfRenaming(was.nickname, nickname),
			);
	}
}

export const groupHandlers: Handler[] = [
	fromContact(
		groupInvitationPayload,
		async (
			phone,
			tx,
			{ revision, nonce, title, secret, marks },
			{ contact: owner },
		) => {
			const { crypto } = phone;
			const id = groupIdOf(crypto, owner.id, nonce);
			const waiting = (await listGroupInvitations(tx)).filter(
				(group) => group.ownerId === owner.id && group.id !== id,
			);
			if (waiting.length >= MAX_INVITATIONS_PER_CONTACT) return false;
			if (
				(await getMembership(tx, membershipIdOf(crypto, id, secret))) ||
				!(await hearRevision(tx, owner.id, id, revision))
			)
				return true;
			// A second invitation means that the owner removed us, whether or not that news has come.
			const earlier = await getGroupRow(tx, id);
			if (earlier && !hasEnded(earlier.state))
				await endGroup(phone, tx, id, "removed");

			const marked = new Set(marks.map(bytesToHex));
			const known = (await listContacts(tx)).filter((contact) =>
				marked.has(bytesToHex(memberMark(crypto, secret, contact.id))),
			);
			await saveGroup(tx, {
				id,
				ownerId: owner.id,
				nonce,
				title,
				state: "invited",
				rank: 0,
				unknownMembers: marks.length - known.length,
				wrappedSecret: null,
			});
			await replaceMembers(tx, id, [owner, ...known]);
			await openMembership(
				phone,
				tx,
				{ groupId: id, peerId: owner.id },
				secret,
				"taker",
			);
			notify(phone, tx, {
				id: invitationNoticeId(id),
				kind: "message",
				title: "Group invitation",
				body: `${isolated(owner.name)} invited you to ${isolated(title)}.`,
				route: `/group/${id}`,
				avatar: owner.avatar,
			});
			return true;
		},
	),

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
			if (revision <= membership.heardRevision) return true;
			const before = await listMembers(tx, group.id);
			const renamed = before.some(
				(was) =>
					was.id === membership.peerId &&
					!was.invited &&
					was.nickname !== nickname,
			);
			if (renamed && !(await takeRenameTurn(phone, tx, membership)))
				return false;
			await updateMembership(tx, membership.id, {
				heardRevision: revision,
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
		async (phone, tx, roster, membership, group) => {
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
				roster.revision > membership.heardRevision &&
				roster.rank >= group.rank
			) {
				await updateMembership(tx, membership.id, {
					heardRevision: roster.revision,
				});
				const before = await listMembers(tx, group.id);
				await updateGroup(tx, group.id, {
					state: "active",
					rank: roster.rank,
					unknownMembers: 0,
				});
				await replaceMembers(tx, group.id, members);
				if (group.state === "active")
					await noteChanges(phone, tx, group.id, before);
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
				await strikeOff(
					phone,
					tx,
					membership,
					membership.sealingKey ? "left" : "declined the invitation",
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
