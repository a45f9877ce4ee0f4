import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import Animated, {
	useAnimatedStyle,
	withTiming,
} from "react-native-reanimated";
import { Avatar } from "@/components/ui/avatar";
import { Column } from "@/components/ui/layout";
import { RADIUS, usePalette } from "@/theme";

const RING_SCALES = [0.6, 0.8, 1];

function Ring({ size, lit }: { size: number; lit: boolean }): ReactElement {
	const borderColor = usePalette().primary;
	const fade = useAnimatedStyle(() => ({
		opacity: withTiming(lit ? 1 : 0.12),
	}));
	return (
		<Animated.View
			style={[styles.ring, { width: size, height: size, borderColor }, fade]}
		/>
	);
}

/** The sought person inside three rings, which light up like signal bars. */
export function Halo({
	avatar,
	rings,
	size,
}: {
	avatar: number;
	rings: number;
	size: number;
}): ReactElement {
	return (
		<Column centered aria-hidden style={{ width: size, height: size }}>
			{RING_SCALES.map((scale, index) => (
				<Ring key={scale} size={size * scale} lit={index < rings} />
			))}
			<Avatar avatar={avatar} size={size * 0.44} />
		</Column>
	);
}

const styles = StyleSheet.create({
	ring: { position: "absolute", borderWidth: 4, borderRadius: RADIUS.pill },
});
