import { spawnSync } from "node:child_process";

const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

export function succeeds(
	command: string,
	args: string[],
	env: Record<string, string> = {},
): boolean {
	const { status } = spawnSync(command, args, {
		stdio: "inherit",
		env: { ...process.env, ...QUIET_EXPO, ...env },
		// npm's commands are batch files there.
		shell: process.platform === "win32",
	});
	return status === 0;
}

/** Ends this script if the command fails. */
export function run(...call: Parameters<typeof succeeds>): void {
	if (succeeds(...call)) return;
	console.error(`Failed: ${call[0]} ${call[1].join(" ")}`);
	process.exit(1);
}
