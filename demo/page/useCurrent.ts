import { useSyncExternalStore } from "react";
import type { Watchable } from "@/src/watchable";

export function useCurrent<Value>({ watch, get }: Watchable<Value>): Value {
	return useSyncExternalStore(watch, get);
}
