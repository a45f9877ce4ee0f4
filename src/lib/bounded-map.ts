/** A map that forgets its oldest entry rather than grow past its capacity. */
export class BoundedMap<Key, Value> {
	private readonly entries = new Map<Key, Value>();

	constructor(private readonly capacity: number) {}

	get(key: Key): Value | undefined {
		return this.entries.get(key);
	}

	set(key: Key, value: Value): void {
		this.entries.delete(key);
		this.entries.set(key, value);
		if (this.entries.size <= this.capacity) return;
		const oldest = this.entries.keys().next();
		if (!oldest.done) this.entries.delete(oldest.value);
	}

	keys(): Key[] {
		return [...this.entries.keys()];
	}

	values(): Value[] {
		return [...this.entries.values()];
	}

	clear(): void {
		this.entries.clear();
	}

	delete(key: Key): void {
		this.entries.delete(key);
	}

	deleteWhere(unwanted: (value: Value) => boolean): void {
		for (const [key, value] of this.entries)
			if (unwanted(value)) this.entries.delete(key);
	}
}
