import { createDevice } from "./device";
import { openInstall } from "./install";
import { activateLanguage } from "./text/activate";

/** The one engine of this app. It runs whether or not a screen is mounted. */
export const install = openInstall(createDevice());

// Lingui is global, and the simulator runs many installs in one process, so only the app connects the two.
install.language.watch(activateLanguage);
