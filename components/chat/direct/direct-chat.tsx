import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { FindButton } from "@/components/find/find-button";
import { useSendPosition } from "@/components/guidance/useSendPosition";
import { NamesakeWarning } from "@/components/people/namesake-warning";
import { NewPhoneOffer } from "@/components/people/new-phone-offer";
import { useRecognition } from "@/components/people/standing";
import { RadioBanner } from "@/components/radio-banner";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { isRecognised } from "@/src/rules/recognition";
import type { ChatHeading } from "@/src/stores/chat-list";
import { type Contact, getContact } from "@/src/stores/contacts";
import { ChatBody } from "../chat-body";
import { Composer } from "../composer/composer";
import { NoChat } from "../no-chat";
import { PinnedNotices } from "../pinned-notices";
import { ClosedChat } from "./closed-chat";
import { ContactHeading } from "./contact-heading";
import { DirectIntro } from "./direct-intro";
import { DirectMenu } from "./direct-menu";
import { ReachNotice } from "./reach-notice";
import { UnverifiedNotice } from "./unverified-notice";

interface DirectChatProps {
	chat: ChatHeading;
	foundId?: string;
}

export function DirectChat(props: DirectChatProps): ReactElement {
	const contact = useQuery(getContact, props.chat.id);
	return contact ? (
		<ChatWith contact={contact} {...props} />
	) : (
		<NoChat loading={contact === undefined} />
	);
}

function ChatWith({
	contact,
	chat,
	foundId,
}: DirectChatProps & { contact: Contact }): ReactElement {
	const { id, name, avatar, verified } = contact;
	const recognition = useRecognition(contact);
	const open = isRecognised(recognition);
	const position = useSendPosition(id);
	return (
		<Screen
			scroll={false}
			title={
				<ContactHeading
					id={id}
					name={name}
					avatar={avatar}
					recognition={recognition}
					muted={chat.muted}
				/>
			}
			actions={
				<>
					{recognition === "verified" && <FindButton person={contact} />}
					<DirectMenu
						contact={contact}
						chat={chat}
						onSendPosition={position.send}
					/>
				</>
			}
			pinned={
				<PinnedNotices>
					<RadioBanner />
					{verified ? (
						<NewPhoneOffer contactId={id} namesakeOnly />
					) : (
						<NamesakeWarning contact={contact} />
					)}
					{open && <UnverifiedNotice contact={contact} />}
				</PinnedNotices>
			}
		>
			<ChatBody
				conversationId={id}
				foundId={foundId}
				writable={open}
				intro={<DirectIntro name={name} avatar={avatar} verified={verified} />}
			>
				{open ? (
					<>
						<ReachNotice contact={contact} />
						{position.locating && (
							<NoticeStrip text={t`Waiting for GPS to send your position…`} />
						)}
						<Composer conversationId={id} />
					</>
				) : (
					<ClosedChat contact={contact} why={recognition} />
				)}
			</ChatBody>
		</Screen>
	);
}
