import { shareAsync } from "expo-sharing";
import { clearLent, lend, mimeTypeOf } from "./phone/lent";
import type { Files } from "./types";

/** iOS goes by the extension. A fixed one also keeps a player from following a playlist to the internet. */
export async function playableUri(
	files: Files,
	fileId: string,
): Promise<string> {
	return lend(files, fileId, "clip.m4a");
}

/** The system takes the type from the name that the user saw, not from the sender's word. */
export async function openInAnotherApp(
	files: Files,
	fileId: string,
	safeName: string,
): Promise<void> {
	// The other app may read after its sheet has closed, so a copy stays until the next.
	clearLent();
	await shareAsync(await lend(files, fileId, safeName), {
		mimeType: mimeTypeOf(safeName),
	});
}
