import { t } from "@lingui/core/macro";
import DatabaseZap from "lucide-react-native/icons/database-zap";
import { type ReactElement, useState } from "react";
import { CheckScreen } from "@/components/self-check/check-screen";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { showToast } from "@/contexts/toast";
import { useErasing } from "@/hooks/useErasing";
import { useInstall } from "@/hooks/useInstall";
import { useTask } from "@/hooks/useTask";
import { Page } from "./page";

const CAUSES = {
	unreadable: () => ({
		title: t`Your data can't be opened`,
		words: t`Nothing has been deleted. Check that the phone has free space, restart it, and try again.`,
	}),
	damaged: () => ({
		title: t`Some of your data is damaged`,
		words: t`Part of what this phone saved can no longer be read. The app has deleted nothing. Try again to use what still opens, or start over and add your contacts again.`,
	}),
	upgradeFailed: () => ({
		title: t`The update didn't finish`,
		words: t`Your chats are as they were. Free some space on the phone, and try again.`,
	}),
	newerRelease: () => ({
		title: t`Update Nearby Chat`,
		words: t`A newer version saved your chats, and this one can't read them. They are untouched.`,
	}),
	keyMissing: () => ({
		title: t`Your key is missing`,
		words: t`Your chats are here, but the key that proves who you are isn't. Restart and unlock the phone, then try again.`,
	}),
};

export function BrokenInstall({
	cause,
}: {
	cause: keyof typeof CAUSES;
}): ReactElement {
	const install = useInstall();
	const retry = useTask(async () => {
		await install.retry();
		if (install.stage.get().kind === "broken")
			showToast(t`It still can't be opened.`, "problem");
	});
	const erase = useErasing();
	const [checking, setChecking] = useState(false);
	if (checking) return <CheckScreen onBack={() => setChecking(false)} />;
	return (
		<Page
			picture={<Emblem icon={DatabaseZap} tone="caution" />}
			{...CAUSES[cause]()}
			buttons={
				<>
					<Button label={t`Try again`} busy={retry.busy} onPress={retry.run} />
					<Button
						label={t`Check this phone`}
						variant="plain"
						onPress={() => setChecking(true)}
					/>
					<Button
						label={t`Erase and start over`}
						variant="plain"
						onPress={erase.run}
					/>
				</>
			}
		/>
	);
}
