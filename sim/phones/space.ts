import { SECOND } from "@/src/lib/durations";
import { type Alarm, createAlarm, type Timers } from "@/src/lib/timing";
import { createEmitter, type Emitter } from "@/src/lib/watchable";

export const RANGE_METRES = 20;
const METRES_A_MS = 1.4 / SECOND;
/** The grid is drawn this seldom, so its cells allow for the walking in between. */
const GRID_LASTS = 3 * SECOND;
const CELL_METRES = RANGE_METRES + METRES_A_MS * GRID_LASTS;
const CELLS_A_ROW = 2 ** 16;
const NINE_CELLS = [-1, 0, 1].flatMap((row) =>
	[-1, 0, 1].map((column) => row * CELLS_A_ROW + column),
);

/** In metres. */
export interface Point {
	x: number;
	y: number;
}

/** A straight walk from a point, in metres a millisecond. */
interface Course extends Point {
	vx: number;
	vy: number;
	since: number;
}

export interface Body {
	/** Null for one that stands nowhere, and meets only those that it is put `beside`. */
	course: Course | null;
	/** Metres to each of those, wherever either stands. */
	beside: Map<this, number>;
	/** Fires when either of the above changes. */
	moved: Emitter<[]>;
	arrival: Alarm;
}

export interface Space<Thing extends Body> {
	place(thing: Thing, at: Point): void;
	/** Sets off in a straight line, and gives the time that it will take. */
	walk(thing: Thing, to: Point, onArrival?: () => void): number;
	/** Null undoes it. */
	putBeside(a: Thing, b: Thing, metres: number | null): void;
	metres(a: Thing, b: Thing): number;
	inRange(a: Thing, b: Thing): boolean;
	around(thing: Thing): Thing[];
	/** Milliseconds until the two come into range or leave it, on their present courses. */
	nextCrossing(a: Thing, b: Thing): number | null;
}

export function createBody(timers: Timers): Omit<Body, "beside"> {
	return { course: null, moved: createEmitter(), arrival: createAlarm(timers) };
}

function positionAt({ x, y, vx, vy, since }: Course, time: number): Point {
	return { x: x + vx * (time - since), y: y + vy * (time - since) };
}

export function metresBetween(a: Point, b: Point): number {
	return Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);
}

function cellOf({ x, y }: Point): number {
	return (
		Math.floor(y / CELL_METRES) * CELLS_A_ROW + Math.floor(x / CELL_METRES)
	);
}

/** Solves |gap + drift × t| = range for the first t ahead. */
function timeToCrossing(a: Course, b: Course, now: number): number | null {
	const [here, there] = [positionAt(a, now), positionAt(b, now)];
	const [x, y] = [there.x - here.x, there.y - here.y];
	const [vx, vy] = [b.vx - a.vx, b.vy - a.vy];
	const speedSquared = vx * vx + vy * vy;
	const parting = x * vx + y * vy;
	const beyond = x * x + y * y - RANGE_METRES ** 2;
	const root = Math.sqrt(parting ** 2 - speedSquared * beyond);
	const time = ((beyond > 0 ? -root : root) - parting) / speedSquared;
	return Number.isFinite(time) && time >= 0 ? time + 1 : null;
}

export function createSpace<Thing extends Body>({
	monotonic: now,
}: Timers): Space<Thing> {
	const courses = new Map<Thing, Course>();
	const grid = new Map<number, Thing[]>();
	let gridUntil = 0;

	function setCourse(thing: Thing, { x, y }: Point, vx = 0, vy = 0): void {
		thing.arrival.cancel();
		thing.course = { x, y, vx, vy, since: now() };
		courses.set(thing, thing.course);
		thing.moved.emit();
	}

	function drawGrid(): void {
		grid.clear();
		gridUntil = now() + GRID_LASTS;
		for (const [thing, course] of courses) {
			const cell = cellOf(positionAt(course, now()));
			if (!grid.get(cell)?.push(thing)) grid.set(cell, [thing]);
		}
	}

	function metres(a: Thing, b: Thing): number {
		const fixed = a.beside.get(b);
		if (fixed !== undefined) return fixed;
		if (!a.course || !b.course) return Number.POSITIVE_INFINITY;
		return metresBetween(
			positionAt(a.course, now()),
			positionAt(b.course, now()),
		);
	}

	const inRange = (a: Thing, b: Thing): boolean => metres(a, b) <= RANGE_METRES;

	return {
		metres,
		inRange,
		place(thing, at) {
			gridUntil = 0;
			setCourse(thing, at);
		},
		walk(thing, to, onArrival) {
			if (!thing.course) throw new Error("Place a phone before it walks");
			const from = positionAt(thing.course, now());
			const takes = Math.max(1, metresBetween(from, to) / METRES_A_MS);
			setCourse(thing, from, (to.x - from.x) / takes, (to.y - from.y) / takes);
			thing.arrival.set(takes, () => {
				setCourse(thing, to);
				onArrival?.();
			});
			return takes;
		},
		putBeside(a, b, apart) {
			for (const [one, other] of [
				[a, b],
				[b, a],
			] as const)
				if (apart === null) one.beside.delete(other);
				else one.beside.set(other, apart);
			for (const { moved } of [a, b]) moved.emit();
		},
		around(thing) {
			const found = [...thing.beside.keys()];
			if (thing.course) {
				if (now() >= gridUntil) drawGrid();
				const cell = cellOf(positionAt(thing.course, now()));
				for (const offset of NINE_CELLS)
					for (const other of grid.get(cell + offset) ?? [])
						if (other !== thing && !thing.beside.has(other)) found.push(other);
			}
			return found.filter((other) => inRange(thing, other));
		},
		nextCrossing: (a, b) =>
			a.course && b.course && timeToCrossing(a.course, b.course, now()),
	};
}
