import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ComponentProps, ReactElement } from "react";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { Button } from "./button";
import { NoticeStrip } from "./notice-strip";

/** A form's main button, under the reason why its last press failed. */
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
