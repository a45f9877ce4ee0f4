import CalendarX from "lucide-react-native/icons/calendar-x";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { Badge } from "@/components/ui/badge";
import { Column } from "@/components/ui/layout";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Text } from "@/components/ui/text";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";

export function ProfileHeader(): ReactElement {
	const phone = usePhone();
	const { avatar, nickname, dateLooksWrong } = useWatch(phone.me);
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
			{dateLooksWrong && (
				<NoticeStrip
					tone="caution"
					icon={CalendarX}
					text="This phone's date looks wrong. Your age and mode stay as they were."
				/>
			)}
		</Column>
	);
}
