import { spawn } from "node:child_process";
import { once } from "node:events";
import { constants, getPriority, setPriority } from "node:os";
import { text } from "node:stream/consumers";
import { SECOND } from "@/src/lib/durations";

const CHECKS = [
	"check:style",
	"check:types",
	"check:unused",
	"check:imports",
	"check:words",
	"check:translations",
	"check:native",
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

// Each lane is mostly one thread, so three keep two cores busy to the end. Only the
// browser tests run in real time, so the lanes started after them get a lower priority.
const browserTests = runLane(["e2e"]);
setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
const lanes = [browserTests, runLane(["test:unit"]), runLane(CHECKS)];

void Promise.all(lanes).then(() => {
	console.table(results);
	if (results.some(({ passed }) => !passed)) process.exitCode = 1;
});
