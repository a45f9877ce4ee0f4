import { t } from "@lingui/core/macro";
import Ban from "lucide-react-native/icons/ban";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useQuery } from "@/hooks/useQuery";
import { isBlocked } from "@/src/stores/blocks";
import type { Person } from "@/src/stores/contacts";
import { useBlocking } from "./useBlocking";

export function BlockButton({ person }: { person: Person }): ReactElement {
	const { block } = useBlocking();
	return useQuery(isBlocked, person.id) ? (
		<NoticeStrip icon={Ban} text={t`You have blocked them.`} />
	) : (
		<Button
			label={t`Block them`}
			icon={Ban}
			variant="dangerSoft"
			onPress={() => block(person)}
		/>
	);
}
