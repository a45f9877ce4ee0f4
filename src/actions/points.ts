import { encodePoint } from "@/src/protocol/point";
import type { Phone } from "@/src/services";
import {
	composeMessage,
	requireWritable,
} from "@/src/services/messages/composing";
import { takeFix } from "@/src/services/position";
import { getSeeker } from "@/src/stores/find";
import type { Reader } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";

/** Reads the GPS position once and sends it as a private message. It also ends that contact's ring. Resolves with the message's id. */
export async function sendPosition(
	phone: Phone,
	conversationId: string,
): Promise<string> {
	const lastStop = async (db: Reader): Promise<number | null> =>
		(await getSeeker(db, conversationId))?.stoppedAt ?? null;
	await phone.find.sought.silence(conversationId);
	const stopBefore = await phone.storage.transact(async (tx) => {
		await requireWritable(phone, tx, conversationId);
		return lastStop(tx);
	});
	const detail = encodePoint(await takeFix(phone));
	return phone.storage.transact(async (tx) => {
		// GPS can be slow. A user who stopped this contact's search meanwhile no longer wants to be found.
		if ((await lastStop(tx)) !== stopBefore) throw new Refusal("searchStopped");
		const content = { type: "point", body: "", detail } as const;
		return (await composeMessage(phone, tx, conversationId, content)).id;
	});
}
