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
	/** True while the text could not be saved. Each edit, and leaving the chat, tries again. */
	saveFailed: Watchable<boolean>;
	/** Loads the saved draft. Call the result on leaving the chat, to save what is unsaved. */
	resume(): Unsubscribe;
	edit(text: string): void;
	/** Empties the draft at once, so that typing can go on. If sending fails, the text is put back. */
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
	/** The text that failed sends have put back. A further failure goes after it, to keep the order. */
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
