import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import type { Circumstances } from "@/src/rules/profile";

export function useCircumstances(): Circumstances {
	const { settings, me } = usePhone();
	return { ...useWatch(settings), age: useWatch(me).age };
}
