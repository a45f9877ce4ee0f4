import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { useState } from "react";
import { StyleSheet } from "react-native";
import { BareInput } from "@/components/ui/bare-input";
import { Button } from "@/components/ui/button";
import { GuardedRows, TapShield } from "@/components/ui/tap-guard";
import { SETTLE_MS } from "@/contexts/last-input";

jest.mock("@/hooks/useTapGuard", () =>
	jest.requireActual("@/hooks/useTapGuard"),
);

const TOUCH = { nativeEvent: { pageX: 100, pageY: 500 } };
const wait = (ms) => act(() => jest.advanceTimersByTime(ms));
const shield = () => screen.queryByTestId("tap-shield");

/** By itself, `fireEvent` would find the Button's own handler above an inert view. */
function tap(name) {
	const text = screen.getByText(name);
	for (let view = text; view; view = view.parent)
		if (StyleSheet.flatten(view.props.style)?.pointerEvents === "none") return;
	fireEvent.press(text, TOUCH);
}

beforeEach(() =>
	jest.useFakeTimers({ doNotFake: ["setImmediate", "nextTick"] }),
);
afterEach(() => {
	wait(SETTLE_MS);
	jest.useRealTimers();
});

test("a control that appears, changes or moves by itself waits; a ticking count does not", () => {
	const onPress = jest.fn();
	const page = (label, order = "a") => (
		<GuardedRows order={order}>
			<Button label={label} onPress={onPress} />
		</GuardedRows>
	);
	render(page("Ring"));
	for (const [label, order] of [
		["Ring"],
		["Stop in 9 s"],
		["Stop in 9 s", "b"],
	]) {
		screen.rerender(page(label, order));
		onPress.mockClear();
		wait(SETTLE_MS - 1);
		tap(label);
		expect(onPress).not.toHaveBeenCalled();
		wait(1);
		tap(label);
		expect(onPress).toHaveBeenCalledTimes(1);
		wait(SETTLE_MS);
	}
	screen.rerender(page("Stop in 8 s", "b"));
	tap("Stop in 8 s");
	expect(onPress).toHaveBeenCalledTimes(2);
	expect(shield()).toBeNull();
});

test("what the user brings up works at once, except under the tap that did it", () => {
	function Composer() {
		const [text, setText] = useState("");
		return (
			<>
				<BareInput aria-label="Message" onChangeText={setText} />
				<Button label={text ? "Send" : "Record"} onPress={() => setText("")} />
				<TapShield />
			</>
		);
	}
	render(<Composer />);
	for (const text of ["Gate", "4"]) {
		fireEvent.changeText(screen.getByLabelText("Message"), text);
		expect(shield()).toBeNull();
		tap("Send");
		expect(screen.getByText("Record")).toBeTruthy();
		expect(shield()).toHaveStyle({
			transform: [{ translateX: 100 }, { translateY: 500 }],
		});
	}
	wait(SETTLE_MS);
	expect(shield()).toBeNull();
});
