import type { Arrival } from "@/src/mesh/types";
import type { ChannelKind } from "@/src/protocol/channels";
import type { PayloadType } from "@/src/protocol/payload";
import type { Phone } from "@/src/services";
import type { Contact } from "@/src/stores/contacts";
import type { Conversation } from "@/src/stores/conversations";
import type { MessageRow } from "@/src/stores/messages";
import type { Transaction } from "@/src/stores/transaction";

/** How a payload arrived: under a channel's key, sealed to one of our public keys, or signed but unencrypted. */
export type Source = ChannelKind | "sealed" | "public";

export interface Admitted {
	arrival: Arrival;
	/** The contact, group or exchange whose channel it came on; otherwise empty. */
	subject: string;
	/** Proved by a signature or by the pair's key. */
	authorId: string | null;
	/** Set only when the payload came on a contact's channel. */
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

/**
 * Returns true if the payload is accepted, even as a repeat. Returns false to refuse
 * it: nothing may have been written, and the sender is not told.
 */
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

/** Validates the body and detail of one type of message. Returns null to refuse it, or a function that stores the detail. */
export type DetailReader = (
	body: string,
	detail: Uint8Array,
	conversationKind: Conversation["kind"],
) =>
	| ((phone: Phone, tx: Transaction, message: MessageRow) => Promise<void>)
	| null;
