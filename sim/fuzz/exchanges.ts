// Some payloads count only at one step of an exchange, or with a proof that random fields never make.
// So real phones go through those exchanges, and their payloads are changed as they arrive.
import { tryAddingInPerson } from "@/sim/activity/introducing";
import { inspectDisk, valuesOn } from "@/sim/inspection";
import { addInPerson, idOf } from "@/sim/people";
import { pickFile, pickPhoto } from "@/sim/picked-files";
import { readScreens } from "@/sim/screen-reading";
import type { Handset, World } from "@/sim/world";
import { cancelAttachment, sendAttachment } from "@/src/actions/attachments";
import { removeContact, setFindAllowed } from "@/src/actions/contacts";
import { endSearch, startSearch, stopSeeker } from "@/src/actions/find";
import {
	createGroup,
	joinGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import { closeIntroduction } from "@/src/actions/introduction";
import { discardMessage, sendText } from "@/src/actions/messages";
import { saveWritten } from "@/src/actions/profile";
import { switchMode } from "@/src/actions/settings";
import { chooseWifi } from "@/src/actions/wifi";
import { DAY, SECOND } from "@/src/lib/durations";
import { GAP_SHOWN_AFTER } from "@/src/rules/groups";
import { CARD_LASTS } from "@/src/rules/profile";
import { MESH_FILE_LIMIT } from "@/src/rules/transfers";
import { Refusal } from "@/src/text/refusal";
import { createInventor } from "./fields";
import { type Tampering, tamper } from "./tampering";

type Trio = [Handset, Handset, Handset];
type Exchange = (world: World, trio: Trio) => Promise<void>;

const SETTLING = 5 * SECOND;

async function stepByStep(
	world: World,
	steps: (() => Promise<unknown>)[],
): Promise<void> {
	for (const step of steps) {
		await world.run(SETTLING);
		await step();
	}
}

const addEachOther: Exchange = async (world, trio) => {
	await tryAddingInPerson(world, trio);
	await tryAddingInPerson(world, trio, 1);
	for (const { phone } of trio) {
		await world.run(SECOND);
		await closeIntroduction(phone);
	}
};

const passGroupOn: Exchange = async (world, [owner, ...others]) => {
	const [first, second] = others;
	const id = await createGroup(owner.phone, "Camp", others.map(idOf));
	const other = await createGroup(owner.phone, "Walk", [idOf(first)]);
	await stepByStep(world, [
		() => joinGroup(first.phone, id),
		() => joinGroup(second.phone, id),
		() => removeFromGroup(owner.phone, other, idOf(first)),
		() =>
			sendAttachment(first.phone, id, {
				type: "photo",
				...pickPhoto(first),
			}).then((photo) => cancelAttachment(first.phone, photo)),
		() => leaveGroup(owner.phone, id),
		() => leaveGroup(second.phone, id),
	]);
};

const fallOutInGroup: Exchange = async (world, [owner, leaver, other]) => {
	const id = await createGroup(owner.phone, "Hike", [leaver, other].map(idOf));
	// Sent before they have joined, so it reaches them as a filled gap.
	await sendAttachment(owner.phone, id, { type: "photo", ...pickPhoto(owner) });
	await stepByStep(world, [
		() => joinGroup(leaver.phone, id),
		() => joinGroup(other.phone, id),
		() => sendText(leaver.phone, id, "Hello"),
		() => removeContact(other.phone, idOf(leaver)),
		// With a member who is no longer verified, this pauses the group.
		() => switchMode(other.phone, "protected"),
		() => switchMode(other.phone, "normal"),
	]);
	await world.run(SETTLING);
	// Both the others find this missing, and ask its author: one as a contact, and one as a stranger.
	await discardMessage(leaver.phone, await sendText(leaver.phone, id, "Bye"));
	await leaveGroup(leaver.phone, id);
	await world.run(3 * GAP_SHOWN_AFTER);
};

const search: Exchange = async (world, [seeker, sought]) => {
	await setFindAllowed(sought.phone, idOf(seeker), true);
	sought.device.foreground.set(false);
	for (const permission of ["denied", "granted"] as const) {
		sought.device.setPermission("notifications", permission);
		await endSearch(seeker.phone, idOf(sought));
		await world.run(SETTLING);
		await startSearch(seeker.phone, idOf(sought));
		await world.run(SETTLING);
	}
	await stopSeeker(sought.phone, idOf(seeker));
};

function sendLargeFile(
	from: Handset,
	to: Handset,
	name: string,
): Promise<string> {
	const uri = pickFile(from, new Uint8Array(MESH_FILE_LIMIT + 1));
	return sendAttachment(from.phone, idOf(to), { type: "document", name, uri });
}

const takeFileBack: Exchange = async (world, [sender, receiver]) => {
	const id = await sendLargeFile(sender, receiver, "Wrong.pdf");
	await world.run(SETTLING);
	await cancelAttachment(sender.phone, id);
};

const retryOverWifi: Exchange = async (world, [sender, receiver]) => {
	receiver.device.foreground.set(true);
	await sendLargeFile(sender, receiver, "Map.pdf");
	await world.run(SETTLING);
	world.wifi.set(sender.name, { switchedOn: false });
	// The receiver goes first, and so is told that the sender has not decided.
	for (const end of [receiver, sender]) {
		for (const id of valuesOn(
			end,
			"SELECT id FROM attachments WHERE name = 'Map.pdf'",
		))
			await chooseWifi(end.phone, id, true);
		await world.run(SETTLING);
	}
	world.wifi.set(sender.name, { switchedOn: true });
	await world.run(3 * SETTLING);
};

/** Back together, they renew their keys and ask for each other's cards again. */
const stayApart: Exchange = async (world, trio) => {
	const [host, ...guests] = trio;
	await saveWritten(host.phone, "about", "Away for a week", "contacts");
	await world.run(SETTLING);
	for (const guest of guests) world.part(host, guest);
	await world.run(SETTLING);
	for (const { device } of trio) device.setSuspended(true);
	await world.run(CARD_LASTS.verified + DAY);
	for (const { device } of trio) device.setSuspended(false);
	await world.run(SETTLING);
	for (const guest of guests) world.link(host, guest);
	await world.run(3 * SETTLING);
};

const EXCHANGES = [
	addEachOther,
	passGroupOn,
	fallOutInGroup,
	search,
	takeFileBack,
	retryOverWifi,
	stayApart,
];

/** Runs each exchange twice: with added fields, which must change nothing, and then with hostile values. */
export async function fuzzExchanges(
	world: World,
	tampering: Tampering,
): Promise<void> {
	const trio: Trio = [
		await world.addPhone("First"),
		await world.addPhone("Second"),
		await world.addPhone("Third"),
	];
	await addInPerson(world, ...trio);
	for (const inventor of [
		undefined,
		createInventor(tampering.random, trio[0].phone.crypto),
	]) {
		const stopTampering = tamper(tampering, inventor);
		try {
			for (const exchange of EXCHANGES) {
				await exchange(world, trio).catch((error) => {
					if (!(inventor && error instanceof Refusal)) throw error;
				});
				await world.run(SETTLING);
			}
		} finally {
			stopTampering();
		}
	}
	for (const handset of trio) {
		inspectDisk(handset);
		await readScreens(handset.phone);
	}
}
