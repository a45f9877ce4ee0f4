import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { Feed } from "@/components/help/feed";
import { RadioBanner } from "@/components/radio-banner";
import { SosList } from "@/components/sos/sos-list";
import { Button, IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Screen } from "@/components/ui/screen";
import { SectionNote } from "@/components/ui/section";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { SIZE } from "@/theme";

export default function HelpTab(): ReactElement {
	const { mode } = useWatch(usePhone().settings);
	if (mode === "protected")
		return (
			<Screen
				tab
				title={t({
					message: "Help",
					comment: "The tab for SOS and mutual aid",
				})}
				scroll={false}
				pinned={<RadioBanner />}
			>
				<SosList
					below={[
						<SectionNote key="reach">
							{t`In protected mode your SOS goes only to contacts you verified, and theirs shows here.`}
						</SectionNote>,
					]}
				/>
			</Screen>
		);
	return (
		<Screen
			tab
			title={t`Help`}
			scroll={false}
			pinned={<RadioBanner />}
			footer={
				<Row>
					<Button
						grow
						icon={PenLine}
						label={t`Write a post`}
						onPress={() => router.push("/new-post")}
					/>
					<IconButton
						icon={Mic}
						variant="secondary"
						size={SIZE.control}
						label={t`Public walkie-talkie`}
						onPress={() => router.push("/public-walkie")}
					/>
				</Row>
			}
		>
			<Feed />
		</Screen>
	);
}
