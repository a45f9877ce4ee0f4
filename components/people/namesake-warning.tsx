import { t } from "@lingui/core/macro";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useMemo } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { useQuery } from "@/hooks/useQuery";
import { findNamesake } from "@/src/rules/look-alike";
import { type Contact, listVerifiedNames } from "@/src/stores/contacts";
import { isolated } from "@/src/text/people";

/** The name of a verified contact whom this person could be mistaken for, if any. */
export function useNamesake({
	id,
	nickname,
}: {
	id?: string;
	nickname: string;
}): string | undefined {
	const verified = useQuery(listVerifiedNames);
	return useMemo(
		() =>
			findNamesake(verified?.filter((other) => other.id !== id) ?? [], nickname)
				?.name,
		[verified, id, nickname],
	);
}

export function NamesakeWarning({
	contact,
}: {
	contact: Pick<Contact, "nickname">;
}): ReactElement | null {
	const namesake = useNamesake(contact);
	if (!namesake) return null;
	return (
		<NoticeStrip
			tone="caution"
			icon={TriangleAlert}
			text={t`This is not the ${{ name: isolated(namesake) }} you verified. Anyone can pick that name.`}
		/>
	);
}
