import { encodePoint } from "@/src/protocol/point";
import type { Phone } from "@/src/services";
import {
	composeMessage,
	requireWritable,
} from "@/src/services/messages/composing";
import { takeFix } from "@/src/services/position";
import { getSeeker, type Seeker } from "@/src/stores/find";
import { Refusal } from "@/src/text/refusal";

/** Whether the user has since stopped a search, or ended it by turning Find off. */
function wasStopped(before: Seeker | null, now: Seeker | null): boolean {
	return (
		(now?.stoppedAt ?? null) !== (before?.stoppedAt ?? null) ||
		(now?.outcome === "withdrawn" && before?.outcome !== "withdrawn")
	);
}

/** Reads the GPS position once and sends it as a private message. It also ends that contact's ring. Resolves with the message's id. */
export async function sendPosition(
	phone: Phone,
	conversationId: string,
): Promise<string> {
	await phone.find.sought.silence(conversationId);
	const before = await phone.storage.transact(async (tx) => {
		await requireWritable(phone, tx, conversationId);
		return getSeeker(tx, conversationId);
	});
	const detail = encodePoint(await takeFix(phone));
	return phone.storage.transact(async (tx) => {
		// GPS can be slow. A user who stopped this contact's search meanwhile no longer wants to be found.
		if (wasStopped(before, await getSeeker(tx, conversationId)))
			throw new Refusal("searchStopped");
		const content = { type: "point", body: "", detail } as const;
		return (await composeMessage(phone, tx, conversationId, content)).id;
	});
}
