import { t } from "@lingui/core/macro";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { EmptyState } from "@/components/ui/empty-state";

export function GroupIntro({ title }: { title: string }): ReactElement {
	return (
		<EmptyState
			icon={UsersRound}
			title={title}
			detail={t`Messages are encrypted for the group's members. People who are invited later can't read them, nor can the phones that carry them.`}
		/>
	);
}
