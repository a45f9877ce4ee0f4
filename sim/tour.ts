import { sendAttachment } from "@/src/actions/attachments";
import { requestPhoto, setCardHidden } from "@/src/actions/cards";
import { blockPerson, setFindAllowed, setLabel } from "@/src/actions/contacts";
import { openDraft } from "@/src/actions/draft";
import {
	answerSeeker,
	endSearch,
	setRinging,
	startSearch,
} from "@/src/actions/find";
import { askToAllowFind } from "@/src/actions/find-asks";
import { createGroup, joinGroup } from "@/src/actions/groups";
import { showInvitation } from "@/src/actions/introduction";
import { markRead, replyTo, sendText } from "@/src/actions/messages";
import { shareMoment } from "@/src/actions/moments";
import { sendPosition } from "@/src/actions/points";
import {
	endPost,
	publishClip,
	publishPost,
	setAuthorMuted,
} from "@/src/actions/posts";
import { savePhoto, saveWritten } from "@/src/actions/profile";
import { fileReport } from "@/src/actions/reports";
import { chooseAppearance } from "@/src/actions/settings";
import { raiseSos } from "@/src/actions/sos";
import { openVerify } from "@/src/actions/verification";
import { ignoreWave } from "@/src/actions/waves";
import { chooseWifi } from "@/src/actions/wifi";
import { SECOND } from "@/src/lib/durations";
import { MESH_FILE_LIMIT, PIECE_BYTES } from "@/src/rules/transfers";
import { selectAttachments } from "@/src/stores/attachments";
import type { Person } from "@/src/stores/contacts";
import { listFeed } from "@/src/stores/posts";
import { listWrittenBy } from "@/src/stores/reports";
import { addInPerson, befriend, idOf, sighting, wave } from "./people";
import { pickFile, pickPhoto } from "./picked-files";
import type { Handset, World } from "./world";

/** The others are named for what they are to the user. */
export type Cast = Record<
	"user" | "friend" | "acquaintance" | "stranger" | "waver",
	Handset
>;

const SETTLING = 15 * SECOND;

function personOf(handset: Handset): Person {
	return { id: idOf(handset), name: handset.name, avatar: 0 };
}

async function meetEveryone(world: World): Promise<Cast> {
	const add = (name: string): Promise<Handset> =>
		world.addPhone(name, { sociable: true });
	const user = await add("User");
	const friend = await add("Friend");
	const acquaintance = await add("Acquaintance");
	const stranger = await add("Stranger");
	const waver = await add("Waver");
	const pest = await add("Pest");
	const { phone } = user;
	await addInPerson(world, user, friend);
	await askToAllowFind(friend.phone, idOf(user));
	await befriend(world, user, acquaintance);
	await wave(world, user, stranger);
	await wave(world, waver, user);
	await ignoreWave(phone, (await wave(world, pest, user)).id);
	const card = sighting(user, pest);
	if (card) await setCardHidden(phone, card, true);
	await setAuthorMuted(phone, personOf(pest), true);
	await blockPerson(phone, personOf(pest));
	pest.device.kill();
	return { user, friend, acquaintance, stranger, waver };
}

async function sendEverything(
	world: World,
	from: Handset,
	to: Handset,
): Promise<void> {
	const { phone, name } = from;
	const chat = idOf(to);
	const fileOf = (size: number): string =>
		pickFile(from, new Uint8Array(size).fill(size));
	from.device.fix.set({ lat: 48.858_37, lon: -2.294_481, accuracy: 8 });
	await sendText(phone, chat, `Hello from ${name} 👋 שלום`);
	await sendPosition(phone, chat);
	await sendAttachment(phone, chat, { type: "photo", ...pickPhoto(from) });
	for (const type of ["voice", "walkie"] as const)
		await sendAttachment(phone, chat, {
			type,
			uri: fileOf(PIECE_BYTES + 1),
			durationMs: 3000,
		});
	await sendAttachment(phone, chat, {
		type: "document",
		name: "Map.pdf",
		uri: fileOf(MESH_FILE_LIMIT + 2),
	});
	await shareMoment(phone, `${name}'s moment`, [chat]);
	await publishPost(phone, {
		type: "need",
		text: `${name} needs water`,
		place: "North gate",
		withPosition: true,
	});
	await publishPost(phone, { type: "offer", text: `${name} has a charger` });
	await publishClip(phone, { uri: fileOf(3), durationMs: 1000 });
	await raiseSos(phone, {
		status: "stuck",
		audience: "everyone",
		text: `${name}'s SOS`,
	});
	await setFindAllowed(phone, chat, true);
	const group = await createGroup(phone, `${name}'s group`, [chat]);
	// Written before they have joined, so it reaches them as a filled gap.
	await replyTo(phone, group, await sendText(phone, group, "Welcome"));
	await world.run(SETTLING);
	await joinGroup(to.phone, group);
	for (const { id } of await phone.storage.transact((db) =>
		listFeed(db, "offer", 1),
	))
		await endPost(phone, id, "resolved");
	await world.run(SETTLING);
	await sendAttachment(phone, group, { type: "photo", ...pickPhoto(from) });
}

/** Leaves the user in the middle of every feature, with a key for each kind of channel. */
export async function tourFeatures(world: World): Promise<Cast> {
	const cast = await meetEveryone(world);
	const { user, friend, acquaintance, stranger } = cast;
	const { phone } = user;
	for (const person of [user, friend, stranger]) {
		await saveWritten(person.phone, "about", `About ${person.name}`, "public");
		await savePhoto(person.phone, pickPhoto(person), "public", true);
	}
	await sendEverything(world, user, friend);
	await sendEverything(world, friend, user);
	await markRead(friend.phone, idOf(user));
	await sendText(acquaintance.phone, idOf(user), "Something rude");
	await startSearch(friend.phone, idOf(user));
	await world.run(SETTLING);
	await answerSeeker(phone, idOf(friend));
	await world.run(SECOND);
	await endSearch(friend.phone, idOf(user));

	const evidence = await phone.storage.transact((db) =>
		listWrittenBy(db, idOf(acquaintance), 1),
	);
	await fileReport(
		phone,
		personOf(acquaintance),
		{ kind: "other", note: "Rudeness" },
		evidence,
	);
	await setLabel(phone, idOf(acquaintance), "From the queue");
	await createGroup(acquaintance.phone, "Not yet joined", [idOf(user)]);
	await createGroup(phone, "Nobody has joined", [idOf(acquaintance)]);
	await replyTo(phone, idOf(acquaintance), evidence[0]?.id ?? null);
	openDraft(phone, idOf(acquaintance)).edit("Half a thought");
	openVerify(acquaintance.phone, idOf(user));
	await chooseAppearance(phone, "dark");
	await requestPhoto(phone, { contactId: idOf(friend) });
	const large = await phone.storage.transact((db) =>
		selectAttachments(db, "status <> 'done'"),
	);
	for (const { id } of large) await chooseWifi(phone, id, true);
	await startSearch(phone, idOf(friend));
	await setRinging(phone, idOf(friend), true);
	await showInvitation(phone);
	await requestPhoto(phone, { link: sighting(user, stranger)?.link ?? null });
	await world.run(2 * SECOND);
	return cast;
}
