import { logFor } from "@/src/lib/logger";
import type { Unsubscribe } from "@/src/lib/watchable";
import { encodePoint } from "@/src/protocol/point";
import type { Fix } from "@/src/rules/guidance";
import { ROUGH_FIX_METRES } from "@/src/rules/sos";
import { getOwnSos, type OwnSos } from "@/src/stores/own-sos";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { publishSos } from "./own";

const log = logFor("sos");

const errorOf = ({ accuracy }: Fix): number =>
	accuracy ?? Number.POSITIVE_INFINITY;

function publishFix(
	core: Core,
	tx: Transaction,
	sos: OwnSos,
	fix: Fix,
): Promise<number> {
	return publishSos(core, tx, {
		...sos,
		point: encodePoint(fix),
		pointAge: 0,
		locating: false,
	});
}

/** Gives GPS a few more seconds, and sends its best fix unless the SOS has changed since `revision`. */
async function improveOn(
	core: Core,
	rough: Fix,
	revision: number,
): Promise<void> {
	const fix = await core.platform.position.once();
	if (!fix || errorOf(fix) >= errorOf(rough)) return;
	core.storage.background("better position", async (tx) => {
		const sos = await getOwnSos(tx);
		if (sos?.revision === revision) await publishFix(core, tx, sos, fix);
	});
}

/** The first fix leaves at once however rough it is, as the phone may be pocketed before the next. */
function sendFirstFix(core: Core, fix: Fix): void {
	core.storage.background("first position", async (tx) => {
		const sos = await getOwnSos(tx);
		if (!sos?.locating || sos.expiresAt <= core.lifetime.now()) return;
		const revision = await publishFix(core, tx, sos, fix);
		if (errorOf(fix) > ROUGH_FIX_METRES)
			tx.afterCommit(() => {
				improveOn(core, fix, revision).catch((error) =>
					log.failure("better position", error),
				);
			});
	});
}

/** Runs GPS while the user's SOS waits for the position that they asked to add, and only with the app on screen. */
export function locateForSos(core: Core): void {
	const { storage } = core;
	const { foreground, permissions, position } = core.platform;
	let locating = false;
	let stopGps: Unsubscribe | null = null;

	function update(): void {
		if (
			locating &&
			foreground.get() &&
			permissions.status.get().location === "granted"
		) {
			stopGps ??= position.watch((fix) => sendFirstFix(core, fix));
		} else {
			stopGps?.();
			stopGps = null;
		}
	}

	function readSos(): void {
		storage.background("locating for the SOS", async (db) => {
			locating = (await getOwnSos(db))?.locating === true;
			update();
		});
	}

	readSos();
	core.onStop(storage.onCommit((tables) => tables.has("own_sos") && readSos()));
	core.onStop(foreground.watch(update));
	core.onStop(permissions.status.watch(update));
	core.onStop(() => stopGps?.());
}
