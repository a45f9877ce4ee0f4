import { bytesToHex } from "@noble/ciphers/utils.js";
import { logFor } from "@/src/lib/logger";
import { createTurns } from "@/src/lib/timing";
import {
	ID_START_BYTES,
	isMarkedFor,
	type Label,
	type LabelMessage,
	MAX_CLAIMS,
	MAX_LABELS,
	startOf,
} from "@/src/protocol/wire/labels";
import { GRADES, gradeOf } from "@/src/protocol/wire/packet";
import { labelsAfter, unheldLabels } from "@/src/stores/mesh/labels";
import { offersInRange } from "@/src/stores/mesh/ranges";
import { findPacket } from "@/src/stores/mesh/relay-packets";
import type { Reader } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";
import type { Context } from "../context";
import { MAIL } from "../limits";
import type { Link } from "../links/link";
import type { ChannelKey } from "../types";
import type { Relay } from ".";

const log = logFor("mesh");
const TEXT_DIGIT = String(GRADES.indexOf("text"));
const FIRST_TEXT = TEXT_DIGIT.padEnd(2 * ID_START_BYTES, "0");
/** Two IDs may start alike. */
const MOST_FOR_A_CLAIM = 2;

/** One look through a neighbour's labels. It starts anywhere, so that short meetings add up. */
interface Look {
	start: string;
	/** It has passed the last ID, and gone on from the first. */
	wrapped: boolean;
	/** Labels asked for and not yet come. */
	asked: number;
	inTurn: ReturnType<typeof createTurns>;
	end(): void;
}

/** Finds this phone's own mail among all that a neighbour carries, and lets neighbours find theirs. */
interface Mail {
	lookOn(link: Link): void;
	hear(db: Reader, link: Link, message: LabelMessage): Promise<void>;
}

/** The keys whose mail this phone is sure to confirm. */
async function mailKeys(
	{ keyIndex, mayRefuse }: Context,
	db: Reader,
): Promise<ChannelKey[]> {
	const doubtful = new Set(await mayRefuse(db));
	return keyIndex.proving().filter(({ channel }) => !doubtful.has(channel));
}

async function lackedAmong(
	{ keyIndex }: Context,
	db: Reader,
	labels: Label[],
): Promise<Label[]> {
	// Knowing a former contact's packet would let them recognise this phone.
	return (await unheldLabels(db, labels))
		.filter(([, channel]) => channel === null || !keyIndex.has(channel))
		.map(([label]) => label);
}

/** Whether that packet would bring a receipt from this phone, which has not had it yet. */
export async function isAwaited(
	context: Context,
	db: Reader,
	label: Label,
): Promise<boolean> {
	const { crypto, keyIndex } = context;
	// The first test spares the database for nearly every label.
	return (
		isMarkedFor(crypto, label, keyIndex.proving()) &&
		isMarkedFor(crypto, label, await mailKeys(context, db)) &&
		(await lackedAmong(context, db, [label])).length > 0
	);
}

export function createMail(relay: Relay): Mail {
	const { crypto, fetcher, keyIndex, sendQueue, storage } = relay;
	const looks = new WeakMap<Link, Look>();

	function browse(link: Link, look: Look, after: string, count: number): void {
		if (looks.get(link) !== look) return;
		look.asked = count;
		void link.say({ type: "browse", after, count });
	}

	/** Where the next page starts, or null once the look has come full circle. */
	function advance(look: Look, labels: Label[]): string | null {
		const last = labels[look.asked - 1];
		if (last) return look.wrapped && last >= look.start ? null : startOf(last);
		if (look.wrapped) return null;
		look.wrapped = true;
		return FIRST_TEXT;
	}

	// In steps, as every label is tried with every key.
	async function claimOwn(link: Link, labels: Label[]): Promise<void> {
		const keys = await storage.transact((db) => mailKeys(relay, db));
		const size = Math.min(
			MAX_CLAIMS,
			Math.ceil(MAIL.checksAStep / keys.length),
		);
		for (let from = 0; from < labels.length && link.open; from += size)
			await storage.transact(async () => {
				const live = keys.filter(({ id }) => keyIndex.byId(id));
				const starts = labels
					.slice(from, from + size)
					.filter((label) => isMarkedFor(crypto, label, live))
					.map(startOf);
				if (starts.length > 0) void link.say({ type: "claim", starts });
			});
	}

	async function takeLabels(
		db: Reader,
		link: Link,
		labels: Label[],
	): Promise<void> {
		const look = looks.get(link);
		if (!look?.asked) return;
		const lacked = await lackedAmong(relay, db, labels);
		const worthGoingOn = lacked.length >= labels.length * MAIL.leastLacking;
		const next = worthGoingOn ? advance(look, labels) : null;
		look.asked = 0;
		look
			.inTurn(async () => {
				if (next) browse(link, look, next, MAX_LABELS);
				await claimOwn(link, lacked);
				if (!next) look.end();
			})
			.catch((error) => link.open && log.failure("looking for mail", error));
	}

	async function serveClaim(
		db: Reader,
		link: Link,
		start: string,
	): Promise<void> {
		for (const { id } of await offersInRange(db, start, MOST_FOR_A_CLAIM)) {
			sendQueue.forget(link, id);
			sendQueue.serve(link, "claimed", (reader) => findPacket(reader, id), id);
		}
	}

	return {
		lookOn(link) {
			const resume = fetcher.pauseStock(link);
			const look: Look = {
				start: TEXT_DIGIT + bytesToHex(crypto.random(ID_START_BYTES)).slice(1),
				wrapped: false,
				asked: 0,
				inTurn: createTurns(),
				end() {
					looks.delete(link);
					cancelDeadline();
					resume();
				},
			};
			const cancelDeadline = link.after(MAIL.lasts, look.end);
			looks.set(link, look);
			browse(link, look, look.start, MAIL.firstPage);
		},
		async hear(db, link, message) {
			if (message.type === "labels")
				return takeLabels(db, link, message.labels);
			if (message.type === "claim") {
				for (const start of message.starts)
					if (gradeOf(start) === "text") await serveClaim(db, link, start);
			} else if (gradeOf(message.after) === "text") {
				const labels = await labelsAfter(db, message.after, message.count);
				// Below texts, so that a long page holds up no conversation.
				void link.say({ type: "labels", labels }, Priority.media);
			}
		},
	};
}
