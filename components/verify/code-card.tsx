import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { CodePicture } from "@/src/platform/code-picture";
import { RADIUS, usePalette } from "@/theme";

const CODE_SIDE = 264;

/** A QR code in a frame that keeps its size while the code is being made. */
export function CodeCard({ code }: { code: string | null }): ReactElement {
	const { card, line } = usePalette();
	return (
		<View style={[styles.frame, { backgroundColor: card, borderColor: line }]}>
			{code !== null && <CodePicture value={code} size={CODE_SIDE} />}
		</View>
	);
}

const styles = StyleSheet.create({
	frame: {
		width: CODE_SIDE + 2,
		height: CODE_SIDE + 2,
		alignSelf: "center",
		borderWidth: 1,
		borderRadius: RADIUS.card,
		overflow: "hidden",
	},
});
