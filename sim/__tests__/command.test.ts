import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import { createBaseline } from "@/sim/baseline";
import { simulate } from "@/sim/command";
import { createApp } from "@/sim/networks/app";
import { planCrowd } from "@/sim/scenarios/crowd-plan";
import { readRecording } from "@/sim/scenarios/recording";
import { play } from "@/sim/script";
import { createRandom } from "@/src/platform/node/random";

const folder = mkdtempSync(join(tmpdir(), "sim-"));
afterAll(() => rmSync(folder, { recursive: true }));

let files = 0;
function file(content: string | Uint8Array) {
	const path = join(folder, `${++files}.txt`);
	writeFileSync(path, content);
	return path;
}

const figures = async (...args: string[]) =>
	JSON.parse(await simulate([...args, "--json"]));
const read = (content) =>
	readRecording(file(content), undefined, createRandom(1, "test"));
const CONTACTS = "20 1 2\n40 2 1\n400 2 3\n";

test("pocket: locked phones meet and return in seconds, and idle on little battery", async () => {
	const { app } = await figures("pocket");
	for (const { median, worst } of [app.meetSeconds, app.returnSeconds]) {
		expect(median).toBeLessThanOrEqual(15);
		expect(worst).toBeLessThanOrEqual(45);
	}
	expect(app.awakeAlone).toBeLessThanOrEqual(0.02);
	expect(app.mAhAloneAtWorst).toBeLessThanOrEqual(120);
	expect(app.iphoneRunning).toBeLessThanOrEqual(0.15);
});

test("festival: every text arrives, and walkers keep a link while mostly asleep", async () => {
	const { app, baseline } = await figures("festival", "--phones", "14");
	expect(app.delivered).toBe(1);
	expect(app.linkless).toBeLessThanOrEqual(0.1);
	expect(app.awake).toBeLessThanOrEqual(0.2);
	expect(app.mAh).toBeLessThan(baseline.mAh);
});

test("trace: on modelled phones, a text rides only with people who have the app", async () => {
	const meeting = (from: number, pair: string) =>
		Array.from({ length: 6 }, (_, row) => `${from + 20 * row} ${pair}`);
	const rows = [meeting(0, "1 2"), meeting(1000, "1 3"), meeting(2000, "3 2")];
	const args = [
		"trace",
		file(rows.flat().join("\n")),
		file("500 1 2"),
		"--modelled",
	];
	const { app, baseline } = await figures(...args);
	for (const { arrivals } of [app, baseline])
		expect(arrivals[0]).toBeGreaterThan(1480);
	expect((await figures(...args, "--adoption", "50%")).app.arrivals).toEqual([
		null,
	]);
});

test("pair: talk costs at most half of the baseline's bytes, and a file nears the link's limit", async () => {
	const { app, baseline } = await figures("pair");
	expect(baseline).toMatchObject({ meetBytes: 1792 + 2 * 178, textBytes: 768 });
	expect(app.meetBytes).toBeLessThanOrEqual(baseline.meetBytes / 2);
	expect(app.textBytes).toBeLessThanOrEqual(baseline.textBytes / 2);
	expect(app.fileSeconds).toBeLessThanOrEqual(6);
	expect(app.slowFileSeconds).toBeLessThanOrEqual(15);
	expect(app.textBehindFileMs).toBeLessThanOrEqual(150);
});

test("crowd: every text arrives, for a fraction of the baseline's bytes", async () => {
	const { app, baseline } = await figures("crowd", "--phones", "15");
	expect([app.delivered, baseline.delivered]).toEqual([1, 1]);
	expect(app.bytes).toBeLessThan(baseline.bytes / 10);
	expect(app.idleRate).toBeLessThan(20);
	expect(app.stretch).toBeGreaterThan(0.95);
	expect(app.stretch).toBeLessThan(2);
});

test("crowd: the plan keeps to the link limit and the stated traffic", () => {
	const { links, friends, texts, posts } = planCrowd(
		100,
		createRandom(3, "test"),
	);
	const degree = (phone: number) =>
		links.filter((link) => link.includes(phone)).length;
	expect(Math.max(...links.flat().map(degree))).toBe(8);
	expect([new Set(friends.flat()).size, texts.length, posts.length]).toEqual([
		40, 400, 10,
	]);
	expect(Math.max(...texts.map(({ hops }) => hops))).toBeLessThanOrEqual(7);
});

test("crowd: the app pays for bringing a post to every phone", async () => {
	const plan = planCrowd(15, createRandom(1, "test"));
	const app = await createApp({ seed: 1, ...plan });
	for (const link of plan.links) app.setInRange(link, true);
	await app.post(0);
	await app.world.run(10_000);
	expect(await app.carried()).toBe(14);
});

