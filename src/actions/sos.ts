import { encodePoint } from "@/src/protocol/point";
import { requirePlace } from "@/src/rules/posts";
import {
	type Emergency,
	isEmergency,
	SOS_NOTE_LIMIT,
	type SosAudience,
} from "@/src/rules/sos";
import { requireText } from "@/src/rules/text";
import type { Phone } from "@/src/services";
import { takeFix } from "@/src/services/position";
import { eraseSos } from "@/src/services/sos/others";
import { NO_DETAILS, publishSos } from "@/src/services/sos/own";
import { getOwnSos } from "@/src/stores/own-sos";
import { rememberPermanently } from "@/src/stores/public-area";

interface SosDraft {
	status: Emergency;
	audience: SosAudience;
	text?: string;
	/** A meeting point's name. */
	place?: string | null;
}

/** Raises an SOS or replaces its status, without waiting for GPS. Resolves with its revision. */
export function raiseSos(
	phone: Phone,
	{ status, audience, text = "", place = null }: SosDraft,
): Promise<number> {
	return phone.storage.transact(async (tx) =>
		publishSos(phone, tx, {
			status,
			audience,
			text: text.trim() && requireText(text, SOS_NOTE_LIMIT),
			place: requirePlace(place),
			point: null,
		}),
	);
}

/** GPS can be slow, so the position is added only if the SOS is still at `revision`. */
export async function addPositionToSos(
	phone: Phone,
	revision: number,
): Promise<void> {
	const point = encodePoint(await takeFix(phone));
	await phone.storage.transact(async (tx) => {
		const sos = await getOwnSos(tx);
		if (sos?.revision === revision)
			await publishSos(phone, tx, { ...sos, point });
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
				audience: sos.audience,
			});
	});
}

/** Hides someone's SOS until they send a newer status. */
export function hideSos(phone: Phone, authorId: string): Promise<void> {
	return phone.storage.transact(async (tx) => {
		await rememberPermanently(tx, authorId);
		await eraseSos(phone, tx, authorId);
	});
}
