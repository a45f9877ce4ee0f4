// Each of these needs a second person to act within moments, which turns taken at random seldom bring.
import { idOf, sighting } from "@/sim/people";
import { type Handset, isUsable } from "@/sim/world";
import { setFindAllowed } from "@/src/actions/contacts";
import {
	answerSeeker,
	setRinging,
	startSearch,
	stopSeeker,
} from "@/src/actions/find";
import { createGroup, joinGroup } from "@/src/actions/groups";
import { closeIntroduction } from "@/src/actions/introduction";
import { openVerify } from "@/src/actions/verification";
import { SECOND } from "@/src/lib/durations";
import { listContacts } from "@/src/stores/contacts";
import { listGroupInvitations } from "@/src/stores/groups";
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
	openVerifyTogether: [
		1,
		async (turn) => {
			const contacts = await turn.phone.storage.transact(listContacts);
			const other = turn.oneOf(
				peopleInSight(turn).filter((each) =>
					contacts.some(({ id, verified }) => id === idOf(each) && !verified),
				),
			);
			const leavings = [
				openVerify(turn.phone, idOf(other)),
				openVerify(other.phone, idOf(turn.actor)),
			];
			await turn.world.run(ANSWERING_TAKES);
			for (const leave of leavings) leave();
		},
	],
	groupOnTheSpot: [
		1,
		async (turn) => {
			const near = turn.random.shuffled(contactsInSight(turn));
			const invited = near.slice(0, MOST_INVITED);
			const id = await createGroup(turn.phone, turn.words, invited.map(idOf));
			await turn.world.run(ANSWERING_TAKES);
			for (const { phone } of invited) {
				const invitations = await phone.storage.transact(listGroupInvitations);
				if (invitations.some((group) => group.id === id))
					await joinGroup(phone, id);
			}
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
