import { SECOND } from "./durations";
import type { Timers } from "./timing";

export interface Rate {
	burst: number;
	perSecond: number;
}

/** Allows a burst, then a steady rate. */
export class TokenBucket {
	private tokens: number;
	private countedAt: number;

	constructor(
		private readonly clock: Timers,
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
