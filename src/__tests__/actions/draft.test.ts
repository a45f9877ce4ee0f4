import { befriend, chatOf, idOf } from "@/sim/people";
import { createWorld } from "@/sim/world";
import { blockPerson } from "@/src/actions/contacts";
import { openDraft } from "@/src/actions/draft";
import { SECOND } from "@/src/lib/durations";

async function setUp() {
	const world = createWorld();
	const [ana, ben] = [await world.addPhone("Ana"), await world.addPhone("Ben")];
	await befriend(world, ana, ben);
	async function open() {
		const draft = openDraft(ana.phone, idOf(ben));
		const leave = draft.resume();
		await world.run(0);
		return { ...draft, leave };
	}
	async function afterKill() {
		await world.run(0);
		await ana.restart();
		return (await open()).text.get();
	}
	return { world, ana, ben, draft: await open(), afterKill };
}

let scene: Awaited<ReturnType<typeof setUp>>;
beforeEach(async () => {
	scene = await setUp();
});
afterEach(() => scene.world.stop());

function sendAll(texts: string[]) {
	return Promise.allSettled(
		texts.map((text) => {
			scene.draft.edit(text);
			return scene.draft.send();
		}),
	);
}

test.each([
	["a moment", () => scene.world.run(SECOND)],
	["leaving", () => scene.draft.leave()],
	["going to the background", () => scene.ana.device.foreground.set(false)],
])("a draft survives a kill after %s", async (_when, happen) => {
	scene.draft.edit("Meet at the ");
	await happen();
	expect(await scene.afterKill()).toBe("Meet at the ");
});

test("sends that do not wait for each other all go, in order, and keep what is typed next", async () => {
	const { world, ana, ben, draft } = scene;
	const sending = sendAll(["ok", "ok", "go"]);
	draft.edit("and the");
	await sending;
	await world.run(5 * SECOND);
	expect((await chatOf(ben, ana)).map(({ body }) => body)).toEqual([
		"ok",
		"ok",
		"go",
	]);
	expect(await scene.afterKill()).toBe("and the");
});

test("a double tap sends once, and leaves no draft", async () => {
	const { world, ana, ben, draft } = scene;
	draft.edit("once");
	await world.run(SECOND);
	await Promise.all([draft.send(), draft.send()]);
	expect(await chatOf(ana, ben)).toHaveLength(1);
	expect(await scene.afterKill()).toBe("");
});

test("refused sends come back in order, ahead of what was typed since", async () => {
	const { world, ana, ben, draft } = scene;
	await blockPerson(ana.phone, { id: idOf(ben), name: "Ben", avatar: 0 });
	const sending = sendAll(["one", "two"]);
	draft.edit("thr");
	expect((await sending).map(({ status }) => status)).toEqual([
		"rejected",
		"rejected",
	]);
	await world.run(SECOND);
	expect(await scene.afterKill()).toBe("one\ntwo\nthr");
});

test("a draft that could not be saved says so, and is tried again on leaving", async () => {
	const { world, ana, draft } = scene;
	ana.device.setDiskFull(true);
	draft.edit("Meet at the ");
	await world.run(SECOND);
	expect(draft.saveFailed.get()).toBe(true);
	ana.device.setDiskFull(false);
	draft.leave();
	expect(await scene.afterKill()).toBe("Meet at the ");
	expect(draft.saveFailed.get()).toBe(false);
});
