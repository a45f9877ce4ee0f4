import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { simulate } from "../command";

async function runOn(scenario: string, lines: string[]) {
	const folder = mkdtempSync(join(tmpdir(), "readings-"));
	const path = join(folder, "readings.csv");
	writeFileSync(path, lines.join("\n"));
	const printed = simulate([scenario, path, "--json"]);
	return JSON.parse(
		await printed.finally(() => rmSync(folder, { recursive: true })),
	);
}

test("find gives a level for each row, and names a row that is out of order", async () => {
	expect(await runOn("find", ["0 -55", "0.5 -90", "30 -90"])).toEqual({
		levels: ["near", "near", "far"],
	});
	await expect(runOn("find", ["5 -55", "4 -55"])).rejects.toThrow(
		"line 2: the time goes back",
	);
});

test("find-score keeps each half-second's first reading, and scores each distance apart", async () => {
	const run = (start: number, dBm: number, centimetres: number) =>
		Array.from(
			{ length: 120 },
			(_, index) =>
				`phone,${start + index / 4},${index % 2 ? -77 : dBm},${centimetres}`,
		);
	const { app } = await runOn("find-score", [
		"device,elapsed,rss,dist",
		...run(0, -92, 400),
		...run(30, -55, 20),
	]);
	expect(app).toEqual({
		minutes: 1,
		changesAMinute: 0,
		jumpSeconds: 1.5,
		nearShare: 1,
		mediumShare: null,
		farShare: 1,
	});
});
