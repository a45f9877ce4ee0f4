import assert from "node:assert/strict";
import { encode } from "cborg";
import { nameOf, waysOf } from "@/sim/forging";
import { databaseOf } from "@/sim/inspection";
import { idOf, sighting } from "@/sim/people";
import type { Handset } from "@/sim/world";
import { admit } from "@/src/inbound/admission";
import type { PayloadHandler } from "@/src/inbound/handler";
import { HANDLERS } from "@/src/inbound/handlers";
import { MAX_PAYLOAD_BYTES } from "@/src/mesh/types";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { MAX_HOPS, MAX_LIFETIME } from "@/src/protocol/wire/packet";
import { recognisedContact } from "@/src/services/standing";
import { updateKey } from "@/src/stores/channel-keys";
import { createInventor } from "./fields";
import { addedField } from "./mutation";
import type { Round, Targets } from "./types";

export type Overheard = [fields: object, handler: PayloadHandler][];

/** Starts a key renewal with each contact, and gives the keys to which a new secret may now be sealed. */
async function openOffers({ phone }: Handset): Promise<object[]> {
	const { crypto, keyring, storage } = phone;
	const seed = crypto.random(KEY_BYTES);
	const wrappedThrowAway = keyring.wrap(seed);
	for (const { id } of keyring.live.get().filter((key) => key.provesLinks))
		await storage.transact((tx) => updateKey(tx, id, { wrappedThrowAway }));
	return [{ offeredKey: crypto.sealingKeys(seed).publicKey }];
}

/** Well-formed, correctly signed payloads for every handler that there is, through admission. */
export async function payloadTargets(
	round: Round,
	overheard: Overheard,
): Promise<Targets> {
	const { user, friend, acquaintance, stranger, waver, random } = round;
	const { pick, between } = random;
	const inventor = createInventor(random, stranger.phone.crypto);
	const honest = [...overheard];
	(await openOffers(user)).forEach(inventor.learn);
	const changes = databaseOf(user).prepare("SELECT total_changes()").pluck();

	async function attempt(
		handler: PayloadHandler,
		examples: object[],
	): Promise<boolean> {
		const { type, source } = handler;
		const { phone } = user;
		for (const [fields] of overheard.splice(0)) inventor.learn(fields);
		const insider =
			["contact", "group", "membership", "fill"].includes(source) &&
			between(0, 9) > 0;
		const author = pick(
			insider
				? [friend, friend, acquaintance]
				: [friend, acquaintance, stranger, waver],
		);
		const ways = waysOf(source, author, user);
		if (ways.length === 0) return false;
		const { origin, enclose } = pick(ways);
		const fields = inventor.invent(type.shape, pick([{}, ...examples]));
		const added = between(0, 7) ? [] : [addedField(random)];
		const body = encode([...Object.values(fields), ...added]);
		const payload = enclose({ ...type, body });
		if (payload.length > MAX_PAYLOAD_BYTES) return false;
		const arrival = {
			origin,
			payload,
			link: sighting(user, author)?.link ?? "a link that has gone",
			hops: pick([1, 1, 1, MAX_HOPS]),
			remaining: pick([1, MAX_LIFETIME, between(1, MAX_LIFETIME)]),
		};
		return phone.storage
			.transact(async (tx) => {
				const before = changes.get();
				const taken = await admit(phone, tx, arrival);
				// Some hostile values are kept, so that later payloads can build on them.
				if (between(0, 3)) overheard.length = 0;
				// A change of members is acted on even where its sender may get no receipt.
				const unconfirmed =
					source === "membership" &&
					(await recognisedContact(phone, tx, idOf(author))) === null;
				assert(
					taken || unconfirmed || changes.get() === before,
					"A refused payload wrote something",
				);
				return taken;
			})
			.catch((error) => Promise.reject(Object.assign(error, { fields })));
	}

	return Object.fromEntries(
		HANDLERS.map((handler) => {
			const examples = honest
				.filter(([, { type }]) => type === handler.type)
				.map(([fields]) => fields);
			return [`payload ${nameOf(handler)}`, () => attempt(handler, examples)];
		}),
	);
}
