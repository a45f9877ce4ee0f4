import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import PenLine from "lucide-react-native/icons/pen-line";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { Feed } from "@/components/help/feed";
import { RadioBanner } from "@/components/radio-banner";
import { SosList } from "@/components/sos/sos-list";
import { IconButton } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { SectionNote } from "@/components/ui/section";
import { HeaderButton } from "@/components/ui/tab-heading";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useWatch } from "@/hooks/useWatch";
import { countEmergencies } from "@/src/stores/sos";

function PostButtons({ crowded }: { crowded: boolean }): ReactElement {
	const WriteButton = crowded ? IconButton : HeaderButton;
	return (
		<>
			<IconButton
				icon={Mic}
				variant="secondary"
				label={t`Public walkie-talkie`}
				onPress={() => router.push("/public-walkie")}
			/>
			<WriteButton
				icon={PenLine}
				variant="primary"
				label={t`Write a post`}
				onPress={() => router.push("/new-post")}
			/>
		</>
	);
}

export default function HelpTab(): ReactElement {
	const { mode } = useWatch(usePhone().settings);
	const othersNeedHelp = Boolean(useQuery(countEmergencies));
	// Their cards may push the user's own out of sight.
	const ownSos = othersNeedHelp && (
		<IconButton
			icon={Siren}
			variant="danger"
			label={t`Your SOS`}
			onPress={() => router.push("/sos")}
		/>
	);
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
				actions={ownSos}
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
			actions={
				<>
					{ownSos}
					<PostButtons crowded={othersNeedHelp} />
				</>
			}
		>
			<Feed />
		</Screen>
	);
}
