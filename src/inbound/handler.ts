import type { Arrival } from "@/src/mesh/types";
import type { ChannelKind } from "@/src/protocol/channels";
import type { PayloadType } from "@/src/protocol/payload";
import type { Phone } from "@/src/services";
import type { Contact } from "@/src/stores/contacts";
import type { Conversation } from "@/src/stores/conversations";
import type { MessageRow } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";

/** How a payload came: under a channel's key, sealed to one of ours, or signed in the clear. */
export type Source = ChannelKind | "sealed" | "public";

export interface Admitted {
	arrival: Arrival;
	/** The contact, group or exchange whose channel it came on; otherwise empty. */
	subject: string;
	/** Proved by a signature or by the pair's key. */
	authorId: string | null;
	/** Only on a contact's own channel. */
	contact: Contact | null;
	/** The payload's fields as they were signed, with any that a later release added. */
	record: Uint8Array;
	signature: Uint8Array | null;
}

export interface PayloadHandler {
	source: Source;
	type: Omit<PayloadType<unknown>, "make">;
	handle(
		phone: Phone,
		tx: Transaction,
		body: Uint8Array,
		admitted: Admitted,
	): Promise<boolean>;
}

/** True: taken, now or before. False: refused, with nothing written, and no one is told. */
type Handle<Fields, From> = (
	phone: Phone,
	tx: Transaction,
	payload: Fields,
	from: From,
) => Promise<boolean>;

export function fromAnyone<Fields>(
	source: Source,
	type: PayloadType<Fields>,
	handle: Handle<Fields, Admitted>,
): PayloadHandler {
	return {
		source,
		type,
		async handle(phone, tx, body, admitted) {
			const payload = type.decode(body);
			return payload !== null && handle(phone, tx, payload, admitted);
		},
	};
}

export type Authored = Admitted & { authorId: string };

export function fromAuthor<Fields>(
	source: Source,
	type: PayloadType<Fields>,
	handle: Handle<Fields, Authored>,
): PayloadHandler {
	return fromAnyone(
		source,
		type,
		async (phone, tx, payload, from) =>
			from.authorId !== null &&
			handle(phone, tx, payload, { ...from, authorId: from.authorId }),
	);
}

export function fromContact<Fields>(
	type: PayloadType<Fields>,
	handle: Handle<Fields, Authored & { contact: Contact }>,
): PayloadHandler {
	return fromAuthor(
		"contact",
		type,
		async (phone, tx, payload, from) =>
			from.contact !== null &&
			handle(phone, tx, payload, { ...from, contact: from.contact }),
	);
}

/** Checks what one type of message carries. Null refuses it; otherwise, what to store beside the message. */
export type DetailReader = (
	body: string,
	detail: Uint8Array,
	conversationKind: Conversation["kind"],
) =>
	| ((phone: Phone, tx: Transaction, message: MessageRow) => Promise<void>)
	| null;
