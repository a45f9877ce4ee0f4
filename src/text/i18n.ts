import { I18n, type MessageDescriptor } from "@lingui/core";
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

const ARABIC_AFTER_ANOTHER_SCRIPT = /^[^\u0600-\u06FF\u200F]+[\u0600-\u06FF]/;

/** Systems take a text's direction from its first letter, which in an Arabic sentence may belong to a name or to "Wi-Fi". */
function markRightToLeft(sentence: string): string {
	return ARABIC_AFTER_ANOTHER_SCRIPT.test(sentence)
		? `\u200F${sentence}`
		: sentence;
}

/**
 * Lingui decodes backslash escapes in the finished sentence, so the nickname `\x4dum` would read "Mum".
 * Escaping each backslash in the values keeps users' text as it was typed.
 */
class LiteralValuesI18n extends I18n {
	override _(message: MessageDescriptor | string): string {
		const descriptor = typeof message === "string" ? { id: message } : message;
		const values = Object.entries(descriptor.values ?? {}).map(
			([name, value]) => [
				name,
				typeof value === "string" ? value.replaceAll("\\", "\\x5c") : value,
			],
		);
		const sentence = super._({
			...descriptor,
			values: Object.fromEntries(values),
		});
		return this.locale === "ar" ? markRightToLeft(sentence) : sentence;
	}
}

/** What Lingui's `t` and `plural` macros call. */
export const i18n = new LiteralValuesI18n({
	locale: "en",
	messages: { en: {} },
}).setMessagesCompiler(compileOnce);
