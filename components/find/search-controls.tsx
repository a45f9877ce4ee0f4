import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import Hand from "lucide-react-native/icons/hand";
import Radar from "lucide-react-native/icons/radar";
import type { ComponentProps, ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button, ButtonPair } from "@/components/ui/button";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useHaptic } from "@/hooks/useHaptic";
import { useTimeSince } from "@/hooks/useLifetime";
import { endSearch, setRinging, startSearch } from "@/src/actions/find";
import {
	isWithinReach,
	type RingStatus,
	type Tracking,
	wantsRing,
} from "@/src/api/find";
import type { Search } from "@/src/stores/find";
import { saidImHere } from "@/src/text/find";
import { SPACE } from "@/theme";
import { QuickTexts } from "./quick-texts";

const RING_NOTICES: Record<
	RingStatus,
	() => ComponentProps<typeof NoticeStrip> | null
> = {
	off: () => null,
	answered: () => null,
	asking: () => ({ text: t`Asking their phone to ring…`, icon: BellRing }),
	ringing: () => ({
		text: t({ message: "Ringing", comment: "Their phone is ringing" }),
		icon: BellRing,
		tone: "verified",
	}),
	unknown: () => ({
		text: t`Their phone stopped answering. Listen for it.`,
		tone: "caution",
	}),
	unreached: () => ({
		text: t`Their phone did not answer. Move, and ring again.`,
		tone: "caution",
	}),
	ending: () => ({ text: t`Ending the ring…` }),
	silenced: () => ({ text: t`The ring was silenced on their phone.` }),
	rangOut: () => ({
		text: t`It rang for a minute, and nobody answered.`,
		tone: "caution",
	}),
	muted: () => ({
		text: t`Their phone's settings kept it from ringing.`,
		tone: "caution",
	}),
	interrupted: () => ({
		text: t`The ring broke off by itself. Ring again.`,
		tone: "caution",
	}),
};

function TheirAnswer({ at }: { at: number }): ReactElement {
	useHaptic("success");
	useAnnouncement(t`They answered`);
	return (
		<NoticeStrip
			icon={Hand}
			tone="verified"
			text={saidImHere(useTimeSince(at))}
		/>
	);
}

function MainButton({ search, tracking }: SearchControlsProps): ReactElement {
	const ring = useAction(setRinging);
	const goLive = useAction(startSearch);
	const ringing = wantsRing(tracking.ring);
	const style = [styles.button, styles.main];
	if (search.liveUntil === null)
		return (
			<Button
				label={isWithinReach(tracking) ? t`See how near` : t`Look now`}
				icon={Radar}
				style={style}
				onPress={() => goLive.run(search.id)}
			/>
		);
	return (
		<Button
			label={
				ringing
					? t`End ring`
					: t({ message: "Ring", comment: "Verb: make their phone ring" })
			}
			icon={ringing ? BellOff : BellRing}
			disabled={!ringing && tracking.reach === "untold"}
			style={style}
			onPress={() => ring.run(search.id, !ringing)}
		/>
	);
}

interface SearchControlsProps {
	search: Search;
	tracking: Tracking;
}

export function SearchControls({
	search,
	tracking,
}: SearchControlsProps): ReactElement {
	const { id, answeredAt } = search;
	const end = useAction(endSearch);
	const news = RING_NOTICES[tracking.ring]();
	useAnnouncement(news?.text);
	return (
		<>
			{news && <NoticeStrip icon={BellOff} {...news} />}
			{!news && answeredAt !== null && (
				<TheirAnswer key={answeredAt} at={answeredAt} />
			)}
			<QuickTexts
				contactId={id}
				texts={[
					t`Stay there, I'm coming`,
					t`Where are you?`,
					t`Go back to where we last met`,
				]}
			/>
			<ButtonPair>
				<Button
					label={t`End search`}
					variant="secondary"
					grow
					style={styles.button}
					onPress={() => end.run(id)}
				/>
				<MainButton search={search} tracking={tracking} />
			</ButtonPair>
		</>
	);
}

// Larger than usual, as they are tapped while walking.
const styles = StyleSheet.create({
	button: {
		minHeight: 56,
		paddingHorizontal: SPACE.md,
		paddingVertical: SPACE.xs,
	},
	main: { flexGrow: 8, minWidth: 140 },
});
