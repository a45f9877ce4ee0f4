import { t } from "@lingui/core/macro";
import type { ReactElement } from "react";
import { Text } from "@/components/ui/text";
import { useTimeSince } from "@/hooks/useLifetime";
import { SECOND } from "@/src/lib/durations";
import { formatDuration } from "@/src/text/format";

export function LastDetected({ at }: { at: number }): ReactElement {
	const ago = useTimeSince(at, SECOND);
	return (
		<Text variant="strong" centered>
			{ago < 5 * SECOND
				? t`Last detected just now`
				: t`Last detected ${{ duration: formatDuration(ago) }} ago`}
		</Text>
	);
}
