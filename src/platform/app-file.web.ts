import type { NoAppFile } from "./types";

export function whyNoAppFile(): NoAppFile | null {
	return "browser";
}

export async function shareAppFile(): Promise<void> {
	throw new Error("A browser has no app file");
}
