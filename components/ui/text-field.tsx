import { plural } from "@lingui/core/macro";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { StyleSheet, type TextInputProps } from "react-native";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { countCharacters } from "@/src/rules/text";
import { SPACE, usePalette } from "@/theme";
import { BareInput } from "./bare-input";
import { Icon } from "./icon";
import { Column, Row } from "./layout";
import { Text } from "./text";

interface TextFieldProps extends TextInputProps {
	label: string;
	value: string;
	hint?: string;
	error?: string | null;
	/**
	 * Shows a counter. Typing past the limit is allowed so that nothing is cut off,
	 * and saving is then refused.
	 */
	limit?: number;
}

export function TextField({
	label,
	hint,
	error,
	limit,
	style,
	...input
}: TextFieldProps): ReactElement {
	const palette = usePalette();
	useAnnouncement(error);
	return (
		<Column gap="sm">
			<Row style={styles.beside}>
				<Text variant="label" ink="muted" style={styles.words}>
					{label}
				</Text>
				{limit !== undefined && <Counter text={input.value} limit={limit} />}
			</Row>
			<BareInput
				aria-label={label}
				aria-invalid={Boolean(error)}
				accessibilityHint={error ?? hint}
				style={[
					styles.input,
					{ borderColor: error ? palette.danger : "transparent" },
					input.multiline && styles.tall,
					style,
				]}
				{...input}
			/>
			{error ? (
				<Row role="alert" style={styles.beside}>
					<Icon icon={CircleAlert} size={18} ink="danger" />
					<Text variant="detail" ink="danger" style={styles.words}>
						{error}
					</Text>
				</Row>
			) : hint ? (
				<Text variant="detail" ink="muted" style={styles.beside}>
					{hint}
				</Text>
			) : null}
		</Column>
	);
}

function Counter({
	text,
	limit,
}: {
	text: string;
	limit: number;
}): ReactElement {
	const count = countCharacters(text);
	const over = count > limit;
	return (
		<Text variant="caption" ink={over ? "danger" : "muted"}>
			{over
				? plural({ characters: count - limit }, { other: "# too many" })
				: `${count}/${limit}`}
		</Text>
	);
}

const styles = StyleSheet.create({
	beside: { paddingHorizontal: SPACE.card },
	words: { flex: 1 },
	input: { borderWidth: 1 },
	tall: { minHeight: 120, textAlignVertical: "top" },
});
