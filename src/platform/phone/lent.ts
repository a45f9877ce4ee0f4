import { Directory, File, Paths } from "expo-file-system";
import type { Files } from "@/src/platform/types";

const FOLDER = "lent";

export function lentFile(fileId: string, name: string): File {
	const folder = new Directory(Paths.cache, FOLDER, fileId);
	folder.create({ intermediates: true, idempotent: true });
	// Expo leaves these unescaped, and Android then refuses the address.
	return new File(
		Paths.join(folder, name).replace(/[[\]^]/g, encodeURIComponent),
	);
}

/** Goes by the extension alone, as Android's own guess fails on a name with # in it. */
export function mimeTypeOf(name: string): string {
	return new File(Paths.cache, `file${Paths.extname(name)}`).type || "*/*";
}

/** The address of a copy in the cache, under a name that other code will make sense of. */
export async function lend(
	files: Files,
	fileId: string,
	name: string,
): Promise<string> {
	const copy = lentFile(fileId, name);
	await new File(await files.uri(fileId)).copy(copy, { overwrite: true });
	return copy.uri;
}

/** Erases the copies of one file, or of all. */
export function clearLent(fileId = ""): void {
	const folder = new Directory(Paths.cache, FOLDER, fileId);
	if (folder.exists) folder.delete();
}
