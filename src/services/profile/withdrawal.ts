import { kindOfChannel, subjectOfChannel } from "@/src/protocol/channels";
import { encodeCard, profilePayload } from "@/src/protocol/payloads/profile";
import { BLANK_CARD, cardFor, hasMoreThanAvatar } from "@/src/rules/profile";
import { getContact } from "@/src/stores/contacts";
import { getOwnProfile } from "@/src/stores/profile";
import type { Transaction } from "@/src/stores/transaction";
import { nextRevision } from "@/src/stores/updates";
import type { Core } from "../core";
import { DIRECTLY, sendPayload, toContact } from "../sending";
import { recognisedContact } from "../standing";
import { circumstancesOf } from "./cards";

export function contactsInRange({ mesh }: Core): string[] {
	return mesh.neighbours
		.get()
		.flatMap(({ channels }) => channels)
		.filter((channel) => kindOfChannel(channel) === "contact")
		.map(subjectOfChannel);
}

/**
 * As recognition ends, sends a contact in range a last card with only the avatar. It looks like
 * any other edit. A blocked person gets none, as a block must look like walking away.
 */
export function withdrawCardsOnParting(core: Core, topic: string): void {
	async function withdraw(tx: Transaction, contactId: string): Promise<void> {
		const contact = await getContact(tx, contactId);
		if (!contact || contact.blocked) return;
		const profile = await getOwnProfile(tx);
		// What they were last sent, which was before any switch to protected mode.
		const held = cardFor(contact.verified ? "verified" : "contact", profile, {
			...circumstancesOf(core),
			mode: "normal",
		});
		if (!hasMoreThanAvatar(held)) return;
		const update = profilePayload.make({
			revision: await nextRevision(tx, contactId, topic),
			nickname: profile.nickname,
			card: encodeCard({ ...BLANK_CARD, avatar: held.avatar }),
		});
		await sendPayload(core, tx, toContact(contactId), update, {
			...DIRECTLY,
			last: true,
		});
	}

	core.hooks.recognitionEnded.add(
		async (tx, contactId) =>
			contactsInRange(core).includes(contactId) && withdraw(tx, contactId),
	);
	// A change of mode runs that hook for most contacts only later, when their keys have gone.
	core.hooks.modeChanged.add(async (tx) => {
		for (const contactId of contactsInRange(core))
			if (!(await recognisedContact(core, tx, contactId)))
				await withdraw(tx, contactId);
	});
}
