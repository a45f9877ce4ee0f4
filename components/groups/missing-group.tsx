import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import UsersRound from "lucide-react-native/icons/users-round";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

export function MissingGroup({ loading }: { loading: boolean }): ReactElement {
	return (
		<Screen title={t`Group`}>
			{!loading && (
				<EmptyState
					icon={UsersRound}
					title={t`This invitation is no longer open`}
					detail={t`It was declined or withdrawn. The group's owner can invite you again.`}
				>
					<Button
						label={t`Go to Chats`}
						onPress={() => router.dismissTo("/")}
					/>
				</EmptyState>
			)}
		</Screen>
	);
}
