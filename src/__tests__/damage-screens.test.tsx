import { fireEvent, screen } from "@testing-library/react-native";
import { Component } from "react";
import { Text } from "react-native";
import { CrashPage } from "@/components/flows/crash-page";
import { useQuery } from "@/hooks/useQuery";
import { hold } from "./support/hand";
import { openWorld } from "./support/scene";

/** What expo-router wraps around the root layout. */
class Boundary extends Component {
	state = { error: null };
	static getDerivedStateFromError = (error) => ({ error });
	render() {
		const { error } = this.state;
		return error ? (
			<CrashPage error={error} retry={() => this.setState({ error: null })} />
		) : (
			this.props.children
		);
	}
}

test("a screen whose query fails says so, and Try again reads it afresh", async () => {
	const world = openWorld();
	world.expectFailures();
	jest.spyOn(console, "error").mockImplementation();
	const query = jest
		.fn(async () => "Loaded")
		.mockRejectedValueOnce(new Error("disk I/O error"));
	const List = () => <Text>{useQuery(query) ?? "Loading"}</Text>;
	const step = hold(
		await world.addPhone("A"),
		<Boundary>
			<List />
		</Boundary>,
	);
	await step(() => world.run(0));
	expect(screen.getByText("This screen couldn't be shown")).toBeTruthy();
	fireEvent.press(screen.getByText("Try again"));
	await step(() => world.run(0));
	expect(screen.getByText("Loaded")).toBeTruthy();
});
