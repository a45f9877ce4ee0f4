import type { Device } from "./device/types";
import { logFor } from "./lib/logger";
import { createTurns } from "./lib/timing";
import { createWritable, type Watchable } from "./lib/watchable";
import { type PhoneParts, type RunningPhone, startPhone } from "./phone";
import type { Platform } from "./platform/types";
import { createCrypto } from "./protocol/crypto";
import type { Phone } from "./services";
import {
	createIdentity,
	eraseSeed,
	hasSeed,
	loadSeed,
	type SetUpAnswers,
} from "./services/identity";
import {
	createLanguageSetting,
	type LanguageSetting,
} from "./services/language";
import { withdrawAllPublic } from "./services/leaving-public";
import { createSelfCheck, type SelfCheck } from "./services/self-check";
import { showsDamage, watchForDamage } from "./stores/damage";
import { getIdentity } from "./stores/identity";
import { getCheckpoint } from "./stores/lifetime";
import { migrate } from "./stores/migrations";
import { loadSettings } from "./stores/settings";
import { createStorage, type Storage } from "./stores/transaction";

const log = logFor("install");

export type BrokenCause =
	"unreadable" | "damaged" | "upgradeFailed" | "newerRelease" | "keyMissing";

export type InstallStage<Running = Phone> =
	| { kind: "starting" }
	| { kind: "setup" }
	| { kind: "ready"; phone: Running }
	| { kind: "broken"; cause: BrokenCause };

const DAMAGED: InstallStage = { kind: "broken", cause: "damaged" };

/** The app on one device, from before set-up to after erasing. */
export interface Install {
	platform: Platform;
	stage: Watchable<InstallStage>;
	language: LanguageSetting;
	selfCheck: SelfCheck;
	/** Resolves when the first start has reached a stage. */
	started: Promise<void>;
	setUp(answers: SetUpAnswers): Promise<void>;
	retry(): Promise<void>;
	/** Removes keys, history, files, settings and notifications. Nothing else ever does. */
	erase(): Promise<void>;
	stop(): Promise<void>;
}

export function openInstall(device: Device): Install {
	const { platform } = device;
	const stage = createWritable<InstallStage>({ kind: "starting" });
	const language = createLanguageSetting(platform);
	let storage: Storage | undefined;
	let parts: PhoneParts | undefined;
	let running: RunningPhone | undefined;
	const inTurn = createTurns();

	async function run(opened: PhoneParts): Promise<InstallStage> {
		const identity = await opened.storage.transact(getIdentity);
		if (!identity)
			return (await opened.storage.transact(getCheckpoint))
				? DAMAGED
				: { kind: "setup" };
		const seed = await loadSeed(platform, opened.crypto, identity.id);
		if (!seed) return { kind: "broken", cause: "keyMissing" };
		running = await startPhone(opened, identity, seed);
		return { kind: "ready", phone: running.phone };
	}

	async function open(): Promise<void> {
		let cause: BrokenCause = "unreadable";
		try {
			await language.load();
			const database = watchForDamage(await platform.openDatabase(), () =>
				haltForDamage(opened),
			);
			const opened = createStorage(database, platform.clock);
			storage = opened;
			const [tables] = await database.run([
				{ sql: "SELECT 1 FROM sqlite_schema LIMIT 1" },
			]);
			// SQLite takes an emptied file for a new one, and set-up would replace the key and erase the files.
			if (tables?.rows.length === 0 && (await hasSeed(platform)))
				return stage.set(DAMAGED);
			cause = "upgradeFailed";
			if (!(await migrate(database)))
				return stage.set({ kind: "broken", cause: "newerRelease" });
			cause = "unreadable";
			parts = {
				...device,
				storage,
				settings: await loadSettings(platform.settings),
				crypto: createCrypto(platform),
			};
			stage.set(await run(parts));
		} catch (error) {
			log.failure("start", error);
			stage.set({
				kind: "broken",
				cause: showsDamage(error) ? "damaged" : cause,
			});
		}
	}

	/** More writing could spread the damage, and a receipt could confirm what is then lost. */
	function haltForDamage(damaged: Storage): void {
		inTurn(async () => {
			if (storage === damaged) await close(DAMAGED);
		}).catch((error) => log.failure("halt", error));
	}

	async function close(
		meanwhile: InstallStage = { kind: "starting" },
	): Promise<void> {
		const closing = storage;
		stage.set(meanwhile);
		running?.stop();
		storage = parts = running = undefined;
		await closing?.close();
	}

	/** Only this key can ever withdraw the user's posts and SOS. A failure, as on a full disk, must not stop the erasing. */
	async function leavePublicArea(): Promise<void> {
		if (running)
			await withdrawAllPublic(running.phone).catch((error) =>
				log.failure("withdrawing what is public", error),
			);
	}

	async function wipe(): Promise<void> {
		for (const name of await platform.files.list())
			await platform.files.remove(name);
		await platform.deleteDatabase();
		await eraseSeed(platform);
		await (await loadSettings(platform.settings)).clear();
		await language.choose(null);
		await platform.notifications.dismissAll();
		await platform.radioControls?.setPaused(false);
		await platform.clearCache?.();
	}

	return {
		platform,
		stage,
		language,
		selfCheck: createSelfCheck(device, () => storage),
		started: inTurn(open),
		setUp: (answers) =>
			inTurn(async () => {
				if (!parts || stage.get().kind !== "setup") return;
				await createIdentity(parts, answers);
				stage.set(await run(parts));
			}),
		retry: () => inTurn(() => close().then(open)),
		erase: () =>
			inTurn(() =>
				leavePublicArea()
					.then(() => close())
					.then(wipe)
					.finally(open),
			),
		stop: () => inTurn(close),
	};
}
