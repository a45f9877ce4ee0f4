import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import type { Seeker } from "@/src/stores/find";
import { useSeekerWords } from "./useSeekerWords";

/** Stands in for the seeker's card where there is room for only one line. */
export function SeekerStrip({
	seeker,
	onAnswer,
}: {
	seeker: Seeker;
	onAnswer(): void;
}): ReactElement {
	return (
		<NoticeStrip
			tone="caution"
			icon={UserRoundSearch}
			text={useSeekerWords(seeker).title}
			onPress={onAnswer}
		/>
	);
}
