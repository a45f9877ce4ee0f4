import type { Grade } from "@/src/protocol/wire/packet";

/** The relay store's parts. Each has its own share of the room. */
export const Shelf = { sos: 0, texts: 1, posts: 2, files: 3 } as const;
export type Shelf = (typeof Shelf)[keyof typeof Shelf];

export const SHELF_OF: Record<Grade, Shelf> = {
	sos: Shelf.sos,
	text: Shelf.texts,
	post: Shelf.posts,
	sealed: Shelf.posts,
	file: Shelf.files,
	clip: Shelf.files,
};
