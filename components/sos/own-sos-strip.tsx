import { t } from "@lingui/core/macro";
import Siren from "lucide-react-native/icons/siren";
import type { ReactElement } from "react";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { openRoute } from "@/contexts/open-route";
import { useQuery } from "@/hooks/useQuery";
import { isEmergency } from "@/src/rules/sos";
import { getOwnSosSummary } from "@/src/stores/own-sos";

/** Others see an SOS until it is ended, which is easy to forget once help has come. */
export function OwnSosStrip(): ReactElement | null {
	const sos = useQuery(getOwnSosSummary);
	if (!sos || !isEmergency(sos.status)) return null;
	return (
		<NoticeStrip
			tone="danger"
			icon={Siren}
			text={t`Your SOS is still on`}
			onPress={() => openRoute("/help")}
		/>
	);
}
