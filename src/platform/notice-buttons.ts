import type { Notice, NoticeAction } from "./types";

export const NOTICE_BUTTONS: Partial<Record<Notice["kind"], NoticeAction[]>> = {
	search: ["here", "stop"],
	ring: ["here", "silence", "stop"],
	stopped: ["turnOff"],
};
