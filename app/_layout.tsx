import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { AppStage } from "@/components/app-stage";
import { InstallContext } from "@/contexts/engine";
import { installApi } from "@/src/api";

export { CrashPage as ErrorBoundary } from "@/components/flows/crash-page";

// A screen opened by a deep link gets the tabs beneath it, so that Back leads there.
export const unstable_settings = { anchor: "(tabs)" };

void preventAutoHideAsync();

export default function AppRoot(): ReactElement {
	return (
		<GestureHandlerRootView>
			<KeyboardProvider>
				<InstallContext value={installApi}>
					<AppStage />
				</InstallContext>
			</KeyboardProvider>
		</GestureHandlerRootView>
	);
}
