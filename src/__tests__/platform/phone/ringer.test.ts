import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { createRinger } from "@/src/platform/phone/ringer";

const phone = { buzzing: false, sounding: 0, players: 0 };

jest.mock("@/assets/sounds/ring.wav", () => 1);
jest.mock("expo-audio", () => ({
	createAudioPlayer: jest.fn(() => openPlayer()),
	setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock("react-native", () => ({
	Vibration: {
		vibrate: (_, repeat) => Object.assign(phone, { buzzing: repeat }),
		cancel: () => Object.assign(phone, { buzzing: false }),
	},
}));

function openPlayer() {
	phone.players++;
	return {
		loop: false,
		play() {
			phone.sounding += Number(this.loop);
		},
		pause: () => Object.assign(phone, { sounding: 0 }),
		remove() {},
		release: () => phone.players--,
	};
}

const ringer = createRinger();
const QUIET = { ...phone };
afterEach(async () => {
	await ringer.stop();
	expect(phone).toEqual(QUIET);
});

test("the ring loops once over, on a locked and silenced phone too", async () => {
	await Promise.all([ringer.start(), ringer.start()]);
	expect(phone).toEqual({ buzzing: true, sounding: 1, players: 1 });
	expect(setAudioModeAsync).toHaveBeenCalledWith(
		expect.objectContaining({
			playsInSilentMode: true,
			shouldPlayInBackground: true,
		}),
	);
});

test("a Stop that overtakes the start leaves the phone quiet", async () => {
	await Promise.all([ringer.start(), ringer.stop()]);
	expect(phone).toEqual(QUIET);
});

test("a phone whose audio fails still buzzes", async () => {
	jest.mocked(createAudioPlayer).mockImplementationOnce(() => {
		throw new Error("No decoder");
	});
	await expect(ringer.start()).rejects.toThrow();
	expect(phone.buzzing).toBe(true);
});
