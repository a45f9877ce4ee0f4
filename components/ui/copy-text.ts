import { t } from "@lingui/core/macro";
import { setStringAsync } from "expo-clipboard";
import { showToast } from "@/contexts/toast";

export async function copyText(text: string): Promise<void> {
	if (await setStringAsync(text)) showToast(t`Copied`, "done");
	else showToast(t`That couldn't be copied.`, "problem");
}
