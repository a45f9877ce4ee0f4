import { t } from "@lingui/core/macro";
import Bell from "lucide-react-native/icons/bell";
import Bluetooth from "lucide-react-native/icons/bluetooth";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Smartphone from "lucide-react-native/icons/smartphone";
import Wifi from "lucide-react-native/icons/wifi";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/ui/button";
import { Emblem, Icon } from "@/components/ui/icon";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { useInstall } from "@/hooks/useInstall";
import { useTask } from "@/hooks/useTask";
import { useWatch } from "@/hooks/useWatch";
import { ANDROID_12, isAndroidBefore } from "@/src/platform/android-version";
import type { PermissionStatus } from "@/src/platform/types";
import { Page } from "../page";
import { SET_UP_PERMISSIONS, type StepProps } from "./steps";

const REASONS = {
	bluetooth: () => ({
		icon: Bluetooth,
		title: t`Bluetooth`,
		purpose: isAndroidBefore(ANDROID_12)
			? t`Carries your messages. This version of Android calls it Location, but your position is not read.`
			: t`Finds the phones around you and carries your messages.`,
		without: t`Without it, no message can come or go.`,
	}),
	localNetwork: () => ({
		icon: Wifi,
		title: t`Local network`,
		purpose: t`Sends large files over Wi-Fi, never through the internet.`,
		without: t`Without it, only files up to 256 KB can be exchanged.`,
	}),
	notifications: () => ({
		icon: Bell,
		title: t`Notifications`,
		purpose: t`Tell you of a message, or that someone is looking for you.`,
		without: t`Without them, you see what's new only when you open the app.`,
	}),
};

function PermissionRow({
	name,
	status,
}: {
	name: keyof typeof REASONS;
	status: PermissionStatus;
}): ReactElement {
	const { icon, title, purpose, without } = REASONS[name]();
	const denied = status === "denied";
	return (
		<ListRow
			icon={icon}
			title={title}
			mark={
				denied ? (
					<Icon icon={CircleAlert} size={18} ink="caution" label={t`Denied`} />
				) : (
					status === "granted" && (
						<Icon
							icon={CircleCheck}
							size={18}
							ink="verified"
							label={t`Allowed`}
						/>
					)
				)
			}
			detail={
				<Text variant="detail" ink={denied ? "caution" : "muted"}>
					{denied ? without : purpose}
				</Text>
			}
		/>
	);
}

/** Explains all three, then shows the system's prompts in turn. A denial never stops set-up. */
export function PermissionsPage({ next }: StepProps): ReactElement {
	const { permissions } = useInstall().platform;
	const statuses = useWatch(permissions.status);
	const [asked, setAsked] = useState(false);
	const request = useTask(
		(name: keyof typeof REASONS) => permissions.request(name),
		{ inline: true },
	);
	const refused =
		asked && SET_UP_PERMISSIONS.some((name) => statuses[name] === "denied");

	async function askForEach(): Promise<void> {
		let anyDenied = false;
		for (const name of SET_UP_PERMISSIONS) {
			if (permissions.status.get()[name] === "granted") continue;
			const answer = await request.run(name);
			if (answer.ok && answer.value === "denied") anyDenied = true;
		}
		setAsked(true);
		if (!anyDenied) next();
	}

	return (
		<Page
			picture={!refused && <Emblem icon={Smartphone} />}
			tall
			title={refused ? t`Some things won't work` : t`Let the app do its job`}
			words={
				refused
					? t`You can allow them in settings, now or later.`
					: t`Your phone will ask about these next.`
			}
			buttons={
				<>
					{refused && (
						<Button
							label={t`Open settings`}
							variant="secondary"
							onPress={() => permissions.openSettings()}
						/>
					)}
					<Button
						label={refused ? t`Continue anyway` : t`Continue`}
						busy={request.busy}
						onPress={asked ? next : askForEach}
					/>
				</>
			}
		>
			<Section>
				{SET_UP_PERMISSIONS.map((name) => (
					<PermissionRow key={name} name={name} status={statuses[name]} />
				))}
			</Section>
		</Page>
	);
}
