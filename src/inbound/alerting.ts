import { ALERT_QUOTA } from "@/src/rules/posts";
import type { Phone } from "@/src/services";
import { notify } from "@/src/services/notices";
import { recognisedContact } from "@/src/services/standing";
import { isAuthorMuted } from "@/src/stores/public-area";
import { takeQuota } from "@/src/stores/quotas";
import type { Transaction } from "@/src/stores/transaction";
import type { NoticeText } from "@/src/text/notifications";
import type { Authored } from "./handler";

interface Alert {
	kind: "alert" | "sos";
	id: string;
	/** `name` is null for an author whom the user has not verified. */
	text(name: string | null): NoticeText;
}

/**
 * Notifies the user of an alert or SOS. A verified contact's SOS always notifies. Unverified authors
 * are rate-limited, and go unnamed because a notification has no room for a badge.
 */
export async function raiseAlert(
	phone: Phone,
	tx: Transaction,
	{ authorId, arrival }: Authored,
	{ kind, id, text }: Alert,
): Promise<void> {
	const contact = await recognisedContact(phone, tx, authorId);
	const muted = await isAuthorMuted(tx, authorId);
	const allowed = contact?.verified
		? kind === "sos" || !muted
		: !muted &&
			(await takeQuota(
				tx,
				{ kind, source: arrival.link },
				ALERT_QUOTA,
				phone.lifetime.now(),
			));
	if (!allowed) return;
	notify(phone, tx, {
		...text(contact?.verified ? contact.name : null),
		id,
		kind: "alert",
		route: "/help",
	});
}
