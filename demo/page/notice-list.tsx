import { X } from "lucide-react";
import type { ReactElement } from "react";
import type { DemoPhone } from "@/demo/world/demo-phone";
import { NOTICE_BUTTONS } from "@/src/platform/notice-buttons";
import type { Notice, NoticeAction } from "@/src/platform/types";
import { useCurrent } from "./useCurrent";

const LABELS: Record<NoticeAction, string> = {
	here: "I'm here",
	silence: "Silence",
	stop: "Stop the search",
	turnOff: "Turn Find off",
};

export function NoticeList({ phone }: { phone: DemoPhone }): ReactElement {
	const { tray, activity } = phone;
	const notices = useCurrent(tray.shown);

	function open(notice: Notice): void {
		activity.update({ screen: "app" });
		tray.respond(notice, "open");
	}

	return (
		<ul className="notices" aria-label="Notifications" aria-live="polite">
			{notices.map((notice) => (
				<li key={notice.id}>
					<button type="button" className="words" onClick={() => open(notice)}>
						<b dir="auto">{notice.title}</b>
						<span dir="auto">{notice.body}</span>
					</button>
					{NOTICE_BUTTONS[notice.kind]?.map((action) => (
						<button
							key={action}
							type="button"
							className={action === "here" ? "primary" : undefined}
							onClick={() => tray.respond(notice, action)}
						>
							{LABELS[action]}
						</button>
					))}
					{!NOTICE_BUTTONS[notice.kind]?.includes("stop") && (
						<button
							type="button"
							className="tool"
							aria-label="Dismiss"
							onClick={() => tray.dismiss(notice.id)}
						>
							<X />
						</button>
					)}
				</li>
			))}
		</ul>
	);
}
