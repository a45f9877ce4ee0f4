import type { WifiState } from "@/src/api/media";
import type { Attachment } from "@/src/stores/attachments";
import type { WifiChoice } from "@/src/stores/wifi";

export type WayOn =
	"Use Wi-Fi" | "Not now" | "Pause" | "Try again" | "Open settings";

interface Words {
	text: string;
	ways?: WayOn[];
	moving?: boolean;
}

const moving = (text: string): Words => ({
	text,
	ways: ["Pause"],
	moving: true,
});
const stuck = (text: string): Words => ({ text, ways: ["Try again"] });

/** For this phone and, where they differ, for the other. */
const WORDS: Record<WifiState["step"], [own: Words, theirs?: Words]> = {
	undecided: [
		{
			text: "Too large for Bluetooth. Link the two phones by Wi-Fi for this file? Yours may leave its network until it is done.",
			ways: ["Use Wi-Fi", "Not now"],
		},
		{ text: "Waiting for them to approve Wi-Fi", ways: ["Pause"] },
	],
	declined: [
		{ text: "It waits until you approve Wi-Fi", ways: ["Use Wi-Fi"] },
		{ text: "They declined Wi-Fi for now. It goes on when they approve." },
	],
	permission: [
		{
			text: "Permission denied. Allow Local network on an iPhone, or Nearby devices and Location on Android.",
			ways: ["Open settings", "Try again"],
		},
		stuck("Their phone needs a permission for Wi-Fi"),
	],
	busy: [{ text: "Waiting for another file to finish" }],
	apart: [
		{
			text: "Move closer. It goes on when their phone is in direct range.",
			ways: ["Pause"],
		},
	],
	wifiOff: [
		stuck("Switch Wi-Fi on to go on. No internet is needed."),
		stuck("Their Wi-Fi is off"),
	],
	noNetwork: [
		stuck(
			"Two iPhones need a shared network. Join the same Wi-Fi, or one of you opens Settings, Personal Hotspot, Allow Others to Join, and the other joins it.",
		),
	],
	noHotspot: [
		stuck(
			"The hotspot did not connect. Switch on Wi-Fi, and Location on Android, keep the app open on both phones and agree to join. Or join the same Wi-Fi.",
		),
	],
	cut: [{ text: "No Wi-Fi link. Trying again…", ways: ["Pause"] }],
	connecting: [moving("Connecting over Wi-Fi…")],
	hosting: [
		moving("Starting a hotspot for this file…"),
		moving("Joining their hotspot…"),
	],
	onNetwork: [moving("Over the Wi-Fi that you share")],
	onHotspot: [
		moving("Over this phone's hotspot"),
		moving("Over their hotspot"),
	],
};

function wordsFor({ step, theirs }: WifiState): Words {
	const [own, other = own] = WORDS[step];
	return theirs ? other : own;
}

export function wifiWords(
	{ id, bytesTransferred, sizeBytes }: Attachment,
	choice: WifiChoice,
	states: ReadonlyMap<string, WifiState>,
	inRange: boolean,
): Words {
	if (choice !== "approved") return wordsFor({ step: choice, theirs: false });
	if (bytesTransferred === sizeBytes) return { text: "Checking the file…" };
	const busy = [...states.values()].some((state) => wordsFor(state).moving);
	const words = wordsFor(
		states.get(id) ?? { step: busy ? "busy" : "undecided", theirs: true },
	);
	return words.moving || inRange
		? words
		: wordsFor({ step: "apart", theirs: false });
}
