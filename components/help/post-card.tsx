import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { AudioPlayer } from "@/components/media/audio-player";
import { AuthorLine } from "@/components/posts/author-line";
import { PublicLabel } from "@/components/posts/public-label";
import { StatementBody } from "@/components/posts/statement-body";
import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { ProgressBar } from "@/components/ui/progress-bar";
import { Text } from "@/components/ui/text";
import { useAction } from "@/hooks/useAction";
import { useQuery } from "@/hooks/useQuery";
import { hidePost } from "@/src/actions/posts";
import type { Post } from "@/src/stores/posts";
import { getTransfer } from "@/src/stores/transfers";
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

export function PostCard({ post }: { post: Post }): ReactElement {
	const { id, type, mine, transferId } = post;
	const hiding = useAction(hidePost);
	const hide = mine
		? {
				label: t`Remove from this phone`,
				detail: t`Phones that already have it keep it and pass it on.`,
			}
		: { label: t`Hide this post` };
	return (
		<Card testID="post">
			<AuthorLine
				statement={post}
				evidence={{ id, type, heading: type }}
				hide={{ ...hide, onPress: () => hiding.run(id) }}
			/>
			{transferId ? (
				<PublicClip post={post} fileId={transferId} />
			) : (
				<Badge {...POST_TYPES[type]()} />
			)}
			<StatementBody statement={post} source="post" />
			<PublicLabel />
			{mine && (
				<Text variant="caption" ink="muted">
					{post.handedOver
						? t`Another phone has taken it.`
						: t`Waiting for a phone in range.`}
				</Text>
			)}
		</Card>
	);
}
