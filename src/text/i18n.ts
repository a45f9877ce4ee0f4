import { setupI18n } from "@lingui/core";
import {
	type CompiledMessage,
	compileMessage,
} from "@lingui/message-utils/compileMessage";

// English has no catalogue: each sentence is compiled from the source on its first use.
const compiled = new Map<string, CompiledMessage>();

function compileOnce(message: string): CompiledMessage {
	const result = compiled.get(message) ?? compileMessage(message);
	compiled.set(message, result);
	return result;
}

/** What Lingui's `t` and `plural` macros call. */
export const i18n = setupI18n({
	locale: "en",
	messages: { en: {} },
}).setMessagesCompiler(compileOnce);
