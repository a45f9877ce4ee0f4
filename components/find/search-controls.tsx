import { t } from "@lingui/core/macro";
import BellOff from "lucide-react-native/icons/bell-off";
import BellRing from "lucide-react-native/icons/bell-ring";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { endSearch, setRinging } from "@/src/actions/find";
import { type Tracking, wantsRing } from "@/src/api/find";
import { SPACE, type Tone } from "@/theme";

const RING_NOTICES: Record<
	Tracking["ring"],
	() => { text: string; tone?: Tone } | null
> = {
	off: () => null,
	asking: () => ({ text: t`Asking their phone to ring…` }),
	ringing: () => ({
		text: t({ message: "Ringing", comment: "Their phone is ringing" }),
		tone: "verified",
	}),
	ending: () => ({ text: t`Ending the ring…` }),
	silenced: () => ({ text: t`The ring was silenced on their phone.` }),
	unanswered: () => ({
		text: t`Their phone did not answer. Move, and ring again.`,
		tone: "caution",
	}),
};

export function SearchControls({
	contactId,
	tracking,
}: {
	contactId: string;
	tracking: Tracking;
}): ReactElement {
	const ring = useAction(setRinging);
	const end = useAction(endSearch);
	const news = RING_NOTICES[tracking.ring]();
	const ringing = wantsRing(tracking);
	useAnnouncement(news?.text);
	return (
		<>
			{news && <NoticeStrip icon={ringing ? BellRing : BellOff} {...news} />}
			<Row wrap>
				<Button
					label={t`End search`}
					variant="secondary"
					grow
					style={styles.button}
					onPress={() => end.run(contactId)}
				/>
				<Button
					label={
						ringing
							? t`End ring`
							: t({ message: "Ring", comment: "Verb: make their phone ring" })
					}
					icon={ringing ? BellOff : BellRing}
					style={[styles.button, styles.main]}
					onPress={() => ring.run(contactId, !ringing)}
				/>
			</Row>
		</>
	);
}

// Larger than usual, as they are tapped while walking.
const styles = StyleSheet.create({
	button: { minHeight: 56, paddingHorizontal: SPACE.lg },
	main: { flexGrow: 8, minWidth: 140 },
});
