import { bytesToHex } from "@noble/ciphers/utils.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { createTurns } from "@/src/lib/timing";
import type { Files } from "@/src/platform/types";

declare global {
	interface FileSystemFileHandle {
		/** Exists only in workers. It is the only browser API that writes into a file without copying the whole file. */
		createSyncAccessHandle(): Promise<{
			write(bytes: Uint8Array, options: { at: number }): number;
			close(): void;
		}>;
	}
}

function nullIfMissing(error: unknown): null {
	if (error instanceof DOMException && error.name === "NotFoundError")
		return null;
	throw error;
}

export function filesIn(folder: Promise<FileSystemDirectoryHandle>): Files {
	const addresses = new Map<string, string>();
	// Calls run one at a time, as a write locks its file and makes a read in progress fail.
	const inTurn = createTurns();

	function reading<Result>(
		name: string,
		read: (file: File) => Result | Promise<Result>,
	): Promise<Result> {
		return inTurn(async () => {
			const handle = await (await folder).getFileHandle(name);
			return read(await handle.getFile());
		});
	}

	function changing(
		name: string,
		change: (file: FileSystemFileHandle) => Promise<void>,
	): Promise<void> {
		return inTurn(async () => {
			URL.revokeObjectURL(addresses.get(name) ?? "");
			addresses.delete(name);
			await change(await (await folder).getFileHandle(name, { create: true }));
		});
	}

	return {
		size: (name) => reading(name, (file) => file.size).catch(nullIfMissing),
		read: (name, offset, length) =>
			reading(name, async (file) => {
				const piece = file.slice(offset, offset + length);
				return new Uint8Array(await piece.arrayBuffer());
			}),
		write: (name, at, bytes) =>
			changing(name, async (file) => {
				const access = await file.createSyncAccessHandle();
				try {
					if (access.write(bytes, { at }) !== bytes.length)
						throw new Error("The disk is full");
				} finally {
					access.close();
				}
			}),
		async adopt(uri, name) {
			const source = await (await fetch(uri)).blob();
			await changing(name, async (file) =>
				source.stream().pipeTo(await file.createWritable()),
			);
		},
		async peek(uri, length) {
			const source = await (await fetch(uri)).blob();
			return new Uint8Array(await source.slice(0, length).arrayBuffer());
		},
		remove: (name) =>
			changing(name, async () => (await folder).removeEntry(name)),
		list: () => inTurn(async () => Array.fromAsync((await folder).keys())),
		uri: (name) =>
			reading(name, (file) => {
				const address = addresses.get(name) ?? URL.createObjectURL(file);
				addresses.set(name, address);
				return address;
			}),
		sha256: (name) =>
			reading(name, async (file) => {
				const hash = sha256.create();
				const write = (piece: Uint8Array): void => void hash.update(piece);
				await file.stream().pipeTo(new WritableStream({ write }));
				return bytesToHex(hash.digest());
			}),
		async freeBytes() {
			const { quota = 0, usage = 0 } = await navigator.storage.estimate();
			return quota - usage;
		},
	};
}
