import { t } from "@lingui/core/macro";
import { bytesToHex } from "@noble/ciphers/utils.js";
import { router } from "expo-router";
import type { ReactElement } from "react";
import { listFieldNames } from "@/components/profile/fields";
import { Avatar } from "@/components/ui/avatar";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { setListed } from "@/src/actions/settings";
import { readCard } from "@/src/protocol/payloads/profile";
import { aliasOf, standInAvatar } from "@/src/rules/alias";

/** The line under Nearby's title. */
export function useListingStatus(): string {
	const phone = usePhone();
	const { listed } = useWatch(phone.settings);
	const name = aliasOf(bytesToHex(useWatch(phone.discoveryId)));
	return listed ? t`You appear as ${name}` : t`You are not listed`;
}

export function OwnListing(): ReactElement {
	const phone = usePhone();
	const { listed } = useWatch(phone.settings);
	const discoveryId = bytesToHex(useWatch(phone.discoveryId));
	const card = readCard(useWatch(phone.publicCard));
	const fields = listFieldNames(card);
	const list = useAction(setListed);
	return (
		<Section label={t`Your listing`}>
			<SwitchRow
				title={t`List me in Nearby`}
				detail={
					listed
						? undefined
						: t`Strangers can't see you. You can still wave at them.`
				}
				value={listed}
				onChange={list.run}
			/>
			{listed && (
				<ListRow
					leading={
						<Avatar
							avatar={card.avatar ?? standInAvatar(discoveryId)}
							size={40}
						/>
					}
					title={t`What strangers see`}
					detail={
						fields
							? t({
									message: `A made-up name, with your ${fields}`,
									comment:
										"{fields} lists parts of a profile: avatar, photo and interests",
								})
							: t`A new name every 15 minutes`
					}
					onPress={() => router.push("/me/preview")}
				/>
			)}
		</Section>
	);
}
