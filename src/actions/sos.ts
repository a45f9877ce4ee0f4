import { requirePlace } from "@/src/rules/posts";
import {
	type Emergency,
	isEmergency,
	NO_DETAILS,
	SOS_NOTE_LIMIT,
	type SosAudience,
} from "@/src/rules/sos";
import { requireText } from "@/src/rules/text";
import type { Phone } from "@/src/services";
import { withdrawNotice } from "@/src/services/notices";
import { sosNoticeId } from "@/src/services/sos/others";
import {
	keptPosition,
	mayBeWithStrangers,
	publishSos,
} from "@/src/services/sos/own";
import { getOwnSos } from "@/src/stores/own-sos";
import { rememberPermanently } from "@/src/stores/public-area";
import { updateSos } from "@/src/stores/sos";

interface SosDraft {
	status: Emergency;
	audience: SosAudience;
	text?: string;
	/** A meeting point's name. */
	place?: string | null;
	/** A fresh position follows when GPS gives one, and the last one stays until then. False removes it. */
	withPosition?: boolean;
}

/** Raises an SOS or replaces its status, without waiting for GPS. Resolves with its revision. */
export function raiseSos(
	phone: Phone,
	{ status, audience, text = "", place = null, withPosition = false }: SosDraft,
): Promise<number> {
	return phone.storage.transact(async (tx) => {
		const last = await getOwnSos(tx);
		return publishSos(phone, tx, {
			...(withPosition && last ? keptPosition(phone, last) : NO_DETAILS),
			status,
			audience,
			text: text.trim() && requireText(text, SOS_NOTE_LIMIT),
			place: requirePlace(place),
			locating: withPosition,
		});
	});
}

/** Tells everyone who got the SOS that the user is safe, and removes its note and place from their phones. */
export function markSafe(phone: Phone): Promise<void> {
	return phone.storage.transact(async (tx) => {
		const sos = await getOwnSos(tx);
		if (sos && isEmergency(sos.status))
			await publishSos(phone, tx, {
				...NO_DETAILS,
				status: "safe",
				audience: (await mayBeWithStrangers(tx, sos))
					? sos.audience
					: "verified",
				locating: false,
			});
	});
}

/** Hides someone's SOS until they send a newer status. */
export function hideSos(phone: Phone, authorId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await rememberPermanently(tx, authorId);
		await updateSos(tx, authorId, {
			...NO_DETAILS,
			hidden: true,
			noticed: true,
			followed: false,
		});
		withdrawNotice(phone, tx, sosNoticeId(authorId));
	});
}

/** Call when the user asks to be guided to an SOS, so that they hear of its end with the phone in a pocket. */
export function followSos(phone: Phone, authorId: string): void {
	phone.storage.background("follow SOS", (tx) =>
		updateSos(tx, authorId, { followed: true, noticed: true }),
	);
}
