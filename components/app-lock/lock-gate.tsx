import {
	type PropsWithChildren,
	type ReactElement,
	type ReactNode,
	use,
	useEffect,
	useLayoutEffect,
	useState,
} from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Translated } from "@/components/language/language-layout";
import { CaptureGuard } from "@/components/photo/capture-guard";
import { Wordmark } from "@/components/wordmark";
import { ConcealedContext } from "@/contexts/concealed";
import { PhoneContext } from "@/contexts/engine";
import { holdToasts } from "@/contexts/toast";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { lockApp } from "@/src/actions/app-lock";
import { createWritable } from "@/src/lib/watchable";
import { ANDROID_13, isAndroidBefore } from "@/src/platform/android-version";
import { useGrounds } from "@/theme";
import { LockScreen } from "./lock-screen";

const BEFORE_SET_UP = createWritable("open" as const);

/** Hides its children while the app is locked or covered. They stay mounted, so nothing typed or picked is lost. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
	const phone = use(PhoneContext);
	const state = useWatch(phone?.lock ?? BEFORE_SET_UP);
	const concealed = state !== "open";
	const { background } = useGrounds();
	useLayoutEffect(() => (concealed ? holdToasts() : undefined), [concealed]);
	// On Android the engine outlives the screens, and opening them anew is a launch.
	useEffect(() => () => phone?.call(lockApp), [phone]);
	return (
		<>
			<View
				collapsable={false}
				aria-hidden={concealed}
				style={[styles.fill, concealed && styles.concealed]}
			>
				<ConcealedContext value={concealed}>{children}</ConcealedContext>
			</View>
			{concealed && (
				<View aria-hidden testID="cover" style={[styles.cover, background]}>
					<Wordmark />
				</View>
			)}
			{state === "locked" && (
				<Translated>
					<LockScreen />
				</Translated>
			)}
			{phone && isAndroidBefore(ANDROID_13) && <OldSwitcherGuard />}
		</>
	);
}

/** Before Android 13, only a ban on screenshots keeps an app's picture out of the app switcher. */
function OldSwitcherGuard(): ReactNode {
	return useWatch(usePhone().settings).appLock && <CaptureGuard />;
}

/** A screen that a link or notification opens under the lock must not act, or take the keyboard, until it is unlocked. */
export function OnceUnlocked({ children }: PropsWithChildren): ReactNode {
	const concealed = use(ConcealedContext);
	const [revealed, setRevealed] = useState(!concealed);
	if (!concealed && !revealed) setRevealed(true);
	return revealed && children;
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	concealed: {
		opacity: 0,
		pointerEvents: "none",
		...Platform.select<object>({ web: { visibility: "hidden" } }),
	},
	cover: {
		position: "absolute",
		inset: 0,
		alignItems: "center",
		justifyContent: "center",
	},
});
