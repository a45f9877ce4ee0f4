import { t } from "@lingui/core/macro";
import { askToConfirm } from "@/contexts/confirm";
import type { PermissionName, PermissionStatus } from "@/src/platform/types";
import { useInstall } from "./useInstall";
import { useWatch } from "./useWatch";

const REMEDIES: Record<PermissionName, () => string> = {
	bluetooth: () =>
		t`Allow Bluetooth in settings to reach the phones around you.`,
	localNetwork: () =>
		t`Allow the local network in settings to exchange large files.`,
	notifications: () =>
		t`Allow notifications in settings to hear of messages and searches.`,
	camera: () => t`Allow the camera in settings to scan a code or take a photo.`,
	microphone: () => t`Allow the microphone in settings to record your voice.`,
	location: () =>
		t`Allow precise location in settings to send your position or be guided to a point.`,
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
			title: t`Permission denied`,
			message: REMEDIES[name](),
			action: t`Open settings`,
			cancel: t`Not now`,
		});
		if (toSettings) await permissions.openSettings();
		return false;
	}

	return { status, ask, openSettings: () => permissions.openSettings() };
}
