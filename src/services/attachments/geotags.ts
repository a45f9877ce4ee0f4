import { inspectGeotag } from "@/src/rules/geotags";
import { Refusal } from "@/src/text/refusal";
import type { Core } from "../core";

/** Rewrites a stored file without its position. Refuses one that may hold a position that cannot be removed. */
export async function removeGeotag(
	{ platform: { files } }: Core,
	name: string,
	mime?: string,
): Promise<void> {
	const size = (await files.size(name)) ?? 0;
	const { geotag, cleaned } = await inspectGeotag(
		(length) => files.read(name, 0, Math.min(length, size)),
		mime,
	);
	if (geotag === "unremovable") throw new Refusal("positionUnremovable");
	if (!cleaned) return;
	await files.remove(name);
	await files.write(name, 0, cleaned);
}
