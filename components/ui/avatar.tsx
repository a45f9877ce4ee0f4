import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { drawingOf } from "@/src/rules/avatar-art";
import { RADIUS } from "@/theme";

/** A composed avatar. It is decoration: a name always stands beside it. */
export function Avatar({
	avatar,
	size = 48,
}: {
	avatar: number;
	size?: number;
}): ReactElement {
	const { ground, paths } = drawingOf(avatar);
	return (
		<View
			aria-hidden
			style={[
				styles.disc,
				{ width: size, height: size, backgroundColor: ground },
			]}
		>
			<Svg width={size} height={size} viewBox="0 0 64 64">
				{paths.map(({ id, ...path }) => (
					<Path
						key={id}
						{...path}
						strokeWidth={2}
						strokeLinecap="round"
						strokeLinejoin="round"
					/>
				))}
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	disc: { borderRadius: RADIUS.pill, overflow: "hidden" },
});
