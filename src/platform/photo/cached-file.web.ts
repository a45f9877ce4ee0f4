export function rewriteCached(uri: string, bytes: Uint8Array): string {
	discardCached(uri);
	return URL.createObjectURL(new Blob([bytes.slice()]));
}

export function discardCached(uri: string): void {
	URL.revokeObjectURL(uri);
}
