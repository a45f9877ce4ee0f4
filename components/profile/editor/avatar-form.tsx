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

const PARTS: { part: AvatarPart; title: string }[] = [
	{ part: "colour", title: "Colour" },
	{ part: "shape", title: "Shape" },
	{ part: "top", title: "Top" },
	{ part: "eyes", title: "Eyes" },
	{ part: "mouth", title: "Mouth" },
];

const STEPS = [
	{ by: -1, word: "Previous", icon: ChevronLeft },
	{ by: 1, word: "Next", icon: ChevronRight },
];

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
			title="Edit avatar"
			changed={avatar !== values.avatar || audience !== audiences.avatar}
			busy={saving.busy}
			onSave={() => saving.run(avatar, audience)}
		>
			<Column centered>
				<Avatar avatar={avatar} size={120} />
			</Column>
			<Section>
				{PARTS.map(({ part, title }) => {
					const look = avatarPart(avatar, part);
					return (
						<ListRow
							key={part}
							title={title}
							detail={`${look + 1} of ${AVATAR_PARTS[part]}`}
							trailing={
								<Row>
									{STEPS.map(({ by, word, icon }) => (
										<IconButton
											key={by}
											icon={icon}
											label={`${word} ${part}`}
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
