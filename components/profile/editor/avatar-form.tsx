import { t } from "@lingui/core/macro";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { type ReactElement, useState } from "react";
import { Avatar } from "@/components/ui/avatar";
import { IconButton } from "@/components/ui/button";
import { Column, Row } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { useAction } from "@/hooks/useAction";
import { saveAvatar } from "@/src/actions/profile";
import {
	AVATAR_PARTS,
	type AvatarPart,
	avatarPart,
	withAvatarPart,
} from "@/src/rules/avatar";
import type { OwnProfile } from "@/src/rules/profile";
import { AudienceChoice } from "./audience-choice";
import { FormScreen } from "./form-screen";

interface PartRow {
	part: AvatarPart;
	title: string;
	previous: string;
	next: string;
}

function partRows(): PartRow[] {
	return [
		{
			part: "colour",
			title: t`Colour`,
			previous: t`Previous colour`,
			next: t`Next colour`,
		},
		{
			part: "shape",
			title: t`Shape`,
			previous: t`Previous shape`,
			next: t`Next shape`,
		},
		{
			part: "top",
			title: t({ message: "Top", comment: "What is on an avatar's head" }),
			previous: t`Previous top`,
			next: t`Next top`,
		},
		{
			part: "eyes",
			title: t`Eyes`,
			previous: t`Previous eyes`,
			next: t`Next eyes`,
		},
		{
			part: "mouth",
			title: t`Mouth`,
			previous: t`Previous mouth`,
			next: t`Next mouth`,
		},
	];
}

const STEPS = [
	{ by: -1, name: "previous", icon: ChevronLeft },
	{ by: 1, name: "next", icon: ChevronRight },
] as const;

export function AvatarForm({
	profile: { values, audiences },
}: {
	profile: OwnProfile;
}): ReactElement {
	const [avatar, setAvatar] = useState(values.avatar ?? 0);
	const [audience, setAudience] = useState(audiences.avatar);
	const saving = useAction(saveAvatar);
	return (
		<FormScreen
			title={t`Edit avatar`}
			changed={avatar !== values.avatar || audience !== audiences.avatar}
			busy={saving.busy}
			onSave={() => saving.run(avatar, audience)}
		>
			<Column centered>
				<Avatar avatar={avatar} size={120} />
			</Column>
			<Section>
				{partRows().map(({ part, title, ...labels }) => {
					const look = avatarPart(avatar, part);
					return (
						<ListRow
							key={part}
							title={title}
							detail={t`${{ position: look + 1 }} of ${{ total: AVATAR_PARTS[part] }}`}
							trailing={
								<Row>
									{STEPS.map(({ by, name, icon }) => (
										<IconButton
											key={by}
											icon={icon}
											label={labels[name]}
											variant="secondary"
											onPress={() =>
												setAvatar(withAvatarPart(avatar, part, look + by))
											}
										/>
									))}
								</Row>
							}
						/>
					);
				})}
			</Section>
			<AudienceChoice field="avatar" value={audience} onChange={setAudience} />
		</FormScreen>
	);
}
