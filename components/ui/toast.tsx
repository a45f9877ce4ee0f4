import Check from "lucide-react-native/icons/check";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Toast, {
	type ToastConfig,
	type ToastConfigParams,
} from "react-native-toast-message";
import { RADIUS, SPACE, usePalette } from "@/theme";
import { Icon } from "./icon";
import { Row } from "./layout";
import { Text } from "./text";

function Pill({
	type,
	text1,
	isVisible,
}: ToastConfigParams<unknown>): ReactElement | null {
	const palette = usePalette();
	if (!isVisible) return null;
	const problem = type === "error";
	return (
		<Row
			role="alert"
			style={[
				styles.pill,
				{ backgroundColor: problem ? palette.danger : palette.primary },
			]}
		>
			<Icon icon={problem ? CircleAlert : Check} size={18} ink="onPrimary" />
			<Text variant="detail" ink="onPrimary" style={styles.text}>
				{text1}
			</Text>
		</Row>
	);
}

const LAYOUTS: ToastConfig = {
	success: (toast) => <Pill {...toast} />,
	error: (toast) => <Pill {...toast} />,
};

export function ToastHost(): ReactElement {
	// Below the header, so that Back stays in reach.
	return <Toast config={LAYOUTS} topOffset={useSafeAreaInsets().top + 64} />;
}

const styles = StyleSheet.create({
	pill: {
		maxWidth: "90%",
		paddingHorizontal: SPACE.card,
		paddingVertical: SPACE.md,
		borderRadius: RADIUS.bubble,
	},
	text: { flexShrink: 1, fontWeight: "600" },
});
