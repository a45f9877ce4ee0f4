import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

/** Shown when a link names a person whom this phone does not know. */
export function MissingPerson({ title }: { title: string }): ReactElement {
	return (
		<Screen title={title}>
			<EmptyState
				icon={UserRoundX}
				title={t`Not one of your contacts`}
				detail={t`They were removed, or never added on this phone.`}
			>
				<Button
					label={t`Go to Contacts`}
					onPress={() => router.dismissTo("/contacts")}
				/>
			</EmptyState>
		</Screen>
	);
}
