import { momentPayload } from "@/src/protocol/payloads/help";
import {
	MOMENT_LASTS,
	MOMENT_TRAVEL_TIME,
	MOMENTS_PER_AUTHOR,
} from "@/src/rules/moments";
import { MOMENT_TOPIC, storeMoment } from "@/src/services/moments";
import { ageOf } from "@/src/services/sending";
import { countMomentsBy } from "@/src/stores/moments";
import { markSeen, wasSeen } from "@/src/stores/seen-runs";
import { fromContact, type PayloadHandler } from "./handler";

export const momentHandlers: readonly PayloadHandler[] = [
	fromContact(
		momentPayload,
		async (phone, tx, { sequence, text }, { authorId, arrival }) => {
			if (await wasSeen(tx, MOMENT_TOPIC, authorId, sequence)) return true;
			const age = ageOf(arrival, MOMENT_LASTS);
			const sentAt =
				phone.lifetime.now() -
				ageOf(arrival, MOMENT_LASTS - MOMENT_TRAVEL_TIME);
			if (
				(await countMomentsBy(tx, authorId)) >= MOMENTS_PER_AUTHOR ||
				(await phone.liftedBlocks.refuses(tx, {
					senderId: authorId,
					name: `${MOMENT_TOPIC}/${sequence}`,
					sentAt,
					arrival,
				}))
			)
				return false;
			await markSeen(tx, MOMENT_TOPIC, authorId, sequence);
			await storeMoment(phone, tx, { authorId, text }, MOMENT_LASTS - age);
			return true;
		},
	),
];
