import type { ReactElement } from "react";
import { Badge } from "@/components/ui/badge";
import { Column } from "@/components/ui/layout";
import { ListRow } from "@/components/ui/list-row";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import { usePermission } from "@/hooks/usePermission";
import type { PermissionName } from "@/src/platform/types";

interface Use {
	name: PermissionName;
	title: string;
	purpose: string;
}

const USES: Use[] = [
	{ name: "bluetooth", title: "Bluetooth", purpose: "All messages" },
	{
		name: "notifications",
		title: "Notifications",
		purpose: "New messages, and being found",
	},
	{ name: "localNetwork", title: "Local network", purpose: "Large files" },
	{ name: "camera", title: "Camera", purpose: "Codes and photos" },
	{
		name: "microphone",
		title: "Microphone",
		purpose: "Voice notes and walkie-talkie",
	},
	{
		name: "location",
		title: "Location",
		purpose: "Sending your position, and guidance",
	},
];

const BADGES = {
	granted: { label: "Allowed", tone: "verified" },
	denied: { label: "Denied. Tap to open settings", tone: "caution" },
	unasked: { label: "Not asked yet. Tap to allow", tone: "neutral" },
} as const;

export function PermissionsSection(): ReactElement {
	return (
		<Section label="Permissions">
			{USES.map((use) => (
				<PermissionRow key={use.name} {...use} />
			))}
		</Section>
	);
}

function PermissionRow({ name, title, purpose }: Use): ReactElement {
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
					<Badge {...BADGES[status]} />
				</Column>
			}
		/>
	);
}
