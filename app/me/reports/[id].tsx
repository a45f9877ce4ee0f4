import { t } from "@lingui/core/macro";
import { useLocalSearchParams } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import type { ReactElement } from "react";
import { SavedReport } from "@/components/safety/saved-report";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { listReports } from "@/src/stores/reports";

export default function SavedReportRoute(): ReactElement {
	const { id } = useLocalSearchParams<{ id: string }>();
	const reports = useQuery(listReports);
	const report = reports?.find((saved) => String(saved.id) === id);
	return (
		<Screen title={t`Saved report`}>
			{report ? (
				<SavedReport report={report} />
			) : (
				reports && (
					<EmptyState icon={Flag} title={t`This report isn't on your phone`} />
				)
			)}
		</Screen>
	);
}
