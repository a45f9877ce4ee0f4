import { t } from "@lingui/core/macro";
import Check from "lucide-react-native/icons/check";
import LocateFixed from "lucide-react-native/icons/locate-fixed";
import { type ReactElement, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { openGuidance } from "@/components/guidance/open-guidance";
import { AudioPlayer } from "@/components/media/audio-player";
import { AnswerButton } from "@/components/posts/answer-button";
import { AuthorLine } from "@/components/posts/author-line";
import { PublicMark } from "@/components/posts/public-label";
import {
	StatementCard,
	WhereRow,
	WordsAndPlace,
} from "@/components/posts/statement-body";
import { Badge } from "@/components/ui/badge";
import { Button } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { useTimeSince } from "@/hooks/useLifetime";
import { usePhone } from "@/hooks/usePhone";
import { useQuery } from "@/hooks/useQuery";
import { useNarrow } from "@/hooks/useRoom";
import { endPost, followPost, hidePost } from "@/src/actions/posts";
import { startOf } from "@/src/rules/text";
import type { Post } from "@/src/stores/posts";
import { getTransfer } from "@/src/stores/transfers";
import { formatAgo } from "@/src/text/format";
import { pointTitle } from "@/src/text/guidance";
import { isolated } from "@/src/text/people";
import { POST_TYPES } from "./post-types";

function PublicClip({
	post,
	fileId,
}: {
	post: Post;
	fileId: string;
}): ReactElement | null {
	const transfer = useQuery(getTransfer, fileId);
	if (post.mine || transfer?.status === "done")
		return (
			<AudioPlayer
				fileId={fileId}
				durationMs={post.durationMs}
				label={t`Walkie-talkie`}
			/>
		);
	if (!transfer) return null;
	return (
		<Column gap="xs">
			<Text variant="detail" ink="muted">
				{transfer.failure
					? t`This clip didn't arrive whole.`
					: t`This clip is still arriving.`}
			</Text>
			<ProgressBar
				label={t({ message: "Received", comment: "Progress of a file" })}
				value={transfer.bytesTransferred / transfer.sizeBytes}
			/>
		</Column>
	);
}

function ResolveButton({ post }: { post: Post }): ReactElement {
	const ending = useAction(endPost);

	async function resolve(): Promise<void> {
		const agreed = await askToConfirm({
			title: t`Mark “${{ words: isolated(startOf(post.text, 30)) }}” as resolved?`,
			message: t`Phones that hear of it show it as resolved, and stop passing it on.`,
			action: t`Mark as resolved`,
		});
		if (agreed) await ending.run(post.id, "resolved");
	}

	return (
		<Button
			compact
			variant="secondary"
			label={t({
				message: "Resolve",
				comment: "Verb: say that a post's need is met",
			})}
			busy={ending.busy}
			onPress={resolve}
		/>
	);
}

/** It uses no GPS until guidance is opened. */
function PostBody({
	post: { id, text, place, hasPoint, atPlace },
}: {
	post: Post;
}): ReactElement {
	const phone = usePhone();
	const guide = hasPoint && (
		<Button
			compact
			variant="secondary"
			label={t`Guide me there`}
			onPress={() => {
				phone.call(followPost, id);
				openGuidance("post", id);
			}}
		/>
	);
	return (
		<>
			<WordsAndPlace text={text} place={place}>
				{atPlace && guide}
			</WordsAndPlace>
			{guide && !atPlace && (
				<WhereRow
					icon={LocateFixed}
					text={pointTitle({ kind: "post", name: null })}
				>
					{guide}
				</WhereRow>
			)}
		</>
	);
}

/** As a share of the screen. A wider button would squeeze the author's name, so it goes under the post. */
const WIDEST_BESIDE_NAME = 0.3;

export function PostCard({ post }: { post: Post }): ReactElement {
	const { id, type, mine, resolved, transferId } = post;
	const hiding = useAction(hidePost);
	const ending = useAction(endPost);
	const ago = formatAgo(useTimeSince(post.writtenAt));
	const hide = mine
		? {
				label: t`Withdraw this post`,
				detail: t`Phones that hear of it delete it.`,
				onPress: () => ending.run(id, "withdrawn"),
			}
		: { label: t`Hide this post`, onPress: () => hiding.run(id) };
	const [buttonWidth, setButtonWidth] = useState(0);
	const { width } = useWindowDimensions();
	const below = useNarrow() || buttonWidth > width * WIDEST_BESIDE_NAME;
	const button =
		!resolved &&
		(mine ? (
			!transferId && <ResolveButton post={post} />
		) : (
			<AnswerButton statement={post} postId={id} />
		));
	return (
		<StatementCard testID="post">
			<AuthorLine
				statement={post}
				evidence={{ id, type, heading: type }}
				hide={hide}
			>
				{!below && button && (
					<View
						onLayout={(event) => setButtonWidth(event.nativeEvent.layout.width)}
					>
						{button}
					</View>
				)}
			</AuthorLine>
			{transferId ? (
				<PublicClip post={post} fileId={transferId} />
			) : (
				<PostBody post={post} />
			)}
			<Row wrap>
				{resolved ? (
					<Badge
						tone="verified"
						icon={Check}
						label={t({ message: "Resolved", comment: "Of a post" })}
					/>
				) : (
					<Badge {...POST_TYPES[type]()} />
				)}
				<PublicMark />
				<Text variant="caption" ink="muted">
					{ago}
				</Text>
			</Row>
			{mine && (
				<Text variant="caption" ink="muted">
					{post.handedOver
						? t`Another phone has taken it.`
						: t`Waiting for a phone in range.`}
				</Text>
			)}
			{below && button}
		</StatementCard>
	);
}
