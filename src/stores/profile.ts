import { hexToBytes } from "@noble/ciphers/utils.js";
import { base64 } from "@scure/base";
import {
	BLANK_CARD,
	type FieldAudience,
	type OwnProfile,
	type ProfileField,
} from "@/src/rules/profile";
import { getIdentity } from "./identity";
import { deleteRow, hasRow, insertRow } from "./rows";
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

/** A change also cancels the return to the audience from before Sociable. */
export async function saveAudience(
	tx: Transaction,
	field: ProfileField,
	audience: FieldAudience,
): Promise<void> {
	await tx.run(
		`INSERT INTO profile_fields (id, audience) VALUES (?, ?) ON CONFLICT DO UPDATE
		SET audience = excluded.audience, beforeSociable = NULL WHERE audience <> excluded.audience`,
		field,
		audience,
	);
}

/** Makes the avatar public until `restoreAvatarAudience`. */
export async function publishAvatar(tx: Transaction): Promise<void> {
	await tx.run(
		`INSERT INTO profile_fields (id, audience, beforeSociable) VALUES ('avatar', 'public', 'contacts')
		ON CONFLICT DO UPDATE SET audience = 'public', beforeSociable = audience WHERE audience <> 'public'`,
	);
}

export async function restoreAvatarAudience(tx: Transaction): Promise<void> {
	await tx.run(
		"UPDATE profile_fields SET audience = beforeSociable, beforeSociable = NULL WHERE beforeSociable IS NOT NULL",
	);
}

export async function narrowPublicFields(tx: Transaction): Promise<void> {
	await restoreAvatarAudience(tx);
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
		"SELECT card FROM contact_cards WHERE id = ? AND length(card) > 0",
		contactId,
	);
	return row ? base64.encode(row.card) : "";
}

export async function saveContactCard(
	tx: Transaction,
	id: string,
	card: Uint8Array,
	expiresAt: number | null = null,
): Promise<void> {
	await (card.length > 0
		? insertRow(tx, "contact_cards", { id, card, expiresAt }, "REPLACE")
		: deleteRow(tx, "contact_cards", id));
}

/** Empties a card. Unlike a blank one, it keeps its row, so that it is asked for again. */
export function lapseCard(tx: Transaction, id: string): Promise<void> {
	return tx.run(
		"UPDATE contact_cards SET card = x'', expiresAt = NULL WHERE id = ?",
		id,
	);
}

export function hasCardLapsed(db: Reader, id: string): Promise<boolean> {
	return hasRow(
		db,
		"SELECT 1 FROM contact_cards WHERE id = ? AND length(card) = 0",
		id,
	);
}

export function postponeCardLapse(
	tx: Transaction,
	id: string,
	expiresAt: number,
): Promise<void> {
	return tx.run(
		"UPDATE contact_cards SET expiresAt = ? WHERE id = ? AND expiresAt IS NOT NULL",
		expiresAt,
		id,
	);
}

/** The id of the contact whose card is due to lapse first. */
export async function firstOverdueCard(db: Reader): Promise<string> {
	const row = await db.get<{ id: string }>(
		"SELECT id FROM contact_cards WHERE expiresAt IS NOT NULL ORDER BY expiresAt LIMIT 1",
	);
	return row?.id ?? "";
}
