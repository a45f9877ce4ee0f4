import { t } from "@lingui/core/macro";
import Bell from "lucide-react-native/icons/bell";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import Wifi from "lucide-react-native/icons/wifi";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useInstall } from "@/hooks/useInstall";
import { useTask } from "@/hooks/useTask";
import { useWatch } from "@/hooks/useWatch";
import { ANDROID_12, isAndroidBefore } from "@/src/platform/android-version";
import { Page } from "../page";
import type { PermissionStep, StepProps } from "./steps";

const REASONS = {
	bluetooth: () => ({
		icon: Bluetooth,
		title: t`Allow Bluetooth`,
		words: isAndroidBefore(ANDROID_12)
			? t`It finds the phones around you and carries your messages. This version of Android will call it Location. Your position is not read.`
			: t`It finds the phones around you and carries your messages. Your phone will ask next.`,
		without: t`Without Bluetooth, no message can come or go.`,
	}),
	localNetwork: () => ({
		icon: Wifi,
		title: t`Allow the local network`,
		words: t`Large files go straight to the other phone over Wi-Fi, never through the internet.`,
		without: t`Without it, only files up to 256 KB can be exchanged.`,
	}),
	notifications: () => ({
		icon: Bell,
		title: t`Allow notifications`,
		words: t`Know when a message comes, or when someone you allowed is looking for you.`,
		without: t`Without them, you see what's new only when you open the app.`,
	}),
};

export function PermissionPage({
	name,
	next,
}: StepProps & { name: PermissionStep }): ReactElement {
	const { permissions } = useInstall().platform;
	const status = useWatch(permissions.status)[name];
	const [asked, setAsked] = useState(false);
	const request = useTask(() => permissions.request(name), { inline: true });
	const { icon, title, words, without } = REASONS[name]();
	const refused = asked && status !== "granted";

	async function ask(): Promise<void> {
		const outcome = await request.run();
		if (outcome.ok && outcome.value !== "denied") next();
		else setAsked(true);
	}

	return (
		<Page
			picture={<Emblem icon={icon} />}
			title={title}
			words={words}
			buttons={
				<Button
					label={refused ? t`Continue without it` : t`Continue`}
					disabled={request.busy}
					onPress={asked ? next : ask}
				/>
			}
		>
			{refused && (
				<NoticeStrip
					tone="caution"
					text={without}
					action={t`Open settings`}
					onPress={() => permissions.openSettings()}
				/>
			)}
		</Page>
	);
}
