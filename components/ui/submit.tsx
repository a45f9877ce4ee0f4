import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ComponentProps, ReactElement } from "react";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Button } from "./button";
import { NoticeStrip } from "./notice-strip";

/** A form's main button, with the error from its last press above it. */
export function Submit({
	problem,
	...button
}: ComponentProps<typeof Button> & { problem: string | null }): ReactElement {
	useAnnouncement(problem);
	return (
		<>
			{problem && (
				<NoticeStrip tone="danger" icon={CircleAlert} text={problem} />
			)}
			<Button {...button} />
		</>
	);
}
