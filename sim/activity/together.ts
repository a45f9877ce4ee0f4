// Each of these needs a second person to act within moments, which turns taken at random seldom bring.
import { idOf, sighting } from "@/sim/people";
import { type Handset, isUsable } from "@/sim/world";
import { removeContact, setFindAllowed } from "@/src/actions/contacts";
import {
	answerSeeker,
	setRinging,
	startSearch,
	stopSeeker,
} from "@/src/actions/find";
import { createGroup, joinGroup } from "@/src/actions/groups";
import { closeIntroduction } from "@/src/actions/introduction";
import { sendText } from "@/src/actions/messages";
import { openVerify } from "@/src/actions/verification";
import { acceptWave, waveAt } from "@/src/actions/waves";
import { SECOND } from "@/src/lib/durations";
import { listGroupInvitations } from "@/src/stores/groups";
import { listWaves } from "@/src/stores/waves";
import { stormOut } from "./chatting";
import { tryAddingInPerson } from "./introducing";
import type { Deeds, Turn } from "./turn";

const ANSWERING_TAKES = 10 * SECOND;
const MOST_INVITED = 3;

function peopleInSight({ actor, everyone }: Turn): Handset[] {
	return everyone.filter((each) => isUsable(each) && sighting(actor, each));
}

function contactsInSight(turn: Turn): Handset[] {
	return peopleInSight(turn).filter(
		(each) => sighting(turn.actor, each)?.contactId,
	);
}

async function addSomeInPerson(turn: Turn, steps?: number): Promise<Handset[]> {
	const { world, actor, oneOf } = turn;
	const near = peopleInSight(turn);
	const people = [actor, ...new Set([oneOf(near), oneOf(near)])];
	for (const { device } of people) device.foreground.set(true);
	await tryAddingInPerson(world, people, steps);
	return people;
}

async function formGroup(
	{ world, actor, words }: Turn,
	invited: Handset[],
): Promise<string> {
	const id = await createGroup(actor.phone, words, invited.map(idOf));
	await world.run(ANSWERING_TAKES);
	for (const { phone } of invited) {
		const invitations = await phone.storage.transact(listGroupInvitations);
		if (invitations.some((group) => group.id === id))
			await joinGroup(phone, id);
	}
	await world.run(ANSWERING_TAKES);
	return id;
}

export const TOGETHER: Deeds = {
	addInPerson: [1, addSomeInPerson],
	giveUpAdding: [
		1,
		async (turn) => {
			const people = await addSomeInPerson(turn, turn.oneOf([0, 1]));
			for (const { phone } of turn.random.shuffled(people)) {
				await turn.world.run(SECOND);
				await closeIntroduction(phone);
			}
		},
	],
	waveAndVerify: [
		1,
		async (turn) => {
			const { world, actor, phone, oneOf } = turn;
			const [other, { discoveryId }] = oneOf(
				peopleInSight(turn).flatMap((each) => {
					const seen = sighting(actor, each);
					return seen && !seen.contactId ? [[each, seen] as const] : [];
				}),
			);
			await waveAt(phone, discoveryId);
			await world.run(ANSWERING_TAKES);
			const waves = await other.phone.storage.transact(listWaves);
			const { id } = oneOf(
				waves.filter(({ authorId }) => authorId === idOf(actor)),
			);
			await acceptWave(other.phone, id);
			await world.run(ANSWERING_TAKES);
			const leave = openVerify(phone, idOf(other));
			await world.run(ANSWERING_TAKES);
			leave();
		},
	],
	groupOnTheSpot: [
		1,
		(turn) =>
			formGroup(
				turn,
				turn.random.shuffled(contactsInSight(turn)).slice(0, MOST_INVITED),
			),
	],
	quarrelInGroup: [
		1,
		async (turn) => {
			const { world, actor, phone, spared, words, oneOf } = turn;
			const ownersTurn = { ...turn, actor: oneOf(contactsInSight(turn)) };
			const offended = oneOf(
				contactsInSight(ownersTurn).filter(
					(each) => each !== actor && !spared.includes(idOf(each)),
				),
			);
			const id = await formGroup(ownersTurn, [actor, offended]);
			await sendText(phone, id, words);
			await world.run(ANSWERING_TAKES);
			if (sighting(offended, actor)?.contactId)
				await removeContact(offended.phone, idOf(actor));
			await stormOut(turn, id);
		},
	],
	ringAndBeAnswered: [
		1,
		async (turn) => {
			const { world, actor, phone, oneOf } = turn;
			const sought = oneOf(contactsInSight(turn));
			await setFindAllowed(sought.phone, idOf(actor), true);
			await world.run(ANSWERING_TAKES);
			await startSearch(phone, idOf(sought));
			await setRinging(phone, idOf(sought), true);
			await world.run(ANSWERING_TAKES);
			await oneOf([answerSeeker, stopSeeker])(sought.phone, idOf(actor));
		},
	],
};
