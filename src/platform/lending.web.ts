import type { Files } from "./types";

/** Tries the file first, as expo-audio leaves the browser's refusal to play unhandled. */
export async function playableUri(
	files: Files,
	fileId: string,
): Promise<string> {
	const uri = await files.uri(fileId);
	const trial = new Audio(uri);
	await new Promise((resolve, reject) => {
		trial.onloadedmetadata = resolve;
		trial.onerror = reject;
	});
	return uri;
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
