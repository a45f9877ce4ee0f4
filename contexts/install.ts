import { openInstall } from "@/src/install";
import { createDevice } from "@/src/platform/device";

/** The one engine of this app. It runs whether or not a screen is mounted. */
export const install = openInstall(createDevice());
