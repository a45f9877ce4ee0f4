import { signYes } from "@/src/protocol/introduction";
import { yesPayload } from "@/src/protocol/payloads/introduction";
import { readPersonalCode } from "@/src/protocol/verification";
import { MAX_UNFINISHED_PAIRS } from "@/src/rules/introduction";
import type { Phone } from "@/src/services";
import {
	advanceHosting,
	beginHosting,
	fixRoster,
} from "@/src/services/introduction/hosting";
import { beginJoining } from "@/src/services/introduction/joining";
import {
	leaveSessions,
	partnerOf,
	saveSession,
	sessionOnScreen,
	tell,
} from "@/src/services/introduction/sessions";
import { erasePairs } from "@/src/services/introduction/unfinished";
import { isBlocked } from "@/src/stores/blocks";
import { getContact } from "@/src/stores/contacts";
import type { Reader } from "@/src/stores/transaction";
import { listUnfinishedPeople } from "@/src/stores/unfinished-pairs";
import { Refusal } from "@/src/text/refusal";

/** `verifyCode` means that the code came from a Verify screen, and cannot be used to add a contact. */
export type InvitationOutcome =
	"underWay" | "verifyCode" | "ownCode" | "blocked" | "notOurs";

async function requireRoom(db: Reader): Promise<void> {
	if ((await listUnfinishedPeople(db)).length >= MAX_UNFINISHED_PAIRS)
		throw new Refusal("tooManyUnfinished");
}

/** Starts Add in person afresh, with a new code for the others to scan. Watch `phone.introduction`. */
export function showInvitation(phone: Phone): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await requireRoom(tx);
		await leaveSessions(phone, tx);
		await beginHosting(phone, tx);
	});
}

export function scanInvitation(
	phone: Phone,
	text: string,
): Promise<InvitationOutcome> {
	return phone.storage.transact(async (tx) => {
		const code = readPersonalCode(phone.crypto, text);
		if (!code) return "notOurs";
		if (code.id === phone.me.get().id) return "ownCode";
		if (!code.invitation) return "verifyCode";
		if (await isBlocked(tx, code.id)) return "blocked";
		// A camera reports the same code many times, and someone may just have scanned the user's own.
		const shown = sessionOnScreen(phone);
		if (shown && (shown.role === "guest" || shown.guests.length > 0))
			return "underWay";
		await requireRoom(tx);
		const begun = await beginJoining(phone, tx, code.id, code.invitation);
		return begun ? "underWay" : "notOurs";
	});
}

/** The host says that everyone has scanned. The six words follow on every phone. */
export function finishScanning(phone: Phone): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const shown = sessionOnScreen(phone);
		if (shown?.role === "host" && shown.guests.length > 0 && !shown.roster)
			await fixRoster(phone, tx, shown);
	});
}

export function confirmIntroduction(phone: Phone): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const shown = sessionOnScreen(phone);
		if (!shown?.roster || !shown.words || shown.confirmation) return;
		const { crypto, signing } = phone;
		const yes = signYes(crypto, shown.roster, shown.own.seat, signing);
		const partnerId = partnerOf(shown);
		const partner = partnerId ? await getContact(tx, partnerId) : null;
		const restores = partner?.revoked ?? false;
		const session = { ...shown, confirmation: { yes, restores } };
		if (session.role === "host") return advanceHosting(phone, tx, session);
		await tell(phone, tx, session.host, yesPayload.make({ yes }));
		saveSession(phone, tx, session);
	});
}

/** For "They don't match" and for leaving the screen. Unless everyone has confirmed already, the others are told no. */
export function closeIntroduction(phone: Phone): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await leaveSessions(phone, tx);
		tx.afterCommit(() => phone.introduction.set({ step: "closed" }));
	});
}

/** Gives up on someone whom Contacts lists as not finished. */
export function removeUnfinished(
	phone: Phone,
	personId: string,
): Promise<void> {
	return phone.storage.transact((tx) => erasePairs(phone, tx, personId));
}
