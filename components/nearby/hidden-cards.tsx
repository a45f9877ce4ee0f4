import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Button } from "@/components/ui/button";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAction } from "@/hooks/useAction";
import { setCardHidden } from "@/src/actions/cards";
import type { NearbyPhone } from "@/src/api/people";
import { aliasOf } from "@/src/rules/alias";

/**
 * Lists hidden strangers by their made-up names only, so nothing that they wrote
 * or chose is shown.
 */
export function HiddenCards({
	strangers,
}: {
	strangers: NearbyPhone[];
}): ReactElement {
	const hiding = useAction(setCardHidden);
	return (
		<Section
			label={t({ message: "Hidden", comment: "Heading over hidden strangers" })}
			note={t`They aren't told, and can still wave. A card comes back if it changes.`}
		>
			{strangers.map((stranger) => (
				<ListRow
					key={stranger.link}
					title={aliasOf(stranger.discoveryId)}
					trailing={
						<Button
							compact
							label={t`Undo`}
							spokenLabel={t`Undo hiding ${{ name: aliasOf(stranger.discoveryId) }}`}
							variant="secondary"
							onPress={() => hiding.run(stranger, false)}
						/>
					}
				/>
			))}
		</Section>
	);
}
