import type { Device } from "@/src/device/types";
import { SECOND } from "@/src/lib/durations";
import { recentLogs } from "@/src/lib/logger";
import { withTimeout } from "@/src/lib/timing";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Storage } from "@/src/stores/transaction";
import { checkNotification, checkRing } from "./alerts";
import { checkCryptography } from "./cryptography";
import { checkDates, checkPhotos } from "./formats";
import { checkLocked } from "./locked";
import { checkAdvertising, checkScanning } from "./radio";
import type { Check, Obstacle, ScreenParts } from "./steps";
import { checkDatabase, checkFiles, checkKeyStore } from "./storage";

const PATIENCE = 15 * SECOND;
/** A path holds an ID of this install, and an address is some phone's. */
const IDENTIFYING = /(file:)?(\/+[\w.~%@=+-]+){2,}|(\w\w:){5}\w\w/g;

/** A broken native call may never answer. */
function impatient(check: Check): Check {
	return (subject) =>
		withTimeout(subject.platform.clock, PATIENCE, check(subject));
}

const CHECKS = [
	["cryptography", impatient(checkCryptography)],
	["keyStore", impatient(checkKeyStore)],
	["database", impatient(checkDatabase)],
	["files", impatient(checkFiles)],
	["photos", impatient(checkPhotos)],
	["dates", checkDates],
	["notification", impatient(checkNotification)],
	["advertising", impatient(checkAdvertising)],
	["scanning", impatient(checkScanning)],
	["ring", checkRing],
] as const;

export type CheckName = (typeof CHECKS)[number][0] | "locked";

export type Outcome =
	| { status: "running" | "passed" | Obstacle }
	/** `detail` is for developers, in English. */
	| { status: "failed"; detail: string };

export type Outcomes = Partial<Record<CheckName, Outcome>>;

/** Tries each native part on the phone itself. It works even when the engine could not start. */
export interface SelfCheck {
	outcomes: Watchable<Outcomes>;
	/** Every check but the locked one. */
	run(screen: ScreenParts): Promise<void>;
	runLocked(): Promise<void>;
	/** The outcomes and the latest logs, with no key, name or place. */
	report(): string;
}

function describe(error: unknown): string {
	if (!(error instanceof Error)) return String(error);
	const code = "code" in error ? ` (${error.code})` : "";
	const cause = error.cause ? `: ${describe(error.cause)}` : "";
	return `${error.message}${code}${cause}`;
}

export function createSelfCheck(
	device: Device,
	storage: () => Storage | undefined,
): SelfCheck {
	const outcomes = createWritable<Outcomes>({});
	let running: Promise<void> | undefined;

	async function record(
		name: CheckName,
		check: () => ReturnType<Check>,
	): Promise<void> {
		const note = (outcome: Outcome): void =>
			outcomes.set({ ...outcomes.get(), [name]: outcome });
		if (outcomes.get()[name]?.status === "running") return;
		note({ status: "running" });
		try {
			note({ status: await check() });
		} catch (error) {
			const detail = describe(error).replace(IDENTIFYING, "…");
			note({ status: "failed", detail });
		}
	}

	async function runAll(screen: ScreenParts): Promise<void> {
		const { locked } = outcomes.get();
		outcomes.set(locked ? { locked } : {});
		for (const [name, check] of CHECKS)
			await record(name, () =>
				check({ ...device, ...screen, storage: storage() }),
			);
		running = undefined;
	}

	return {
		outcomes,
		run(screen) {
			running ??= runAll(screen);
			return running;
		},
		runLocked: () => record("locked", () => checkLocked(device)),
		report: () =>
			[
				...Object.entries(outcomes.get()).map(([name, outcome]) =>
					outcome.status === "failed"
						? `${name}: FAILED, ${outcome.detail}`
						: `${name}: ${outcome.status}`,
				),
				`radio: ${JSON.stringify(device.transport.state().get())}`,
				`permissions: ${JSON.stringify(device.platform.permissions.status.get())}`,
				...recentLogs(),
			].join("\n"),
	};
}
