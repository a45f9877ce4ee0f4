import { createDevice } from "./device";
import { openInstall } from "./install";

/** The one engine of this app. It runs whether or not a screen is mounted. */
export const install = openInstall(createDevice());
