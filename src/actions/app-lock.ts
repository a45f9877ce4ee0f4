import type { OwnerCheck } from "@/src/platform/types";
import type { Phone } from "@/src/services";

/** Changes nothing unless the phone's owner confirms it. */
export function setAppLock({ appLock }: Phone, on: boolean): Promise<void> {
	return appLock.turn(on);
}

/** Does nothing while the lock is off. */
export function lockApp({ appLock }: Phone): void {
	appLock.lockNow();
}

export function unlockApp(
	{ appLock }: Phone,
	occasion: "tap" | "arrival",
): Promise<OwnerCheck> {
	return occasion === "tap" ? appLock.unlock() : appLock.offerUnlock();
}
