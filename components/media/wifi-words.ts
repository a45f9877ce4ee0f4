import { t } from "@lingui/core/macro";
import type { WifiState } from "@/src/api/media";
import type { Attachment } from "@/src/stores/attachments";
import type { WifiChoice } from "@/src/stores/wifi";
import { joinSentences } from "@/src/text/lists";

export type WifiAction =
	"approve" | "decline" | "pause" | "resume" | "retry" | "settings";

interface Words {
	text: string;
	actions?: WifiAction[];
	moving?: boolean;
}

const moving = (text: string): Words => ({
	text,
	actions: ["pause"],
	moving: true,
});
const stuck = (text: string): Words => ({ text, actions: ["retry"] });

/**
 * The words for each step when this phone is at it and, if they differ, when the
 * other phone is.
 */
const WORDS: Record<WifiState["step"], () => [own: Words, theirs?: Words]> = {
	undecided: () => [
		{
			text: t`Too large for Bluetooth. Link the two phones by Wi-Fi for this file? Yours may leave its network until it is done.`,
			actions: ["approve", "decline"],
		},
		{ text: t`Waiting for them to approve Wi-Fi`, actions: ["pause"] },
	],
	declined: () => [
		{ text: t`It waits until you approve Wi-Fi`, actions: ["approve"] },
		{ text: t`They declined Wi-Fi for now. It goes on when they approve.` },
	],
	paused: () => [
		{ text: t`You paused it`, actions: ["resume"] },
		{ text: t`They paused it. It goes on when they resume.` },
	],
	permission: () => [
		{
			text: t`Permission denied. Allow Local network on an iPhone, or Nearby devices and precise location on Android.`,
			actions: ["settings", "retry"],
		},
		stuck(t`Their phone needs a permission for Wi-Fi`),
	],
	busy: () => [{ text: t`Waiting for another file to finish` }],
	apart: () => [
		{
			text: t`Move closer. It goes on when their phone is in direct range.`,
			actions: ["pause"],
		},
	],
	wifiOff: () => [
		stuck(t`Switch Wi-Fi on to go on. No internet is needed.`),
		stuck(t`Their Wi-Fi is off`),
	],
	noNetwork: () => [
		stuck(
			t`Two iPhones need a shared network. Join the same Wi-Fi, or one of you opens Settings, Personal Hotspot, Allow Others to Join, and the other joins it.`,
		),
	],
	noHotspot: () => [
		stuck(
			t`The hotspot did not connect. Switch on Wi-Fi, and Location on Android, keep the app open on both phones and agree to join. Or join the same Wi-Fi.`,
		),
	],
	cut: () => [{ text: t`No Wi-Fi link. Trying again…`, actions: ["pause"] }],
	connecting: () => [moving(t`Connecting over Wi-Fi…`)],
	hosting: () => [
		moving(t`Starting a hotspot for this file…`),
		moving(t`Joining their hotspot…`),
	],
	onNetwork: () => [moving(t`Over the Wi-Fi that you share`)],
	onHotspot: () => [
		moving(t`Over this phone's hotspot`),
		moving(t`Over their hotspot`),
	],
};

function wordsFor({ step, theirs }: WifiState): Words {
	const [own, other = own] = WORDS[step]();
	return theirs ? other : own;
}

export function wifiWords(
	{ id, bytesTransferred, sizeBytes }: Attachment,
	choice: WifiChoice,
	states: ReadonlyMap<string, WifiState>,
	inRange: boolean,
): Words {
	const state = states.get(id);
	const theirNo =
		state?.theirs && (state.step === "declined" || state.step === "paused")
			? wordsFor(state)
			: null;
	if (choice !== "approved") {
		const own = wordsFor({ step: choice, theirs: false });
		return theirNo && choice === "undecided"
			? { ...own, text: joinSentences(theirNo.text, own.text) }
			: own;
	}
	if (theirNo) return theirNo;
	if (bytesTransferred === sizeBytes) return { text: t`Checking the file…` };
	const busy = [...states.values()].some((each) => wordsFor(each).moving);
	const words = wordsFor(
		state ?? { step: busy ? "busy" : "undecided", theirs: true },
	);
	return words.moving || inRange
		? words
		: wordsFor({ step: "apart", theirs: false });
}
