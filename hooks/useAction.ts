import type { Action } from "@/src/api/phone";
import { usePhone } from "./usePhone";
import { type Task, type TaskOptions, useTask } from "./useTask";

export function useAction<Args extends unknown[], Value>(
	action: Action<Args, Promise<Value>>,
	options?: TaskOptions,
): Task<Args, Value> {
	const phone = usePhone();
	return useTask((...args: Args) => phone.call(action, ...args), options);
}
