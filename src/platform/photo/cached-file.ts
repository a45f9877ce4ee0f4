import { File, Paths } from "expo-file-system";

/** Returns the address of the new contents. */
export function rewriteCached(uri: string, bytes: Uint8Array): string {
	const file = new File(uri);
	file.create({ overwrite: true });
	file.write(bytes);
	return uri;
}

/** Removes a copy that a picker or encoder made, and never the user's own file. */
export function discardCached(uri: string): void {
	if (!uri.startsWith(Paths.cache.uri)) return;
	const file = new File(uri);
	if (file.exists) file.delete();
}
