import {
	createWritable,
	type Unsubscribe,
	type Watchable,
} from "@/src/lib/watchable";
import type { SettingsStore } from "@/src/stores/settings";

/** The card that this phone shows to strangers. A protected phone has none, so it looks exactly like an unlisted one. */
export function watchListing(
	settings: SettingsStore,
	publicCard: Watchable<Uint8Array>,
	onStop: (cleanUp: Unsubscribe) => void,
): Watchable<Uint8Array | null> {
	function current(): Uint8Array | null {
		const { mode, listed } = settings.get();
		return mode === "normal" && listed ? publicCard.get() : null;
	}

	const listing = createWritable(current());
	for (const source of [settings, publicCard])
		onStop(source.watch(() => listing.set(current())));
	return listing;
}
