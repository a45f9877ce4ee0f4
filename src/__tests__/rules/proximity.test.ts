import { countChanges, shownLevels } from "@/sim/scenarios/find";
import { createRandom } from "@/src/platform/node/random";

/** Two readings a second, each up to 7 dB off. */
function noisy(seed: number, ...stays: [dBm: number, seconds: number][]) {
	const random = createRandom(seed, "signal");
	return stays
		.flatMap(([dBm, seconds]) => Array<number>(2 * seconds).fill(dBm))
		.map((dBm, index) => ({
			seconds: index / 2,
			dBm: dBm + random.between(-7, 7),
		}));
}

function levelsOf(...rows: [seconds: number, dBm: number][]) {
	return shownLevels(rows.map(([seconds, dBm]) => ({ seconds, dBm })));
}

test("standing still changes the level less than once a minute, even on the edge of a band", () => {
	for (let dBm = -95; dBm <= -55; dBm++)
		expect(countChanges(shownLevels(noisy(-dBm, [dBm, 20 * 60])))).toBeLessThan(
			20,
		);
});

test.each([
	[-88, -58, "far", "near"],
	[-58, -95, "near", "far"],
])("a move from %i to %i dBm shows within 3 s", (from, to, before, after) => {
	for (let seed = 0; seed < 20; seed++) {
		const levels = shownLevels(noisy(seed, [from, 60], [to, 10]));
		expect(levels[119]).toBe(before);
		expect(levels[125]).not.toBe(before);
		expect(levels.at(-1)).toBe(after);
	}
});

test("after walking right past someone, Near does not linger", () => {
	for (let seed = 0; seed < 20; seed++) {
		const levels = shownLevels(noisy(seed, [-92, 30], [-50, 6], [-79, 8]));
		expect([levels[71], levels.at(-1)]).toEqual(["near", "medium"]);
	}
});

test("a body passing for a second, or one stray reading, moves nothing", () => {
	const levels = levelsOf(
		[0, -77],
		[0.5, -105],
		[1, -105],
		[1.5, -77],
		[6, -30],
		[6.5, -77],
	);
	expect(new Set(levels)).toEqual(new Set(["medium"]));
});

test("a radio's marks for no reading are no signal, and a lost signal starts afresh", () => {
	expect(levelsOf([0, 127], [1, -95], [2, 0], [10, 127], [11, -50])).toEqual([
		"none",
		"far",
		"far",
		"none",
		"near",
	]);
});
