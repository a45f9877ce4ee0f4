import { randomId } from "@/src/protocol/ids";
import { tickClock } from "@/src/rules/conversation-clock";
import type { Core } from "@/src/services/core";
import {
	getConversation,
	updateConversation,
} from "@/src/stores/conversations";
import { insertMessage, type MessageRow } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";
import {
	type EventCode,
	type EventParams,
	encodeEvent,
} from "@/src/text/events";

/** Times come from this phone's clock and the message's age, never from the sender's clock. */
export async function recordMessage(
	core: Core,
	tx: Transaction,
	fields: Omit<MessageRow, "id" | "mine" | "failure" | "sentOn">,
): Promise<MessageRow> {
	const message: MessageRow = {
		...fields,
		id: randomId(core.crypto),
		mine: fields.senderId === core.me.get().id,
		failure: null,
		sentOn: Math.floor(
			core.platform.clock.wall() - (core.lifetime.now() - fields.writtenAt),
		),
	};
	await insertMessage(tx, message);
	return message;
}

/** Adds a line such as "Ana joined" to the history on this phone only, and resolves with its id. The codes are in src/text/events.ts. */
export async function addEvent<Code extends EventCode>(
	core: Core,
	tx: Transaction,
	conversationId: string,
	code: Code,
	...params: EventParams<Code>
): Promise<string | null> {
	const conversation = await getConversation(tx, conversationId);
	if (!conversation) return null;
	const writtenAt = core.lifetime.now();
	const { position } = tickClock(conversation, writtenAt);
	await updateConversation(tx, conversationId, { position });
	const { id } = await recordMessage(core, tx, {
		conversationId,
		senderId: "",
		sequence: 0,
		position,
		type: "event",
		body: encodeEvent(code, ...params),
		state: "read",
		unread: false,
		writtenAt,
		detail: null,
		signature: null,
	});
	return id;
}
