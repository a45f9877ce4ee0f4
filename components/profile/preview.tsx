import { t } from "@lingui/core/macro";
import { bytesToHex } from "@noble/ciphers/utils.js";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import { labelsForOwnPhoto } from "@/components/photo/photo-labels";
import { ChoicePills } from "@/components/ui/choice";
import { EmptyState } from "@/components/ui/empty-state";
import { Screen } from "@/components/ui/screen";
import { SectionNote } from "@/components/ui/section";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { encodeCardFor, readCard } from "@/src/protocol/payloads/profile";
import { aliasOf, standInAvatar } from "@/src/rules/alias";
import { isSeenBy, type OwnProfile, type Viewer } from "@/src/rules/profile";
import { Portrait } from "./portrait";
import { ProfilePhoto } from "./profile-photo";
import { useCircumstances } from "./useCircumstances";
import { WrittenFields } from "./written-fields";

const NOTES = {
	stranger: () =>
		t`What anyone in range is sent. The name is made up, and changes every 15 minutes.`,
	unsociable: () =>
		t`Sociable is off, so strangers see only a made-up name and avatar, new every 15 minutes.`,
	contact: () => t`What a contact is sent before you verify them.`,
	verified: () => t`What a contact is sent once you have verified them.`,
};

export function ProfilePreview(): ReactElement {
	const profile = useWatch(usePhone().ownProfile);
	const [viewer, setViewer] = useState<Viewer>("stranger");
	return (
		<Screen title={t`Preview as`}>
			<ChoicePills<Viewer>
				label={t`Preview as`}
				options={[
					{ value: "stranger", label: t`Stranger` },
					{ value: "contact", label: t`Contact` },
					{ value: "verified", label: t`Verified` },
				]}
				value={viewer}
				onChange={setViewer}
			/>
			{profile && <SeenBy key={viewer} viewer={viewer} profile={profile} />}
		</Screen>
	);
}

function SeenBy({
	viewer,
	profile,
}: {
	viewer: Viewer;
	profile: OwnProfile;
}): ReactElement {
	const { me } = usePhone();
	const circumstances = useCircumstances();
	const discoveryId = bytesToHex(useWatch(usePhone().discoveryId));
	if (viewer === "contact" && !isSeenBy(viewer, circumstances))
		return (
			<EmptyState
				icon={EyeOff}
				title={t`They get nothing new`}
				detail={t`Anyone you chatted with before protected mode keeps that chat, your nickname and your avatar. Their app drops the rest of your profile: at once if they were in range, or else within a week.`}
			/>
		);
	if (!isSeenBy(viewer, circumstances))
		return (
			<EmptyState
				icon={EyeOff}
				title={t`They see nothing of you`}
				detail={
					circumstances.mode === "protected"
						? t`Protected mode shows you only to contacts you have verified.`
						: t`You are not listed in Nearby.`
				}
			/>
		);

	const stranger = viewer === "stranger";
	const card = readCard(encodeCardFor(viewer, profile, circumstances));
	return (
		<>
			<SectionNote>
				{NOTES[stranger && !circumstances.sociable ? "unsociable" : viewer]()}
			</SectionNote>
			<Portrait
				avatar={
					card.avatar ?? standInAvatar(stranger ? discoveryId : me.get().id)
				}
				name={stranger ? aliasOf(discoveryId) : profile.nickname}
			/>
			{card.photo && (
				<ProfilePhoto
					photo={card.photo}
					labels={labelsForOwnPhoto()}
					file={profile.photoFile}
				/>
			)}
			<WrittenFields card={card} />
		</>
	);
}
