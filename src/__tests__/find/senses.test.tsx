import { fireEvent, screen } from "@testing-library/react-native";
import FindRoute from "@/app/find/[id]";
import { lookOf } from "@/components/find/levels";
import { SECOND } from "@/src/lib/durations";
import { hold } from "../support/hand";
import { createFamily } from "./family";

// A pulse's later beats follow in real time, so only its first is felt here.
jest.mock("@/hooks/useHaptic", () => {
	const actual = jest.requireActual("@/hooks/useHaptic");
	return { ...actual, playHaptic: (haptic) => actual.playHaptic(haptic) };
});

test("the seeker feels and hears each change once, and the screen stays on only during the search", async () => {
	const { world, parent, child, find } = await createFamily();
	const during = hold(parent, <FindRoute />, find.soughtId);
	const wait = (seconds) => during(() => world.run(seconds * SECOND));
	const searching = (felt, ...said) => ({ felt, said, awake: true });

	expect(await wait(1)).toMatchObject({
		felt: [],
		said: ["Ready to search"],
		awake: false,
	});
	world.air.setSignal(parent.name, child.name, -92);
	expect(await during(find.start)).toMatchObject(searching(["light"], "Far"));
	expect(await wait(30)).toMatchObject(searching([]));
	world.air.setSignal(parent.name, child.name, -55);
	expect(await wait(5)).toMatchObject(
		searching(["success", "heavy"], "Near. Getting stronger"),
	);
	await wait(30);

	const glow = () => lookOf(find.live(), true).glow;
	const atFirst = glow();
	world.air.setSignal(parent.name, child.name, -44);
	expect((await wait(5)).felt).toContain("heavy");
	expect(glow()).toBeGreaterThan(atFirst);
	await wait(30);

	world.part(parent, child);
	expect(await wait(10)).toMatchObject(searching(["warning"], "Not detected"));
	world.link(parent, child);
	world.air.setSignal(parent.name, child.name, -77);
	expect(await wait(10)).toMatchObject(searching(["heavy"], "Medium"));
	expect(await during(() => find.ring())).toMatchObject(
		searching([], "Asking their phone to ring…", "Ringing"),
	);

	find.tap("stop");
	expect(await wait(1)).toMatchObject({
		felt: ["warning"],
		said: ["Stopped"],
		awake: false,
	});
});

test("the sought person's screen reader names the seeker, and tells of the ring", async () => {
	const { child, find } = await createFamily();
	child.device.foreground.set(true);
	const during = hold(child, null);
	expect(await during(find.start)).toMatchObject({
		said: [expect.stringMatching(/Parent.? is looking for you/)],
		awake: false,
	});
	expect((await during(() => find.ring())).said).toEqual([
		expect.stringContaining("ringing your phone"),
	]);
	for (const name of [
		"I'm here",
		"Stop the search",
		"Silence",
		"Send my position",
	])
		expect(screen.getByRole("button", { name })).toBeEnabled();
});

test("a full disk cannot trap anyone on the ring screen", async () => {
	const { world, child, find } = await createFamily();
	child.device.foreground.set(true);
	const during = hold(child, null);
	await during(find.start);
	await during(() => find.ring());
	child.device.setDiskFull(true);
	fireEvent.press(screen.getByRole("button", { name: "Silence" }));
	await during(() => world.run(SECOND));
	expect(child.device.ringing.get()).toBe(false);
	expect(screen.queryByRole("button", { name: "I'm here" })).toBeNull();
});
