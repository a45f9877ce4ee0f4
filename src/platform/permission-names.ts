import type { PermissionName, PermissionStatus } from "./types";

export const PERMISSION_NAMES = [
	"bluetooth",
	"localNetwork",
	"notifications",
	"camera",
	"microphone",
	"location",
] as const;

export function everyPermission(
	status: PermissionStatus,
): Record<PermissionName, PermissionStatus> {
	return {
		bluetooth: status,
		localNetwork: status,
		notifications: status,
		camera: status,
		microphone: status,
		location: status,
	};
}
