import { useInstall } from "./useInstall";
import { usePermission } from "./usePermission";
import { useTask } from "./useTask";

export type Remedy =
	"ask" | "settings" | "resume" | "bluetooth" | "location" | "battery";

export function useRadioRemedy(): (remedy: Remedy) => unknown {
	const { radioControls } = useInstall().platform;
	const permission = usePermission("bluetooth");
	return useTask(async (remedy: Remedy): Promise<unknown> => {
		if (remedy === "ask") return permission.ask();
		if (remedy === "settings" || !radioControls)
			return permission.openSettings();
		if (remedy === "resume") return radioControls.setPaused(false);
		return radioControls.openSwitch(remedy);
	}).run;
}
