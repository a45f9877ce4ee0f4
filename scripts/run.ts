import {
	type ChildProcess,
	type SpawnOptions,
	spawn,
	spawnSync,
} from "node:child_process";

type Call = [command: string, args: string[], env?: Record<string, string>];

const QUIET_EXPO = { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };

function optionsWith(env: Call[2]): SpawnOptions {
	return {
		stdio: "inherit",
		env: { ...process.env, ...QUIET_EXPO, ...env },
		// npm's commands are batch files there.
		shell: process.platform === "win32",
	};
}

export function succeeds(...[command, args, env]: Call): boolean {
	return spawnSync(command, args, optionsWith(env)).status === 0;
}

/** Ends this script if the command fails. */
export function run(...call: Call): void {
	if (succeeds(...call)) return;
	console.error(`Failed: ${call[0]} ${call[1].join(" ")}`);
	process.exit(1);
}

/** Runs a command beside this script, and stops it when this script is told to stop. */
export function start(...[command, args, env]: Call): ChildProcess {
	const child = spawn(command, args, optionsWith(env));
	for (const signal of ["SIGINT", "SIGTERM"] as const)
		process.on(signal, () => child.kill(signal));
	return child;
}
