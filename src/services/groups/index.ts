import { channelOf } from "@/src/protocol/channels";
import { STATUS } from "@/src/rules/groups";
import { getContact } from "@/src/stores/contacts";
import {
	deleteTask,
	earliestTask,
	type GroupTaskKind,
	scheduleTask,
} from "@/src/stores/group-tasks";
import { getGroupRow, listGroupRowsWith } from "@/src/stores/groups";
import { listMemberships } from "@/src/stores/memberships";
import { getSeat, listUnnamedSeats } from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { isNormalMode } from "../standing";
import { endGroup } from "./belonging";
import { fillGaps } from "./filling";
import { askFormerMembers } from "./former-members";
import { showGaps } from "./gaps";
import { leaveIfInfiltrated } from "./impostors";
import { refreshGroupKeys } from "./keys";
import { dropMembership } from "./membership";
import { expel, removeMember } from "./owning";
import { failUnconfirmedMessages, settleReceipts } from "./receipts";
import { resendWhatExpired } from "./resending";
import { reportPause, reviewGroup } from "./review";
import { nameSeat, seatKeyOf } from "./roster";
import { sendStatus } from "./status";
import { upgradeGroups } from "./upgrade";

async function endInvitation(
	core: Core,
	tx: Transaction,
	groupId: string,
	mark: string,
): Promise<void> {
	const group = await getGroupRow(tx, groupId);
	const seat = await getSeat(tx, { groupId, mark });
	if (seat?.state !== "invited") return;
	if (!seat.mine) await expel(core, tx, seat, "inviteeSilent");
	else if (group?.state === "invited")
		await endGroup(core, tx, group, "removed");
}

const TASKS: Record<
	GroupTaskKind,
	(core: Core, tx: Transaction, groupId: string, mark: string) => Promise<void>
> = {
	"send status": sendStatus,
	"fill gaps": fillGaps,
	"ask former members": askFormerMembers,
	"show gaps": showGaps,
	"settle receipts": settleReceipts,
	"end invitation": endInvitation,
};

/** An invitation outlasts the chat's 24 hours, but not a falling-out or a switch to protected mode. */
async function endInvitationsWith(
	core: Core,
	tx: Transaction,
	personId: string,
): Promise<void> {
	const contact = await getContact(tx, personId);
	const fellOut =
		!contact || contact.blocked || contact.revoked || contact.mismatched;
	if (!fellOut && isNormalMode(core)) return;
	for (const group of await listGroupRowsWith(tx, personId)) {
		if (group.ownerId === personId && group.state === "invited")
			await endGroup(core, tx, group, "left");
		if (group.ownerId !== core.me.get().id) continue;
		const seat = await getSeat(tx, seatKeyOf(core, group.id, personId));
		if (seat?.state !== "invited") continue;
		// They are sent nothing more, so their side of it ends when its time is up.
		for (const membership of await listMemberships(tx, group.id))
			if (membership.mark === seat.mark)
				await dropMembership(core, tx, membership);
		await removeMember(core, tx, seat, "inviteeRemoved");
	}
}

async function nameNewContact(
	core: Core,
	tx: Transaction,
	contactId: string,
): Promise<void> {
	for (const key of await listUnnamedSeats(tx)) {
		if (seatKeyOf(core, key.groupId, contactId).mark !== key.mark) continue;
		const seat = await getSeat(tx, key);
		const contact = await getContact(tx, contactId);
		if (seat && contact) await nameSeat(tx, seat, contact);
	}
}

/** In protected mode, a change in how the user stands with a member may pause or resume their groups. That cannot wait. */
async function reviewGroupsWith(
	core: Core,
	tx: Transaction,
	personId: string,
): Promise<void> {
	const groups = await listGroupRowsWith(tx, personId);
	const ids = groups.map(({ id }) => id);
	for (const groupId of ids) await leaveIfInfiltrated(core, tx, groupId);
	await core.backlog.defer(tx, "review group", ids);
	for (const groupId of isNormalMode(core) ? [] : ids) {
		await refreshGroupKeys(core, tx, groupId);
		const { mark } = seatKeyOf(core, groupId, personId);
		for (const membership of await listMemberships(tx, groupId))
			if (membership.mark === mark)
				await core.keyring.refresh(tx, channelOf("membership", membership.id));
	}
}

/** After a new nickname, or a change of mode that may have resumed some groups. */
async function updateEveryGroup(core: Core, tx: Transaction): Promise<void> {
	const groups = await listGroupRowsWith(tx, core.me.get().id);
	const ids = groups.map(({ id }) => id);
	const soon = core.lifetime.now() + STATUS.promptly;
	for (const groupId of ids)
		await scheduleTask(tx, { groupId, kind: "send status" }, soon);
	await core.backlog.defer(tx, "review group", ids);
}

export function maintainGroups(core: Core): void {
	const { hooks } = core;
	upgradeGroups(core);
	resendWhatExpired(core);
	failUnconfirmedMessages(core);
	keepDeadline(core, {
		table: "group_tasks",
		async due(tx) {
			const task = await earliestTask(tx);
			if (!task) return;
			await deleteTask(tx, task);
			await TASKS[task.kind](core, tx, task.groupId, task.mark);
		},
	});
	core.backlog.define("review group", {
		perStep: 2,
		handle: (tx, groupId) => reviewGroup(core, tx, groupId),
	});

	for (const hook of [hooks.renamed, hooks.modeChanged])
		hook.add((tx) => updateEveryGroup(core, tx));
	hooks.recognitionBegan.add((tx, id) => nameNewContact(core, tx, id));
	hooks.recognitionEnded.add((tx, id) => endInvitationsWith(core, tx, id));
	hooks.blocked.add(async (tx, personId) => {
		for (const group of await listGroupRowsWith(tx, personId))
			if (group.ownerId === personId)
				await endGroup(core, tx, group, "ownerBlocked");
	});
	for (const hook of [
		hooks.recognitionBegan,
		hooks.recognitionEnded,
		hooks.trustChanged,
		hooks.blocked,
	])
		hook.add((tx, personId) => reviewGroupsWith(core, tx, personId));
	hooks.met.add(async (tx, contactId) => {
		for (const { id, pauseTold } of await listGroupRowsWith(tx, contactId))
			if (pauseTold === null) await reportPause(core, tx, id);
	});
}
