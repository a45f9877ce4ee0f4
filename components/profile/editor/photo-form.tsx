import { t } from "@lingui/core/macro";
import { Image } from "expo-image";
import Camera from "lucide-react-native/icons/camera";
import Trash from "lucide-react-native/icons/trash";
import { type ReactElement, useEffect, useState } from "react";
import { StyleSheet } from "react-native";
import { labelsForOwnPhoto } from "@/components/photo/photo-labels";
import { Button } from "@/components/ui/button";
import { Emblem } from "@/components/ui/icon";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { NoticeStrip } from "@/components/ui/notice-strip";
import { Section, SectionNote } from "@/components/ui/section";
import { askToConfirm } from "@/contexts/confirm";
import { useAction } from "@/hooks/useAction";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePermission } from "@/hooks/usePermission";
import { useTask } from "@/hooks/useTask";
import { removePhoto, savePhoto } from "@/src/actions/profile";
import { type PhotoSource, pickPhoto } from "@/src/platform/photo/pick";
import type { PreparedPhoto } from "@/src/platform/photo/prepare";
import { type OwnProfile, PROFILE_PHOTO_BUDGET } from "@/src/rules/profile";
import { RADIUS } from "@/theme";
import { PALETTES } from "@/theme/colors";
import { FIELDS } from "../fields";
import { ProfilePhoto } from "../profile-photo";
import { AudienceChoice } from "./audience-choice";
import { FormScreen } from "./form-screen";

const DRAFT_HEIGHT = 240;

function confirmPublic(): Promise<boolean> {
	return askToConfirm({
		title: t`Make this photo public?`,
		message: t`Any stranger in range can ask for it, even someone you blocked. This app shows it only after a tap and cannot save it, but a modified app can bypass those limits and keep a copy for good.`,
		action: t`Make public`,
		danger: true,
	});
}

function confirmRemoval(): Promise<boolean> {
	return askToConfirm({
		title: t`Remove your photo?`,
		message: t`It is no longer sent, and other phones drop their copy when they next hear from you.`,
		action: t`Remove`,
		danger: true,
	});
}

export function PhotoForm({
	profile: { values, audiences, photoFile },
}: {
	profile: OwnProfile;
}): ReactElement {
	const [draft, setDraft] = useState<PreparedPhoto | null>(null);
	const [chosen, choose] = useState<typeof audiences.photo>();
	const audience = chosen ?? audiences.photo;
	const camera = usePermission("camera");
	const picking = useTask(pickPhoto, { inline: true });
	const saving = useAction(savePhoto);
	const removing = useAction(removePhoto);
	const hasPhoto = Boolean(draft ?? values.photo);
	useEffect(() => draft?.discard, [draft]);
	useAnnouncement(picking.problem);

	async function pick(source: PhotoSource): Promise<void> {
		if (source === "camera" && !(await camera.ask())) return;
		const outcome = await picking.run(source, PROFILE_PHOTO_BUDGET);
		if (outcome.ok && outcome.value) setDraft(outcome.value);
	}

	async function save(): Promise<{ ok: boolean }> {
		const isPublic = audience === "public";
		if (isPublic && !(await confirmPublic())) return { ok: false };
		return saving.run(draft, audience, isPublic);
	}

	return (
		<FormScreen
			title={t`Edit photo`}
			changed={draft !== null || (hasPhoto && audience !== audiences.photo)}
			busy={saving.busy}
			onSave={save}
		>
			{!hasPhoto && (
				<Column centered>
					<Emblem icon={FIELDS.photo().icon} size={120} />
				</Column>
			)}
			{draft ? (
				<Draft photo={draft} />
			) : (
				values.photo && (
					<ProfilePhoto
						key={photoFile}
						photo={values.photo}
						labels={labelsForOwnPhoto()}
						file={photoFile}
					/>
				)
			)}
			<Column gap="sm">
				<Row wrap>
					<Button
						grow
						label={t({ message: "Choose", comment: "Choose a photo" })}
						spokenLabel={t`Choose a photo`}
						icon={FIELDS.photo().icon}
						variant="secondary"
						busy={picking.busy}
						onPress={() => pick("library")}
					/>
					<Button
						grow
						label={t({ message: "Take", comment: "Take a photo" })}
						spokenLabel={t`Take a photo`}
						icon={Camera}
						variant="secondary"
						disabled={picking.busy}
						onPress={() => pick("camera")}
					/>
				</Row>
				{picking.problem ? (
					<NoticeStrip tone="danger" text={picking.problem} />
				) : null}
				<SectionNote>
					{t`People see a blur until they tap it, and lists show your avatar. Where and when it was taken is removed.`}
				</SectionNote>
			</Column>
			{hasPhoto && (
				<AudienceChoice field="photo" value={audience} onChange={choose} />
			)}
			{values.photo && !draft && (
				<Section>
					<ListRow
						danger
						icon={Trash}
						title={t`Remove photo`}
						onPress={async () => (await confirmRemoval()) && removing.run()}
					/>
				</Section>
			)}
		</FormScreen>
	);
}

function Draft({
	photo: { uri, width, height },
}: {
	photo: PreparedPhoto;
}): ReactElement {
	return (
		<Image
			accessible
			accessibilityLabel={t`The photo you chose`}
			source={{ uri }}
			cachePolicy="none"
			contentFit="contain"
			style={[
				styles.draft,
				{
					aspectRatio: width / height,
					maxWidth: (DRAFT_HEIGHT * width) / height,
				},
			]}
		/>
	);
}

const styles = StyleSheet.create({
	draft: {
		alignSelf: "center",
		width: "100%",
		borderRadius: RADIUS.card,
		backgroundColor: PALETTES.light.background,
	},
});
