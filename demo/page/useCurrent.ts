import { useSyncExternalStore } from "react";
import type { Watchable } from "@/src/lib/watchable";

export function useCurrent<Value>({ watch, get }: Watchable<Value>): Value {
	return useSyncExternalStore(watch, get);
}
