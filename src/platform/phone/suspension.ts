import service from "react-native-background-actions";
import { SECOND } from "@/src/lib/durations";
import { pause } from "@/src/lib/timing";
import type { Clock } from "@/src/platform/types";

const ANSWERING_TAKES = 5 * SECOND;
export const TASK = {
	taskName: "nearby",
	taskIcon: { name: "notification_icon", type: "drawable" },
};

/** iOS may suspend the app straight after a notification's button, before Stop has been sent. */
export function delaySuspension(clock: Clock): void {
	const wait = (): Promise<void> => pause(clock, ANSWERING_TAKES);
	// iOS shows no notification for this.
	void service.start(wait, { ...TASK, taskTitle: "", taskDesc: "" });
}
