import { REPORT_REASON_LIMIT, requireText } from "@/src/rules/text";
import type { Phone } from "@/src/services";
import type { Person } from "@/src/stores/contacts";
import {
	deleteReport,
	type Evidence,
	insertReport,
} from "@/src/stores/reports";

/** A note to self. Nobody receives it. */
export function fileReport(
	phone: Phone,
	{ id, name, avatar }: Person,
	reason: string,
	evidence: readonly Evidence[],
): Promise<number> {
	return phone.storage.transact(async (tx) =>
		insertReport(
			tx,
			{
				targetId: id,
				name,
				avatar,
				reason: requireText(reason, REPORT_REASON_LIMIT),
				createdOn: Math.floor(phone.platform.clock.wall()),
			},
			evidence,
		),
	);
}

export function discardReport(phone: Phone, reportId: number): Promise<void> {
	return phone.storage.transact((tx) => deleteReport(tx, reportId));
}
