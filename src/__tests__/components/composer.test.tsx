import { act, fireEvent, screen } from "@testing-library/react-native";
import { Composer } from "@/components/chat/composer/composer";
import { idOf } from "@/sim/people";
import { hold } from "../support/hand";
import { textsOf, verifiedPair } from "../support/scene";

jest.mock("@/components/media/useRecorder", () => ({
	useRecorder: () => ({ phase: "idle" }),
}));

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

afterEach(() => jest.useRealTimers());

test("a double tap on Send starts no recording, also right after another message", async () => {
	const { world, a, b } = await verifiedPair();
	jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] });
	const step = hold(a, <Composer conversationId={idOf(b)} />);
	await step(() => world.run(0));
	for (const text of ["Gate", "4"]) {
		fireEvent.changeText(screen.getByLabelText("Message"), text);
		fireEvent.press(screen.getByLabelText("Send"));
		await step(() => world.run(0));
		wait(300);
	}
	fireEvent.press(screen.getByLabelText("Send"));
	await step(() => world.settle());
	expect(await textsOf(b, a)).toEqual(["Gate", "4"]);

	wait(1000);
	expect(screen.getByLabelText("Record a voice note")).toBeTruthy();
});
