// A member's status says which messages they have and which they lack. It is the group's
// receipt, its request for missed messages and its introduction, all in one payload.
import { SECOND } from "@/src/lib/durations";
import { shortMark } from "@/src/protocol/group-marks";
import type { PayloadFields } from "@/src/protocol/payload";
import { groupStatusPayload } from "@/src/protocol/payloads/group-sync";
import { tickClock } from "@/src/rules/conversation-clock";
import {
	GAP_SHOWN_AFTER,
	isFormerAuthor,
	rosterSince,
	STATUS,
} from "@/src/rules/groups";
import { type Run, runsOf, subtractRuns } from "@/src/rules/runs";
import { sendInConversation } from "@/src/services/conversations/channel";
import { getConversation } from "@/src/stores/conversations";
import { listIncompleteFiles } from "@/src/stores/group-messages";
import { scheduleTask } from "@/src/stores/group-tasks";
import { nextGroupRevision } from "@/src/stores/groups";
import { listSeats, type Seat } from "@/src/stores/seats";
import type { Reader, Transaction } from "@/src/stores/transaction";
import type { Core } from "../core";
import { PATIENTLY, refOf } from "../sending";
import { isGroupOpen, listensTo } from "../standing";
import { listDropped, tallyOf } from "./gaps";

type Holdings = Pick<
	PayloadFields<typeof groupStatusPayload>,
	"has" | "lacks" | "lacksFiles"
>;

export async function readHoldings(
	db: Reader,
	groupId: string,
	authors: readonly Seat[],
): Promise<Holdings> {
	const incomplete = await listIncompleteFiles(db, groupId);
	const has: [Uint8Array, Run[]][] = [];
	const lacks: [Uint8Array, Run[]][] = [];
	for (const author of authors) {
		const { seen, missing } = await tallyOf(db, author, author.heardOf);
		const files = incomplete.filter(({ mark }) => mark === author.mark);
		const whole = subtractRuns(
			seen,
			runsOf(files.map((file) => file.sequence)),
		);
		if (whole.length > 0 && author.state !== "gone")
			has.push([shortMark(author.mark), whole.slice(-STATUS.runs)]);
		if (missing.length > 0) lacks.push([shortMark(author.mark), missing]);
	}
	const lacksFiles: Holdings["lacksFiles"] = incomplete
		.filter(
			({ wanted, mark }) =>
				wanted && authors.some((seat) => seat.mark === mark),
		)
		.slice(0, STATUS.files)
		.map(({ mark, sequence, pieces }) => [shortMark(mark), sequence, pieces]);
	return { has, lacks, lacksFiles };
}

export async function sendStatus(
	core: Core,
	tx: Transaction,
	groupId: string,
): Promise<void> {
	const conversation = await getConversation(tx, groupId);
	if (!conversation || !(await isGroupOpen(core, tx, groupId))) return;
	const others = rosterSince(await listSeats(tx, groupId), 0).filter(
		({ mine }) => !mine,
	);
	const now = core.lifetime.now();
	// The present members get their turn first.
	if (others.some(isFormerAuthor))
		await scheduleTask(
			tx,
			{ groupId, kind: "ask former members" },
			now + GAP_SHOWN_AFTER,
		);
	if (!others.some(({ state }) => state === "joined")) return;
	const dropped = await listDropped(tx, conversation, others);
	const holdings = await readHoldings(
		tx,
		groupId,
		others.filter((seat) => listensTo(core, seat)),
	);
	const status = groupStatusPayload.make({
		...holdings,
		revision: await nextGroupRevision(tx, groupId),
		nickname: core.me.get().nickname,
		written: conversation.sequence,
		dropped: dropped.length > 0 ? dropped : null,
		firsts: others
			.filter(
				({ state, firstForThem }) => state === "joined" && firstForThem > 1,
			)
			.map(({ mark, firstForThem }) => [shortMark(mark), firstForThem]),
	});
	const ref = refOf("group status", groupId);
	await core.mesh.finish(tx, ref);
	await sendInConversation(core, tx, conversation, status, {
		...PATIENTLY,
		ref,
	});

	const silentFor =
		(tickClock(conversation, now).position - conversation.position) * SECOND;
	if (silentFor + STATUS.renewedAfter < STATUS.renewedFor)
		await scheduleTask(
			tx,
			{ groupId, kind: "send status" },
			now + STATUS.renewedAfter,
		);
	if (holdings.lacks.length > 0)
		await scheduleTask(
			tx,
			{ groupId, kind: "show gaps" },
			now + GAP_SHOWN_AFTER,
		);
	// This phone may since have got something that a member asked for earlier.
	for (const { mark, lacking } of others)
		if (lacking.messages.length + lacking.files.length > 0)
			await scheduleTask(
				tx,
				{ groupId, kind: "fill gaps", mark },
				now + GAP_SHOWN_AFTER,
			);
}
