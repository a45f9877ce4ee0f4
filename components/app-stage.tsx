import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { useFonts } from "expo-font";
import { Stack } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { type ReactElement, useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { LockGate } from "@/components/app-lock/lock-gate";
import { BrokenInstall } from "@/components/flows/broken-install";
import { SetUpFlow } from "@/components/flows/onboarding";
import {
	LanguageLayout,
	Translated,
} from "@/components/language/language-layout";
import { PhotoViewerHost } from "@/components/photo/photo-viewer-host";
import { screenLayout } from "@/components/screen-layout";
import { SosAndSearchStrips } from "@/components/sos/sos-strips";
import { ConfirmHost } from "@/components/ui/confirm";
import { MenuHost } from "@/components/ui/menu";
import { OverlayScope } from "@/components/ui/overlay-scope";
import { TapShield } from "@/components/ui/tap-guard";
import { ToastHost } from "@/components/ui/toast";
import { PhoneContext } from "@/contexts/engine";
import { openRoute } from "@/contexts/open-route";
import { useInstall } from "@/hooks/useInstall";
import { useNoticeTaps } from "@/hooks/useNoticeTaps";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { WORDMARK_FONT } from "@/theme/typography";
import { AppearanceProvider } from "./appearance-provider";

/** Routes exist only once the phone is ready, so no link can open one before set-up. */
export function AppStage(): ReactElement {
	const stage = useWatch(useInstall().stage);
	const phone = stage.kind === "ready" ? stage.phone : null;
	const [fontLoaded, fontError] = useFonts({ [WORDMARK_FONT]: Inter_700Bold });
	// The tabs show no wordmark, so they need not wait for its font.
	const drawable =
		stage.kind !== "starting" && Boolean(phone || fontLoaded || fontError);

	const [justSetUp, setJustSetUp] = useState(false);
	if (stage.kind === "setup" && !justSetUp) setJustSetUp(true);
	useEffect(() => {
		if (!phone || !justSetUp) return;
		// Set-up ends at Home, whatever link or screen came before it.
		openRoute("/");
		setJustSetUp(false);
	}, [phone, justSetUp]);

	useEffect(() => {
		if (drawable) hideSplash();
	}, [drawable]);

	return (
		<AppearanceProvider settings={phone?.settings}>
			<LanguageLayout>
				<PhoneContext value={phone}>
					<LockGate>
						{phone && <Routes />}
						{phone && <PhotoViewerHost />}
						{drawable && stage.kind === "setup" && <SetUpFlow />}
						{drawable && stage.kind === "broken" && (
							<Translated>
								<BrokenInstall cause={stage.cause} />
							</Translated>
						)}
						<OverlayScope key={stage.kind} />
						<MenuHost />
						<ConfirmHost />
						<ToastHost />
					</LockGate>
					<TapShield />
				</PhoneContext>
			</LanguageLayout>
		</AppearanceProvider>
	);
}

function Routes(): ReactElement {
	const animation = useReducedMotion() ? "none" : "default";
	const { mode } = useWatch(usePhone().settings);
	useNoticeTaps();
	return (
		<SosAndSearchStrips>
			<Stack
				screenLayout={screenLayout}
				screenOptions={{ headerShown: false, animation }}
			>
				<Stack.Screen name="(tabs)" />
				<Stack.Protected guard={mode === "normal"}>
					<Stack.Screen name="new-post" />
					<Stack.Screen name="public-walkie" />
				</Stack.Protected>
			</Stack>
		</SosAndSearchStrips>
	);
}
