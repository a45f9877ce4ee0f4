import { useState } from "react";

const PAGE = 30;

interface Paging {
	/** How many rows to read. */
	limit: number;
	/** At the end of a list: asks for another page, unless `rows` fell short of the limit. */
	loadMore(rows: readonly unknown[] | undefined): void;
}

export function usePaging(): Paging {
	const [limit, setLimit] = useState(PAGE);
	return {
		limit,
		loadMore(rows) {
			if (rows?.length === limit) setLimit(limit + PAGE);
		},
	};
}
