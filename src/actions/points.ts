import { encodePoint } from "@/src/protocol/point";
import type { Phone } from "@/src/services";
import { composeMessage, requireWritable } from "@/src/services/messaging";
import { takeFix } from "@/src/services/position";

/** Takes one fix and sends it as a private message. Resolves with the message's id. */
export async function sendPosition(
	phone: Phone,
	conversationId: string,
): Promise<string> {
	await phone.storage.transact((tx) =>
		requireWritable(phone, tx, conversationId),
	);
	const detail = encodePoint(await takeFix(phone));
	const { id } = await phone.storage.transact((tx) =>
		composeMessage(phone, tx, conversationId, {
			type: "point",
			body: "",
			detail,
		}),
	);
	return id;
}
