import { t } from "@lingui/core/macro";
import { useRef, useState } from "react";
import { showToast } from "@/contexts/toast";
import { logFor } from "@/src/lib/logger";
import { Refusal } from "@/src/text/refusal";

const log = logFor("screens");

type Outcome<Value> = { ok: true; value: Value } | { ok: false };

export interface Task<Args extends unknown[], Value> {
	/** Never rejects. A repeat of a call that is still running does nothing. */
	run(...args: Args): Promise<Outcome<Value>>;
	busy: boolean;
	/** Why the last run failed, in words for the user. */
	problem: string | null;
	clearProblem(): void;
}

export interface TaskOptions {
	/** The screen shows `problem` itself, so there is no toast. */
	inline?: boolean;
}

function wordsFor(error: unknown): string {
	if (error instanceof Refusal) return error.message;
	log.failure("action", error);
	return t`That wasn't saved. Check that the phone has free space, then try again.`;
}

export function useTask<Args extends unknown[], Value>(
	work: (...args: Args) => Promise<Value>,
	{ inline }: TaskOptions = {},
): Task<Args, Value> {
	const running = useRef(new Set<string>());
	const [busy, setBusy] = useState(false);
	const [problem, setProblem] = useState<string | null>(null);

	async function attempt(args: Args): Promise<Outcome<Value>> {
		try {
			return { ok: true, value: await work(...args) };
		} catch (error) {
			const words = wordsFor(error);
			setProblem(words);
			if (!inline) showToast(words, "problem");
			return { ok: false };
		}
	}

	async function run(...args: Args): Promise<Outcome<Value>> {
		const call = JSON.stringify(args);
		if (running.current.has(call)) return { ok: false };
		running.current.add(call);
		setBusy(true);
		setProblem(null);
		const outcome = await attempt(args);
		running.current.delete(call);
		setBusy(running.current.size > 0);
		return outcome;
	}

	return { run, busy, problem, clearProblem: () => setProblem(null) };
}
