import { type ReactElement, useId } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	useAnimatedStyle,
	withTiming,
} from "react-native-reanimated";
import Svg, {
	Defs,
	Path,
	Pattern,
	RadialGradient,
	Rect,
	Stop,
} from "react-native-svg";
import { usePalette } from "@/theme";

const TILE = 72;
const EASE = { duration: 700 };

function scatter(seed: number): string {
	return ((Math.abs(Math.sin(seed)) * 1e5) % TILE).toFixed(1);
}

// Specks of the background colour, which show only where the glow is.
const GRAIN = Array.from(
	{ length: 900 },
	(_, speck) => `M${scatter(speck + 1)} ${scatter(speck * 1.7 + 0.3)}h.8`,
).join("");

/** Light rising from the bottom of its parent. It eases to each new `strength`, from 0 to 1. */
export function Glow({ strength = 0.5 }: { strength?: number }): ReactElement {
	const palette = usePalette();
	const id = useId();
	const rise = useAnimatedStyle(() => ({
		opacity: withTiming(Math.min(1, strength * 2), EASE),
		transform: [{ scaleY: withTiming(0.2 + strength * 0.9, EASE) }],
	}));
	return (
		<View aria-hidden style={[StyleSheet.absoluteFill, styles.frame]}>
			<Animated.View style={[styles.light, rise]}>
				<Svg
					width="100%"
					height="100%"
					viewBox="25 0 50 100"
					preserveAspectRatio="none"
				>
					<Defs>
						<RadialGradient
							id={`${id}light`}
							cx={50}
							cy={50}
							r={50}
							gradientUnits="userSpaceOnUse"
						>
							<Stop offset={0.1} stopColor={palette.glowCore} />
							<Stop
								offset={0.55}
								stopColor={palette.glowRim}
								stopOpacity={0.62}
							/>
							<Stop
								offset={0.8}
								stopColor={palette.glowRim}
								stopOpacity={0.17}
							/>
							<Stop offset={1} stopColor={palette.glowRim} stopOpacity={0} />
						</RadialGradient>
					</Defs>
					<Rect width={100} height={100} fill={`url(#${id}light)`} />
				</Svg>
			</Animated.View>
			<Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
				<Defs>
					<Pattern
						id={`${id}grain`}
						width={TILE}
						height={TILE}
						patternUnits="userSpaceOnUse"
					>
						<Path
							d={GRAIN}
							stroke={palette.background}
							strokeWidth={0.8}
							strokeOpacity={0.22}
						/>
					</Pattern>
				</Defs>
				<Rect width="100%" height="100%" fill={`url(#${id}grain)`} />
			</Svg>
		</View>
	);
}

const styles = StyleSheet.create({
	frame: { overflow: "hidden", pointerEvents: "none" },
	// Centred on the bottom edge, so that it grows from there.
	light: { position: "absolute", top: 0, width: "100%", height: "200%" },
});
