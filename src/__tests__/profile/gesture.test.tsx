import { fireEvent, screen } from "@testing-library/react-native";
import { TheirPhoto } from "@/components/profile/profile-photo";
import { idOf } from "@/sim/people";
import { savePhoto } from "@/src/actions/profile";
import { SECOND } from "@/src/lib/durations";
import { hold } from "../support/hand";
import { verifiedPair } from "../support/scene";
import { LOSSY_16_BY_12 } from "./pictures";
import { offerOf } from "./scene";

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
		<TheirPhoto name="A" owner={{ contactId: idOf(a) }} offer={offerOf(a)} />,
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
	for (const inFront of [true, false]) {
		const { guarded } = await during(async () =>
			b.device.foreground.set(inFront),
		);
		const drawn = screen.queryByLabelText("Photo of A") !== null;
		expect([drawn, guarded]).toEqual([inFront, inFront]);
	}
});
