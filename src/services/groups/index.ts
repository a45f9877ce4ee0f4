import { channelOf } from "@/src/protocol/channels";
import { getContact } from "@/src/stores/contacts";
import { getGroupRow, listGroupRowsWith } from "@/src/stores/groups";
import { getIdentity } from "@/src/stores/identity";
import { saveMember } from "@/src/stores/members";
import {
	getMembership,
	listMemberships,
	type Membership,
} from "@/src/stores/memberships";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { onProgress } from "../sending";
import { isNormalMode } from "../standing";
import { correctOwnName, endGroup, sendJoin } from "./belonging";
import { dropMembership, sendFarewell } from "./membership";
import { removeMember, sendRosters } from "./owning";
import { resendMemberships } from "./resending";

/** Joins, rosters and farewells must arrive however long two phones are apart, so they are sent again when they expire. */
function resendWhatExpired(core: Core): void {
	function onExpiry(
		topic: string,
		resend: (
			tx: Transaction,
			membership: Membership,
			rank: number,
		) => Promise<unknown>,
	): void {
		onProgress(core, topic, async (tx, name, progress) => {
			const [id = "", rank] = name.split("/");
			const membership =
				progress === "expired" && (await getMembership(tx, id));
			if (membership && membership.expiresAt === null)
				await resend(tx, membership, Number(rank));
		});
	}

	onExpiry("group join", (tx, membership) => sendJoin(core, tx, membership));
	onExpiry(
		"group roster",
		async (tx, membership, rank) =>
			(await getGroupRow(tx, membership.groupId))?.rank === rank &&
			sendRosters(core, tx, membership.groupId, membership),
	);
	onExpiry("group invitation", async (tx, membership) => {
		if (membership.sealingKey) return;
		await dropMembership(core, tx, membership);
		await removeMember(core, tx, membership, "inviteeNotReached");
	});
	onProgress(core, "group farewell", async (tx, id, progress) => {
		const membership = progress !== "relayed" && (await getMembership(tx, id));
		if (!membership) return;
		const triesAgain =
			progress === "expired" &&
			core.lifetime.now() < (membership.expiresAt ?? 0);
		await (triesAgain ? sendFarewell : dropMembership)(core, tx, membership);
	});
}

/** Withdraws pending invitations when a contact is no longer recognised. Those who have joined stay members. */
async function withdrawInvitations(
	core: Core,
	tx: Transaction,
	personId: string,
): Promise<void> {
	const contact = await getContact(tx, personId);
	for (const group of await listGroupRowsWith(tx, personId)) {
		if (group.ownerId === personId && group.state === "invited")
			await endGroup(core, tx, group.id, "removed");
		if (
			group.ownerId !== core.me.get().id ||
			!(contact?.blocked || contact?.revoked)
		)
			continue;
		const pending = (await listMemberships(tx, group.id)).find(
			({ peerId, sealingKey }) => peerId === personId && !sealingKey,
		);
		if (!pending) continue;
		await dropMembership(core, tx, pending);
		await removeMember(core, tx, pending, "inviteeRemoved");
	}
}

/** In protected mode, a change in a member's verification or recognition may pause or resume their groups. */
async function recheckGroupsWith(
	core: Core,
	tx: Transaction,
	personId: string,
): Promise<void> {
	if (isNormalMode(core)) return;
	for (const group of await listGroupRowsWith(tx, personId)) {
		await core.keyring.refresh(tx, channelOf("group", group.id));
		await correctOwnName(core, tx, group.id);
		for (const { id, peerId } of await listMemberships(tx, group.id)) {
			if (peerId === personId)
				await core.keyring.refresh(tx, channelOf("membership", id));
		}
	}
}

async function spreadNickname(
	core: Core,
	tx: Transaction,
	nickname: string,
): Promise<void> {
	const { id } = core.me.get();
	const groups = await listGroupRowsWith(tx, id);
	for (const group of groups)
		if (group.ownerId === id) await saveMember(tx, group.id, { id, nickname });
	await core.backlog.start(
		tx,
		"send nickname",
		groups.map((group) => group.id),
	);
}

async function sendNickname(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const me = await getIdentity(tx);
	if ((await getGroupRow(tx, groupId))?.ownerId === me?.id)
		return sendRosters(core, tx, groupId);
	for (const membership of await listMemberships(tx, groupId))
		await sendJoin(core, tx, membership, me?.nickname);
}

export function maintainGroups(core: Core): void {
	const { recognitionBegan, recognitionEnded, trustChanged, blocked } =
		core.hooks;
	resendWhatExpired(core);
	resendMemberships(core);
	core.backlog.define("send nickname", {
		perStep: 1,
		handle: (tx, groupId) => sendNickname(core, tx, groupId),
	});
	core.hooks.renamed.add((tx, nickname) => spreadNickname(core, tx, nickname));
	core.hooks.modeChanged.add(async (tx) => {
		const myId = core.me.get().id;
		for (const { id, ownerId } of await listGroupRowsWith(tx, myId))
			if (ownerId !== myId) await correctOwnName(core, tx, id);
	});
	recognitionEnded.add((tx, personId) =>
		withdrawInvitations(core, tx, personId),
	);
	for (const hook of [recognitionBegan, recognitionEnded, trustChanged])
		hook.add((tx, personId) => recheckGroupsWith(core, tx, personId));
	blocked.add(async (tx, personId) => {
		for (const { id, ownerId } of await listGroupRowsWith(tx, personId))
			if (ownerId === personId) await endGroup(core, tx, id, "ownerBlocked");
	});
}
