import { use } from "react";
import { InstallContext } from "@/contexts/engine";
import type { InstallApi } from "@/src/api/install";

export function useInstall(): InstallApi {
	const install = use(InstallContext);
	if (!install) throw new Error("The root layout provides the install");
	return install;
}
