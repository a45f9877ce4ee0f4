import { createHash } from "node:crypto";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Platform } from "@/src/platform/types";
import { type ClockControls, createPhoneClock } from "./clock";
import { createControls, type MachineControls, type Run } from "./controls";
import { openDatabase } from "./database";
import { createDisk, type Disk, type DiskAccess, openTextStore } from "./disk";
import { openFiles } from "./files";
import type { Random } from "./random";
import { createSodium } from "./sodium";
import type { Timeline } from "./timeline";

/** A killed app's promises keep running in this process. Their calls to the platform throw this, so they have no effect. */
export class Killed extends Error {
	override name = "Killed";
}

export class DiskFull extends Error {
	override name = "DiskFull";
	override message = "database or disk is full";
}

/** A simulated phone, its radio aside. Nothing in it waits for real time. */
export interface Machine extends MachineControls, ClockControls {
	disk: Disk;
	/** Starts a run of the app, and kills the last one. */
	launch(onKilled?: () => void): Platform;
	running(): boolean;
	/** Ends the app without warning. An open transaction is undone. */
	kill(): void;
	/** Kills the app straight after its Nth write from now: a statement, commit, file or setting. */
	killAtWrite(count: number): void;
	/** Kills the app and starts the monotonic clock again. */
	reboot(): void;
	setAsleep(asleep: boolean): void;
	setDiskFull(full: boolean): void;
}

export function createMachine(timeline: Timeline, random: Random): Machine {
	const disk = createDisk();
	const roomyDisk = disk.freeBytes;
	const [controls, partsFor] = createControls();
	const clock = createPhoneClock(timeline, () => controls.counts.wakeUps++);
	let endings: Set<Unsubscribe> | null = null;
	let writesLeft = Number.POSITIVE_INFINITY;

	function kill(): void {
		const ending = [...(endings ?? [])];
		endings = null;
		writesLeft = Number.POSITIVE_INFINITY;
		if (disk.database?.inTransaction) disk.database.exec("ROLLBACK");
		for (const end of ending) end();
	}

	function startRun(): Run & { alive(): boolean } {
		if (endings) kill();
		const own = new Set<Unsubscribe>();
		endings = own;
		return {
			alive: () => endings === own,
			check() {
				if (endings !== own) throw new Killed();
			},
			own(unsubscribe) {
				const end = (): void => void (own.delete(end) && unsubscribe());
				own.add(end);
				return end;
			},
		};
	}

	function accessFor({ check }: Run): DiskAccess {
		return {
			disk,
			async read(work) {
				check();
				return work();
			},
			async write(work, needs = 1) {
				check();
				if (disk.freeBytes < needs) throw new DiskFull();
				const result = work();
				if (--writesLeft <= 0) kill();
				check();
				return result;
			},
		};
	}

	function launch(onKilled?: () => void): Platform {
		const run = startRun();
		const access = accessFor(run);
		if (onKilled) run.own(onKilled);
		return {
			...partsFor(run),
			openDatabase: () => access.read(() => openDatabase(access)),
			deleteDatabase: () =>
				access.write(() => {
					disk.database?.close();
					disk.database = null;
				}, 0),
			settings: openTextStore(access, disk.settings),
			secrets: openTextStore(access, disk.secrets),
			files: openFiles(access),
			clock: clock.open(run.alive),
			randomBytes: random.bytes,
			sodium: createSodium(random.bytes),
			sha256: async (bytes) =>
				new Uint8Array(createHash("sha256").update(bytes).digest()),
		};
	}

	return {
		...controls,
		disk,
		launch,
		kill,
		running: () => endings !== null,
		killAtWrite(count) {
			writesLeft = count;
		},
		reboot() {
			kill();
			clock.reboot();
		},
		shiftWallClock: clock.shiftWallClock,
		setWallClock: clock.setWallClock,
		pendingTimers: clock.pendingTimers,
		setAsleep: clock.setAsleep,
		setDiskFull(full) {
			disk.freeBytes = full ? 0 : roomyDisk;
		},
	};
}
