import { HOUR, MINUTE, SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { createRig, numbered, PUBLIC } from "./rig";

const PLACES = [
	["author", "abc", 0],
	["relay", "abc", 1],
	["recipient", "abc", 2],
	["adjacent author", "ac", 0],
	["adjacent recipient", "ac", 1],
];

async function lineOf(names, options) {
	const rig = createRig(options);
	const line = await rig.add(names);
	rig.pair(line[0], line.at(-1));
	await rig.chain(...line);
	return { rig, line, a: line[0], c: line.at(-1) };
}

test.each(PLACES)(
	"a kill after any write of the %s loses nothing",
	async (_, names, place) => {
		let killed = true;
		let writes = 0;
		while (killed) {
			const { rig, line, a, c } = await lineOf(names);
			await a.send("c", "scout");
			await rig.run(SECOND);
			const victim = line[place];
			victim.device.killAtWrite(++writes);
			await a.send("c", "hi").catch(() => {});
			await rig.run(SECOND);
			killed = !victim.device.running();
			if (a.progress("hi").includes("delivered"))
				expect(c.inbox()).toContain("hi");
			await victim.restart();
			const written = (await a.waiting()).count + a.progress("hi").length > 0;
			await rig.run(MINUTE);
			expect(c.inbox().includes("hi")).toBe(written);
			expect(a.progress("hi").at(-1)).toBe(written ? "delivered" : undefined);
		}
		expect(writes).toBeGreaterThan(2);
	},
);

test.each(PLACES)(
	"a full disk on the %s only delays a text",
	async (_, names, place) => {
		const { rig, line, a, c } = await lineOf(names);
		await a.send("c", "hi");
		line[place].device.setDiskFull(true);
		await rig.run(20 * MINUTE);
		expect(a.progress("hi")).toEqual(place === 2 ? ["relayed"] : []);
		line[place].device.setDiskFull(false);
		await rig.run(15 * MINUTE);
		expect(c.inbox()).toContain("hi");
		expect(a.progress("hi").at(-1)).toBe("delivered");
	},
);

test.each(["ac", "abc"])(
	"a lost receipt is recovered in seconds along %s",
	async (names) => {
		const { rig, line, a } = await lineOf(names);
		await a.send("c", "scout");
		await rig.run(SECOND);
		line[1].loses = ({ type }) => type === "receipt";
		await a.send("c", "hi");
		await rig.run(SECOND);
		line[1].loses = () => false;
		await rig.run(3 * SECOND);
		expect(a.progress("hi").at(-1)).toBe("delivered");
	},
);

test.each([1, 2, 3])(
	"all arrives over a transport that drops a fifth of its messages (seed %i)",
	async (seed) => {
		const rig = createRig({ seed });
		const line = await rig.add("abxc");
		const [a, c] = [line[0], line[3]];
		const { fraction } = createRandom(seed, "loss");
		for (const node of line) node.loses = () => fraction() < 0.2;
		rig.pair(a, c);
		await rig.chain(...line);
		const texts = numbered("text", 10);
		for (const text of texts) {
			await a.send("c", text);
			await rig.run(MINUTE);
		}
		await a.send(null, "post", PUBLIC);
		await rig.run(6 * HOUR);
		expect(new Set(c.inbox())).toEqual(new Set([...texts, "post"]));
		expect((await a.waiting()).count).toBe(0);
	},
);

test("a file crosses relays on 20-byte frames with loss and a cut", async () => {
	const radio = { frameBytes: 20, bytesPerSecond: 2000, loss: 0.05 };
	const { rig, a, c } = await lineOf("abxc", { radio });
	const pieces = numbered("piece", 11);
	await a.send("c", "header");
	for (const piece of pieces)
		await a.send("c", piece, { bytes: 8192, priority: 2 });
	rig.air.cutAfter("b", "x", 40_000);
	await rig.run(3 * MINUTE);
	expect(new Set(c.inbox())).toEqual(new Set(["header", ...pieces]));
	expect((await a.waiting()).count).toBe(0);
	expect(a.sent("packet").length).toBeLessThan(15);
});
