import { bytesToHex } from "@noble/ciphers/utils.js";
import {
	closeIntroduction,
	confirmIntroduction,
	finishScanning,
	scanInvitation,
	showInvitation,
} from "@/src/actions/introduction";
import { acceptWave, waveAt } from "@/src/actions/waves";
import type { Introduction } from "@/src/api/introduction";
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

export function introductionsAt(
	world: World,
	people: readonly Handset[],
	step: Introduction["step"],
): Promise<number> {
	return world.until(() =>
		people.every(({ phone }) => phone.introduction.get().step === step),
	);
}

/** The host shows a code, and each guest scans it. */
export async function scanCodeOf(
	host: Handset,
	guests: readonly Handset[],
): Promise<void> {
	await showInvitation(host.phone);
	const shown = host.phone.introduction.get();
	if (shown.step === "showing")
		for (const { phone } of guests) await scanInvitation(phone, shown.code);
}

/** Add in person, in either mode: all are verified both ways, and the guests are left in the host's range. */
export async function addInPerson(
	world: World,
	host: Handset,
	...guests: Handset[]
): Promise<void> {
	const everyone = [host, ...guests];
	for (const guest of guests) await meet(world, host, guest);
	await scanCodeOf(host, guests);
	await introductionsAt(world, guests, "seated");
	await finishScanning(host.phone);
	await introductionsAt(world, everyone, "comparing");
	for (const { phone } of everyone) await confirmIntroduction(phone);
	await introductionsAt(world, everyone, "done");
	for (const { phone } of everyone) await closeIntroduction(phone);
	for (const guest of guests) await recognise(world, host, guest);
}
