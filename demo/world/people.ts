import { parseDate } from "@internationalized/date";
import { bytesToHex } from "@noble/ciphers/utils.js";
import type { Remote } from "@/demo/frame/remote";
import { SECOND } from "@/src/lib/durations";
import { NORMAL_MODE_AGE } from "@/src/rules/age";
import type { NearbyPhone } from "@/src/services/nearby";
import { listWaves } from "@/src/stores/waves";
import type { DemoPhone } from "./demo-phone";

const PATIENCE = 45 * SECOND;

export async function waitFor<Found>(
	what: string,
	find: () => Promise<Found | null | undefined | false>,
): Promise<Found> {
	const giveUpAt = performance.now() + PATIENCE;
	while (performance.now() < giveUpAt) {
		const found = await find();
		if (found) return found;
		await new Promise((resolve) => setTimeout(resolve, 40));
	}
	throw new Error(`Gave up waiting for ${what}`);
}

/** The phone's app, once it has started. */
export async function appOn({ letter, activity }: DemoPhone): Promise<Remote> {
	return waitFor(`phone ${letter} to start`, async () => {
		const app = activity.get().frame?.remote;
		return app?.install.stage.get().kind !== "starting" && app;
	});
}

export function idOf(app: Remote): string {
	return app.phone().me.get().id;
}

function sighting(viewer: Remote, other: Remote): NearbyPhone | undefined {
	const id = bytesToHex(other.phone().mesh.discoveryId.get());
	const inRange = viewer.phone().nearby.get();
	return inRange.find(({ discoveryId }) => discoveryId === id);
}

/** Resolves with how `a` sees `b`, once each sees the other. */
export function meeting(a: Remote, b: Remote): Promise<NearbyPhone> {
	return waitFor("a link", async () => sighting(b, a) && sighting(a, b));
}

async function recognition(a: Remote, b: Remote): Promise<void> {
	await waitFor(
		"recognition",
		async () => sighting(a, b)?.contactId && sighting(b, a)?.contactId,
	);
}

/** Gives onboarding's answers on a fresh install. */
export async function setUp(
	phone: DemoPhone,
	nickname: string,
	age = 30,
): Promise<Remote> {
	for (const name of ["bluetooth", "localNetwork", "notifications"] as const)
		phone.setPermission(name, "granted");
	const app = await appOn(phone);
	const today = parseDate(app.install.platform.clock.today());
	const normal = age >= NORMAL_MODE_AGE;
	await app.install.setUp({
		nickname,
		birthDate: today.subtract({ years: age, months: 6 }).toString(),
		mode: normal ? "normal" : "protected",
		listed: normal,
		sociable: false,
	});
	return app;
}

/** `a` waves and `b` accepts. */
export async function befriend(a: Remote, b: Remote): Promise<void> {
	await a.actions.waveAt(a.phone(), (await meeting(a, b)).discoveryId);
	const wave = await waitFor("the wave", async () =>
		(await b.phone().storage.transact(listWaves)).find(
			({ authorId }) => authorId === idOf(a),
		),
	);
	await b.actions.acceptWave(b.phone(), wave.id);
	await recognition(a, b);
}

/** Add in person: `b` scans `a`'s code, and both confirm the six words. */
export async function addInPerson(a: Remote, b: Remote): Promise<void> {
	const bothAt = (step: string): Promise<boolean> =>
		waitFor(`the introduction to be ${step}`, async () =>
			[a, b].every((app) => app.phone().introduction.get().step === step),
		);
	await meeting(a, b);
	await a.actions.showInvitation(a.phone());
	const shown = a.phone().introduction.get();
	if (shown.step === "showing")
		await b.actions.scanInvitation(b.phone(), shown.code);
	await waitFor(
		"the scan",
		async () => b.phone().introduction.get().step === "seated",
	);
	await a.actions.finishScanning(a.phone());
	await bothAt("comparing");
	for (const app of [a, b]) await app.actions.confirmIntroduction(app.phone());
	await bothAt("done");
	for (const app of [a, b]) await app.actions.closeIntroduction(app.phone());
	await recognition(a, b);
}
