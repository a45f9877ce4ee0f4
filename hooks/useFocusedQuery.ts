import { useIsFocused } from "expo-router";
import { useState } from "react";
import type { Query, QueryArgument } from "@/src/stores/view";
import { useQuery } from "./useQuery";

const readNothing = async (): Promise<null> => null;

/**
 * A live list that keeps its last rows and stops updating while another screen
 * covers it, so that it never slows that screen.
 */
export function useFocusedQuery<Args extends QueryArgument[], Row>(
	query: Query<Args, Row[]>,
	...args: Args
): Row[] | undefined {
	const fresh = useQuery<Args, Row[] | null>(
		useIsFocused() ? query : readNothing,
		...args,
	);
	const [kept, keep] = useState<Row[]>();
	// Coming back to an unchanged list must not draw its rows again.
	if (!fresh || JSON.stringify(fresh) === JSON.stringify(kept)) return kept;
	keep(fresh);
	return fresh;
}
