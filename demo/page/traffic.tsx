import { type ReactElement, useEffect, useRef, useState } from "react";
import type { World } from "@/demo/world/world";
import type { Air } from "@/src/transport/memory/types";

/** How long a dot takes between two phones. The real 30 ms would be too quick to see. */
const FLIGHT_MS = 600;
/** Frames closer together than this share one dot. */
const DOT_EVERY_MS = 90;
/** A frame sent this soon after one came in is drawn as following it. */
const FOLLOWS_WITHIN_MS = 400;
const LONGEST_LAG_MS = 3 * FLIGHT_MS;

function drawFrames({ air, phones }: World, layer: SVGGElement): () => void {
	const drawnAt = new Map<string, number>();
	const lastHeard = new Map<string, { at: number; landsAt: number }>();
	const placeOf = (name: string): Keyframe => {
		const phone = phones.find(({ letter }) => letter === name);
		const spot = phone?.switches.get().spot;
		return { transform: `translate(${spot?.x}px, ${spot?.y}px)`, opacity: 1 };
	};

	return air.tap((event) => {
		if (event.kind !== "frame" || event.lost) return;
		const { from, to } = event;
		const now = performance.now();
		if (now - (drawnAt.get(from + to) ?? 0) < DOT_EVERY_MS) return;
		drawnAt.set(from + to, now);
		const cause = lastHeard.get(from);
		const follows = cause && now - cause.at < FOLLOWS_WITHIN_MS;
		const delay = follows ? Math.min(cause.landsAt - now, LONGEST_LAG_MS) : 0;
		lastHeard.set(to, { at: now, landsAt: now + delay + FLIGHT_MS });

		const dot = document.createElementNS(
			"http://www.w3.org/2000/svg",
			"circle",
		);
		dot.setAttribute("r", "0.75");
		layer.append(dot);
		dot.animate([placeOf(from), placeOf(to)], {
			duration: FLIGHT_MS,
			delay,
		}).onfinish = () => dot.remove();
	});
}

export function FramesInFlight({ world }: { world: World }): ReactElement {
	const layer = useRef<SVGGElement>(null);
	useEffect(() => {
		const still = matchMedia("(prefers-reduced-motion: reduce)").matches;
		if (layer.current && !still) return drawFrames(world, layer.current);
	}, [world]);
	return <g ref={layer} className="frames" />;
}

export function TrafficCount({ air }: { air: Air }): ReactElement {
	const [{ frames, bytes }, setCount] = useState({ frames: 0, bytes: 0 });
	useEffect(
		() =>
			air.tap((event) => {
				if (event.kind !== "frame") return;
				setCount((count) => ({
					frames: count.frames + 1,
					bytes: count.bytes + event.frame.length,
				}));
			}),
		[air],
	);
	return (
		<p className="traffic">
			On the air: {frames.toLocaleString()} frames, {bytes.toLocaleString()}{" "}
			bytes
		</p>
	);
}
