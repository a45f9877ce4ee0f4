import { nameOf } from "@/sim/forging";
import { fuzzRound } from "@/sim/fuzz/round";
import { HANDLERS } from "@/src/inbound/handlers";

test("hostile input to every decoder and handler leaves no failure or junk, and the screens can show what was stored", async () => {
	const tally = {};
	await fuzzRound(1, 10_000, tally);
	const targets = [
		...HANDLERS.map((handler) => `payload ${nameOf(handler)}`),
		...Object.keys(tally),
	];
	expect(
		[...new Set(targets)].filter((name) => !tally[name]?.accepted),
	).toEqual([]);
});
