import { bytesToHex } from "@noble/ciphers/utils.js";
import {
	groupIdOf,
	groupInvitationPayload,
	memberMark,
	membershipIdOf,
} from "@/src/protocol/payloads/groups";
import { hasEnded, MAX_INVITATIONS_PER_CONTACT } from "@/src/rules/groups";
import { endGroup, invitationNoticeId } from "@/src/services/groups/belonging";
import { openMembership } from "@/src/services/groups/membership";
import { notify } from "@/src/services/notices";
import { listContacts } from "@/src/stores/contacts";
import {
	getGroupRow,
	listGroupInvitations,
	saveGroup,
} from "@/src/stores/groups";
import { replaceMembers } from "@/src/stores/members";
import { getMembership } from "@/src/stores/memberships";
import { hearRevision } from "@/src/stores/updates";
import { invitationNotice } from "@/src/text/groups";
import { fromContact, type PayloadHandler } from "./handler";

export const groupInvitationHandlers: PayloadHandler[] = [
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
				...invitationNotice(owner.name, title),
				route: `/group/${id}`,
				avatar: owner.avatar,
			});
			return true;
		},
	),
];
