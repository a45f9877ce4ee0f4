import { t } from "@lingui/core/macro";
import { router } from "expo-router";
import Tag from "lucide-react-native/icons/tag";
import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { UserText } from "@/components/ui/text";
import {
	filledFields,
	type OwnProfile,
	PROFILE_FIELDS,
	type ProfileField,
} from "@/src/rules/profile";
import { AUDIENCES, FIELDS } from "../fields";

export function FieldList({ profile }: { profile: OwnProfile }): ReactElement {
	const filled = filledFields(profile.values);
	return (
		<>
			<Section
				note={t`Your contacts see it, and so does anyone you wave at or accept.`}
			>
				<ListRow
					icon={Tag}
					title={t`Nickname`}
					detail={profile.nickname}
					onPress={() => router.push("/me/profile/nickname")}
				/>
			</Section>
			<Section
				label={t`Optional`}
				note={t`Each has its own audience, and is never sent outside it.`}
			>
				{PROFILE_FIELDS.map((field) => (
					<ListRow
						key={field}
						icon={FIELDS[field]().icon}
						title={FIELDS[field]().label}
						detail={
							filled.includes(field) && (
								<Summary field={field} profile={profile} />
							)
						}
						onPress={() => router.push(`/me/profile/${field}`)}
					/>
				))}
			</Section>
		</>
	);
}

function Summary({
	field,
	profile,
}: {
	field: ProfileField;
	profile: OwnProfile;
}): ReactElement {
	const value = profile.values[field];
	const audience = profile.audiences[field];
	return (
		<Column gap="xs">
			{typeof value === "string" && (
				<UserText variant="detail" ink="muted" numberOfLines={1}>
					{value}
				</UserText>
			)}
			<Badge
				{...AUDIENCES[audience]()}
				tone={audience === "public" ? "caution" : "neutral"}
			/>
		</Column>
	);
}
