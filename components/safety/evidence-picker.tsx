import { t } from "@lingui/core/macro";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { CheckRow } from "@/components/ui/choice";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useDates } from "@/hooks/useDates";
import { useSteadyQuery } from "@/hooks/useQuery";
import { type Evidence, listWrittenBy } from "@/src/stores/reports";
import { evidenceText } from "@/src/text/reports";

const FIRST_PAGE = 5;
const PAGE = 20;

interface EvidencePickerProps {
	personId: string;
	attached: readonly Evidence[];
	chosen: readonly Evidence[];
	onChange(chosen: readonly Evidence[]): void;
}

export function EvidencePicker({
	personId,
	attached,
	chosen,
	onChange,
}: EvidencePickerProps): ReactElement | null {
	const { dayAndTime } = useDates();
	const [shown, setShown] = useState(FIRST_PAGE);
	const written = useSteadyQuery(listWrittenBy, personId, shown + 1) ?? [];
	const offered = [
		...attached,
		...written
			.slice(0, shown)
			.filter((message) => !attached.some(({ id }) => id === message.id)),
	];
	if (offered.length === 0) return null;
	return (
		<Section
			label={t`Keep as evidence`}
			note={t`What you tick is copied into the report. It stays even if the chat is deleted.`}
		>
			{offered.map((piece) => (
				<CheckRow
					key={piece.id}
					title={evidenceText(piece)}
					detail={dayAndTime(piece.sentOn)}
					checked={chosen.some(({ id }) => id === piece.id)}
					onChange={(checked) =>
						onChange(
							checked
								? [...chosen, piece]
								: chosen.filter(({ id }) => id !== piece.id),
						)
					}
				/>
			))}
			{written.length > shown && (
				<ListRow
					icon={ChevronDown}
					title={t`Show older messages`}
					trailing={null}
					onPress={() => setShown(shown + PAGE)}
				/>
			)}
		</Section>
	);
}
