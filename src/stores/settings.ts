import { z } from "zod";
import { createTurns } from "@/src/lib/timing";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { TextStore } from "@/src/platform/types";

const KEY = "settings";

// Whatever is missing or unreadable takes its most private value.
const settingsSchema = z.object({
	mode: z.enum(["protected", "normal"]).catch("protected"),
	/** Protected because the user was too young to choose, and has not chosen since. */
	modeSetByAge: z.boolean().catch(false),
	/** Shown in other people's Nearby. */
	listed: z.boolean().catch(false),
	sociable: z.boolean().catch(false),
	/** The exception: nobody meets a lock that they did not choose. */
	appLock: z.boolean().catch(false),
	appearance: z.enum(["system", "light", "dark"]).catch("system"),
});

export type Settings = z.infer<typeof settingsSchema>;
export type Mode = Settings["mode"];

export interface SettingsStore extends Watchable<Settings> {
	/** Watchers hear of a change once it is on disk. */
	update(change: Partial<Settings>): Promise<void>;
	clear(): Promise<void>;
}

function parse(stored: string | null): Settings {
	try {
		return settingsSchema.parse(JSON.parse(stored ?? "{}"));
	} catch {
		return settingsSchema.parse({});
	}
}

export async function loadSettings(store: TextStore): Promise<SettingsStore> {
	const current = createWritable(parse(await store.get(KEY)));
	const inTurn = createTurns();
	return {
		get: current.get,
		watch: current.watch,
		update(change) {
			return inTurn(async () => {
				const next = { ...current.get(), ...change };
				await store.set(KEY, JSON.stringify(next));
				current.set(next);
			});
		},
		async clear() {
			await store.remove(KEY);
			current.set(parse(null));
		},
	};
}
