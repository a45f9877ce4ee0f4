import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { usePermission } from "@/hooks/usePermission";
import type { PermissionName } from "@/src/platform/types";

interface PermissionUse {
	name: PermissionName;
	title: string;
	purpose: string;
}

function permissionUses(): PermissionUse[] {
	return [
		{ name: "bluetooth", title: t`Bluetooth`, purpose: t`All messages` },
		{
			name: "notifications",
			title: t`Notifications`,
			purpose: t`New messages, and being found`,
		},
		{ name: "localNetwork", title: t`Local network`, purpose: t`Large files` },
		{ name: "camera", title: t`Camera`, purpose: t`Codes and photos` },
		{
			name: "microphone",
			title: t`Microphone`,
			purpose: t`Voice notes and walkie-talkie`,
		},
		{
			name: "location",
			title: t`Location`,
			purpose: t`Sending your position, and guidance`,
		},
	];
}

const BADGES = {
	granted: () =>
		({
			label: t({ message: "Allowed", comment: "Said of a permission" }),
			tone: "verified",
		}) as const,
	denied: () =>
		({ label: t`Denied. Tap to open settings`, tone: "caution" }) as const,
	unasked: () =>
		({ label: t`Not asked yet. Tap to allow`, tone: "neutral" }) as const,
} as const;

export function PermissionsSection(): ReactElement {
	return (
		<Section label={t`Permissions`}>
			{permissionUses().map((use) => (
				<PermissionRow key={use.name} {...use} />
			))}
		</Section>
	);
}

function PermissionRow({ name, title, purpose }: PermissionUse): ReactElement {
	const { status, ask, openSettings } = usePermission(name);
	return (
		<ListRow
			title={title}
			onPress={
				{ granted: undefined, denied: openSettings, unasked: ask }[status]
			}
			detail={
				<Column gap="xs">
					<Text variant="detail" ink="muted">
						{purpose}
					</Text>
					<Badge {...BADGES[status]()} />
				</Column>
			}
		/>
	);
}
