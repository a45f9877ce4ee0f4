import { t } from "@lingui/core/macro";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import type { ReactElement } from "react";
import { Portrait } from "@/components/profile/portrait";
import { WrongDateNotice } from "@/components/safety/age-notices";
import { Badge } from "@/components/ui/badge";
import { Column } from "@/components/ui/layout";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";

export function ProfileHeader(): ReactElement {
	const phone = usePhone();
	const { avatar, nickname } = useWatch(phone.me);
	const { mode } = useWatch(phone.settings);
	return (
		<Column>
			<Portrait avatar={avatar} name={nickname} />
			{mode === "protected" && (
				<Column centered>
					<Badge icon={ShieldCheck} tone="verified" label={t`Protected mode`} />
				</Column>
			)}
			<WrongDateNotice />
		</Column>
	);
}
