import {
	type KeyboardEvent,
	type PointerEvent,
	type ReactElement,
	useSyncExternalStore,
} from "react";
import type { DemoPhone } from "@/demo/world/demo-phone";
import { GROUND, metresBetween, onGround, RANGE } from "@/demo/world/ground";
import type { World } from "@/demo/world/world";
import type { Air } from "@/src/transport/memory/types";
import { FramesInFlight } from "./traffic";
import { useCurrent } from "./useCurrent";
import "./map.css";

const KEYS: Record<string, { x?: number; y?: number; turn?: number }> = {
	ArrowLeft: { x: -1 },
	ArrowRight: { x: 1 },
	ArrowUp: { y: -1 },
	ArrowDown: { y: 1 },
	"[": { turn: -15 },
	"]": { turn: 15 },
};
const LONG_STRIDE = 5;
const SHORTEST_LABELLED = 11;

function Marker({ phone }: { phone: DemoPhone }): ReactElement {
	const { spot, heading } = useCurrent(phone.switches);

	function drag(event: PointerEvent<HTMLElement>): void {
		const marker = event.currentTarget;
		const map = marker.parentElement?.getBoundingClientRect();
		if (!map || !marker.hasPointerCapture(event.pointerId)) return;
		const metresPerPixel = GROUND.width / map.width;
		phone.switches.update({
			spot: onGround({
				x: (event.clientX - map.left) * metresPerPixel,
				y: (event.clientY - map.top) * metresPerPixel,
			}),
		});
	}

	function step(event: KeyboardEvent): void {
		const move = KEYS[event.key];
		if (!move) return;
		event.preventDefault();
		const { x = 0, y = 0, turn = 0 } = move;
		const stride = event.shiftKey ? LONG_STRIDE : 1;
		phone.switches.update({
			spot: onGround({ x: spot.x + x * stride, y: spot.y + y * stride }),
			heading: (heading + turn + 360) % 360,
		});
	}

	return (
		<button
			type="button"
			className="marker"
			aria-label={`Move phone ${phone.letter}`}
			aria-describedby="map-help"
			style={{
				left: `${(100 * spot.x) / GROUND.width}%`,
				top: `${(100 * spot.y) / GROUND.height}%`,
			}}
			onPointerDown={(event) =>
				event.currentTarget.setPointerCapture(event.pointerId)
			}
			onPointerMove={drag}
			onKeyDown={step}
		>
			<i
				className="reach"
				style={{ width: `${(200 * RANGE) / GROUND.width}cqw` }}
			/>
			<i className="facing" style={{ rotate: `${heading}deg` }} />
			<span className="letter">{phone.letter}</span>
		</button>
	);
}

interface PairProps {
	pair: World["pairs"][number];
	air: Air;
}

function usePair({ pair: [a, b], air }: PairProps): {
	line: Record<"x1" | "y1" | "x2" | "y2", number>;
	metres: number;
	linked: boolean;
} {
	const from = useCurrent(a.switches).spot;
	const to = useCurrent(b.switches).spot;
	return {
		line: { x1: from.x, y1: from.y, x2: to.x, y2: to.y },
		metres: Math.round(metresBetween(from, to)),
		linked: useSyncExternalStore(air.tap, () => air.linked(a.letter, b.letter)),
	};
}

function Span(props: PairProps): ReactElement | null {
	const { line, metres, linked } = usePair(props);
	if (metres > RANGE) return null;
	return (
		<g className={linked ? "span linked" : "span"}>
			<line {...line} />
			{metres >= SHORTEST_LABELLED && (
				<text x={(line.x1 + line.x2) / 2} y={(line.y1 + line.y2) / 2}>
					{metres} m
				</text>
			)}
		</g>
	);
}

function SpanInWords(props: PairProps): ReactElement {
	const { metres, linked } = usePair(props);
	const [a, b] = props.pair;
	return (
		<li aria-atomic>
			{a.letter} and {b.letter}: {linked ? "linked" : "no link"}, {metres} m
		</li>
	);
}

export function GroundMap({ world }: { world: World }): ReactElement {
	const { air, pairs, phones } = world;
	return (
		<div className="map">
			<svg viewBox={`0 0 ${GROUND.width} ${GROUND.height}`} aria-hidden="true">
				<text x={GROUND.width - 3.5} y="3">
					N ↑
				</text>
				{pairs.map((pair) => (
					<Span key={pair[0].letter + pair[1].letter} pair={pair} air={air} />
				))}
				<FramesInFlight world={world} />
			</svg>
			{phones.map((phone) => (
				<Marker key={phone.letter} phone={phone} />
			))}
			<ul className="spoken" aria-live="polite">
				{pairs.map((pair) => (
					<SpanInWords
						key={pair[0].letter + pair[1].letter}
						pair={pair}
						air={air}
					/>
				))}
			</ul>
		</div>
	);
}
