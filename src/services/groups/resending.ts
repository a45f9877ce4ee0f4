import { z } from "zod";
import {
	countField,
	keyField,
	sealedSecretFields,
} from "@/src/protocol/fields";
import { groupRosterPayload } from "@/src/protocol/payloads/groups";
import { defineRecord } from "@/src/protocol/record";
import { getMembership } from "@/src/stores/memberships";
import type { Core } from "../core";
import { onResend } from "../resending";
import { refOf } from "../sending";
import { recognisedContact } from "../standing";
import { sendOnMembership } from "./membership";
import { sendInvitation } from "./owning";

const unsentInvitation = defineRecord({
	revision: z.unknown(),
	nonce: z.unknown(),
	title: z.unknown(),
	secret: keyField,
});

/** The group may have a newer key by now, but this one opens what was written in between. */
const unsentRoster = defineRecord({
	revision: countField,
	...sealedSecretFields,
	members: z.array(z.tuple([keyField, z.string()])),
	position: countField,
});

/** Joins and farewells need nothing here, as they are sent again whenever they expire. */
export function resendMemberships(core: Core): void {
	onResend(core, "group invitation", async (tx, id, { record }) => {
		const membership = await getMembership(tx, id);
		const unsent = unsentInvitation.decode(record);
		if (
			membership &&
			unsent &&
			(await recognisedContact(core, tx, membership.peerId))
		)
			await sendInvitation(core, tx, membership, unsent.secret);
	});
	onResend(core, "group roster", async (tx, name, { record }) => {
		const [id = ""] = name.split("/");
		const unsent = unsentRoster.decode(record);
		if (!unsent || (await getMembership(tx, id))?.expiresAt !== null) return;
		const roster = groupRosterPayload.make(unsent);
		await sendOnMembership(core, tx, id, roster, refOf("group roster", name));
	});
}
