import { useSyncExternalStore } from "react";
import type { Watchable } from "@/src/lib/watchable";

export function useWatch<Value>(watchable: Watchable<Value>): Value {
	return useSyncExternalStore(watchable.watch, watchable.get);
}
