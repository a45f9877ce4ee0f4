import type { Device } from "@/src/device/types";
import { SECOND } from "@/src/lib/durations";
import type { Platform } from "@/src/platform/types";
import { checkFinishedNotice } from "@/src/text/notifications";
import { isRadioRunning } from "./radio";
import { CHECK_ROUTE, expectStep, type Obstacle, SCRATCH } from "./steps";

const LOCKING_PATIENCE = 30 * SECOND;
/** The phone is kept awake for the first. It sleeps before the second, and Android's alarm must wake it. */
const NEAR = 5 * SECOND;
const FAR = 20 * SECOND;

/** Android's alarm may run over by three quarters. */
const allowanceFor = (wait: number): number => 2 * wait;

/** True if the app leaves the screen, or returns to it, before the deadline comes. */
function screenChangesWithin(
	{ clock, foreground }: Platform,
	ms: number,
): Promise<boolean> {
	return new Promise((resolve) => {
		const endings = [
			foreground.watch(() => finish(true)),
			clock.after(ms, () => finish(false)),
		];
		function finish(changed: boolean): void {
			for (const end of endings) end();
			resolve(changed);
		}
	});
}

/** Waits for the user to lock the phone, and then for deadlines. */
export async function checkLocked(
	device: Device,
): Promise<Obstacle | "passed"> {
	const { platform, probes } = device;
	const { clock, notifications } = platform;
	const service = probes?.isServiceRunning;
	if (!isRadioRunning(device)) return "noRadio";
	if (service) await expectStep("service is running", true, service);
	if (!(await screenChangesWithin(platform, LOCKING_PATIENCE)))
		return "notLocked";

	for (const wait of service ? [NEAR, FAR] : [NEAR]) {
		const start = clock.monotonic();
		const returned = await screenChangesWithin(platform, wait);
		const took = Math.round(clock.monotonic() - start);
		if (took > allowanceFor(wait))
			throw new Error(`a deadline of ${wait} ms took ${took} ms or more`);
		if (returned) return "notLocked";
	}
	await notifications.show({
		id: SCRATCH,
		kind: "message",
		route: CHECK_ROUTE,
		...checkFinishedNotice(),
	});
	return "passed";
}
