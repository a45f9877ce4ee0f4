import type { Channel } from "@/src/mesh/types";
import {
	channelOf,
	kindOfChannel,
	subjectOfChannel,
} from "@/src/protocol/channels";
import { standingInGroup } from "@/src/rules/groups";
import {
	isRecognised,
	type Recognition,
	recognitionOf,
} from "@/src/rules/recognition";
import { type Contact, getContact, listContacts } from "@/src/stores/contacts";
import { getGroup, getGroupRow } from "@/src/stores/groups";
import type { Lifetime } from "@/src/stores/lifetime";
import { getMembership, listMembershipPeers } from "@/src/stores/memberships";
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
		case "group": {
			const id = subjectOfChannel(channel);
			// Its members matter only in protected mode, and reading them all would slow the start.
			if (isNormalMode(context))
				return (await getGroupRow(db, id))?.state === "active";
			const group = await getGroup(db, id);
			return group !== null && standingInGroup(group, "protected") === "active";
		}
		case "membership": {
			if (isNormalMode(context)) return true;
			const membership = await getMembership(db, subjectOfChannel(channel));
			return (
				(await recognisedContact(context, db, membership?.peerId ?? "")) !==
				null
			);
		}
		case "introduction":
			return true;
		default:
			return isNormalMode(context);
	}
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
				: await isChannelOpen(context, db, channel)
		)
			open.add(channel);
	}
	return open;
}
