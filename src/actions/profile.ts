import { base64 } from "@scure/base";
import { ADULT_AGE } from "@/src/rules/age";
import { requireNickname } from "@/src/rules/nickname";
import {
	type FieldAudience,
	obstacleToPublic,
	type PhotoOffer,
	PROFILE_PHOTO_BUDGET,
	type ProfileField,
	requireWritten,
	type WrittenField,
} from "@/src/rules/profile";
import type { Phone } from "@/src/services";
import type { Me } from "@/src/services/identity";
import { circumstancesOf } from "@/src/services/profile/cards";
import { requireNormalMode } from "@/src/services/standing";
import { importOwnFile } from "@/src/services/transfers/sending";
import { updateIdentity } from "@/src/stores/identity";
import {
	getOwnProfile,
	publishAvatar,
	restoreAvatarAudience,
	saveAudience,
	saveField,
} from "@/src/stores/profile";
import type { Transaction } from "@/src/stores/transaction";
import { Refusal } from "@/src/text/refusal";

// A value and its audience are saved together, so that nothing goes to a wider audience in between.

function requireAudience(
	phone: Phone,
	field: ProfileField,
	audience: FieldAudience,
): void {
	const obstacle =
		audience === "public" && obstacleToPublic(field, circumstancesOf(phone));
	if (obstacle)
		throw new Refusal("cannotBePublic", { obstacle, age: ADULT_AGE });
}

function edit(
	phone: Phone,
	write: (tx: Transaction) => Promise<void>,
): Promise<void> {
	return phone.storage.transact((tx) =>
		phone.profile.edit(tx, () => write(tx)),
	);
}

async function changeMe(
	{ me }: Phone,
	tx: Transaction,
	change: Pick<Me, "nickname"> | Pick<Me, "avatar">,
): Promise<void> {
	await updateIdentity(tx, me.get().id, change);
	tx.afterCommit(() => me.set({ ...me.get(), ...change }));
}

export function saveNickname(phone: Phone, typed: string): Promise<void> {
	return edit(phone, async (tx) => {
		const nickname = requireNickname(typed);
		await changeMe(phone, tx, { nickname });
		if (nickname !== phone.me.get().nickname)
			await phone.hooks.renamed.run(tx, nickname);
	});
}

export function saveAvatar(
	phone: Phone,
	avatar: number,
	audience: FieldAudience,
): Promise<void> {
	return edit(phone, async (tx) => {
		requireAudience(phone, "avatar", audience);
		await changeMe(phone, tx, { avatar });
		await saveAudience(tx, "avatar", audience);
	});
}

/** Saves a text field and who may see it. A blank text removes the field. */
export function saveWritten(
	phone: Phone,
	field: WrittenField,
	typed: string,
	audience: FieldAudience,
): Promise<void> {
	return edit(phone, (tx) => {
		requireAudience(phone, field, audience);
		return saveField(tx, {
			id: field,
			audience,
			value: requireWritten(field, typed),
		});
	});
}

interface NewPhoto extends Pick<PhotoOffer, "blur" | "width" | "height"> {
	uri: string;
}

/** With a null `photo`, only the audience changes. Making it public needs `warned`: the user has just read the warning. */
export async function savePhoto(
	phone: Phone,
	photo: NewPhoto | null,
	audience: FieldAudience,
	warned = false,
): Promise<void> {
	requireAudience(phone, "photo", audience);
	if (audience === "public" && !warned) throw new Refusal("photoWarningUnread");
	if (!photo) return edit(phone, (tx) => saveAudience(tx, "photo", audience));
	const { uri, blur, width, height } = photo;
	await importOwnFile(phone, uri, (tx, file) => {
		if (file.sizeBytes > PROFILE_PHOTO_BUDGET.bytes)
			throw new Refusal("profilePhotoTooLarge");
		return phone.profile.edit(tx, () =>
			saveField(tx, {
				id: "photo",
				audience,
				value: base64.encode(blur),
				transferId: file.id,
				width,
				height,
			}),
		);
	});
}

/** Keeps the audience for the next photo, except that public falls back to contacts. */
export function removePhoto(phone: Phone): Promise<void> {
	return edit(phone, async (tx) => {
		const { photo } = (await getOwnProfile(tx)).audiences;
		await saveField(tx, {
			id: "photo",
			audience: photo === "public" ? "contacts" : photo,
		});
	});
}

/** The avatar is public while it is on, and then returns to its earlier audience. */
export async function setSociable(
	phone: Phone,
	sociable: boolean,
): Promise<void> {
	if (sociable) {
		requireNormalMode(phone);
		await edit(phone, publishAvatar);
	}
	await phone.settings.update({ sociable });
	if (!sociable) await edit(phone, restoreAvatarAudience);
}
