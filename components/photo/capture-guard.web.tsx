/** A browser cannot refuse screenshots. */
export function CaptureGuard(): null {
	return null;
}
