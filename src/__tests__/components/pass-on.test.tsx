import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { PassOn } from "@/components/me/pass-on";
import { nearbyRadio } from "@/modules/nearby-radio";
import { clearLent } from "@/src/platform/phone/lent";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("@/modules/nearby-radio", () => ({
	nearbyRadio: { isSplitInstall: jest.fn(), copyApk: jest.fn() },
}));
jest.mock("@/src/platform/phone/lent", () => ({
	lentFile: (folder, name) => ({ uri: `cache/${folder}/${name}` }),
	clearLent: jest.fn(),
}));

function open(os, { split = false, development = false } = {}) {
	jest.replaceProperty(Platform, "OS", os);
	jest.replaceProperty(globalThis, "__DEV__", development);
	nearbyRadio.isSplitInstall.mockReturnValue(split);
	render(
		<SafeAreaInsetsContext value={{ top: 0, bottom: 0, left: 0, right: 0 }}>
			<PassOn />
		</SafeAreaInsetsContext>,
	);
}

test("Android shares one whole copy of the app, and never half of one", async () => {
	jest.spyOn(console, "warn").mockImplementation();
	const tapTwice = () =>
		act(async () => {
			const button = screen.getByText("Send the app");
			fireEvent.press(button);
			fireEvent.press(button);
		});
	open("android");
	nearbyRadio.copyApk.mockRejectedValueOnce(new Error("No space left"));
	await tapTwice();
	expect(screen.getByText(/free space/)).toBeTruthy();
	expect(clearLent).toHaveBeenCalledWith("app");
	expect(shareAsync).not.toHaveBeenCalled();

	await tapTwice();
	expect(shareAsync.mock.calls).toEqual([
		[
			"cache/app/NearbyChat.apk",
			{ mimeType: "application/vnd.android.package-archive" },
		],
	]);
});

test.each([
	["ios", {}, /An iPhone can't/],
	["android", { split: true }, /several pieces/],
	["android", { development: true }, /development build/],
])("%s with %j says why it cannot", (os, install, reason) => {
	open(os, install);
	expect(screen.getByText(reason)).toBeTruthy();
	expect(screen.queryByText("Send the app")).toBeNull();
});
