import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { SosForm } from "@/components/sos/sos-form";
import { Screen } from "@/components/ui/screen";
import { useQuery } from "@/hooks/useQuery";
import { getOwnSosSummary } from "@/src/stores/own-sos";

export default function SosRoute(): ReactElement {
	const last = useQuery(getOwnSosSummary);
	return last === undefined ? (
		<Screen title={t`SOS`} />
	) : (
		<SosForm last={last} />
	);
}
