import { bytesToHex } from "@noble/ciphers/utils.js";
import type { ReactElement } from "react";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { setListed } from "@/src/actions/settings";
import { aliasOf, standInAvatar } from "@/src/rules/alias";

export function OwnListing(): ReactElement {
	const phone = usePhone();
	const { listed } = useWatch(phone.settings);
	const discoveryId = bytesToHex(useWatch(phone.mesh.discoveryId));
	const list = useAction(setListed);
	return (
		<Section>
			<SwitchRow
				title="List me in Nearby"
				detail={
					listed
						? undefined
						: "Strangers can't see you. You can still wave at them."
				}
				value={listed}
				onChange={list.run}
			/>
			{listed && (
				<ListRow
					leading={<Avatar avatar={standInAvatar(discoveryId)} size={40} />}
					title={`You appear as ${aliasOf(discoveryId)}`}
					detail="A new name every 15 minutes"
				/>
			)}
		</Section>
	);
}
