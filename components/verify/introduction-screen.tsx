import { t } from "@lingui/core/macro";
import type { ReactElement, ReactNode } from "react";
import { KeepAwake } from "@/components/keep-awake";
import { Screen } from "@/components/ui/screen";
import { BluetoothNeeded } from "./bluetooth-needed";

/** A step of Add in person. It stays lit, as people wait here for each other without touching the phone. */
export function IntroductionScreen({
	footer,
	children,
}: {
	footer?: ReactNode;
	children: ReactNode;
}): ReactElement {
	return (
		<Screen
			title={t`Add in person`}
			pinned={<BluetoothNeeded />}
			footer={footer}
		>
			<KeepAwake />
			{children}
		</Screen>
	);
}
