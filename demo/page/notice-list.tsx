import { X } from "lucide-react";
import type { ReactElement } from "react";
import type { DemoPhone } from "@/demo/world/demo-phone";
import type { Notice, NoticeAction } from "@/src/platform/types";
import { useCurrent } from "./useCurrent";

const ACTIONS: Partial<Record<Notice["kind"], Record<string, NoticeAction>>> = {
	search: { Stop: "stop" },
	ring: { Silence: "silence", Stop: "stop" },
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
					{Object.entries(ACTIONS[notice.kind] ?? {}).map(([name, action]) => (
						<button
							key={name}
							type="button"
							className={action === "stop" ? "primary" : undefined}
							onClick={() => tray.respond(notice, action)}
						>
							{name}
						</button>
					))}
					{!ACTIONS[notice.kind] && (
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
