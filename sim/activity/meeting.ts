import {
	blockPerson,
	removeContact,
	setFindAllowed,
	setLabel,
	setRevoked,
	unblockPerson,
} from "@/src/actions/contacts";
import {
	answerSeeker,
	endSearch,
	setRinging,
	startSearch,
	stopSeeker,
} from "@/src/actions/find";
import { askToAllowFind, dismissFindAsk } from "@/src/actions/find-asks";
import { tellApart } from "@/src/actions/new-phone";
import { discardReport, fileReport } from "@/src/actions/reports";
import { leaveUndelivered, retryUndelivered } from "@/src/actions/undelivered";
import {
	confirmWords,
	openVerify,
	rejectWords,
} from "@/src/actions/verification";
import {
	acceptWave,
	ignoreWave,
	requestConsent,
	waveAt,
} from "@/src/actions/waves";
import { SECOND } from "@/src/lib/durations";
import { listBlocked } from "@/src/stores/blocks";
import { type Contact, listContacts } from "@/src/stores/contacts";
import { listRunningSearches, listRunningSeekers } from "@/src/stores/find";
import { listReports, listWrittenBy } from "@/src/stores/reports";
import { listWaves } from "@/src/stores/waves";
import type { Deeds, Turn } from "./turn";

export function aContact({ find }: Turn): Promise<Contact> {
	return find(listContacts);
}

function anAcquaintance({ find, spared }: Turn): Promise<Contact> {
	return find(listContacts, ({ id }) => !spared.includes(id));
}

export const MEETING: Deeds = {
	wave: [
		6,
		({ phone, oneOf }) =>
			waveAt(
				phone,
				oneOf(phone.nearby.get().filter(({ contactId }) => !contactId))
					.discoveryId,
			),
	],
	waveAgain: [
		1,
		async (turn) => requestConsent(turn.phone, (await anAcquaintance(turn)).id),
	],
	answerWave: [
		10,
		async ({ phone, find, oneOf }) =>
			oneOf([acceptWave, acceptWave, ignoreWave])(
				phone,
				(await find(listWaves)).id,
			),
	],
	compareWords: [
		2,
		async (turn) =>
			turn.oneOf([confirmWords, confirmWords, rejectWords])(
				turn.phone,
				(await anAcquaintance(turn)).id,
			),
	],
	openVerify: [
		1,
		async (turn) => {
			const leave = openVerify(turn.phone, (await aContact(turn)).id);
			await turn.world.run(5 * SECOND);
			leave();
		},
	],
	answerNotice: [
		1,
		async (turn) =>
			turn.oneOf([retryUndelivered, leaveUndelivered, tellApart])(
				turn.phone,
				(await aContact(turn)).id,
			),
	],
	label: [
		1,
		async (turn) => setLabel(turn.phone, (await aContact(turn)).id, turn.words),
	],
	revoke: [
		1,
		async (turn) => {
			const { id, revoked } = await anAcquaintance(turn);
			await setRevoked(turn.phone, id, !revoked);
		},
	],
	block: [
		1,
		async (turn) => blockPerson(turn.phone, await anAcquaintance(turn)),
	],
	unblock: [
		1,
		async ({ phone, find }) =>
			unblockPerson(phone, (await find(listBlocked)).id),
	],
	removeContact: [
		1,
		async (turn) => removeContact(turn.phone, (await anAcquaintance(turn)).id),
	],
	report: [
		1,
		async (turn) => {
			const { phone, words } = turn;
			const person = await aContact(turn);
			const evidence = await phone.storage.transact((db) =>
				listWrittenBy(db, person.id, 3),
			);
			await fileReport(phone, person, { kind: "other", note: words }, evidence);
		},
	],
	deleteReport: [
		1,
		async ({ phone, find }) =>
			discardReport(phone, (await find(listReports)).id),
	],
	askForFind: [
		4,
		async (turn) =>
			turn.oneOf([askToAllowFind, dismissFindAsk])(
				turn.phone,
				(await aContact(turn)).id,
			),
	],
	allowFind: [
		4,
		async (turn) =>
			setFindAllowed(
				turn.phone,
				(await aContact(turn)).id,
				turn.oneOf([true, true, false]),
			),
	],
	allowNotifications: [
		1,
		async ({ actor, oneOf }) =>
			actor.device.setPermission(
				"notifications",
				oneOf(["granted", "granted", "denied"] as const),
			),
	],
	ring: [
		2,
		async ({ phone, find }) => {
			const { id } = await find(
				listContacts,
				(contact) => contact.findAllowedByThem,
			);
			await startSearch(phone, id);
			await setRinging(phone, id, true);
		},
	],
	endSearch: [
		10,
		async ({ phone, find }) =>
			endSearch(phone, (await find(listRunningSearches)).id),
	],
	answerSeeker: [
		10,
		async ({ phone, find }) =>
			answerSeeker(phone, (await find(listRunningSeekers)).id),
	],
	stopSeeker: [
		20,
		async ({ phone, find }) =>
			stopSeeker(phone, (await find(listRunningSeekers)).id),
	],
};
