import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import Sparkles from "lucide-react-native/icons/sparkles";
import type { ReactElement } from "react";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { SwitchRow } from "@/components/ui/switch-row";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { setSociable } from "@/src/actions/profile";
import {
	type Card,
	cardFor,
	filledFields,
	type OwnProfile,
} from "@/src/rules/profile";
import { joinSentences } from "@/src/text/lists";
import { listFieldNames } from "./fields";
import { useCircumstances } from "./useCircumstances";

export function ProfileSection(): ReactElement {
	const profile = useWatch(usePhone().ownProfile);
	const { mode } = useCircumstances();
	return (
		<Section>
			<ListRow
				icon={Pencil}
				title={t`Edit profile`}
				onPress={() => router.push("/me/profile")}
			/>
			<ListRow
				icon={Eye}
				title={t({
					message: "Preview",
					comment: "See your profile as others do",
				})}
				onPress={() => router.push("/me/preview")}
			/>
			{mode === "normal" && profile && <SociableSwitch profile={profile} />}
		</Section>
	);
}

function whatStrangersSee(card: Card, listed: boolean): string {
	if (filledFields(card).length === 0)
		return t`Strangers see none of your profile, as no part of it is Public.`;
	const fields = listFieldNames(card);
	return listed
		? t`Strangers see your ${fields}.`
		: t`Once you list yourself in Nearby, strangers see your ${fields}.`;
}

function SociableSwitch({ profile }: { profile: OwnProfile }): ReactElement {
	const circumstances = useCircumstances();
	const { sociable, listed } = circumstances;
	const switching = useAction(setSociable);
	const card = cardFor("stranger", profile, {
		...circumstances,
		sociable: true,
		listed: true,
	});

	async function change(on: boolean): Promise<void> {
		const agreed =
			!on ||
			(await askToConfirm({
				title: t`Turn on Sociable?`,
				message: joinSentences(
					// Turning it on makes the avatar public.
					whatStrangersSee({ ...card, avatar: profile.values.avatar }, listed),
					t`That lets them recognise you, even when your made-up name changes.`,
				),
				action: t`Turn on`,
			}));
		if (agreed) await switching.run(on);
	}

	return (
		<SwitchRow
			icon={Sparkles}
			title={t({
				message: "Sociable",
				comment: "The setting that shows strangers a profile",
			})}
			detail={
				sociable
					? whatStrangersSee(card, listed)
					: t`Strangers see none of your profile.`
			}
			value={sociable}
			onChange={change}
		/>
	);
}
