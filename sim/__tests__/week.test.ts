import { liveWeek } from "@/sim/week";
import { createIdealFleet } from "@/sim/week/fleet";

test("six phones, two days of every feature among faults: nothing is lost, doubled or left over", async () => {
	const { problems, received, faults } = await liveWeek({
		seed: 1,
		phones: 6,
		days: 2,
		createFleet: createIdealFleet,
	});
	expect(problems).toEqual({ lost: [], doubled: [], stuck: [], leftovers: [] });
	expect(received).toBeGreaterThan(100);
	expect(faults).toBeGreaterThan(20);
});
