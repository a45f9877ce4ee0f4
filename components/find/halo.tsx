import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";
import Animated, {
	useAnimatedStyle,
	withTiming,
} from "react-native-reanimated";
import { Avatar } from "@/components/ui/avatar";
import { Column } from "@/components/ui/layout";
import { RADIUS, usePalette } from "@/theme";

const RING_SCALES = [0.6, 0.8, 1];
const SIZES = { least: 80, most: 220 };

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

/**
 * A person inside three rings, which light up like signal bars. It is
 * decoration, so it takes only the height that its neighbours leave.
 */
export function Halo({
	avatar,
	rings,
}: {
	avatar: number;
	rings: number;
}): ReactElement {
	const [size, setSize] = useState(0);
	return (
		<Column
			grow
			centered
			aria-hidden
			style={styles.room}
			onLayout={(event) => setSize(event.nativeEvent.layout.height)}
		>
			{size >= SIZES.least && (
				<Column centered style={[styles.halo, { width: size, height: size }]}>
					{RING_SCALES.map((scale, index) => (
						<Ring key={scale} size={size * scale} lit={index < rings} />
					))}
					<Avatar avatar={avatar} size={size * 0.44} />
				</Column>
			)}
		</Column>
	);
}

const styles = StyleSheet.create({
	room: { alignSelf: "stretch", maxHeight: SIZES.most },
	halo: { position: "absolute" },
	ring: { position: "absolute", borderWidth: 4, borderRadius: RADIUS.pill },
});
