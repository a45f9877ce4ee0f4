import type { FlatList, View } from "react-native";
import { createEmitter, type Emitter } from "@/src/lib/watchable";

/** A row counts as in view once about a line of it shows. */
const MIN_VISIBLE_HEIGHT = 28;

interface Extent {
	/** From the newest row. */
	offset: number;
	content: number;
	room: number;
}

type Side = "above" | "within" | "below";

/**
 * Where rows are on the screen. They are measured when asked, because the
 * list's own record goes stale in a browser as rows are added under them.
 */
export interface Viewport {
	/** The list scrolled, or it or its content changed size. */
	moved: Emitter<[]>;
	report(change: Partial<Extent>): void;
	/** How many screens of rows are out of view at each end. */
	screensTo(end: "newest" | "oldest"): number;
	setFrame(frame: View | null): void;
	setList(list: FlatList<string> | null): void;
	track(id: string, row: View | null): void;
	sideOf(id: string): Side | null;
	/** Scrolls until the row starts this share of the way down the screen. */
	reveal(id: string, share: number): void;
	scrollTo(offset: number): void;
}

export function createViewport(): Viewport {
	const rows = new Map<string, View>();
	const moved = createEmitter();
	const extent: Extent = { offset: 0, content: 0, room: 0 };
	let frame: View | null = null;
	let list: FlatList<string> | null = null;

	function measure(
		id: string,
	): { top: number; bottom: number; room: number } | null {
		const row = rows.get(id)?.getBoundingClientRect();
		const view = frame?.getBoundingClientRect();
		if (!row || !view?.height) return null;
		return {
			top: row.y - view.y,
			bottom: row.y + row.height - view.y,
			room: view.height,
		};
	}

	function scrollTo(target: number): void {
		// The scroll event comes later, and nothing may act on the old offset meanwhile.
		extent.offset = Math.max(0, Math.min(target, extent.content - extent.room));
		list?.scrollToOffset({ offset: extent.offset, animated: false });
	}

	return {
		moved,
		scrollTo,
		report(change) {
			Object.assign(extent, change);
			if (extent.room > 0 && extent.content > 0) moved.emit();
		},
		screensTo(end) {
			const { offset, content, room } = extent;
			return (
				(end === "newest" ? offset : content - room - offset) / (room || 1)
			);
		},
		setFrame(view) {
			frame = view;
		},
		setList(view) {
			list = view;
		},
		track(id, row) {
			if (row) rows.set(id, row);
			else rows.delete(id);
		},
		sideOf(id) {
			const row = measure(id);
			if (!row) return null;
			if (row.bottom < MIN_VISIBLE_HEIGHT) return "above";
			return row.top > row.room - MIN_VISIBLE_HEIGHT ? "below" : "within";
		},
		reveal(id, share) {
			const row = measure(id);
			if (row) scrollTo(extent.offset + row.room * share - row.top);
		},
	};
}
