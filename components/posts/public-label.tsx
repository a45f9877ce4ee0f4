import { t } from "@lingui/core/macro";
import LockOpen from "lucide-react-native/icons/lock-open";
import type { ReactElement } from "react";
import { Icon } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { SectionNote } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { isolated } from "@/src/text/people";

/** The mark on everything public. */
export function PublicMark(): ReactElement {
	return (
		<Text variant="caption" ink="caution">{t`Signed, not encrypted`}</Text>
	);
}

/** The warning before making something public. Forms put it beside their button, where it cannot be scrolled past. */
export function PublicLabel(): ReactElement {
	return (
		<Row>
			<Icon icon={LockOpen} size={14} ink="caution" />
			<Column grow>
				<Text variant="caption" ink="caution">
					{t`Signed, not encrypted. Recipients can keep it.`}
				</Text>
			</Column>
		</Row>
	);
}

export function PublicReach(): ReactElement {
	const { nickname } = useWatch(usePhone().me);
	return (
		<SectionNote>
			{t`It passes from phone to phone for 72 hours under your nickname, ${{ nickname: isolated(nickname) }}. You can withdraw it, but anyone may have kept a copy. Everything you make public can be linked together, and people who know you can tell that it's yours.`}
		</SectionNote>
	);
}
