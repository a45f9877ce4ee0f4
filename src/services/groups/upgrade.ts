// Carries on the groups that 0.1.0 left.
import { bytesToHex } from "@noble/ciphers/utils.js";
import { z } from "zod";
import {
	countField,
	keyField,
	sealedSecretFields,
} from "@/src/protocol/fields";
import {
	encodeRoster,
	groupRosterPayload,
} from "@/src/protocol/payloads/groups";
import { defineRecord } from "@/src/protocol/record";
import { getMembership } from "@/src/stores/memberships";
import { getSeat, listUnmarked, replaceMark } from "@/src/stores/seats";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { onResend } from "../resending";
import { refOf } from "../sending";
import { recognisedContact } from "../standing";
import { sendInvitation, setInvitationDeadline } from "./inviting";
import { sendOnMembership } from "./membership";
import { seatKeyOf } from "./roster";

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

async function markMembers(core: Core, tx: Transaction): Promise<void> {
	for (const unmarked of await listUnmarked(tx)) {
		const key = seatKeyOf(core, unmarked.groupId, unmarked.mark);
		await replaceMark(tx, unmarked, key.mark);
		if ((await getSeat(tx, key))?.state === "invited")
			await setInvitationDeadline(tx, key, core.lifetime.now());
	}
}

export function upgradeGroups(core: Core): void {
	core.storage.background("marking members", (tx) => markMembers(core, tx));
	onResend(core, "group invitation", async (tx, id, { record }) => {
		const membership = await getMembership(tx, id);
		const unsent = unsentInvitation.decode(record);
		if (!membership?.mark || !unsent) return;
		const { groupId, mark } = membership;
		const invitee = await getSeat(tx, { groupId, mark });
		if (await recognisedContact(core, tx, invitee?.id ?? ""))
			await sendInvitation(core, tx, membership, unsent.secret);
	});
	onResend(core, "group roster", async (tx, name, { record }) => {
		const [id = ""] = name.split("/");
		const membership = await getMembership(tx, id);
		const unsent = unsentRoster.decode(record);
		if (!unsent || membership?.expiresAt !== null) return;
		const members = encodeRoster(
			unsent.members.map(([key]) => ({
				mark: seatKeyOf(core, membership.groupId, bytesToHex(key)).mark,
				state: "joined",
				position: 0,
				lastSequence: 0,
			})),
		);
		const roster = groupRosterPayload.make({
			...unsent,
			members,
			handovers: [],
			uncheckedJoins: [],
		});
		await sendOnMembership(core, tx, id, roster, refOf("group roster", name));
	});
}
