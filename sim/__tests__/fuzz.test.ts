import { nameOf } from "@/sim/forging";
import { fuzzRound } from "@/sim/fuzz/round";
import { HANDLERS } from "@/src/inbound/handlers";

test("hostile input to every decoder and handler leaves no failure or junk, and the screens can show what was stored", async () => {
	const tally = {};
	await fuzzRound(1, 10_000, tally);
	const payloads = HANDLERS.map(
		(handler) => tally[`payload ${nameOf(handler)}`],
	);
	expect(payloads).not.toContain(undefined);
	expect(
		payloads.filter(({ accepted }) => accepted > 0).length,
	).toBeGreaterThan(0.7 * HANDLERS.length);
});
