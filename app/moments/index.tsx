import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { MomentList } from "@/components/moments/moment-list";
import { RadioBanner } from "@/components/radio-banner";
import { Button } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";

export default function MomentsRoute(): ReactElement {
	return (
		<Screen
			title={t({
				message: "Moments",
				comment: "Notes for contacts that last 24 hours",
			})}
			scroll={false}
			pinned={<RadioBanner />}
			footer={
				<Button
					icon={PenLine}
					label={t`Write a moment`}
					onPress={() => router.push("/moments/new")}
				/>
			}
		>
			<MomentList />
		</Screen>
	);
}
