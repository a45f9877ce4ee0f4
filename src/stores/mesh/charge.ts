const PAGE_BYTES = 4096;
const OTHER_COLUMNS_BYTES = 80;
const INDEXES_BYTES = 160;

/**
 * What a carried packet counts for against the store's size: the disk that it takes.
 * That is twice its length for a text, and for a row that just fails to share a page.
 */
export function chargeFor(contentBytes: number): number {
	const pages = (contentBytes + OTHER_COLUMNS_BYTES) / PAGE_BYTES;
	const taken = pages > 1 ? Math.ceil(pages) : 1 / Math.floor(1 / pages);
	return Math.ceil(taken * PAGE_BYTES) + INDEXES_BYTES;
}
