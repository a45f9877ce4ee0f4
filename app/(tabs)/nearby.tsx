import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { OwnListing, useListingStatus } from "@/components/nearby/own-listing";
import { PeopleInRange } from "@/components/nearby/people-in-range";
import { WaveInbox } from "@/components/nearby/wave-inbox";
import { RadioBanner } from "@/components/radio-banner";
import { Screen } from "@/components/ui/screen";

export default function NearbyTab(): ReactElement {
	return (
		<Screen
			tab
			title={t({ message: "Nearby", comment: "The tab of people in range" })}
			subtitle={useListingStatus()}
			glow={0.3}
			pinned={<RadioBanner />}
		>
			<WaveInbox>
				<PeopleInRange>
					<OwnListing />
				</PeopleInRange>
			</WaveInbox>
		</Screen>
	);
}
