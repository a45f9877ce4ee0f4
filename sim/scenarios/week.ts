import { liveWeek } from "@/sim/week";
import { createModelledFleet } from "@/sim/week/fleet";
import type { Scenario } from "./types";

export const week: Scenario = {
	usage: "week [--phones N]",
	summary:
		"Twenty modelled phones use every feature for a week among faults. Fails on any loss or leftover.",
	files: { least: 0, most: 0 },
	options: ["phones"],
	async run({ seed, phones = 20 }) {
		const { deeds, payloads, problems, ...counts } = await liveWeek({
			seed,
			phones,
			days: 7,
			createFleet: createModelledFleet,
		});
		const found = Object.entries(problems);
		const times = Object.values(deeds);
		const accepted = Object.values(payloads);
		const figures = {
			phones,
			actions: times.reduce((sum, each) => sum + each),
			kindsOfAction: times.filter(Boolean).length,
			kindsOfPayload: accepted.filter(Boolean).length,
			payloadsUnseen: accepted.filter((count) => !count).length,
			...counts,
			...Object.fromEntries(found.map(([name, list]) => [name, list.length])),
		};
		const json = { ...figures, deeds, payloads };
		if (found.some(([, list]) => list.length > 0))
			throw new Error(JSON.stringify({ ...json, problems }, null, 2));
		return {
			json,
			table: { app: figures, accepted: payloads },
		};
	},
};
