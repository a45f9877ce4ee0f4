import { HOUR, MINUTE } from "@/src/lib/durations";
import { createWritable } from "@/src/lib/watchable";
import { createClock } from "@/src/platform/phone/clock";

jest.useFakeTimers();

function phoneWithDeadlines(minutes: number[]) {
	let slept = 0;
	const foreground = createWritable(false);
	const uptime = () => performance.now() + slept;
	const clock = createClock({ uptime, bootId: () => "1" }, foreground);
	const fired: number[] = [];
	const cancels = minutes.map((due) =>
		clock.after(due * MINUTE, () => fired.push(due)),
	);
	function sleep(ms: number) {
		slept += ms;
	}
	return { clock, foreground, fired, cancels, sleep };
}

test("deadlines fire in order and on time, unless cancelled", () => {
	const { fired, cancels } = phoneWithDeadlines([15, 2, 7]);
	cancels[2]();
	jest.advanceTimersByTime(15 * MINUTE - 1);
	expect(fired).toEqual([2]);
	jest.advanceTimersByTime(1);
	expect(fired).toEqual([2, 15]);
});

test.each([
	["reading the time", ({ clock }) => clock.monotonic()],
	["opening the app", ({ foreground }) => foreground.set(true)],
	["a minute awake", () => jest.advanceTimersByTime(MINUTE)],
])("deadlines slept through are released by %s", (_, wake) => {
	const phone = phoneWithDeadlines([90, 30, 15]);
	phone.sleep(HOUR);
	wake(phone);
	jest.runAllTicks();
	expect(phone.fired).toEqual([15, 30]);
	jest.advanceTimersByTime(30 * MINUTE);
	expect(phone.fired).toEqual([15, 30, 90]);
});

test("work does not wait on a timer once the app has left the screen", async () => {
	const { clock, foreground } = phoneWithDeadlines([]);
	foreground.set(true);
	const begun = clock.breathe();
	foreground.set(false);
	await expect(begun.then(clock.breathe)).resolves.toBeUndefined();
});
