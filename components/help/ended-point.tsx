import { t } from "@lingui/core/macro";
import CircleCheck from "lucide-react-native/icons/circle-check";
import MapPinOff from "lucide-react-native/icons/map-pin-off";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useQuery } from "@/hooks/useQuery";
import { getPost } from "@/src/stores/posts";
import { getSos } from "@/src/stores/sos";
import { isolated } from "@/src/text/people";

// What guidance shows once the post or SOS that it led to has no position any more.

function Over({ title }: { title: string }): ReactElement {
	useAnnouncement(title);
	return (
		<EmptyState
			icon={CircleCheck}
			tone="verified"
			title={title}
			detail={t`There is no need to go there any more.`}
		/>
	);
}

function Gone({
	title,
	detail,
}: {
	title: string;
	detail: string;
}): ReactElement {
	useAnnouncement(title);
	return <EmptyState icon={MapPinOff} title={title} detail={detail} />;
}

export function EndedSosPoint({ id }: { id: string }): ReactElement | null {
	const sos = useQuery(getSos, id);
	if (sos === undefined || sos?.hasPoint) return null;
	if (sos?.status === "safe")
		return (
			<Over
				title={
					sos.verifiedName
						? t`${{ name: isolated(sos.verifiedName) }} is safe`
						: t`They say they are safe`
				}
			/>
		);
	return sos ? (
		<Gone
			title={t`They no longer share their position`}
			detail={t`They may still need help. Ask them.`}
		/>
	) : (
		<Gone
			title={t`This SOS is no longer on this phone`}
			detail={t`Look in Help for a newer one.`}
		/>
	);
}

export function EndedPostPoint({ id }: { id: string }): ReactElement | null {
	const post = useQuery(getPost, id);
	if (post === undefined || post?.hasPoint) return null;
	return post?.resolved ? (
		<Over title={t`This post is resolved`} />
	) : (
		<Gone
			title={t`This post was withdrawn, or has ended`}
			detail={t`Look in Help for a newer one.`}
		/>
	);
}
