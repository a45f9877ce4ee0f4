/** The shortest path to each phone within reach: the phones after `from`, the last being that phone. */
export function shortestPaths(
	from: number,
	maxHops: number,
	neighbours: (phone: number) => Iterable<number>,
): Map<number, number[]> {
	const paths = new Map<number, number[]>([[from, []]]);
	for (const [phone, path] of paths) {
		if (path.length === maxHops) break;
		for (const next of neighbours(phone))
			if (!paths.has(next)) paths.set(next, [...path, next]);
	}
	paths.delete(from);
	return paths;
}
