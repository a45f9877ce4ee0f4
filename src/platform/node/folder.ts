import { createHash } from "node:crypto";
import * as fs from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import type { Files } from "@/src/platform/types";

const { O_CREAT, O_RDONLY, O_WRONLY } = fs.constants;

/** Files on the real disk. As on phones, each call opens its file and answers at once. */
export function openFolder(folder: string): Files {
	const pathOf = (name: string): string => join(folder, name);

	async function opened<Result>(
		name: string,
		flags: number,
		work: (file: number) => Result,
	): Promise<Result> {
		const file = fs.openSync(pathOf(name), flags);
		try {
			return work(file);
		} finally {
			fs.closeSync(file);
		}
	}

	fs.mkdirSync(folder, { recursive: true });
	return {
		size: async (name) =>
			fs.statSync(pathOf(name), { throwIfNoEntry: false })?.size ?? null,
		read: (name, offset, length) =>
			opened(name, O_RDONLY, (file) => {
				const bytes = new Uint8Array(length);
				return bytes.subarray(0, fs.readSync(file, bytes, 0, length, offset));
			}),
		write: (name, offset, bytes) =>
			opened(name, O_WRONLY | O_CREAT, (file) => {
				if (fs.writeSync(file, bytes, 0, bytes.length, offset) < bytes.length)
					throw new Error("The disk is full");
			}),
		adopt: async (uri, name) => fs.copyFileSync(new URL(uri), pathOf(name)),
		peek: async (uri, length) =>
			fs.readFileSync(new URL(uri)).subarray(0, length),
		remove: async (name) => fs.rmSync(pathOf(name), { force: true }),
		list: async () => fs.readdirSync(folder),
		uri: async (name) => pathToFileURL(pathOf(name)).href,
		sha256: (name) =>
			opened(name, O_RDONLY, (file) => {
				const hash = createHash("sha256");
				const bytes = new Uint8Array(65_536);
				for (;;) {
					const length = fs.readSync(file, bytes);
					if (length === 0) return hash.digest("hex");
					hash.update(bytes.subarray(0, length));
				}
			}),
		async freeBytes() {
			const { bavail, bsize } = fs.statfsSync(folder);
			return bavail * bsize;
		},
	};
}
