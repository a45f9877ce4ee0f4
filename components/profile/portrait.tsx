import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Column } from "@/components/ui/layout";
import { Text, UserText } from "@/components/ui/text";

interface PortraitProps {
	avatar: number;
	name: string;
	note?: string;
}

/** With nothing else filled in, this is the whole profile. */
export function Portrait({ avatar, name, note }: PortraitProps): ReactElement {
	return (
		<Column gap="sm">
			<Column centered>
				<Avatar avatar={avatar} size={96} />
			</Column>
			<UserText role="heading" aria-level={2} variant="title" centered>
				{name}
			</UserText>
			{note ? (
				<Text variant="detail" ink="muted" centered>
					{note}
				</Text>
			) : null}
		</Column>
	);
}
