import { spawn } from "node:child_process";
import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SECOND } from "@/src/lib/durations";

// The browser tests often wait, so the other steps run beside them.
const LANES = [
	[
		"check:style",
		"check:types",
		"check:unused",
		"check:imports",
		"test:unit",
		"check:native",
	],
	["e2e"],
];

const results: { step: string; passed: boolean; seconds: number }[] = [];

/** Every step runs, so that one failure hides no other. Each one's output is printed whole. */
async function runLane(steps: string[]): Promise<void> {
	for (const step of steps) {
		console.log(`Running ${step}…`);
		const startedAt = performance.now();
		const child = spawn(`npm run --silent ${step} 2>&1`, {
			shell: true,
			stdio: ["ignore", "pipe", "inherit"],
		});
		const [output, [status]] = await Promise.all([
			text(child.stdout),
			once(child, "close"),
		]);
		const seconds = Math.round((performance.now() - startedAt) / SECOND);
		console.log(`\n== npm run ${step}\n${output}`);
		results.push({ step, passed: status === 0, seconds });
	}
}

void Promise.all(LANES.map(runLane)).then(() => {
	console.table(results);
	if (results.some(({ passed }) => !passed)) process.exitCode = 1;
});
