import { bytesToHex } from "@noble/ciphers/utils.js";
import {
	closeIntroduction,
	confirmIntroduction,
	scanInvitation,
	showInvitation,
} from "@/src/actions/introduction";
import { acceptWave, waveAt } from "@/src/actions/waves";
import { SECOND } from "@/src/lib/durations";
import type { NearbyPhone } from "@/src/services/nearby";
import { listMessages, type Message } from "@/src/stores/messages";
import { listWaves, type Wave } from "@/src/stores/waves";
import type { Handset, World } from "./world";

const SETTLING = 3 * SECOND;
const WHOLE_HISTORY = -1;

/** A person's id, which is also the id of every direct conversation with them. */
export function idOf({ phone }: Handset): string {
	return phone.me.get().id;
}

/** How `viewer` sees `other` in direct range, if it does. */
export function sighting(
	viewer: Handset,
	other: Handset,
): NearbyPhone | undefined {
	const wanted = bytesToHex(other.phone.mesh.discoveryId.get());
	return viewer.phone.nearby
		.get()
		.find(({ discoveryId }) => discoveryId === wanted);
}

/** The bubbles of `viewer`'s chat with `other`, oldest first. */
export async function chatOf(
	viewer: Handset,
	other: Handset,
): Promise<Message[]> {
	const history = await viewer.phone.storage.transact((tx) =>
		listMessages(tx, idOf(other), WHOLE_HISTORY),
	);
	return history.filter(({ type }) => type !== "event").reverse();
}

async function whenFound<Found>(
	world: World,
	find: () => Found | undefined | Promise<Found | undefined>,
): Promise<Found> {
	await world.until(find);
	return (await find()) ?? whenFound(world, find);
}

/** Brings two phones into range, and waits until each sees the other. */
export async function meet(
	world: World,
	a: Handset,
	b: Handset,
): Promise<void> {
	world.link(a, b);
	await world.until(() => sighting(a, b) && sighting(b, a));
}

/** They meet and `from` waves. Resolves with the wave in `to`'s inbox. */
export async function wave(
	world: World,
	from: Handset,
	to: Handset,
): Promise<Wave> {
	await meet(world, from, to);
	const { discoveryId } = await whenFound(world, () => sighting(from, to));
	await waveAt(from.phone, discoveryId);
	return whenFound(world, async () => {
		const inbox = await to.phone.storage.transact(listWaves);
		return inbox.find(({ authorId }) => authorId === idOf(from));
	});
}

async function recognise(world: World, a: Handset, b: Handset): Promise<void> {
	await world.until(
		() => sighting(a, b)?.contactId && sighting(b, a)?.contactId,
	);
	await world.run(SETTLING);
}

/** `a` waves and `b` accepts: unverified contacts, left in range. */
export async function befriend(
	world: World,
	a: Handset,
	b: Handset,
): Promise<void> {
	const { id } = await wave(world, a, b);
	await acceptWave(b.phone, id);
	await recognise(world, a, b);
}

/** Add in person, in either mode: contacts verified both ways, left in range. */
export async function addInPerson(
	world: World,
	a: Handset,
	b: Handset,
): Promise<void> {
	const phones = [a.phone, b.phone];
	const bothAt = (step: string): Promise<number> =>
		world.until(() =>
			phones.every(({ introduction }) => introduction.get().step === step),
		);

	await meet(world, a, b);
	await showInvitation(a.phone);
	const shown = a.phone.introduction.get();
	if (shown.step === "showing") await scanInvitation(b.phone, shown.code);
	await bothAt("comparing");
	for (const phone of phones) await confirmIntroduction(phone);
	await bothAt("done");
	for (const phone of phones) await closeIntroduction(phone);
	await recognise(world, a, b);
}
