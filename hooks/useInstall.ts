import { use } from "react";
import { InstallContext } from "@/contexts/engine";
import type { Install } from "@/src/install";

export function useInstall(): Install {
	const install = use(InstallContext);
	if (!install) throw new Error("The root layout provides the install");
	return install;
}
