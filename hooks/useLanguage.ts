import type { LanguageInUse } from "@/src/text/languages";
import { useInstall } from "./useInstall";
import { useWatch } from "./useWatch";

export function useLanguage(): LanguageInUse {
	return useWatch(useInstall().language);
}
