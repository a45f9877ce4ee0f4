import { SECOND } from "@/src/lib/durations";
import { pause } from "@/src/lib/timing";
import { testNotice } from "@/src/text/notifications";
import { CHECK_ROUTE, type Check, expectStep, SCRATCH, step } from "./steps";

const POSTING_TAKES = 2 * SECOND;
const LONGEST_RING = 10 * SECOND;

export const checkNotification: Check = async ({ platform }) => {
	const { permissions, notifications, clock } = platform;
	if (permissions.status.get().notifications !== "granted")
		return "noNotifications";
	try {
		await expectStep("accepted", true, () =>
			notifications.show({
				id: SCRATCH,
				kind: "message",
				route: CHECK_ROUTE,
				...testNotice(),
			}),
		);
		await pause(clock, POSTING_TAKES);
		await expectStep("shown", true, () => notifications.isShown(SCRATCH));
	} finally {
		await notifications.dismiss(SCRATCH);
	}
	return "passed";
};

export const checkRing: Check = async ({ platform, askIfRingIsHeard }) => {
	const { ringer, clock } = platform;
	const cancel = clock.after(LONGEST_RING, ringer.stop);
	try {
		await step("start", ringer.start);
		await expectStep("heard by the user", true, askIfRingIsHeard);
	} finally {
		cancel();
		await step("stop", ringer.stop);
	}
	return "passed";
};
