import type { Phone } from "@/src/services";
import { usePhone } from "./usePhone";
import { type Task, type TaskOptions, useTask } from "./useTask";

export function useAction<Args extends unknown[], Value>(
	action: (phone: Phone, ...args: Args) => Promise<Value>,
	options?: TaskOptions,
): Task<Args, Value> {
	const phone = usePhone();
	return useTask((...args: Args) => action(phone, ...args), options);
}
