import { t } from "@lingui/core/macro";
import { bytesToHex } from "@noble/ciphers/utils.js";
import CircleArrowUp from "lucide-react-native/icons/circle-arrow-up";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { aliasOf } from "@/src/rules/alias";

/** The phones in range whose app is too old or too new to talk to this one. */
export function MismatchesSection(): ReactElement | null {
	const mismatches = useWatch(usePhone().mismatches);
	if (mismatches.length === 0) return null;
	return (
		<Section
			label={t`Update needed`}
			note={t`No messages pass between you until the update. Each phone shows its own name in Nearby.`}
		>
			{mismatches.map(({ link, discoveryId, outdated }) => (
				<ListRow
					key={link}
					icon={CircleArrowUp}
					title={aliasOf(bytesToHex(discoveryId))}
					detail={
						outdated === "theirs"
							? t`Their app is too old. Ask them to update it.`
							: t`Their app is newer. Update yours.`
					}
				/>
			))}
		</Section>
	);
}
