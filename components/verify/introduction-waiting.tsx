import { t } from "@lingui/core/macro";
import BluetoothSearching from "lucide-react-native/icons/bluetooth-searching";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserRoundPlus from "lucide-react-native/icons/user-round-plus";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Verdict } from "./instruction";
import { IntroductionScreen } from "./introduction-screen";

const WAITS = {
	reaching: () => ({
		icon: BluetoothSearching,
		title: t`Reaching their phone…`,
		words: t`Got the code. Keep the phones close, with this screen open on both.`,
	}),
	seated: () => ({
		icon: Hourglass,
		title: t`Now it's their turn`,
		words: t`The person with the code taps “Everyone has scanned”. Six words then appear here.`,
	}),
	preparing: () => ({
		icon: UsersRound,
		title: t`Getting your six words…`,
		words: t`Keep the phones close and this screen open.`,
	}),
	adding: () => ({
		icon: UserRoundPlus,
		title: t`Adding each other…`,
		words: t`Keep the phones close and this screen open.`,
	}),
};

export function IntroductionWaiting({
	step,
	onCancel,
}: {
	step: keyof typeof WAITS;
	onCancel?(): void;
}): ReactElement {
	return (
		<IntroductionScreen
			footer={
				onCancel && (
					<Button label={t`Cancel`} variant="secondary" onPress={onCancel} />
				)
			}
		>
			<Verdict {...WAITS[step]()} />
		</IntroductionScreen>
	);
}
