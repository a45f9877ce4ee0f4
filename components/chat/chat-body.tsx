import { useFocusEffect } from "expo-router";
import {
	type ComponentProps,
	type ReactElement,
	type ReactNode,
	useCallback,
} from "react";
import { Platform, StyleSheet } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import { Column } from "@/components/ui/layout";
import { usePhone } from "@/hooks/usePhone";
import { lookAtChat } from "@/src/actions/messages";
import { SPACE } from "@/theme";
import { History } from "./history/history";
import { UndeliveredNotice } from "./undelivered-notice";

/** The history, with `children` (usually the composer) kept above the keyboard. */
export function ChatBody({
	children,
	...history
}: ComponentProps<typeof History> & { children: ReactNode }): ReactElement {
	const { call } = usePhone();
	const { conversationId } = history;
	useFocusEffect(
		useCallback(() => call(lookAtChat, conversationId), [call, conversationId]),
	);
	return (
		<KeyboardAvoidingView
			behavior="padding"
			automaticOffset={Platform.OS !== "web"}
			style={styles.fill}
		>
			<History {...history} />
			<Column gap="sm" style={styles.foot}>
				{history.writable && (
					<UndeliveredNotice conversationId={conversationId} />
				)}
				{children}
			</Column>
		</KeyboardAvoidingView>
	);
}

const styles = StyleSheet.create({
	fill: { flex: 1 },
	foot: {
		flexShrink: 1,
		paddingHorizontal: SPACE.lg,
		paddingTop: SPACE.xs,
		paddingBottom: SPACE.sm,
	},
});
