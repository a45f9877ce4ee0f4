import { type RefObject, useRef } from "react";
import type { View, ViewStyle } from "react-native";
import { useGestureViewerEvent } from "react-native-gesture-image-viewer";
import {
	type AnimatedStyle,
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming,
} from "react-native-reanimated";
import type { PictureSize } from "@/src/rules/picture";

/** The share of the stage that one press moves by. What is left keeps a reader's place. */
const STEP = 0.8;
const SIDES = { x: "width", y: "height" } as const;
const NONE = { x: 0, y: 0 };

type Axis = keyof typeof SIDES;

export interface PanByButton {
	stageView: RefObject<View | null>;
	/** For a view that fills the library's page, and so shows how far it is zoomed and dragged. */
	pageView: RefObject<View | null>;
	/** For the picture within that page. */
	style: AnimatedStyle<ViewStyle>;
	/** 1 shows what lies to the right or below. */
	pan(axis: Axis, direction: 1 | -1): void;
}

/** The viewer's library pans only by dragging, so buttons move the picture within its page. */
export function usePanByButton(
	picture: PictureSize,
	stage: PictureSize,
): PanByButton {
	const stageView = useRef<View>(null);
	const pageView = useRef<View>(null);
	// A share of the room, so that zooming out brings the picture back to the middle.
	const target = useRef(NONE);
	const shareX = useSharedValue(0);
	const shareY = useSharedValue(0);
	const room = useSharedValue(NONE);
	const fit = Math.min(
		stage.width / picture.width,
		stage.height / picture.height,
	);

	/** How far the picture can move from the middle, in points before zooming. */
	function roomAt(scale: number, axis: Axis): number {
		const side = SIDES[axis];
		return Math.max(0, (picture[side] * fit - stage[side] / scale) / 2);
	}

	function moveTo(next: typeof NONE): void {
		target.current = next;
		shareX.set(withTiming(next.x));
		shareY.set(withTiming(next.y));
	}

	useGestureViewerEvent("zoomChange", ({ scale }) => {
		room.set({ x: roomAt(scale, "x"), y: roomAt(scale, "y") });
		if (scale <= 1) moveTo(NONE);
	});

	function pan(axis: Axis, direction: 1 | -1): void {
		const frame = stageView.current?.getBoundingClientRect();
		const page = pageView.current?.getBoundingClientRect();
		if (!frame || !page) return;
		const side = SIDES[axis];
		const scale = page[side] / frame[side];
		const reach = (roomAt(scale, axis) * page[side]) / stage[side];
		if (reach < 1) return;
		const dragged = page[axis] - frame[axis] + (page[side] - frame[side]) / 2;
		const from = dragged + target.current[axis] * reach;
		const to = clamp(from - direction * STEP * frame[side], -reach, reach);
		moveTo({ ...target.current, [axis]: (to - dragged) / reach });
	}

	const style = useAnimatedStyle(() => ({
		transform: [
			{ translateX: shareX.get() * room.get().x },
			{ translateY: shareY.get() * room.get().y },
		],
	}));
	return { stageView, pageView, style, pan };
}
