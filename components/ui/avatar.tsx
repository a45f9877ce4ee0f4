import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { avatarPart } from "@/src/rules/avatar";
import { RADIUS } from "@/theme";
import {
	COLOURS,
	EYES,
	FACE_INK,
	type Feature,
	MOUTHS,
	SHAPES,
	TOPS,
} from "./avatar-art";

/** A composed avatar. It is decoration: a name always stands beside it. */
export function Avatar({
	avatar,
	size = 48,
}: {
	avatar: number;
	size?: number;
}): ReactElement {
	const colours = COLOURS[avatarPart(avatar, "colour")] ?? COLOURS[0];
	const features = [
		EYES[avatarPart(avatar, "eyes")],
		MOUTHS[avatarPart(avatar, "mouth")],
	];
	const face = (layer: keyof Feature): string =>
		features.map((feature) => feature?.[layer] ?? "").join("");
	return (
		<View
			aria-hidden
			style={[
				styles.disc,
				{ width: size, height: size, backgroundColor: colours.ground },
			]}
		>
			<Svg width={size} height={size} viewBox="0 0 64 64">
				<Path d={TOPS[avatarPart(avatar, "top")]} fill={colours.top} />
				<Path d={SHAPES[avatarPart(avatar, "shape")]} fill={colours.body} />
				<Path d={face("white")} fill="white" />
				<Path d={face("solid")} fill={FACE_INK} />
				<Path
					d={face("line")}
					fill="none"
					stroke={FACE_INK}
					strokeWidth={2}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	disc: { borderRadius: RADIUS.pill, overflow: "hidden" },
});
