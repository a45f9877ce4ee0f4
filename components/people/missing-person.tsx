import { router } from "expo-router";
import UserRoundX from "lucide-react-native/icons/user-round-x";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";

/** Where a link leads when it names nobody that this phone knows. */
export function MissingPerson({ title }: { title: string }): ReactElement {
	return (
		<Screen title={title}>
			<EmptyState
				icon={UserRoundX}
				title="Not one of your contacts"
				detail="They were removed, or never added on this phone."
			>
				<Button
					label="Go to Contacts"
					onPress={() => router.dismissTo("/contacts")}
				/>
			</EmptyState>
		</Screen>
	);
}
