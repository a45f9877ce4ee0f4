import { createHash } from "node:crypto";
import type { Files } from "@/src/platform/types";
import type { DiskAccess } from "./disk";

const SCHEME = "memory:///";
const EMPTY = new Uint8Array(0);

// Allocates more than is needed, so that most appends do not copy the file.
function extended(file: Uint8Array, length: number): Uint8Array {
	if (length <= file.buffer.byteLength)
		return new Uint8Array(file.buffer, 0, length);
	const larger = new Uint8Array(Math.max(length, file.length * 2));
	larger.set(file);
	return larger.subarray(0, length);
}

export function openFiles({ disk, read, write }: DiskAccess): Files {
	const { files } = disk;

	function existing(name: string): Uint8Array {
		const file = files.get(name);
		if (!file) throw new Error(`No such file: ${name}`);
		return file;
	}

	function picked(uri: string): Uint8Array {
		return disk.outside.get(uri) ?? existing(uri.replace(SCHEME, ""));
	}

	function store(name: string, file: Uint8Array): void {
		disk.freeBytes -= file.length - (files.get(name)?.length ?? 0);
		files.set(name, file);
	}

	return {
		size: (name) => read(() => files.get(name)?.length ?? null),
		read: (name, offset, length) =>
			read(() => existing(name).slice(offset, offset + length)),
		write(name, offset, bytes) {
			const before = files.get(name) ?? EMPTY;
			const length = Math.max(before.length, offset + bytes.length);
			return write(() => {
				const file = extended(before, length);
				file.set(bytes, offset);
				store(name, file);
			}, length - before.length);
		},
		async adopt(uri, name) {
			const source = picked(uri);
			await write(() => store(name, new Uint8Array(source)), source.length);
		},
		peek: (uri, length) =>
			read(() => new Uint8Array(picked(uri).subarray(0, length))),
		remove: (name) =>
			write(() => {
				store(name, EMPTY);
				files.delete(name);
			}, 0),
		list: () => read(() => [...files.keys()]),
		uri: (name) => read(() => SCHEME + name),
		sha256: (name) =>
			read(() => createHash("sha256").update(existing(name)).digest("hex")),
		freeBytes: () => read(() => disk.freeBytes),
	};
}
