import type { Datagrams } from "@/src/mesh/datagrams";
import type { LinkMessageHandler } from "../links/radio";
import type { Outbox } from "../outbox";
import type { Relay } from "../relay";
import { createInventory } from "../relay/inventory";
import { createMail } from "../relay/mail";
import type { Queries } from "../relay/queries";
import { startSurveys } from "../relay/reconciliation";
import { answerWant, siftKnown } from "./offers";
import { createPacketIntake } from "./packets";

/** Takes whatever a neighbour says after its greeting. */
export function createIntake(
	relay: Relay,
	outbox: Outbox,
	datagrams: Datagrams,
	queries: Queries,
): LinkMessageHandler {
	const { fetcher, forwarding, pathfinder } = relay;
	const take = createPacketIntake(relay, outbox, datagrams);
	const inventory = createInventory(relay);
	const mail = createMail(relay);
	const surveys = startSurveys(relay, inventory, mail.lookOn);

	return async (tx, link, message) => {
		switch (message.type) {
			case "packet":
				return take.packet(tx, link, message.packet);
			case "routed":
				return take.packet(tx, link, message.packet, message);
			case "pathRequest":
				return pathfinder.takeRequest(tx, link, message);
			case "pathReply":
				return pathfinder.takeReply(link, message);
			case "pathBroken":
				return forwarding.broken(link, message.id);
			case "receipt":
				for (const receipt of message.receipts)
					await take.receipt(tx, link, receipt);
				return;
			case "owed":
				return outbox.owed(tx, message.stubs);
			case "offer":
			case "stock": {
				const lacked = await siftKnown(relay, outbox, tx, link, message.offers);
				if (message.type === "stock") surveys.noteLacked(link, lacked.length);
				return tx.afterCommit(() => fetcher.fetch(link, lacked, message.type));
			}
			case "want":
				return answerWant(relay, outbox, tx, link, message.ids);
			case "gone":
				return fetcher.gone(link, message.ids);
			case "taken":
				for (const id of message.ids) {
					forwarding.taken(link, id);
					await datagrams.taken(tx, id);
					await outbox.taken(tx, id);
				}
				return;
			case "survey":
				return inventory.answer(tx, link, message.ranges);
			case "newest":
				return inventory.answerNewest(tx, link, message);
			case "split":
				return surveys.takeSplits(tx, link, message.splits);
			case "browse":
			case "labels":
			case "claim":
				return mail.hear(tx, link, message);
			case "query":
			case "found":
			case "draw":
			case "lost":
				return queries.hear(tx, link, message);
		}
	};
}
