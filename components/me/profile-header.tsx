import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { WrongDateNotice } from "@/components/safety/age-notices";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Column } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";

export function ProfileHeader(): ReactElement {
	const phone = usePhone();
	const { avatar, nickname } = useWatch(phone.me);
	const { mode } = useWatch(phone.settings);
	return (
		<Column>
			<Column centered>
				<Avatar avatar={avatar} size={96} />
			</Column>
			<Text variant="title" centered>
				{nickname}
			</Text>
			{mode === "protected" && (
				<Column centered>
					<Badge icon={ShieldCheck} tone="verified" label="Protected mode" />
				</Column>
			)}
			<WrongDateNotice />
		</Column>
	);
}
