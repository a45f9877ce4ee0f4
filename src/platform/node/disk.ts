import type BetterSqlite from "better-sqlite3";
import type { TextStore } from "@/src/platform/types";

/** A simulated phone's storage, which survives killing the app. */
export interface Disk {
	database: BetterSqlite.Database | null;
	files: Map<string, Uint8Array>;
	/** Files outside the app's folder, as a picker would offer them, by address. */
	outside: Map<string, Uint8Array>;
	settings: Map<string, string>;
	secrets: Map<string, string>;
	/** Room left for files. At 0, every write of any kind fails. */
	freeBytes: number;
}

/** How one launch of the app uses the disk. Both calls throw once that launch has been killed. */
export interface DiskAccess {
	disk: Disk;
	read<Result>(work: () => Result): Promise<Result>;
	/** Fails with a full disk unless `needs` bytes are free. */
	write<Result>(work: () => Result, needs?: number): Promise<Result>;
}

export function createDisk(): Disk {
	return {
		database: null,
		files: new Map(),
		outside: new Map(),
		settings: new Map(),
		secrets: new Map(),
		freeBytes: 8e9,
	};
}

export function openTextStore(
	{ read, write }: DiskAccess,
	values: Map<string, string>,
): TextStore {
	return {
		get: (key) => read(() => values.get(key) ?? null),
		set: (key, value) => write(() => void values.set(key, value)),
		remove: (key) => write(() => void values.delete(key), 0),
	};
}
