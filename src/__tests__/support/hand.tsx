import { act, render } from "@testing-library/react-native";
import { impactAsync, notificationAsync } from "expo-haptics";
import { useKeepAwake } from "expo-keep-awake";
import { useLocalSearchParams } from "expo-router";
import { usePreventScreenCapture } from "expo-screen-capture";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { SearchNotices } from "@/components/find/search-notices";
import { InstallContext, PhoneContext } from "@/contexts/engine";
import { exposeInstall } from "@/src/api/install";
import { exposePhone } from "@/src/api/phone";

function watchMounts(hook) {
	let mounts = 0;
	hook.mockImplementation(function useCount() {
		useEffect(() => {
			mounts++;
			return () => void mounts--;
		}, []);
	});
	return () => mounts > 0;
}

/** Draws a screen as on an iPhone. The result runs a step, and tells what was felt and said during it. */
export function hold({ install, phone }, content, id?: string) {
	useLocalSearchParams.mockReturnValue({ id });
	const awake = watchMounts(useKeepAwake);
	const guarded = watchMounts(usePreventScreenCapture);
	render(
		<SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
			<InstallContext value={exposeInstall(install)}>
				<PhoneContext value={exposePhone(phone)}>
					<SearchNotices>{content}</SearchNotices>
				</PhoneContext>
			</InstallContext>
		</SafeAreaInsetsContext>,
	);
	return async (step) => {
		const felt = [];
		const said = [];
		for (const haptic of [impactAsync, notificationAsync])
			haptic.mockImplementation((kind) => felt.push(kind));
		AccessibilityInfo.announceForAccessibility.mockImplementation((words) =>
			said.push(words),
		);
		await act(step);
		return { felt, said, awake: awake(), guarded: guarded() };
	};
}
