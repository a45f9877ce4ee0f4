import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { FieldList } from "@/components/profile/editor/field-list";
import { Screen } from "@/components/ui/screen";
import { usePhone } from "@/hooks/usePhone";
import { useWatch } from "@/hooks/useWatch";

export default function ProfileRoute(): ReactElement {
	const profile = useWatch(usePhone().ownProfile);
	return (
		<Screen title={t`Edit profile`}>
			{profile && <FieldList profile={profile} />}
		</Screen>
	);
}
