import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useQuery } from "@/hooks/useQuery";
import { namesLookAlike } from "@/src/rules/look-alike";
import { isolated } from "@/src/rules/wording";
import type { Contact } from "@/src/stores/contacts";
import { listVerifiedNames } from "@/src/stores/contacts";

export function NamesakeWarning({
	contact,
}: {
	contact: Pick<Contact, "nickname">;
}): ReactElement | null {
	const namesake = useQuery(listVerifiedNames)?.find(({ name, nickname }) =>
		[name, nickname].some((theirs) => namesLookAlike(theirs, contact.nickname)),
	);
	if (!namesake) return null;
	return (
		<NoticeStrip
			tone="caution"
			icon={TriangleAlert}
			text={`This is not the ${isolated(namesake.name)} you verified. Anyone can pick that name.`}
		/>
	);
}
