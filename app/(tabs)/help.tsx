import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Mic from "lucide-react-native/icons/mic";
import PenLine from "lucide-react-native/icons/pen-line";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Feed } from "@/components/help/feed";
import { RadioBanner } from "@/components/radio-banner";
import { SosList } from "@/components/sos/sos-list";
import { Button, IconButton } from "@/components/ui/button";
import { Screen } from "@/components/ui/screen";
import { SectionNote } from "@/components/ui/section";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useNarrow } from "@/hooks/useRoom";
import { useWatch } from "@/hooks/useWatch";
import { countEmergencies } from "@/src/stores/sos";

function PostButtons({ crowded }: { crowded: boolean }): ReactElement {
	const roomy = !useNarrow() && !crowded;
	const write = {
		icon: PenLine,
		label: t`Write a post`,
		onPress: () => router.push("/new-post"),
	};
	return (
		<>
			<IconButton
				icon={Mic}
				variant="secondary"
				label={t`Public walkie-talkie`}
				onPress={() => router.push("/public-walkie")}
			/>
			{roomy ? (
				<Button compact style={styles.write} {...write} />
			) : (
				<IconButton variant="primary" {...write} />
			)}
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

const styles = StyleSheet.create({ write: { maxWidth: "52%" } });
