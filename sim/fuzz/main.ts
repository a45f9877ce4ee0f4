import { parseArgs } from "node:util";
import {
	isMainThread,
	parentPort,
	Worker,
	workerData,
} from "node:worker_threads";
import { z } from "zod";
import { showProgress } from "@/sim/progress";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { fuzzRound } from "./round";
import type { Tally } from "./tally";

const INPUTS_A_ROUND = 10_000;
const CAPS = { heapMb: 256, processMb: 1024, roundMs: MINUTE };
const USAGE = "Usage: npm run fuzz -- [--inputs N] [--seed N]";

const requestSchema = z.object({
	inputs: z.coerce.number().int().positive().default(1_000_000),
	seed: z.coerce.number().int().nonnegative().default(1),
});
type Request = z.infer<typeof requestSchema>;

async function work({ inputs, seed }: Request): Promise<void> {
	const tally: Tally = {};
	for (let round = 0; round * INPUTS_A_ROUND < inputs; round++) {
		await fuzzRound(seed + round, INPUTS_A_ROUND, tally);
		parentPort?.postMessage(tally);
	}
}

/** The rounds run in a thread of their own, so that one that hangs or swells can be stopped. */
function supervise(request: Request): Promise<void> {
	const worker = new Worker(new URL(import.meta.url), {
		workerData: request,
		execArgv: ["--enable-source-maps"],
		resourceLimits: { maxOldGenerationSizeMb: CAPS.heapMb },
	});
	const patience = setTimeout(
		() => fail("A round did not end in time."),
		CAPS.roundMs,
	);
	let tally: Tally = {};
	let rounds = 0;
	const peakMb = (): number =>
		Math.round(process.resourceUsage().maxRSS / 1024);

	function fail(problem: unknown): void {
		console.error(problem);
		console.error(
			`To repeat it: npm run fuzz -- --inputs 1 --seed ${request.seed + rounds}`,
		);
		process.exitCode = 1;
		void worker.terminate();
	}

	function report(exitCode: number): void {
		clearTimeout(patience);
		if (exitCode && !process.exitCode) fail("A round waits for ever.");
		if (process.exitCode) return;
		console.table(
			Object.fromEntries(
				Object.entries(tally).sort(([a], [b]) =>
					a.localeCompare(b, "en", { numeric: true }),
				),
			),
		);
		console.log(
			`No fault in ${rounds * INPUTS_A_ROUND} inputs: ${Math.round(performance.now() / SECOND)} s, ${peakMb()} MB at most.`,
		);
	}

	worker.on("error", fail).on("message", (latest: Tally) => {
		if (peakMb() > CAPS.processMb) return fail("It used too much memory.");
		tally = latest;
		patience.refresh();
		showProgress("fuzz", ++rounds / Math.ceil(request.inputs / INPUTS_A_ROUND));
	});
	return new Promise<number>((resolve) => worker.on("exit", resolve)).then(
		report,
	);
}

function readRequest(): Request | null {
	try {
		const options = {
			inputs: { type: "string" },
			seed: { type: "string" },
		} as const;
		return requestSchema.parse(parseArgs({ options }).values);
	} catch {
		console.error(USAGE);
		process.exitCode = 2;
		return null;
	}
}

const request: Request | null = isMainThread ? readRequest() : workerData;
if (request) await (isMainThread ? supervise : work)(request);
