import type { Timers } from "./timing";
import { createEmitter, type Unsubscribe } from "./watchable";

/** Owns timers and clean-ups, such as those of one link. Closing it cancels the timers and runs the clean-ups. */
export class Scope {
	open = true;
	private readonly closing = createEmitter();

	constructor(private readonly clock: Timers) {}

	onClose(listener: () => void): Unsubscribe {
		return this.closing.on(listener);
	}

	after(ms: number, callback: () => void): Unsubscribe {
		if (!this.open) return () => {};
		const cancel = this.clock.after(ms, () => {
			release();
			callback();
		});
		const release = this.closing.on(cancel);
		return () => {
			release();
			cancel();
		};
	}

	close(): void {
		if (!this.open) return;
		this.open = false;
		this.closing.emit();
	}
}