test("crowd: the baseline sends at once to a phone seven hops away, beyond its announces", async () => {
	const baseline = createBaseline(1);
	// A line of eight, each with a bystander, so that announces are cut to six hops.
	for (let phone = 0; phone < 7; phone++)
		for (const other of [phone + 1, phone + 100])
			baseline.setInRange([phone, other], true);
	const { delays } = await play(baseline, {
		title: "line",
		duration: 61_000,
		texts: [{ at: 60_000, pair: [0, 7] }],
	});
	expect(delays[0]).toBeLessThan(1000);
});

test("trace: a text rides forward in time along a chain, as far as each side's rules carry it", async () => {
	// Person n meets person n + 1 for the 20 s before second 1000 n.
	const chain = Array.from(
		{ length: 9 },
		(_, at) => `${1000 * (at + 1)} ${at + 1} ${at + 2}`,
	);
	const messages = ["0 1 2", "0 1 5", "0 1 6", "0 1 9", "0 1 10", "0 3 1"];
	const chart = join(folder, "chart.svg");
	const sides = await figures(
		"trace",
		file(chain.join("\n")),
		file(messages.join("\n")),
		"--chart",
		chart,
	);
	const meetings = ({ arrivals }) =>
		arrivals.map((seconds) => seconds && Math.ceil(seconds / 1000));
	expect(sides.flooding.arrivals).toEqual([982, 3982, 4982, 7982, null, null]);
	expect(meetings(sides.app)).toEqual(meetings(sides.flooding));
	// Four copies halve twice, so the third courier is the last.
	expect(meetings(sides.baseline)).toEqual([1, 4, null, null, null, null]);
	expect(readFileSync(chart, "utf8")).toContain("Share of 6 texts delivered");
});

test("consecutive rows of a pair are one contact", () => {
	expect(read(CONTACTS).contacts).toEqual([
		{ pair: [0, 1], from: 0, until: 40_000 },
		{ pair: [1, 2], from: 380_000, until: 400_000 },
	]);
});

test.each([
	["gzip", gzipSync(CONTACTS)],
	[
		"tabs and further columns",
		"20\t1\t2\t3A\t3B\n40\t2\t1\t3B\t3A\n400\t2\t3\t3B\t4A",
	],
	[
		"a spreadsheet's commas",
		'\ufeffDay one,,\r\ntime,i,j\r\n20,"1",2\r\n,,\r\n40, 2, 1\r\n400.0,02,3.0\r\n',
	],
	[
		"semicolons and a header in another order",
		"a;b;T\n1;2;20\n2;1;40\n2;3;400\n",
	],
	[
		"aligned columns and comments",
		"# 2009\n   20  1  2 \n\n   40  2  1\n# lunch\n  400  2  3\n",
	],
	[
		"names and Unix times",
		"1700000020,Ana B,Bo\n1700000040,Bo,Ana B\n1700000400,Bo,Çem",
	],
])("a recording with %s reads like the clean one", (_, content) => {
	expect(read(content)).toEqual(read(CONTACTS));
});

test.each([
	[[], "Name a scenario"],
	[["mob"], 'no scenario "mob"'],
	[["pair", "--fast"], "--fast"],
	[["pair", "--phones", "9"], "no use for --phones"],
	[["crowd", "30"], 'no use for "30"'],
	[["crowd", "--phones", "4"], "from 5 to"],
	[["crowd", "--seed", "x"], "--seed takes a whole number"],
	[["trace"], "needs a file"],
	[["trace", file(CONTACTS), "--adoption", "0.25"], "from 1 to 100"],
	[["trace", file(CONTACTS), "--adoption", "1"], "Raise --adoption"],
	[["trace", join(folder, "absent")], "no such file"],
	[["trace", file(CONTACTS), "--chart", file(CONTACTS)], "takes an .svg file"],
	[["trace", file("")], "has no rows"],
	[
		["trace", file(gzipSync(CONTACTS).subarray(0, 15))],
		"unexpected end of file",
	],
	[["trace", file("20 1 2\n\n40 1\n")], "line 3: b is missing"],
	[["trace", file("20,5;1;2\n")], 'line 1: t is "20,5"'],
	[["trace", file(CONTACTS), file("0 2 2")], "from and to are both 2"],
	[["trace", file(CONTACTS), file("1700000000 1 2")], "Is t in seconds"],
])("mistake %# is refused with its cause", (args, cause) =>
	expect(simulate(args)).rejects.toThrow(cause),
);
