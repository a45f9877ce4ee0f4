import { t } from "@lingui/core/macro";
import MapPin from "lucide-react-native/icons/map-pin";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { useSendPosition } from "@/components/guidance/useSendPosition";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { openRoute } from "@/contexts/open-route";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useQuery } from "@/hooks/useQuery";
import { answerSeeker, silenceSeeker } from "@/src/actions/find";
import { findObstacle } from "@/src/rules/find";
import { getContact } from "@/src/stores/contacts";
import type { Seeker } from "@/src/stores/find";
import type { MessageState } from "@/src/stores/messages";
import { getPointState } from "@/src/stores/points";
import { LatestText } from "../latest-text";
import { QuickTexts } from "../quick-texts";
import { useOpenFind } from "../useOpenFind";

const POSITION_NOTICES: Record<MessageState, () => string> = {
	queued: () => t`Your position will go when a phone is in range.`,
	relayed: () => t`Your position is on its way.`,
	delivered: () => t`They have your position.`,
	read: () => t`They have your position.`,
	failed: () => t`Your position could not be sent.`,
};

/** The ring screen's further offers: a message, a position, or a search the other way. Each ends the ring. */
export function OtherAnswers({
	seeker,
	onLeave,
}: {
	seeker: Seeker;
	onLeave(): void;
}): ReactElement {
	const { id } = seeker;
	const contact = useQuery(getContact, id);
	const here = useAction(answerSeeker);
	const silence = useAction(silenceSeeker);
	const openFind = useOpenFind(id);
	// Problems show in place, as a toast would lie under this screen.
	const position = useSendPosition(id, { inline: true });
	const state = useQuery(getPointState, position.sentId ?? "");
	const news = position.problem ?? (state && POSITION_NOTICES[state]());
	useAnnouncement(news);

	async function leaveFor(open: () => unknown): Promise<void> {
		await silence.run(id);
		onLeave();
		open();
	}
	const write = (): Promise<void> => leaveFor(() => openRoute(`/chat/${id}`));

	return (
		<Column gap="sm">
			<LatestText search={seeker} onPress={write} />
			{news && (
				<NoticeStrip
					icon={MapPin}
					tone={position.problem ? "caution" : "neutral"}
					text={news}
				/>
			)}
			<QuickTexts
				contactId={id}
				texts={[t`I'll wait here`, t`Stay there, I'm coming`, t`I'm OK`]}
				onSend={() => seeker.answer ?? here.run(id)}
			/>
			<Row wrap>
				<Button
					compact
					grow
					variant="secondary"
					icon={MapPin}
					label={position.locating ? t`Waiting for GPS` : t`Send my position`}
					busy={position.locating}
					onPress={() => {
						// At once, as the system may first ask for a permission.
						void silence.run(id);
						void position.send();
					}}
				/>
				<Button
					compact
					grow
					variant="secondary"
					icon={MessageCircle}
					label={t`Write`}
					onPress={write}
				/>
				{contact && findObstacle(contact) === null && (
					<Button
						compact
						grow
						variant="secondary"
						icon={UserRoundSearch}
						label={t`Find them`}
						onPress={() => leaveFor(openFind)}
					/>
				)}
			</Row>
		</Column>
	);
}
