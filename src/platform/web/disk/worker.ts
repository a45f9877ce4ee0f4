// One phone's folder of the browser's private file system, which is the worker's name.
import { expose, proxy } from "comlink";
import type { Platform } from "@/src/platform/types";
import { openPool, openPooledDatabase } from "./database";
import { filesIn } from "./files";

export type Disk = Pick<Platform, "openDatabase" | "deleteDatabase" | "files">;

// Held for life, so that whoever comes next waits until these files are let go.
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
