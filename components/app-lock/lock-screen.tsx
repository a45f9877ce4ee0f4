import { t } from "@lingui/core/macro";
import Lock from "lucide-react-native/icons/lock";
import {
	type PropsWithChildren,
	type ReactElement,
	type ReactNode,
	useEffect,
} from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { RingScreen } from "@/components/find/sought/ring-screen";
import { SeekerCard } from "@/components/find/sought/seeker-card";
import { useAnswering } from "@/components/find/sought/useAnswering";
import { Page } from "@/components/flows/page";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { OverlayWindow } from "@/components/ui/overlay-window";
import { showToast } from "@/contexts/toast";
import { useAction } from "@/hooks/useAction";
import { useInstall } from "@/hooks/useInstall";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { unlockApp } from "@/src/actions/app-lock";
import { stopSeeker } from "@/src/actions/find";
import type { OwnerCheck } from "@/src/platform/types";
import { listRunningSeekers } from "@/src/stores/find";

/** All that a locked app shows. A search for the user can still be seen, answered and stopped. */
export function LockScreen(): ReactNode {
	const seekers = useQuery(listRunningSeekers);
	const [answering, setAnswering] = useAnswering(seekers);
	const stop = useAction(stopSeeker);
	useEffect(() => Keyboard.dismiss(), []);
	// Waits, as the system's prompt would cover the buttons of a ring.
	if (!seekers) return null;
	if (answering)
		return (
			<RingScreen
				key={answering.id}
				seeker={answering}
				onStop={() => stop.run(answering.id)}
				onClose={() => setAnswering(null)}
			/>
		);
	return (
		<UnlockPage>
			{seekers.map((seeker) => (
				<SeekerCard
					key={seeker.id}
					seeker={seeker}
					onAnswer={() => setAnswering(seeker.id)}
					onStop={() => stop.run(seeker.id)}
				/>
			))}
		</UnlockPage>
	);
}

function warnIfUnprotected(check: OwnerCheck): void {
	if (check === "noPasscode")
		showToast(
			t`Anyone can open this app until you set a passcode in your phone's settings.`,
			"problem",
		);
}

function UnlockPage({ children }: PropsWithChildren): ReactElement {
	const { call } = usePhone();
	// The phone's own `foreground` is false while the app is locked.
	const inFront = useWatch(useInstall().platform.foreground);
	useEffect(() => {
		if (inFront) void call(unlockApp, "arrival").then(warnIfUnprotected);
	}, [call, inFront]);
	const title = t`The app is locked`;
	return (
		<OverlayWindow label={title} onBack={() => BackHandler.exitApp()}>
			<View accessibilityViewIsModal style={StyleSheet.absoluteFill}>
				<Page
					picture={<Emblem icon={Lock} />}
					title={title}
					words={t`Open it with your face, fingerprint or phone passcode.`}
					buttons={
						<Button
							label={t({ message: "Unlock", comment: "Verb: unlock the app" })}
							onPress={() => call(unlockApp, "tap").then(warnIfUnprotected)}
						/>
					}
				>
					{children}
				</Page>
			</View>
		</OverlayWindow>
	);
}
