import type { Phone } from "@/src/services";
import { notify } from "@/src/services/notices";
import { recognisedContact } from "@/src/services/standing";
import { isAuthorMuted, takeAlertTurn } from "@/src/stores/public-area";
import type { Transaction } from "@/src/stores/transaction";
import { isolated } from "@/src/text/people";
import type { Authored } from "./handler";

interface Alert {
	kind: "alert" | "sos";
	id: string;
	heading: string;
	body: string;
}

/** Nothing silences a verified contact's SOS. Others are not named, as a notification has no room for a badge. */
export async function raiseAlert(
	phone: Phone,
	tx: Transaction,
	{ authorId, arrival }: Authored,
	{ kind, id, heading, body }: Alert,
): Promise<void> {
	const contact = await recognisedContact(phone, tx, authorId);
	const muted = await isAuthorMuted(tx, authorId);
	const allowed = contact?.verified
		? kind === "sos" || !muted
		: !muted &&
			(await takeAlertTurn(tx, kind, arrival.link, phone.lifetime.now()));
	if (!allowed) return;
	const author = contact?.verified
		? isolated(contact.name)
		: "someone you haven't verified";
	notify(phone, tx, {
		id,
		body,
		kind: "alert",
		title: `${heading} from ${author}`,
		route: "/help",
	});
}
