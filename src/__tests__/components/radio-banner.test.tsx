import { screen } from "@testing-library/react-native";
import { RadioBanner } from "@/components/radio-banner";
import { bareRadioBeside } from "@/sim/bare-radio";
import { encodeMessage } from "@/src/protocol/wire/messages";
import { hold } from "../support/hand";
import { openWorld } from "../support/scene";

test.each([
	[1, "A phone nearby needs to update this app"],
	[9, "Update this app to reach a phone nearby"],
])(
	"beside only a phone of wire version %i, the banner says whose app needs the update",
	async (version, words) => {
		const world = openWorld();
		const a = await world.addPhone("A");
		const step = hold(a, <RadioBanner />);
		await step(world.settle);
		expect(screen.getByText(/No one in range/)).toBeTruthy();
		const greeting = [
			{
				type: "hello",
				versions: { oldest: version, newest: version },
				challenge: new Uint8Array(16),
			},
			{
				type: "presence",
				presence: { discoveryId: new Uint8Array(8), listing: null },
			},
		];
		bareRadioBeside(world, a, greeting.map(encodeMessage));
		await step(world.settle);
		expect(screen.getByText(words)).toBeTruthy();
	},
);
