import type { PayloadHandler, Source } from "@/src/inbound/handler";
import { HANDLERS } from "@/src/inbound/handlers";
import type { Unsubscribe } from "@/src/lib/watchable";
import type { Origin, Sending } from "@/src/mesh/types";
import { kindOfChannel, subjectOfChannel } from "@/src/protocol/channels";
import {
	type Addressee,
	plainEnvelope,
	signedEnvelope,
} from "@/src/protocol/envelope";
import type { Payload } from "@/src/protocol/payload";
import { makeTag, sealForChannel } from "@/src/protocol/wire/channel-packet";
import { signPublic } from "@/src/protocol/wire/public-packet";
import { sealToKey } from "@/src/protocol/wire/sealed-packet";
import type { Phone } from "@/src/services";
import { idOf, sighting } from "./people";
import type { Handset } from "./world";

/** One way in which an author can reach a reader. */
export interface Way {
	author: Handset;
	origin: Origin;
	/** With a real signature, where the payload's type has one. */
	enclose(payload: Payload): Uint8Array;
}

function originsOf(source: Source, author: Handset, reader: Handset): Origin[] {
	const { phone } = reader;
	if (source === "public")
		return [{ kind: source, author: author.phone.signing.publicKey }];
	if (source === "sealed") {
		return [
			phone.crypto.sealingKeyOf(phone.signing.publicKey),
			sighting(author, reader)?.listing?.waveKey,
		].flatMap((publicKey) => (publicKey ? { kind: source, publicKey } : []));
	}
	return phone.keyring.live
		.get()
		.filter(({ channel }) => kindOfChannel(channel) === source)
		.filter(
			({ channel }) =>
				source !== "contact" || subjectOfChannel(channel) === idOf(author),
		)
		.map((key) => ({ kind: "channel", key }));
}

/** The author is lent every key that the reader holds, but for other people's pair keys. */
export function waysOf(
	source: Source,
	author: Handset,
	reader: Handset,
): Way[] {
	const { crypto, signing } = author.phone;
	const pair: Addressee = {
		kind: "pair",
		author: signing.publicKey,
		recipient: reader.phone.signing.publicKey,
	};
	return originsOf(source, author, reader).map((origin) => ({
		author,
		origin,
		enclose(payload) {
			if (!payload.signed || origin.kind === "public")
				return plainEnvelope(payload);
			const to: Addressee =
				origin.kind === "sealed"
					? origin
					: { kind: "channel", channel: origin.key.channel };
			return signedEnvelope(
				crypto,
				payload,
				source === "contact" ? pair : to,
				signing,
			);
		},
	}));
}

export function nameOf({ source, type }: PayloadHandler): string {
	return `${type.code} ${source}`;
}

type Handle = PayloadHandler["handle"];

/** Wraps every handler on every phone. Undo several in reverse order. */
export function intercept(
	wrap: (handle: Handle, handler: PayloadHandler) => Handle,
): Unsubscribe {
	const restorers = HANDLERS.map((handler) => {
		const { handle } = handler;
		handler.handle = wrap(handle, handler);
		return () => Object.assign(handler, { handle });
	});
	return () => {
		for (const restore of restorers) restore();
	};
}

/** Reports each payload that any phone admits and can decode. With `ignore`, that phone confirms it and does nothing. */
export function overhear(
	listener: (
		fields: object,
		handler: PayloadHandler,
		phone: Phone,
	) => "handle" | "ignore",
): Unsubscribe {
	return intercept((handle, handler) => async (phone, tx, body, admitted) => {
		const fields = handler.type.decode(body);
		if (fields && listener(fields, handler, phone) === "ignore") return true;
		return handle(phone, tx, body, admitted);
	});
}

/** A packet's content, as relays would carry it to the reader. */
export function packetFor(
	{ author, origin }: Way,
	envelope: Uint8Array,
	store = true,
	{ worth, bundle }: Pick<Sending, "worth" | "bundle"> = {},
): Uint8Array {
	const { crypto, signing } = author.phone;
	const handling = { store, relay: true };
	if (origin.kind === "public")
		return signPublic(crypto, envelope, signing, {
			...handling,
			variant: worth === "emergency" ? worth : undefined,
		});
	if (origin.kind === "sealed")
		return (
			sealToKey(crypto, envelope, origin.publicKey, handling) ??
			new Uint8Array()
		);
	const { inbound: key } = origin.key;
	return sealForChannel(crypto, envelope, {
		key,
		store,
		bundle,
		tag: makeTag(crypto, key),
		marked: worth === "mail",
		challenge: null,
	});
}
