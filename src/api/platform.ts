import type { Platform } from "@/src/platform/types";

/** The parts of the platform that screens may use: no secrets, settings or database. */
export type PlatformApi = Pick<
	Platform,
	| "clock"
	| "files"
	| "foreground"
	| "notifications"
	| "permissions"
	| "position"
	| "radioControls"
>;

export function exposePlatform({
	clock,
	files,
	foreground,
	notifications,
	permissions,
	position,
	radioControls,
}: Platform): PlatformApi {
	return {
		clock,
		files,
		foreground,
		notifications,
		permissions,
		position,
		radioControls,
	};
}
