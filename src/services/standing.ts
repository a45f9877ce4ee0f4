import type { Channel } from "@/src/mesh/types";
import {
	channelOf,
	kindOfChannel,
	subjectOfChannel,
} from "@/src/protocol/channels";
import { type FillChannel, readFillSubject } from "@/src/protocol/group-marks";
import { type GroupState, standingInGroup } from "@/src/rules/groups";
import {
	isRecognised,
	type Recognition,
	recognitionOf,
} from "@/src/rules/recognition";
import { type Contact, getContact, listContacts } from "@/src/stores/contacts";
import { getGroup, getGroupRow } from "@/src/stores/groups";
import type { Lifetime } from "@/src/stores/lifetime";
import { hasUnverifiedMember } from "@/src/stores/members";
import { listMembershipPeers } from "@/src/stores/memberships";
import { getSeat, type Seat } from "@/src/stores/seats";
import type { SettingsStore } from "@/src/stores/settings";
import type { Reader } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";

export interface StandingContext {
	settings: SettingsStore;
	lifetime: Lifetime;
}

function recognitionNow(
	{ settings, lifetime }: StandingContext,
	contact: Contact,
): Recognition {
	return recognitionOf(contact, settings.get().mode, lifetime.now());
}

export function recognises(
	context: StandingContext,
	contact: Contact,
): boolean {
	return isRecognised(recognitionNow(context, contact));
}

export async function recognisedContact(
	context: StandingContext,
	db: Reader,
	id: string,
): Promise<Contact | null> {
	const contact = await getContact(db, id);
	return contact && recognises(context, contact) ? contact : null;
}

export async function requireContact(db: Reader, id: string): Promise<Contact> {
	const contact = await getContact(db, id);
	if (!contact) throw new Refusal("notAContact");
	return contact;
}

export async function requireRecognised(
	context: StandingContext,
	db: Reader,
	id: string,
): Promise<Contact> {
	const contact = await requireContact(db, id);
	const recognition = recognitionNow(context, contact);
	if (!isRecognised(recognition))
		throw new Refusal("unrecognised", { recognition });
	return contact;
}

export async function requireActiveGroup(
	context: StandingContext,
	db: Reader,
	id: string,
): Promise<void> {
	const group = await getGroup(db, id);
	const standing = group
		? standingInGroup(group, context.settings.get().mode)
		: "left";
	if (standing !== "active") throw new Refusal("groupShut", { standing });
}

export function isNormalMode({ settings }: StandingContext): boolean {
	return settings.get().mode === "normal";
}

export function requireNormalMode(context: StandingContext): void {
	if (!isNormalMode(context))
		throw new Refusal("unrecognised", { recognition: "paused" });
}

/** Whether the group is in this state, and protected mode has not paused it. */
export async function isGroupOpen(
	context: StandingContext,
	db: Reader,
	id: string,
	state: GroupState = "active",
): Promise<boolean> {
	if ((await getGroupRow(db, id))?.state !== state) return false;
	return isNormalMode(context) || !(await hasUnverifiedMember(db, id));
}

/** Whether the user takes another member's messages, whoever brings them. */
export function listensTo(
	context: StandingContext,
	{ mine, blocked, verified }: Seat,
): boolean {
	return !mine && !blocked && (verified || isNormalMode(context));
}

export async function isFillOpen(
	context: StandingContext,
	db: Reader,
	fill: FillChannel,
): Promise<boolean> {
	const peer = await getSeat(db, fill);
	if (!peer || !listensTo(context, peer)) return false;
	const { groupId, role, late } = fill;
	// A former member goes by the last list of members that they heard.
	if (late && role === "maker") return peer.state === "joined";
	return (late || peer.state === "joined") && isGroupOpen(context, db, groupId);
}

/** Whether this phone may now send and receive on a channel that it has keys for. */
export async function isChannelOpen(
	context: StandingContext,
	db: Reader,
	channel: Channel,
): Promise<boolean> {
	switch (kindOfChannel(channel)) {
		case "contact":
			return (
				(await recognisedContact(context, db, subjectOfChannel(channel))) !==
				null
			);
		case "group":
			return isGroupOpen(context, db, subjectOfChannel(channel));
		case "fill":
			return isFillOpen(
				context,
				db,
				readFillSubject(subjectOfChannel(channel)),
			);
		case "membership": {
			// A member's end stays open in protected mode, as nothing that they send on it names them.
			if (isNormalMode(context)) return true;
			const [owned] = await listMembershipPeers(db, subjectOfChannel(channel));
			return (
				!owned || (await recognisedContact(context, db, owned.peerId)) !== null
			);
		}
		case "introduction":
		case "unfinished":
			return true;
		default:
			return isNormalMode(context);
	}
}

/** The keys of a group that the user has left still seal what they wrote before, though nothing is admitted. */
async function isStillSending(
	context: StandingContext,
	db: Reader,
	channel: Channel,
): Promise<boolean> {
	return (
		kindOfChannel(channel) === "group" &&
		isGroupOpen(context, db, subjectOfChannel(channel), "left")
	);
}

export async function openChannelsAmong(
	context: StandingContext,
	db: Reader,
	channels: readonly Channel[],
): Promise<Set<Channel>> {
	// At start-up one query for all contacts spares hundreds.
	const contacts = new Map(
		(channels.length > 1 ? await listContacts(db) : []).map((contact) => [
			channelOf("contact", contact.id),
			contact,
		]),
	);
	// In protected mode a membership's channel follows the contact at its other end, as in `isChannelOpen`.
	if (contacts.size > 0 && !isNormalMode(context))
		for (const { id, peerId } of await listMembershipPeers(db)) {
			const peer = contacts.get(channelOf("contact", peerId));
			if (peer) contacts.set(channelOf("membership", id), peer);
		}
	const open = new Set<Channel>();
	for (const channel of channels) {
		const contact = contacts.get(channel);
		if (
			contact
				? recognises(context, contact)
				: (await isChannelOpen(context, db, channel)) ||
					(await isStillSending(context, db, channel))
		)
			open.add(channel);
	}
	return open;
}
