import { t } from "@lingui/core/macro";
import { type ReactElement, useEffect, useRef } from "react";
import {
	Platform,
	StyleSheet,
	type TextInput,
	type TextInputKeyPressEvent,
} from "react-native";
import { BareInput } from "@/components/ui/bare-input";
import { useWatch } from "@/hooks/useWatch";
import type { Watchable } from "@/src/lib/watchable";

interface MessageFieldProps {
	text: Watchable<string>;
	/** The id of the message being answered. Undefined until that is known. */
	replyingTo: string | null | undefined;
	onEdit(text: string): void;
	onSend(): void;
}

const IN_BROWSER = Platform.OS === "web";

function isPlainEnter(key: {
	key: string;
	shiftKey?: boolean;
	isComposing?: boolean;
}): boolean {
	return key.key === "Enter" && !key.shiftKey && !key.isComposing;
}

/** Grows with its text. On a phone Return starts a new line; in a browser it sends. */
export function MessageField({
	text,
	replyingTo,
	onEdit,
	onSend,
}: MessageFieldProps): ReactElement {
	const typed = useWatch(text);
	const input = useRef<TextInput>(null);
	const repliedBefore = useRef(replyingTo);
	// Choosing Reply opens the keyboard. Coming back to an unfinished reply does not.
	useEffect(() => {
		const before = repliedBefore.current;
		repliedBefore.current = replyingTo;
		if (replyingTo && before !== undefined && before !== replyingTo)
			input.current?.focus();
	}, [replyingTo]);

	function sendOnEnter(event: TextInputKeyPressEvent): void {
		if (!isPlainEnter(event.nativeEvent)) return;
		event.preventDefault();
		onSend();
	}

	return (
		<BareInput
			ref={input}
			multiline
			aria-label={t`Message`}
			placeholder={t`Message`}
			value={typed}
			onChangeText={onEdit}
			onKeyPress={IN_BROWSER ? sendOnEnter : undefined}
			style={styles.field}
		/>
	);
}

const styles = StyleSheet.create({
	field: {
		flex: 1,
		maxHeight: 148,
		paddingTop: 14,
		paddingBottom: 14,
		...(IN_BROWSER && { fieldSizing: "content" }),
	},
});
