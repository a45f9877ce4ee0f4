import { ID_START_DIGITS, type Label } from "@/src/protocol/wire/labels";
import { MARK_BYTES } from "@/src/protocol/wire/packet";
import type { Reader } from "@/src/stores/transaction";
import { AFTER_DIGITS, LIMIT, selectJson } from "./sql";

/** Of the spread packets that follow this start of an ID within its grade, in order. */
export function labelsAfter(
	db: Reader,
	after: string,
	limit: number,
): Promise<Label[]> {
	return selectJson(
		db,
		`SELECT json_group_array(label) AS json FROM (
			SELECT substr(id, 1, ${ID_START_DIGITS}) || lower(hex(substr(content, -${MARK_BYTES}))) AS label
			FROM relay_packets INDEXED BY relay_packets_spread
			WHERE spread = 1 AND id > ? AND id < ? ORDER BY id ${LIMIT})`,
		after + AFTER_DIGITS,
		after.charAt(0) + AFTER_DIGITS,
		limit,
	);
}

/**
 * Those whose packets this phone neither holds nor has finished carrying. One that it
 * was itself an end of comes with that channel.
 */
export function unheldLabels(
	db: Reader,
	labels: Label[],
): Promise<[label: Label, settledOn: string | null][]> {
	const startsSo = `id BETWEEN start AND start || '${AFTER_DIGITS}'`;
	return selectJson(
		db,
		`SELECT json_group_array(json_array(label, done.channel)) AS json
		FROM (SELECT DISTINCT value AS label, substr(value, 1, ${ID_START_DIGITS}) AS start FROM json_each(?))
		LEFT JOIN settled_packets AS done ON done.${startsSo}
		WHERE (done.id IS NULL OR done.channel IS NOT NULL)
			AND NOT EXISTS (SELECT 1 FROM relay_packets AS held WHERE held.${startsSo})`,
		JSON.stringify(labels),
	);
}
