import { fireEvent, screen } from "@testing-library/react-native";
import { PhotoViewerHost } from "@/components/photo/photo-viewer-host";
import { TheirPhoto } from "@/components/profile/profile-photo";
import { idOf } from "@/sim/people";
import { savePhoto } from "@/src/actions/profile";
import { SECOND } from "@/src/lib/durations";
import { hold } from "../support/hand";
import { verifiedPair } from "../support/scene";
import { LOSSY_16_BY_12 } from "./pictures";
import { offerOf } from "./scene";

// The browser tests cover the viewer's gestures.
jest.mock("react-native-gesture-image-viewer", () => ({
	GestureViewer: ({ data, renderItem }) => renderItem(data[0]),
	useGestureViewerController() {},
	useGestureViewerEvent() {},
}));

test("a screen reader hears why a photo does not come, and a new tap recovers from each setback", async () => {
	const { world, a, b } = await verifiedPair();
	a.device.disk.outside.set("picked", LOSSY_16_BY_12);
	await savePhoto(
		a.phone,
		{ uri: "picked", blur: LOSSY_16_BY_12, width: 16, height: 12 },
		"contacts",
	);
	await world.settle();
	const during = hold(
		b,
		<>
			<TheirPhoto name="A" owner={{ contactId: idOf(a) }} offer={offerOf(a)} />
			<PhotoViewerHost />
		</>,
	);
	async function tap(verb: string) {
		fireEvent.press(screen.getByRole("button", { name: `${verb} photo of A` }));
		const said = [];
		for (let second = 0; second < 12; second++)
			said.push(...(await during(() => world.run(SECOND))).said);
		return said.at(-1);
	}

	const { files } = b.phone.platform;
	for (const [words, wayBack, target, method, result] of [
		["No answer yet", "Cancel", a.phone.mesh, "send", undefined],
		["This phone is full", "Close", files, "freeBytes", 0],
		["This photo can't be shown", "Close", files, "sha256", "another"],
	]) {
		const fault = jest.spyOn(target, method).mockResolvedValue(result);
		expect(await tap("Show")).toBe(words);
		fault.mockRestore();
		await tap(wayBack);
	}

	expect(await tap("Show")).toBe("Photo shown");
	await tap("Open");
	fireEvent(screen.getByTestId("photo-stage"), "layout", {
		nativeEvent: { layout: { width: 360, height: 600 } },
	});
	for (const inFront of [true, false]) {
		const { guarded } = await during(async () =>
			b.device.foreground.set(inFront),
		);
		const drawn = screen.UNSAFE_queryAllByProps({
			accessibilityLabel: "Photo of A",
		}).length;
		expect([drawn, guarded]).toEqual(inFront ? [2, true] : [0, false]);
	}
	await during(async () => b.device.foreground.set(true));
	expect(screen.queryByLabelText("Close photo")).toBeNull();
});
