import { t } from "@lingui/core/macro";
import { askToConfirm } from "@/contexts/confirm";
import { useInstall } from "./useInstall";
import { type Task, useTask } from "./useTask";

/** Asks first, then erases everything. */
export function useErasing(): Task<[], void> {
	const install = useInstall();
	return useTask(async () => {
		const agreed = await askToConfirm({
			title: t`Erase everything?`,
			message: t`Your chats, contacts, files and keys will be gone for good. People will need to add and verify you again. What you sent stays on their phones, so end any SOS first if you are safe. Your posts and any public SOS are withdrawn only if a phone is in range now.`,
			action: t`Erase everything`,
			danger: true,
		});
		if (agreed) await install.erase();
	});
}
