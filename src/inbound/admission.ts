import { bytesToHex, hexToBytes } from "@noble/ciphers/utils.js";
import type { Arrival, ChannelKey, Origin } from "@/src/mesh/types";
import {
	channelOf,
	kindOfChannel,
	subjectOfChannel,
} from "@/src/protocol/channels";
import { type Addressee, openSignedEnvelope } from "@/src/protocol/envelope";
import { groupPiecePayload } from "@/src/protocol/payloads/attachments";
import { messagePayload } from "@/src/protocol/payloads/messages";
import { obstacleToWaves } from "@/src/rules/recognition";
import type { Phone } from "@/src/services";
import { seatKeyOf } from "@/src/services/groups/roster";
import { finishPair } from "@/src/services/introduction/unfinished";
import { noteKeyHeard } from "@/src/services/keys/pair";
import {
	isChannelOpen,
	isNormalMode,
	listensTo,
	recognisedContact,
} from "@/src/services/standing";
import { isBlocked } from "@/src/stores/blocks";
import { type Contact, getContact } from "@/src/stores/contacts";
import { getSeat } from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Admitted, PayloadHandler } from "./handler";
import { HANDLERS } from "./handlers";
import { sealedTo } from "./sealed-to";

/** What may still arrive after its author has left a group. */
const WRITTEN = [messagePayload.code, groupPiecePayload.code];

interface Opened extends Pick<Admitted, "authorId" | "signature"> {
	body: Uint8Array;
}

function addresseeOf(
	phone: Phone,
	origin: Exclude<Origin, { kind: "public" }>,
	contact: Contact | null,
): Addressee {
	if (origin.kind === "sealed") return origin;
	return contact
		? {
				kind: "pair",
				author: hexToBytes(contact.id),
				recipient: phone.signing.publicKey,
			}
		: { kind: "channel", channel: origin.key.channel };
}

function open(
	phone: Phone,
	{ origin, payload }: Arrival,
	signed: boolean,
	contact: Contact | null,
): Opened | null {
	const body = payload.subarray(1);
	if (origin.kind === "public")
		return { body, authorId: bytesToHex(origin.author), signature: null };
	if (!signed) return { body, authorId: contact?.id ?? null, signature: null };
	const opened = openSignedEnvelope(
		phone.crypto,
		payload,
		addresseeOf(phone, origin, contact),
	);
	return (
		opened && {
			body: opened.body,
			authorId: bytesToHex(opened.author),
			signature: opened.signature,
		}
	);
}

/** Whether to refuse an author whose payload came by any way other than their contact channel. */
async function isUnwelcome(
	phone: Phone,
	db: Reader,
	authorId: string,
	{ source, type }: PayloadHandler,
	subject: string,
): Promise<boolean> {
	if (authorId === phone.me.get().id) return true;
	// A blocked owner's roster is let through unconfirmed, as it is how the user learns to leave.
	if (await isBlocked(db, authorId)) return source !== "membership";
	if (source === "group") {
		const seat = await getSeat(db, seatKeyOf(phone, subject, authorId));
		if (!seat || !listensTo(phone, seat)) return true;
		const mayBeLate = seat.lastSequence > 0 && WRITTEN.includes(type.code);
		return seat.state !== "joined" && !mayBeLate;
	}
	const asksForConsent = source === "sealed" || source === "reply";
	return (
		asksForConsent && obstacleToWaves(await getContact(db, authorId)) !== null
	);
}

/** Any packet under an unfinished pair's key finishes the pair, and then counts as the new contact's. */
async function admitFromUnfinished(
	phone: Phone,
	tx: Transaction,
	arrival: Arrival,
	key: ChannelKey,
): Promise<boolean> {
	const contactId = await finishPair(phone, tx, subjectOfChannel(key.channel));
	if (!contactId) return false;
	const channel = channelOf("contact", contactId);
	const origin: Origin = { kind: "channel", key: { ...key, channel } };
	return admit(phone, tx, { ...arrival, origin });
}

/** The one check on every arriving payload: mode, consent, recognition or membership, signature, block. */
export async function admit(
	phone: Phone,
	tx: Transaction,
	arrival: Arrival,
): Promise<boolean> {
	const { origin, payload } = arrival;
	const key = origin.kind === "channel" ? origin.key : null;
	const source =
		origin.kind === "channel" ? kindOfChannel(origin.key.channel) : origin.kind;
	if (key && source === "unfinished")
		return admitFromUnfinished(phone, tx, arrival, key);
	const handler = HANDLERS.find(
		(each) => each.source === source && each.type.code === payload[0],
	);
	if (!handler) return false;

	const subject = key ? subjectOfChannel(key.channel) : "";
	const contact =
		source === "contact" ? await recognisedContact(phone, tx, subject) : null;
	const listening =
		contact !== null ||
		(key ? await isChannelOpen(phone, tx, key.channel) : isNormalMode(phone));
	if (!listening) return false;

	const opened = open(phone, arrival, handler.type.signed, contact);
	if (!opened) return false;
	const { body, authorId, signature } = opened;
	const sealedByNeighbour = source === "sealed" && arrival.hops === 1;
	if (authorId && sealedByNeighbour && sealedTo(phone, arrival) === "waveKey")
		phone.knownPhones.note(authorId, arrival.link);
	if (
		!contact &&
		authorId &&
		(await isUnwelcome(phone, tx, authorId, handler, subject))
	)
		return false;

	if (
		!(await handler.handle(phone, tx, body, {
			arrival,
			subject,
			authorId,
			contact,
			record: body,
			signature,
		}))
	)
		return false;
	if (contact && key) await noteKeyHeard(phone, tx, contact.id, key.id);
	return true;
}
