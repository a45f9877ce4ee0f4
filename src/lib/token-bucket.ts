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

	/** It starts full, or as it was when `fullAt` was read from an earlier bucket. */
	constructor(
		private readonly clock: Pick<Timers, "monotonic">,
		private readonly rate: Rate,
		fullAt = 0,
	) {
		this.countedAt = clock.monotonic();
		const refilling = Math.max(0, fullAt - this.countedAt);
		this.tokens = rate.burst - (refilling * rate.perSecond) / SECOND;
	}

	/** When it will be full again. This one number is enough to store it. */
	fullAt(): number {
		const { burst, perSecond } = this.rate;
		return Math.round(
			this.countedAt + ((burst - this.tokens) * SECOND) / perSecond,
		);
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
