import Clock from "lucide-react-native/icons/clock";
import Locate from "lucide-react-native/icons/locate";
import LocateOff from "lucide-react-native/icons/locate-off";
import MapPinCheck from "lucide-react-native/icons/map-pin-check";
import { type ReactElement, type ReactNode, useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Path } from "react-native-svg";
import { Emblem } from "@/components/ui/icon";
import {
	compassDirection,
	nearestAngle,
	turnTowards,
} from "@/src/rules/guidance";
import { arrowLabel } from "@/src/text/guidance";
import { usePalette } from "@/theme";
import type { Guidance } from "./useGuidance";

const ARROW = "M0-29 16-6H5V25H-5V-6H-16Z";
const LETTER_N = "M-2.6-38.5v-7l5.2 7v-7";
const FOLLOW = { duration: 200, easing: Easing.out(Easing.quad) };
const TICKS = Array.from({ length: 11 }, (_, index) => (index + 1) * 30);

function Rotated({
	degrees,
	children,
}: {
	degrees: number;
	children: ReactNode;
}): ReactElement {
	const angle = useSharedValue(degrees);
	useEffect(
		() => angle.set(withTiming(nearestAngle(angle.get(), degrees), FOLLOW)),
		[angle, degrees],
	);
	const turned = useAnimatedStyle(() => ({
		transform: [{ rotate: `${angle.get()}deg` }],
	}));
	return (
		<Animated.View style={[StyleSheet.absoluteFill, turned]}>
			<Svg width="100%" height="100%" viewBox="-50 -50 100 100">
				{children}
			</Svg>
		</Animated.View>
	);
}

/**
 * An arrow on a compass rose, or an icon while there is no direction. North is up
 * without a compass. It must not mirror in a right-to-left layout.
 */
export function Dial({
	guidance: { allowed, fixLost, course, heading, outdated },
	size,
}: {
	guidance: Guidance;
	size: number;
}): ReactElement {
	const palette = usePalette();
	const emblemSize = Math.min(size, 120);
	if (!allowed || fixLost)
		return <Emblem icon={LocateOff} tone="caution" size={emblemSize} />;
	if (!course) return <Emblem icon={Locate} size={emblemSize} />;
	if (course.arrived && outdated)
		return <Emblem icon={Clock} tone="caution" size={emblemSize} />;
	if (course.arrived)
		return <Emblem icon={MapPinCheck} tone="verified" size={emblemSize} />;

	const north = -(heading ?? 0);
	const way =
		heading === null
			? compassDirection(course.bearing)
			: turnTowards(course.bearing, heading);
	return (
		<View
			accessible
			role="img"
			aria-label={arrowLabel(way)}
			style={{ width: size, height: size, overflow: "hidden" }}
		>
			<Rotated degrees={north}>
				<Circle r={50} fill={palette.fill} />
				{TICKS.map((tick) => (
					<Path
						key={tick}
						d={`M0-45v${tick % 90 === 0 ? 5 : 2}`}
						transform={`rotate(${tick})`}
						stroke={palette.muted}
						strokeWidth={0.8}
						strokeLinecap="round"
					/>
				))}
				<Path
					d={LETTER_N}
					fill="none"
					stroke={palette.text}
					strokeWidth={1.3}
					strokeLinecap="round"
					strokeLinejoin="round"
				/>
			</Rotated>
			<Rotated degrees={north + course.bearing}>
				<Path
					d={ARROW}
					fill={palette.primary}
					stroke={palette.primary}
					strokeWidth={5}
					strokeLinejoin="round"
				/>
			</Rotated>
		</View>
	);
}
