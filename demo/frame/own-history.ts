/** Frames share the tab's history, so Back on one phone would move another. */
export function keepOwnHistory(): void {
	const replace = history.replaceState.bind(history);
	const entries: Parameters<History["pushState"]>[] = [];
	let current = 0;

	history.replaceState = (...entry) => {
		entries[current] = entry;
		replace(...entry);
	};
	history.pushState = (...entry) => {
		entries.length = ++current;
		history.replaceState(...entry);
	};
	history.go = (steps = 0) =>
		void setTimeout(() => {
			const entry = entries[current + steps];
			if (!entry) return;
			current += steps;
			replace(...entry);
			dispatchEvent(new PopStateEvent("popstate", { state: entry[0] }));
		});
	history.back = () => history.go(-1);

	// The router owns the address from here on; files still load from where the app is.
	const base = document.createElement("base");
	base.href = location.href;
	document.head.prepend(base);
	history.replaceState(null, "", "/");
}
