import { liveWeek } from "@/sim/week";
import type { Scenario } from "./types";

export const week: Scenario = {
	usage: "week [--phones N]",
	summary:
		"Twenty phones use every feature for a week among faults. Fails on any loss or leftover.",
	files: { least: 0, most: 0 },
	options: ["phones"],
	async run({ seed, phones = 20 }) {
		const { deeds, problems, ...counts } = await liveWeek({
			seed,
			phones,
			days: 7,
		});
		const found = Object.entries(problems);
		if (found.some(([, list]) => list.length > 0))
			throw new Error(JSON.stringify(problems, null, 2));
		const times = Object.values(deeds);
		const figures = {
			phones,
			actions: times.reduce((sum, each) => sum + each),
			kindsOfAction: times.filter(Boolean).length,
			...counts,
			...Object.fromEntries(found.map(([name, list]) => [name, list.length])),
		};
		return { json: { ...figures, deeds }, table: { app: figures } };
	},
};
