import type { Contact } from "@/src/stores/contacts";
import { listContactIds } from "@/src/stores/contacts";
import { deleteSos, getSosRow, listSosEndingBy } from "@/src/stores/sos";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { withdrawNotice } from "../notices";
import { isNormalMode, recognisedContact } from "../standing";

export function sosNoticeId(authorId: string): string {
	return `sos-${authorId}`;
}

/** The contact, if they are verified and neither revoked nor blocked. */
export async function trustedContact(
	core: Core,
	db: Reader,
	personId: string,
): Promise<Contact | null> {
	const contact = await recognisedContact(core, db, personId);
	return contact?.verified ? contact : null;
}

export async function eraseSos(
	core: Core,
	tx: Transaction,
	authorId: string,
): Promise<void> {
	await deleteSos(tx, authorId);
	withdrawNotice(core, tx, sosNoticeId(authorId));
}

export function maintainOthersSos(core: Core): void {
	const { hooks } = core;
	keepDeadline(core, {
		table: "sos_statuses",
		async due(tx, now) {
			for (const { id } of await listSosEndingBy(tx, now))
				await eraseSos(core, tx, id);
		},
	});
	hooks.blocked.add((tx, personId) => eraseSos(core, tx, personId));
	// No update to their SOS could reach this phone any more, so remove it rather than show a stale one.
	hooks.recognitionEnded.add(async (tx, contactId) => {
		const sos = await getSosRow(tx, contactId);
		if (sos && !(sos.audience === "everyone" && isNormalMode(core)))
			await eraseSos(core, tx, contactId);
	});
	hooks.modeChanged.add(async (tx, mode) => {
		if (mode === "normal") return;
		const verified = new Set(await listContactIds(tx, "verified"));
		for (const { id } of await listSosEndingBy(tx, Number.MAX_SAFE_INTEGER))
			if (!verified.has(id) || !(await trustedContact(core, tx, id)))
				await eraseSos(core, tx, id);
	});
}
