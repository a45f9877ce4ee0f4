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

const NEXT_PROMPT = isAndroidBefore(ANDROID_12)
	? "This version of Android will call it Location. Your position is not read."
	: "Your phone will ask next.";

const REASONS = {
	bluetooth: {
		icon: Bluetooth,
		title: "Allow Bluetooth",
		words: `It finds the phones around you and carries your messages. ${NEXT_PROMPT}`,
		without: "Without Bluetooth, no message can come or go.",
	},
	localNetwork: {
		icon: Wifi,
		title: "Allow the local network",
		words:
			"Large files go straight to the other phone over Wi-Fi, never through the internet.",
		without: "Without it, only files up to 256 KB can be exchanged.",
	},
	notifications: {
		icon: Bell,
		title: "Allow notifications",
		words:
			"Know when a message comes, or when someone you allowed is looking for you.",
		without: "Without them, you see what's new only when you open the app.",
	},
};

export function PermissionPage({
	name,
	next,
}: StepProps & { name: PermissionStep }): ReactElement {
	const { permissions } = useInstall().platform;
	const status = useWatch(permissions.status)[name];
	const [asked, setAsked] = useState(false);
	const request = useTask(() => permissions.request(name), { inline: true });
	const { icon, title, words, without } = REASONS[name];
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
					label={refused ? "Continue without it" : "Continue"}
					disabled={request.busy}
					onPress={asked ? next : ask}
				/>
			}
		>
			{refused && (
				<NoticeStrip
					tone="caution"
					text={without}
					action="Open settings"
					onPress={() => permissions.openSettings()}
				/>
			)}
		</Page>
	);
}
