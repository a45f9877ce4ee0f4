import { SECOND } from "@/src/lib/durations";

const EVERY = 5 * SECOND;
let shownAt = performance.now();

/** A line on standard error every few seconds, so a short run prints none. */
export function showProgress(title: string, share: number): void {
	if (performance.now() - shownAt < EVERY) return;
	shownAt = performance.now();
	process.stderr.write(`${title}: ${Math.floor(share * 100)}%\n`);
}
