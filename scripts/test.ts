import { SECOND } from "@/src/rules/durations";
import { succeeds } from "./run";

const STEPS = [
	"check:style",
	"check:types",
	"check:unused",
	"check:imports",
	"test:unit",
	"check:native",
	"e2e",
];

// Every step runs, so that one failure hides no other.
const results = STEPS.map((step) => {
	console.log(`\n== npm run ${step}`);
	const startedAt = performance.now();
	const passed = succeeds("npm", ["run", "--silent", step]);
	const seconds = Math.round((performance.now() - startedAt) / SECOND);
	return { step, passed, seconds };
});

console.table(results);
if (results.some(({ passed }) => !passed)) process.exitCode = 1;
