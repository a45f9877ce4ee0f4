import type { Timers } from "./timing";
import { createEmitter, type Unsubscribe } from "./watchable";

/** Something that ends, taking its timers with it: a link, or the mesh itself. */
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
