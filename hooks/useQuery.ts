import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useCell } from "tinybase/ui-react";
import {
	type Query,
	type QueryArgument,
	VIEW_CELL,
	VIEW_FAILED,
	VIEW_TABLE,
} from "@/src/stores/view";
import { usePhone } from "./usePhone";

/** Undefined is kept for "loading", so a query that finds nothing gives null. */
type Answer<Result> = Result extends undefined ? null : Result;

/** The live result of a store function, which must be declared at module level. */
export function useQuery<Args extends QueryArgument[], Result>(
	query: Query<Args, Result>,
	...args: Args
): Answer<Result> | undefined {
	const { view } = usePhone();
	const row = view.rowOf(query, args);
	const watch = useEffectEvent(() => view.watch(query, args));
	useEffect(() => watch(), [row]);
	const json = useCell(VIEW_TABLE, row, VIEW_CELL, view.store);
	// The error boundary reports this and offers another try.
	if (json === VIEW_FAILED) throw new Error("A query failed");
	return useMemo(
		() => (typeof json === "string" ? JSON.parse(json) : undefined),
		[json],
	);
}

/** Keeps the last result on screen while a new search or page size loads. */
export function useSteadyQuery<Args extends QueryArgument[], Result>(
	query: Query<Args, Result>,
	...args: Args
): Answer<Result> | undefined {
	const fresh = useQuery(query, ...args);
	const [kept, keep] = useState(fresh);
	if (fresh === undefined) return kept;
	if (fresh !== kept) keep(fresh);
	return fresh;
}
