// Two kinds of text do not come back from an Expo module as they went in, and
// anyone in range can send either. A NUL ends the text on iOS. On Android,
// text that starts with Expo's own marker for bytes is looked up as a
// reference, and the failed look-up kills the app.

/** A word joiner, which is not drawn. */
const ESCAPE = "\u2060";
const NUL = "\0";
const NUL_ESCAPED = "\uFFFD";
const UNSAFE = /[\0\u2060]|_(?=_expo_dynamic_extension__#)/g;
const ESCAPED = /\u2060(.)/g;

/** The same wherever in a text it falls, so that a search still finds it. */
export function escapeForNative(text: string): string {
	return text.replace(
		UNSAFE,
		(unsafe) => ESCAPE + (unsafe === NUL ? NUL_ESCAPED : unsafe),
	);
}

export function unescapeFromNative(text: string): string {
	return text.replace(ESCAPED, (_, escaped: string) =>
		escaped === NUL_ESCAPED ? NUL : escaped,
	);
}
