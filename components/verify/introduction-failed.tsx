import { t } from "@lingui/core/macro";
import BluetoothOff from "lucide-react-native/icons/bluetooth-off";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import ShieldX from "lucide-react-native/icons/shield-x";
import TimerOff from "lucide-react-native/icons/timer-off";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ComponentProps, ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { INTRODUCTION_LIFETIME } from "@/src/rules/introduction";
import { formatDuration } from "@/src/text/format";
import { BluetoothNeeded } from "./bluetooth-needed";
import { Verdict } from "./instruction";

const FAILURES = {
	unreachable: () => ({
		icon: BluetoothOff,
		tone: "caution",
		title: t`A phone didn't answer`,
		words: t`Everyone needs Bluetooth on and this screen open. A code that is old or full won't work.`,
	}),
	stopped: () => ({
		icon: UserRoundX,
		tone: "caution",
		title: t`Someone stopped`,
		words: t`They left the screen, or said that the words don't match. Nobody was added.`,
	}),
	timedOut: () => ({
		icon: TimerOff,
		title: t`Time ran out`,
		words: t`To keep you safe, a code lasts only ${{ duration: formatDuration(INTRODUCTION_LIFETIME) }}. Nobody was added.`,
	}),
	mismatch: () => ({
		icon: ShieldX,
		tone: "danger",
		title: t`Nobody was added`,
		words: t`Different words, or one person too many, mean that another phone got in. Try again where nobody else can see your screens.`,
	}),
	checkFailed: () => ({
		icon: ShieldX,
		tone: "danger",
		title: t`A safety check failed`,
		words: t`One of the phones may be running a changed app. Nobody was added. Try adding one person at a time.`,
	}),
	notAdded: () => ({
		icon: UserRoundX,
		tone: "caution",
		title: t`Nobody was added`,
		words: t`The phones didn't finish. Stay close, with this screen open on all of them.`,
	}),
	unfinished: () => ({
		icon: CircleDashed,
		tone: "caution",
		title: t`Not finished`,
		words: t`The phones lost touch at the last step. Bring them together, and start again if nothing changes.`,
	}),
	noCode: () => ({
		icon: CircleAlert,
		tone: "danger",
		title: t`No code could be made`,
		words: "",
	}),
} satisfies Record<string, () => ComponentProps<typeof Verdict>>;

export function IntroductionFailed({
	cause,
	problem,
	onRestart,
}: {
	cause: keyof typeof FAILURES;
	/** Replaces the usual explanation. */
	problem?: string;
	onRestart(): void;
}): ReactElement {
	const verdict = FAILURES[cause]();
	return (
		<Screen
			title={t`Add in person`}
			pinned={<BluetoothNeeded />}
			footer={<Button label={t`Start again`} onPress={onRestart} />}
		>
			<Verdict {...verdict} words={problem ?? verdict.words} />
		</Screen>
	);
}
