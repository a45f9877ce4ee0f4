import { hexToBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import {
	BLANK_CARD,
	type FieldAudience,
	type OwnProfile,
	type ProfileField,
} from "@/src/rules/profile";
import { getIdentity } from "./identity";
import { deleteRow, insertRow } from "./rows";
import type { Reader, Transaction } from "./transaction";
import { getTransfer } from "./transfers";

interface FieldRow {
	id: ProfileField;
	audience: FieldAudience;
	value: string;
	transferId: string | null;
	width: number;
	height: number;
}

export async function getOwnProfile(db: Reader): Promise<OwnProfile> {
	const { nickname = "", avatar = null } = (await getIdentity(db)) ?? {};
	const profile: OwnProfile = {
		nickname,
		values: { ...BLANK_CARD, avatar },
		audiences: {
			avatar: "contacts",
			photo: "contacts",
			about: "contacts",
			availability: "contacts",
			interests: "contacts",
		},
		photoFile: null,
	};
	const rows = await db.all<FieldRow>("SELECT * FROM profile_fields");
	for (const { id, audience, value, transferId, width, height } of rows) {
		profile.audiences[id] = audience;
		if (id !== "avatar" && id !== "photo") profile.values[id] = value;
		const file = transferId && (await getTransfer(db, transferId));
		if (!file) continue;
		profile.photoFile = file.id;
		profile.values.photo = {
			blur: base64.decode(value),
			width,
			height,
			sizeBytes: file.sizeBytes,
			sha256: hexToBytes(file.sha256),
		};
	}
	return profile;
}

/** Replaces the whole field. */
export async function saveField(
	tx: Transaction,
	field: Pick<FieldRow, "id" | "audience"> & Partial<FieldRow>,
): Promise<void> {
	await insertRow(tx, "profile_fields", field, "REPLACE");
}

export async function saveAudience(
	tx: Transaction,
	field: ProfileField,
	audience: FieldAudience,
): Promise<void> {
	await tx.run(
		"INSERT INTO profile_fields (id, audience) VALUES (?, ?) ON CONFLICT DO UPDATE SET audience = excluded.audience",
		field,
		audience,
	);
}

export async function narrowPublicFields(tx: Transaction): Promise<void> {
	await tx.run(
		"UPDATE profile_fields SET audience = 'contacts' WHERE audience = 'public'",
	);
}

/** In base64, as screens are given plain JSON. */
export async function getContactCard(
	db: Reader,
	contactId: string,
): Promise<string> {
	const row = await db.get<{ card: Uint8Array }>(
		"SELECT card FROM contact_cards WHERE id = ?",
		contactId,
	);
	return row ? base64.encode(row.card) : "";
}

export async function saveContactCard(
	tx: Transaction,
	id: string,
	card: Uint8Array,
): Promise<void> {
	await (card.length > 0
		? insertRow(tx, "contact_cards", { id, card }, "REPLACE")
		: deleteRow(tx, "contact_cards", id));
}
