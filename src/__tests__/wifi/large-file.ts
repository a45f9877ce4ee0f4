import { chooseWifi } from "@/src/actions/wifi";
import { MINUTE } from "@/src/lib/durations";
import {
	attachmentOn,
	hashesOn,
	lastMessage,
	sendFile,
} from "../attachments/files";
import { verifiedPair } from "../support/scene";

export const SIZE = 6_000_001;
export const NOTHING_OPEN = { hotspots: 0, listeners: 0, sockets: 0 };
export const DOCUMENT = { type: "document", name: "Maps.zip" };

export const choose = async (who, approved = true) =>
	chooseWifi(who.phone, (await attachmentOn(who)).id, approved);
export const stateOn = (who) =>
	[...who.phone.wifi.states.get().values()].at(-1);
export const bytesOn = async (who) =>
	(await attachmentOn(who)).bytesTransferred;

/** A has sent B a large document, and neither has been asked about Wi-Fi. */
export async function largeFile(pair = verifiedPair()) {
	const { world, a, b } = await pair;
	const { id, hash } = await sendFile(a, b, SIZE, DOCUMENT);
	const written = [];
	world.wifi.meddle((bytes) => {
		written.push(bytes);
		return bytes;
	});
	await world.settle();
	return {
		world,
		a,
		b,
		id,
		written,
		set: (change) => ["A", "B"].map((name) => world.wifi.set(name, change)),
		approve: () => Promise.all([choose(a), choose(b)]),
		halfway: () => world.until(async () => (await bytesOn(b)) >= SIZE / 2),
		async expectDelivered() {
			await world.until(
				async () => (await lastMessage(a, b)).state === "delivered",
				3 * MINUTE,
			);
			expect(hashesOn(b)).toEqual([hash]);
			await world.settle();
			expect(world.wifi.inUse()).toEqual(NOTHING_OPEN);
		},
	};
}
