import type { ReactElement } from "react";
import { SharedGroups } from "@/components/groups/shared-groups";
import { nameFields } from "@/components/profile/fields";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { readCard } from "@/src/protocol/payloads/profile";
import type { Settings } from "@/src/stores/settings";

function whatStrangersSee({ mode, listed }: Settings, shown: string): string {
	if (mode === "protected")
		return "Nothing else: protected mode hides you from strangers.";
	if (!listed)
		return "Like any stranger, they can read your public posts. You are not listed in Nearby.";
	return `Like any stranger, they can read your public posts and see you in Nearby, ${
		shown
			? `where your public ${shown} can give you away`
			: "under a made-up name"
	}.`;
}

/** What a block does not hide. */
export function StillVisible({ personId }: { personId: string }): ReactElement {
	const phone = usePhone();
	const settings = useWatch(phone.settings);
	const shown = nameFields(readCard(useWatch(phone.publicCard)));
	return (
		<Card>
			<Column gap="xs">
				<Text variant="label" ink="muted">
					What they can still see
				</Text>
				<Text variant="detail">
					They keep what you already sent them.{" "}
					{whatStrangersSee(settings, shown)}
				</Text>
			</Column>
			<SharedGroups personId={personId} />
		</Card>
	);
}
