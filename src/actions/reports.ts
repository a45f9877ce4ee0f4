import { REPORT_NOTE_LIMIT, type ReportKind } from "@/src/rules/report";
import { requireText } from "@/src/rules/text";
import type { Phone } from "@/src/services";
import { getKnownNickname } from "@/src/stores/blocks";
import { getContact, type Person } from "@/src/stores/contacts";
import {
	deleteReport,
	type Evidence,
	insertReport,
} from "@/src/stores/reports";
import { Refusal } from "@/src/text/refusal";

/** Saves a report on this phone. Nobody receives it. */
export function fileReport(
	phone: Phone,
	{ id, name, avatar }: Person,
	{ kind, note = "" }: { kind: ReportKind | null; note?: string },
	evidence: readonly Evidence[],
): Promise<number> {
	return phone.storage.transact(async (tx) => {
		if (!kind) throw new Refusal("reportKindMissing");
		const shownName = (await getContact(tx, id))?.name ?? name;
		const nickname = (await getKnownNickname(tx, id)) ?? name;
		return insertReport(
			tx,
			{
				targetId: id,
				name: nickname,
				label: shownName === nickname ? null : shownName,
				avatar,
				kind,
				note: note.trim() && requireText(note, REPORT_NOTE_LIMIT),
				createdOn: Math.floor(phone.platform.clock.wall()),
			},
			evidence,
		);
	});
}

export function discardReport(phone: Phone, reportId: number): Promise<void> {
	return phone.storage.transact((tx) => deleteReport(tx, reportId));
}
