import { hex } from "@scure/base";
import type { Device } from "@/src/device/types";
import type { PreparedPhoto } from "@/src/platform/photo/prepare";
import type { PictureBudget } from "@/src/rules/picture";
import type { Storage } from "@/src/stores/transaction";

/** Names what a check stores or shows, and then removes. */
export const SCRATCH = "self-check";
export const CHECK_ROUTE = "/me/check";

/** What only a screen can do for the checks. */
export interface ScreenParts {
	preparePhoto(uri: string, budget: PictureBudget): Promise<PreparedPhoto>;
	askIfRingIsHeard(): Promise<boolean>;
}

export interface Subject extends Device, ScreenParts {
	/** Undefined when the database did not open. */
	storage: Storage | undefined;
}

/** Why a check could not tell. */
export type Obstacle =
	"noRadio" | "locationOff" | "nobodyHeard" | "noNotifications" | "notLocked";

/** Throws if the part is broken. */
export type Check = (subject: Subject) => Promise<Obstacle | "passed">;

const show = (value: unknown): string =>
	JSON.stringify(value, (_key, part) =>
		part instanceof Uint8Array ? hex.encode(part) : part,
	);

/** Runs one call, and names it if it fails. */
export async function step<Value>(
	name: string,
	call: () => Value | Promise<Value>,
): Promise<Value> {
	try {
		return await call();
	} catch (cause) {
		throw new Error(name, { cause });
	}
}

/** A step with a known answer, in which bytes may be written as hex. */
export async function expectStep(
	name: string,
	expected: unknown,
	call: () => unknown,
): Promise<void> {
	const answer = show(await step(name, call));
	if (answer !== show(expected))
		throw new Error(`${name}: expected ${show(expected)}, got ${answer}`);
}
