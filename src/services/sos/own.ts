import type { Payload } from "@/src/protocol/payload";
import { sosPayload } from "@/src/protocol/payloads/help";
import { isEmergency, MAX_POINT_AGE, NO_DETAILS } from "@/src/rules/sos";
import { listContactIds } from "@/src/stores/contacts";
import {
	addSosRecipient,
	dropSosRecipient,
	getOwnSos,
	markPublicTold,
	markSosDelivered,
	type OwnSos,
	saveOwnSos,
} from "@/src/stores/own-sos";
import type { Reader, Transaction } from "@/src/stores/transaction";
import { nextRevision } from "@/src/stores/updates";
import { Priority } from "@/src/transport/types";
import type { Core } from "../core";
import { keepDeadline } from "../deadlines";
import {
	hasNeverLeft,
	lifespanOf,
	sendToEveryone,
	sendToEveryoneInAnyMode,
} from "../posts";
import { onResend } from "../resending";
import {
	onProgress,
	PATIENTLY,
	refOf,
	sendPayload,
	toContact,
} from "../sending";
import { isNormalMode, recognisedContact } from "../standing";

const SOS_TOPIC = "sos";
const EVERYONE = "everyone";
const PUBLICLY = {
	ref: refOf(SOS_TOPIC, EVERYONE),
	priority: Priority.control,
	worth: "emergency",
} as const;

type SosContent = Pick<
	OwnSos,
	"status" | "audience" | "text" | "place" | "point" | "pointAge" | "locating"
>;

/** The position of an earlier status, for one that is written now. */
export function keptPosition(
	core: Core,
	{ point, pointAge, writtenAt }: OwnSos,
): Pick<OwnSos, "point" | "pointAge"> {
	const age = core.lifetime.now() - writtenAt + (pointAge ?? 0);
	return { point, pointAge: point && Math.min(age, MAX_POINT_AGE) };
}

export async function mayBeWithStrangers(
	db: Reader,
	sos: OwnSos,
): Promise<boolean> {
	return (
		sos.wentPublic ||
		(sos.owedToPublic && !(await hasNeverLeft(db, PUBLICLY.ref)))
	);
}

function payloadOf(core: Core, sos: OwnSos): Payload {
	return sosPayload.make({ ...sos, nickname: core.me.get().nickname });
}

async function tellContact(
	core: Core,
	tx: Transaction,
	sos: OwnSos,
	contactId: string,
): Promise<void> {
	const contact = await recognisedContact(core, tx, contactId);
	if (!contact?.verified || !(await addSosRecipient(tx, contactId))) return;
	await sendPayload(core, tx, toContact(contactId), payloadOf(core, sos), {
		...PATIENTLY,
		priority: Priority.control,
		worth: "mail",
		lifetime: sos.expiresAt - core.lifetime.now(),
		ref: refOf(SOS_TOPIC, contactId),
	});
}

function tellEveryone(core: Core, tx: Transaction, sos: OwnSos): Promise<void> {
	return sendToEveryone(core, tx, payloadOf(core, sos), {
		...PUBLICLY,
		edition: { topic: SOS_TOPIC, revision: sos.revision },
		lifetime: sos.expiresAt - core.lifetime.now(),
	});
}

/**
 * Statuses have even revisions, so a withdrawal can take the odd one
 * between the last public status and the next private one.
 */
function withdrawFromPublic(
	core: Core,
	tx: Transaction,
	sos: OwnSos,
): Promise<void> {
	const revision = sos.publicRevision + 1;
	const withdrawal = sosPayload.make({
		...NO_DETAILS,
		// It may leave in protected mode, which makes no nickname public.
		nickname: "SOS",
		revision,
		since: revision,
		status: "withdrawn",
		audience: "everyone",
	});
	return sendToEveryoneInAnyMode(core, tx, withdrawal, {
		...PUBLICLY,
		edition: { topic: SOS_TOPIC, revision },
	});
}

/** Replaces the user's status, here and in all that waits to be sent. Resolves with its revision. */
export async function publishSos(
	core: Core,
	tx: Transaction,
	content: SosContent,
): Promise<number> {
	const last = await getOwnSos(tx);
	const revision = 2 * (await nextRevision(tx, core.me.get().id, SOS_TOPIC));
	const isPublic = content.audience === "everyone";
	const narrowed = !isPublic && last?.audience === "everyone";
	const wentPublic = last !== null && (await mayBeWithStrangers(tx, last));
	const sameNews =
		last?.status === content.status &&
		last.text === content.text &&
		last.place === content.place;
	const sos: OwnSos = {
		...content,
		...lifespanOf(core),
		revision,
		since: sameNews ? last.since : revision,
		publicRevision: isPublic ? revision : (last?.publicRevision ?? 0),
		wentPublic,
		owedToPublic: isPublic || (wentPublic && (narrowed || last.owedToPublic)),
	};
	await saveOwnSos(tx, sos);
	await core.backlog.start(
		tx,
		"send sos",
		await listContactIds(tx, "verified"),
	);
	if (isPublic) await tellEveryone(core, tx, sos);
	else if (narrowed && wentPublic) await withdrawFromPublic(core, tx, sos);
	else if (narrowed) await core.mesh.cancel(tx, { ref: PUBLICLY.ref });
	return revision;
}

/** Withdraws a public SOS from strangers. It still stands for verified contacts. */
export async function narrowSos(core: Core, tx: Transaction): Promise<void> {
	const sos = await getOwnSos(tx);
	if (
		sos?.audience === "everyone" &&
		(isEmergency(sos.status) || sos.owedToPublic)
	)
		await publishSos(core, tx, {
			...sos,
			...keptPosition(core, sos),
			audience: "verified",
		});
}

export function maintainOwnSos(core: Core): void {
	const { hooks } = core;

	async function tellNewcomer(
		tx: Transaction,
		contactId: string,
	): Promise<void> {
		const sos = await getOwnSos(tx);
		if (sos && isEmergency(sos.status))
			await tellContact(core, tx, sos, contactId);
	}

	core.backlog.define("send sos", {
		perStep: 16,
		async handle(tx, contactId) {
			const sos = await getOwnSos(tx);
			if (sos && sos.expiresAt > core.lifetime.now())
				await tellContact(core, tx, sos, contactId);
		},
	});
	keepDeadline(core, { table: "own_sos" });
	hooks.recognitionBegan.add(tellNewcomer);
	hooks.trustChanged.add(tellNewcomer);
	hooks.recognitionEnded.add(dropSosRecipient);
	onProgress(core, SOS_TOPIC, async (tx, whom, progress) => {
		if (progress === "delivered") await markSosDelivered(tx, whom);
		if (progress === "relayed" && whom === EVERYONE) await markPublicTold(tx);
	});
	onResend(core, SOS_TOPIC, async (tx, whom) => {
		const sos = await getOwnSos(tx);
		if (!sos) return;
		if (whom !== EVERYONE) {
			await dropSosRecipient(tx, whom);
			await tellContact(core, tx, sos, whom);
		} else if (sos.audience === "everyone" && isNormalMode(core))
			await tellEveryone(core, tx, sos);
		else await withdrawFromPublic(core, tx, sos);
	});
	hooks.modeChanged.add(
		async (tx, mode) => mode === "protected" && narrowSos(core, tx),
	);
}
