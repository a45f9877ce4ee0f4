import type { Clock } from "@/src/platform/types";
import { SECOND } from "@/src/rules/durations";
import type { Rate } from "./limits";

/** A token bucket. */
export class Allowance {
	private tokens: number;
	private countedAt: number;

	constructor(
		private readonly clock: Clock,
		private readonly rate: Rate,
	) {
		this.tokens = rate.burst;
		this.countedAt = clock.monotonic();
	}

	/** Milliseconds until `cost` can be taken. */
	wait(cost = 1): number {
		const { burst, perSecond } = this.rate;
		const now = this.clock.monotonic();
		const earned = ((now - this.countedAt) * perSecond) / SECOND;
		this.tokens = Math.min(burst, this.tokens + earned);
		this.countedAt = now;
		return Math.max(0, Math.ceil(((cost - this.tokens) * SECOND) / perSecond));
	}

	take(cost = 1): boolean {
		if (this.wait(cost) > 0) return false;
		this.tokens -= cost;
		return true;
	}
}
