import { File, type FileHandle, FileMode, Paths } from "expo-file-system";
import { nearbyRadio } from "@/modules/nearby-radio";
import type { Files } from "@/src/platform/types";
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
	},
	async adopt(uri, name) {
		await new File(uri).copy(fileNamed(name), { overwrite: true });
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
	sha256: async (name) => nearbyRadio.sha256(fileNamed(name).uri),
	freeBytes: async () => Paths.availableDiskSpace,
};
