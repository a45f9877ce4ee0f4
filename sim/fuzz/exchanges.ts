// Some payloads count only at one step of an exchange, or with a proof that random fields never make.
// So real phones go through those exchanges, and their payloads are changed as they arrive.
import { decode, encode } from "cborg";
import { tryAddingInPerson } from "@/sim/activity/introducing";
import { intercept, nameOf } from "@/sim/forging";
import { inspectDisk, valuesOn } from "@/sim/inspection";
import { addInPerson, idOf } from "@/sim/people";
import { pickFile, pickPhoto } from "@/sim/picked-files";
import { readScreens } from "@/sim/screen-reading";
import type { Handset, World } from "@/sim/world";
import { cancelAttachment, sendAttachment } from "@/src/actions/attachments";
import { setFindAllowed, setRevoked } from "@/src/actions/contacts";
import { endSearch, startSearch, stopSeeker } from "@/src/actions/find";
import {
	createGroup,
	joinGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import { closeIntroduction } from "@/src/actions/introduction";
import { discardMessage, sendText } from "@/src/actions/messages";
import { chooseWifi } from "@/src/actions/wifi";
import { DAY, SECOND } from "@/src/lib/durations";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Random } from "@/src/platform/node/random";
import { GAP_SHOWN_AFTER } from "@/src/rules/groups";
import { MESH_FILE_LIMIT } from "@/src/rules/transfers";
import { Refusal } from "@/src/text/refusal";
import { createInventor, type Inventor } from "./fields";
import { addedField } from "./mutation";
import { countInput, type Tally } from "./tally";

type Trio = [Handset, Handset, Handset];
type Exchange = (world: World, trio: Trio) => Promise<void>;

const SETTLING = 5 * SECOND;
/** Any more often, and few exchanges would reach their last step. */
const HOSTILE_ONE_IN = 6;

/** Gives every arriving payload one more field and, with an inventor, some of them hostile values. */
export function tamper(
	random: Random,
	tally: Tally,
	inventor?: Inventor,
): Unsubscribe {
	return intercept((handle, handler) => async (phone, tx, body, admitted) => {
		const { shape } = handler.type;
		const sent: unknown[] = decode(body);
		const honest = Object.fromEntries(
			Object.keys(shape).map((name, place) => [name, sent[place] ?? null]),
		);
		const fields =
			inventor && random.between(1, HOSTILE_ONE_IN) === 1
				? inventor.invent(shape, honest)
				: honest;
		const changed = encode([...Object.values(fields), addedField(random)]);
		const accepted = await handle(phone, tx, changed, admitted);
		countInput(tally, `payload ${nameOf(handler)}`, accepted);
		return accepted;
	});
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
	for (const step of [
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
	]) {
		await world.run(SETTLING);
		await step();
	}
};

/** A message that never left is asked of its author: by a contact, and by a member who has revoked them. */
const missLastWords: Exchange = async (world, [owner, leaver, other]) => {
	const id = await createGroup(owner.phone, "Hike", [leaver, other].map(idOf));
	await world.run(SETTLING);
	for (const { phone } of [leaver, other]) await joinGroup(phone, id);
	await world.run(SETTLING);
	await sendText(leaver.phone, id, "Hello");
	await world.run(SETTLING);
	await setRevoked(other.phone, idOf(leaver), true);
	await discardMessage(leaver.phone, await sendText(leaver.phone, id, "Bye"));
	await leaveGroup(leaver.phone, id);
	await world.run(3 * GAP_SHOWN_AFTER);
	await setRevoked(other.phone, idOf(leaver), false);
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

const retryOverWifi: Exchange = async (world, [sender, receiver]) => {
	receiver.device.foreground.set(true);
	const uri = pickFile(sender, new Uint8Array(MESH_FILE_LIMIT + 1));
	await sendAttachment(sender.phone, idOf(receiver), {
		type: "document",
		name: "Map.pdf",
		uri,
	});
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

const renewKeys: Exchange = async (world, trio) => {
	for (const { device } of trio) device.setSuspended(true);
	await world.run(2 * DAY);
	for (const { device } of trio) device.setSuspended(false);
	await world.run(3 * SETTLING);
};

const EXCHANGES = [
	addEachOther,
	passGroupOn,
	missLastWords,
	search,
	retryOverWifi,
	renewKeys,
];

/** Runs each exchange twice: with added fields, which must change nothing, and then with hostile values. */
export async function fuzzExchanges(
	world: World,
	random: Random,
	tally: Tally,
): Promise<void> {
	const trio: Trio = [
		await world.addPhone("First"),
		await world.addPhone("Second"),
		await world.addPhone("Third"),
	];
	await addInPerson(world, ...trio);
	for (const inventor of [
		undefined,
		createInventor(random, trio[0].phone.crypto),
	]) {
		const stopTampering = tamper(random, tally, inventor);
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
