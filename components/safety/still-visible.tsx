import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { SharedGroups } from "@/components/groups/shared-groups";
import { listFieldNames } from "@/components/profile/fields";
import { Card } from "@/components/ui/card";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { readCard } from "@/src/protocol/payloads/profile";
import type { Settings } from "@/src/stores/settings";
import { joinSentences } from "@/src/text/lists";

function whatStrangersSee({ mode, listed }: Settings, fields: string): string {
	if (mode === "protected")
		return t`Nothing else: protected mode hides you from strangers.`;
	if (!listed)
		return t`Like any stranger, they can read your public posts. You are not listed in Nearby.`;
	return fields
		? t`Like any stranger, they can read your public posts and see you in Nearby, where your public ${fields} can give you away.`
		: t`Like any stranger, they can read your public posts and see you in Nearby, under a made-up name.`;
}

/** What a block does not hide. */
export function StillVisible({ personId }: { personId: string }): ReactElement {
	const phone = usePhone();
	const settings = useWatch(phone.settings);
	const fields = listFieldNames(readCard(useWatch(phone.publicCard)));
	return (
		<Card>
			<Column gap="xs">
				<Text variant="label" ink="muted">
					{t`What they can still see`}
				</Text>
				<Text variant="detail">
					{joinSentences(
						t`They keep what you already sent them.`,
						whatStrangersSee(settings, fields),
						settings.mode === "normal" &&
							t`This phone can't always tell which stranger they are. If you wave at them by chance, they see your nickname.`,
					)}
				</Text>
			</Column>
			<SharedGroups personId={personId} />
		</Card>
	);
}
