import { t } from "@lingui/core/macro";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { setAppLock } from "@/src/actions/app-lock";

export function LockSetting(): ReactElement {
	const { appLock } = useWatch(usePhone().settings);
	const turn = useAction(setAppLock);
	return (
		<Section
			note={t`The lock only covers the screen. Your history on this phone is not encrypted.`}
		>
			<SwitchRow
				icon={Lock}
				title={t`App lock`}
				detail={t`Asks for your face, fingerprint or passcode after a minute away. Notifications hide what was written.`}
				value={appLock}
				onChange={turn.run}
			/>
		</Section>
	);
}
