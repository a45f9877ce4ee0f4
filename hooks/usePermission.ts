import { askToConfirm } from "@/contexts/confirm";
import type { PermissionName, PermissionStatus } from "@/src/platform/types";
import { useInstall } from "./useInstall";
import { useWatch } from "./useWatch";

const REMEDIES: Record<PermissionName, string> = {
	bluetooth: "Allow Bluetooth in settings to reach the phones around you.",
	localNetwork: "Allow the local network in settings to exchange large files.",
	notifications:
		"Allow notifications in settings to hear of messages and searches.",
	camera: "Allow the camera in settings to scan a code or take a photo.",
	microphone: "Allow the microphone in settings to record your voice.",
	location:
		"Allow location in settings to send your position or be guided to a point.",
};

interface Permission {
	status: PermissionStatus;
	/** True if granted. A denial is explained in a dialog that links to settings. */
	ask(): Promise<boolean>;
	openSettings(): Promise<void>;
}

export function usePermission(name: PermissionName): Permission {
	const { permissions } = useInstall().platform;
	const status = useWatch(permissions.status)[name];

	async function ask(): Promise<boolean> {
		if (status === "granted" || (await permissions.request(name)) === "granted")
			return true;
		const toSettings = await askToConfirm({
			title: "Permission denied",
			message: REMEDIES[name],
			action: "Open settings",
			cancel: "Not now",
		});
		if (toSettings) await permissions.openSettings();
		return false;
	}

	return { status, ask, openSettings: () => permissions.openSettings() };
}
