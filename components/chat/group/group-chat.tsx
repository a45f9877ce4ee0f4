import { plural, t } from "@lingui/core/macro";
import { router } from "expo-router";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import LogOut from "lucide-react-native/icons/log-out";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import {
	notReceiving,
	PauseNotice,
	pausedMembersOf,
} from "@/components/groups/paused-members";
import { SendersContext } from "@/components/groups/senders";
import {
	countJoined,
	everyoneIn,
	headcountOf,
	useGroupStanding,
} from "@/components/groups/standing";
import { useLeaveGroup } from "@/components/groups/useLeaveGroup";
import { STANDINGS } from "@/components/people/standing";
import { RadioBanner } from "@/components/radio-banner";
import { IconButton } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { openMenu } from "@/components/ui/menu";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Screen } from "@/components/ui/screen";
import { goBack } from "@/components/ui/screen-header";
import { useQuery } from "@/hooks/useQuery";
import { hasEnded } from "@/src/rules/groups";
import type { ChatHeading } from "@/src/stores/chat-list";
import { type Group, getGroup } from "@/src/stores/groups";
import { listPastAndPresent } from "@/src/stores/members";
import { ChatBody } from "../chat-body";
import { Composer } from "../composer/composer";
import { HeadingFrame, type HeadingProps } from "../heading-frame";
import { NoChat } from "../no-chat";
import { PinnedNotices } from "../pinned-notices";
import { useChatMenuItems } from "../useChatMenuItems";
import { CLOSED_GROUP_BADGES, ClosedGroup } from "./closed-group";
import { GroupIntro } from "./group-intro";

interface GroupChatProps {
	chat: ChatHeading;
	foundId?: string;
}

export function GroupChat(props: GroupChatProps): ReactElement {
	const group = useQuery(getGroup, props.chat.id);
	const senders = useQuery(listPastAndPresent, props.chat.id);
	if (!group || !senders) return <NoChat loading={group !== null} />;
	return (
		<SendersContext value={senders}>
			<ChatIn group={group} {...props} />
		</SendersContext>
	);
}

function trustIn(group: Group): HeadingProps["standing"] {
	if (countJoined(group) === 1)
		return { label: t`Only you`, tone: "neutral", icon: UsersRound };
	const paused = pausedMembersOf(group).filter(
		({ invited }) => !invited,
	).length;
	if (paused > 0)
		return {
			...notReceiving(),
			label: plural(paused, { other: "# not receiving" }),
		};
	const unverified = group.unverified.length;
	return unverified === 0
		? { ...STANDINGS.verified(), label: t`All verified` }
		: {
				...STANDINGS.window(),
				label: plural(unverified, { other: "# not verified" }),
			};
}

function ChatIn({
	group,
	chat,
	foundId,
}: GroupChatProps & { group: Group }): ReactElement {
	const { id, title } = group;
	const standing = useGroupStanding(group);
	const open = standing === "active";
	const { mute, erase } = useChatMenuItems(
		{ ...chat, name: title },
		hasEnded(group.state) ? goBack : undefined,
	);
	const [paused] = pausedMembersOf(group);
	const leave = useLeaveGroup();
	const showMembers = (): void => router.navigate(`/group/${id}`);

	function showMenu(): void {
		const member = !hasEnded(group.state);
		openMenu({
			title,
			message: member ? headcountOf(group) : undefined,
			items: [
				{ label: t`Members`, icon: UsersRound, onPress: showMembers },
				member && mute,
				member && {
					label: t`Leave group`,
					icon: LogOut,
					danger: true,
					onPress: () => leave(group),
				},
				erase,
			],
		});
	}

	return (
		<Screen
			scroll={false}
			title={
				<HeadingFrame
					picture={<Emblem icon={UsersRound} size={38} />}
					name={title}
					muted={chat.muted}
					standing={open ? trustIn(group) : CLOSED_GROUP_BADGES[standing]()}
					onPress={showMembers}
				/>
			}
			actions={
				<IconButton icon={Ellipsis} label={t`Chat menu`} onPress={showMenu} />
			}
			pinned={
				(open || standing === "joining") && (
					<PinnedNotices>
						<RadioBanner />
						{paused && (
							<PauseNotice
								member={paused}
								group={group}
								onPress={showMembers}
							/>
						)}
						{open && everyoneIn(group).length === 1 && (
							<NoticeStrip
								text={t`Nobody else is in this group or invited, so nobody will get what you write now.`}
								onPress={showMembers}
							/>
						)}
					</PinnedNotices>
				)
			}
		>
			<ChatBody
				conversationId={id}
				foundId={foundId}
				writable={open}
				intro={<GroupIntro title={title} />}
			>
				{open ? (
					<Composer conversationId={id} />
				) : (
					<ClosedGroup groupId={id} why={standing} erase={erase} />
				)}
			</ChatBody>
		</Screen>
	);
}
