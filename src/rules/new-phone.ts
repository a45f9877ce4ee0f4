import { findNamesake } from "./look-alike";
import type { RecognitionFacts } from "./recognition";

export interface PhoneOwner
	extends Pick<
		RecognitionFacts,
		"verified" | "blocked" | "revoked" | "lapsed" | "mismatched"
	> {
	id: string;
	name: string;
	nickname: string;
	/** Higher for a contact who was added later. */
	serial: number;
	/** The user said that this is not the earlier contact of the same name. */
	toldApart: boolean;
}

function isTrusted({ blocked, revoked, mismatched }: PhoneOwner): boolean {
	return !blocked && !revoked && !mismatched;
}

/** Whether the user may say that `newer` is the new phone of `older`. Names play no part in it. */
export function mayReplace(newer: PhoneOwner, older: PhoneOwner): boolean {
	return (
		newer.verified &&
		!newer.lapsed &&
		newer.serial > older.serial &&
		isTrusted(newer) &&
		isTrusted(older)
	);
}

/** Two verified contacts with one name, `contact` among them, whom the user has not told apart yet. */
export function findTwins<Owner extends PhoneOwner>(
	contact: Owner,
	contacts: readonly Owner[],
): { newer: Owner; older: Owner } | undefined {
	return contacts
		.map((other) =>
			other.serial > contact.serial
				? { newer: other, older: contact }
				: { newer: contact, older: other },
		)
		.find(
			({ newer, older }) =>
				older.verified &&
				!newer.toldApart &&
				mayReplace(newer, older) &&
				[newer.nickname, newer.name].some((name) =>
					findNamesake([older], name),
				),
		);
}
