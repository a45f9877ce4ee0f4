import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";
import { AvatarForm } from "@/components/profile/editor/avatar-form";
import { PhotoForm } from "@/components/profile/editor/photo-form";
import {
	NicknameForm,
	WrittenForm,
} from "@/components/profile/editor/text-forms";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";
import { WRITTEN_FIELDS } from "@/src/rules/profile";

export default function ProfileFieldRoute(): ReactElement | null {
	const { field } = useLocalSearchParams<{ field: string }>();
	const profile = useWatch(usePhone().ownProfile);
	if (!profile) return null;
	if (field === "nickname") return <NicknameForm profile={profile} />;
	if (field === "avatar") return <AvatarForm profile={profile} />;
	if (field === "photo") return <PhotoForm profile={profile} />;
	const written = WRITTEN_FIELDS.find((name) => name === field);
	if (!written) return <Redirect href="/me/profile" />;
	return <WrittenForm key={written} field={written} profile={profile} />;
}
