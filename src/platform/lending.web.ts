import type { Files } from "./types";

export function playableUri(files: Files, fileId: string): Promise<string> {
	return files.uri(fileId);
}

/** Always a download: opened in a tab, a received page would run with the app's storage. */
export async function openInAnotherApp(
	files: Files,
	fileId: string,
	safeName: string,
): Promise<void> {
	const link = document.createElement("a");
	link.href = await files.uri(fileId);
	link.download = safeName;
	link.click();
}
