// Keeps one phone's database and files in the browser's private file system, in a folder named after this worker.
import { expose, proxy } from "comlink";
import type { Platform } from "@/src/platform/types";
import { openPool, openPooledDatabase } from "./database";
import { filesIn } from "./files";

export type Disk = Pick<Platform, "openDatabase" | "deleteDatabase" | "files">;

// The lock is held until this worker ends, so a restarted app waits until the files are free.
const ownership = new Promise((owned) =>
	navigator.locks.request(self.name, () => new Promise(() => owned(true))),
);
const pool = ownership.then(() => openPool(`${self.name}/database`));

async function openFilesFolder(): Promise<FileSystemDirectoryHandle> {
	await ownership;
	const root = await navigator.storage.getDirectory();
	const own = await root.getDirectoryHandle(self.name, { create: true });
	return own.getDirectoryHandle("files", { create: true });
}

expose({
	openDatabase: async () => proxy(openPooledDatabase(await pool)),
	deleteDatabase: async () => (await pool).wipeFiles(),
	files: filesIn(openFilesFolder()),
} satisfies Disk);
