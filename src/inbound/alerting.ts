import type { SosFields } from "@/src/protocol/payloads/help";
import { ALERT_QUOTA } from "@/src/rules/posts";
import { isEmergency } from "@/src/rules/sos";
import type { Phone } from "@/src/services";
import { notify } from "@/src/services/notices";
import { postRef } from "@/src/services/posts";
import { sosNoticeId, trustedContact } from "@/src/services/sos/others";
import type { Post } from "@/src/stores/posts";
import { isAuthorMuted } from "@/src/stores/public-area";
import { takeQuota } from "@/src/stores/quotas";
import { type SosRow, updateSos } from "@/src/stores/sos";
import type { Transaction } from "@/src/stores/transaction";
import { alertNotice, sosNotice } from "@/src/text/help";
import type { Authored } from "./handler";

// Authors whom the user has not verified go unnamed, because a notification has no room for a badge.

export const HELP_NOTICE = { kind: "alert", route: "/help" } as const;

/** Counts one more sound caused by someone unverified. False once they have caused too many. */
function takeSound(
	phone: Phone,
	tx: Transaction,
	kind: "alert" | "sos",
	{ arrival }: Authored,
): Promise<boolean> {
	return takeQuota(
		tx,
		{ kind, source: arrival.link },
		ALERT_QUOTA,
		phone.lifetime.now(),
	);
}

export async function announceAlert(
	phone: Phone,
	tx: Transaction,
	{ id, text }: Post,
	from: Authored,
): Promise<void> {
	if (await isAuthorMuted(tx, from.authorId)) return;
	const contact = await trustedContact(phone, tx, from.authorId);
	if (contact || (await takeSound(phone, tx, "alert", from)))
		notify(phone, tx, {
			...HELP_NOTICE,
			...alertNotice(contact?.name ?? null, text),
			id: postRef(id),
		});
}

/**
 * No mute stops it. A verified contact's status always sounds, and a stranger's end sounds for a user who was on
 * their way there. A status that may not sound still replaces the notification of an earlier one.
 */
export async function announceSos(
	phone: Phone,
	tx: Transaction,
	sos: SosFields,
	last: SosRow | undefined,
	from: Authored,
): Promise<void> {
	const contact = await trustedContact(phone, tx, from.authorId);
	const sounds =
		contact !== null ||
		(isEmergency(sos.status)
			? await takeSound(phone, tx, "sos", from)
			: last?.followed === true);
	if (!sounds && !last?.noticed) return;
	await updateSos(tx, from.authorId, { noticed: true });
	notify(phone, tx, {
		...HELP_NOTICE,
		...sosNotice(contact?.name ?? null, sos),
		id: sosNoticeId(from.authorId),
		quiet: !sounds,
	});
}
