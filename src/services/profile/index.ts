import { equalBytes } from "@noble/ciphers/utils.js";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Payload } from "@/src/protocol/payload";
import { encodeCardFor, profilePayload } from "@/src/protocol/payloads/profile";
import type { OwnProfile } from "@/src/rules/profile";
import { PROFILE_FIELDS } from "@/src/rules/profile";
import { listContactIds } from "@/src/stores/contacts";
import {
	getOwnProfile,
	narrowPublicFields,
	restoreAvatarAudience,
} from "@/src/stores/profile";
import { listCopies, listServings } from "@/src/stores/profile-photos";
import type { Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import { refOf } from "../sending";
import { keepContactsTold } from "../updates";
import { circumstancesOf } from "./cards";
import { dropCopies, reviewStrangersCopies } from "./fetching";
import { lapseHeldCards } from "./held-cards";
import { reviewServings } from "./serving";
import { withdrawCardsOnParting } from "./withdrawal";

export const PROFILE_TOPIC = "profile";

export interface ProfileKeeper {
	/** Null until it has loaded. */
	own: Watchable<OwnProfile | null>;
	/** Runs `write`, then tells everyone whose view it changed, and nobody else. */
	edit(tx: Transaction, write: () => Promise<void>): Promise<void>;
	tell(tx: Transaction, contactId: string): Promise<void>;
}

/**
 * Rechecks who may have which photo when cards, links or settings change. It
 * idles while no photo is being served and no stranger's is held.
 */
function maintainPhotos(core: Core): void {
	const tables = ["photo_copies", "photo_servings"];
	let idle = false;

	function review(): void {
		if (idle) return;
		core.storage.background("reviewing photos", async (tx) => {
			idle =
				(await listServings(tx)).length +
					(await listCopies(tx, null)).length ===
				0;
			if (idle) return;
			await reviewServings(core, tx, await getOwnProfile(tx));
			await reviewStrangersCopies(core, tx);
		});
	}

	review();
	core.onStop(core.settings.watch(review));
	core.onStop(core.mesh.neighbours.watch(review));
	core.onStop(
		core.storage.onCommit((written) => {
			if (!tables.some((table) => written.has(table))) return;
			idle = false;
			review();
		}),
	);
	core.hooks.recognitionEnded.add((tx, contactId) => dropCopies(tx, contactId));
	core.hooks.modeChanged.add((tx) => dropCopies(tx, null));
	for (const table of tables) keepDeadline(core, { table });
}

export function keepProfile(core: Core): ProfileKeeper {
	const own = createWritable<OwnProfile | null>(null);

	function publish(profile = own.get()): void {
		if (!profile) return;
		own.set(profile);
		const card = encodeCardFor("stranger", profile, circumstancesOf(core));
		// Announcing an unchanged card would reveal that a private field was edited.
		if (!equalBytes(card, core.publicCard.get())) core.publicCard.set(card);
	}

	function updateFor(
		profile: OwnProfile,
		verified: boolean,
		revision = 0,
	): Payload {
		const card = encodeCardFor(
			verified ? "verified" : "contact",
			profile,
			circumstancesOf(core),
		);
		return profilePayload.make({ revision, nickname: profile.nickname, card });
	}

	const tell = keepContactsTold(
		core,
		PROFILE_TOPIC,
		async (tx, { verified }, revision) =>
			updateFor(await getOwnProfile(tx), verified, revision),
	);

	async function edit(
		tx: Transaction,
		write: () => Promise<void>,
	): Promise<void> {
		const before = await getOwnProfile(tx);
		await write();
		const after = await getOwnProfile(tx);
		await reviewServings(core, tx, after, before.values.photo);
		const affected: string[] = [];
		for (const verified of [true, false])
			if (
				!equalBytes(
					updateFor(before, verified).body,
					updateFor(after, verified).body,
				)
			)
				affected.push(
					...(await listContactIds(tx, verified ? "verified" : "unverified")),
				);
		// An update that is still waiting may hold a field that its contact may no longer see.
		if (
			PROFILE_FIELDS.some(
				(field) => before.audiences[field] !== after.audiences[field],
			)
		)
			for (const id of affected)
				await core.mesh.cancel(tx, { ref: refOf(PROFILE_TOPIC, id) });
		await core.backlog.start(tx, "send profile", affected);
		tx.afterCommit(() => publish(after));
	}

	core.backlog.define("send profile", { perStep: 16, handle: tell });
	core.storage.background("profile", async (tx) => {
		publish(await getOwnProfile(tx));
		// Sociable may have ended in 0.1.0, or just before the app was killed.
		if (!core.settings.get().sociable)
			await edit(tx, () => restoreAvatarAudience(tx));
	});
	core.onStop(core.settings.watch(() => publish()));
	// A change of mode narrows public fields, so that nothing becomes public again without the user choosing it.
	core.hooks.modeChanged.add((tx) => edit(tx, () => narrowPublicFields(tx)));
	maintainPhotos(core);
	withdrawCardsOnParting(core, PROFILE_TOPIC);
	lapseHeldCards(core);
	return { own, edit, tell };
}
