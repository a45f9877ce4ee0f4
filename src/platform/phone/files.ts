import { File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { nearbyRadio } from "@/modules/nearby-radio";
import type { Files } from "@/src/platform/types";
import { fitsMesh } from "@/src/rules/transfers";
import { clearLent } from "./lent";
import { privateFolder } from "./storage";

const fileNamed = (name: string): File =>
	new File(privateFolder("files"), name);

function withHandle<Result>(
	file: File,
	mode: FileMode,
	offset: number,
	work: (handle: FileHandle) => Result,
): Result {
	const handle = file.open(mode);
	try {
		handle.offset = offset;
		return work(handle);
	} finally {
		handle.close();
	}
}

export const files: Files = {
	async size(name) {
		const file = fileNamed(name);
		return file.exists ? file.size : null;
	},
	async read(name, offset, length) {
		return withHandle(fileNamed(name), FileMode.ReadOnly, offset, (handle) =>
			handle.readBytes(length),
		);
	},
	async write(name, offset, bytes) {
		const file = fileNamed(name);
		if (!file.exists) file.create();
		withHandle(file, FileMode.ReadWrite, offset, (handle) =>
			handle.writeBytes(bytes),
		);
		// A small file's piece is recorded as held for good. A large one resumes from its length.
		if (fitsMesh(offset + bytes.length)) await nearbyRadio.flush(file.uri);
	},
	async adopt(uri, name) {
		await new File(uri).copy(fileNamed(name), { overwrite: true });
	},
	async peek(uri, length) {
		return withHandle(new File(uri), FileMode.ReadOnly, 0, (handle) =>
			handle.readBytes(length),
		);
	},
	async remove(name) {
		const file = fileNamed(name);
		if (file.exists) file.delete();
		clearLent(name);
	},
	async list() {
		return privateFolder("files")
			.list()
			.map(({ name }) => name);
	},
	uri: async (name) => fileNamed(name).uri,
	async sha256(name) {
		const { uri } = fileNamed(name);
		// A bubble or a receipt follows, so what is hashed must outlast a flat battery.
		await nearbyRadio.flush(uri);
		return nearbyRadio.sha256(uri);
	},
	freeBytes: async () => Paths.availableDiskSpace,
};
