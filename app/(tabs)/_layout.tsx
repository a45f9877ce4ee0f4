import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { Translated } from "@/components/language/language-layout";
import { screenLayout } from "@/components/screen-layout";
import { TabBar } from "@/components/tab-bar";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";

export default function HomeTabs(): ReactElement {
	const { mode } = useWatch(usePhone().settings);
	return (
		<Tabs
			screenOptions={{ headerShown: false }}
			screenLayout={screenLayout}
			tabBar={(bar) => (
				<Translated>
					<TabBar {...bar} />
				</Translated>
			)}
		>
			<Tabs.Screen name="index" />
			<Tabs.Protected guard={mode === "normal"}>
				<Tabs.Screen name="nearby" />
			</Tabs.Protected>
		</Tabs>
	);
}
