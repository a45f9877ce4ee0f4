import {
	createWritable,
	type Unsubscribe,
	type Watchable,
} from "@/src/lib/watchable";
import type { Phone } from "@/src/services";
import { getDraft, setDraft } from "@/src/stores/conversations";
import { sendText } from "./messages";

const SAVE_WITHIN_MS = 300;

/** What is being typed in one conversation. */
export interface Draft {
	text: Watchable<string>;
	/** The text is in memory only. Each edit, and leaving, tries again. */
	saveFailed: Watchable<boolean>;
	/** Takes up the stored draft. Stopping stores what is unsaved. */
	resume(): Unsubscribe;
	edit(text: string): void;
	/** Empties the draft at once, so that typing can go on. If it rejects, the text is back. */
	send(): Promise<void>;
}

function joinLines(...parts: string[]): string {
	return parts.filter(Boolean).join("\n");
}

export function openDraft(phone: Phone, conversationId: string): Draft {
	const { storage, platform } = phone;
	const text = createWritable("");
	const saveFailed = createWritable(false);
	let cancelSave: Unsubscribe | null = null;
	/** What failed sends have put back, so that several keep their order. */
	let returned = "";

	function save(): void {
		if (!cancelSave && !saveFailed.get()) return;
		cancelSave?.();
		cancelSave = null;
		const unsaved = text.get();
		storage
			.transact((tx) => setDraft(tx, conversationId, unsaved))
			.then(
				() => saveFailed.set(false),
				() => saveFailed.set(true),
			);
	}

	function edit(typed: string): void {
		text.set(typed);
		cancelSave ??= platform.clock.after(SAVE_WITHIN_MS, save);
	}

	function putBack(unsent: string): void {
		const kept = text.get().startsWith(returned) ? returned : "";
		const typedSince = text.get().slice(kept.length).replace(/^\n/, "");
		returned = joinLines(kept, unsent);
		edit(joinLines(returned, typedSince));
	}

	return {
		text,
		saveFailed,
		edit,
		resume() {
			const before = text.get();
			storage.background("read draft", async (db) => {
				const stored = await getDraft(db, conversationId);
				if (text.get() === before) text.set(stored);
				else if (before === "") edit(joinLines(stored, text.get()));
			});
			const stop = platform.foreground.watch(save);
			return () => {
				stop();
				save();
			};
		},
		async send() {
			const typed = text.get();
			if (typed.trim() === "") return;
			// Sending clears the stored draft in its own transaction.
			cancelSave?.();
			cancelSave = null;
			returned = "";
			text.set("");
			try {
				await sendText(phone, conversationId, typed);
				saveFailed.set(false);
			} catch (error) {
				putBack(typed);
				throw error;
			}
		},
	};
}
