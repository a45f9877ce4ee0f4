import { bytesToHex } from "@noble/ciphers/utils.js";
import { createWritable, type Watchable } from "@/src/lib/watchable";
import type { Neighbour } from "@/src/mesh/types";
import { subjectOfChannel } from "@/src/protocol/channels";
import type { Core } from "./core";

/** A phone in direct range. */
export interface NearbyPhone extends Pick<Neighbour, "link" | "listing"> {
	/** In hex. */
	discoveryId: string;
	/** Set once the phone has proved that it belongs to a recognised contact. */
	contactId: string | null;
}

/** The contact's phone, if it is in direct range. */
export function phoneOfContact(
	phones: readonly NearbyPhone[],
	contactId: string,
): NearbyPhone | undefined {
	return phones.find((phone) => phone.contactId === contactId);
}

function toNearby({
	link,
	listing,
	discoveryId,
	channels: [channel],
}: Neighbour): NearbyPhone {
	return {
		link,
		listing,
		discoveryId: bytesToHex(discoveryId),
		contactId: channel ? subjectOfChannel(channel) : null,
	};
}

export function watchNearby(core: Core): Watchable<readonly NearbyPhone[]> {
	const nearby = createWritable<readonly NearbyPhone[]>([]);
	core.onStop(
		core.mesh.neighbours.watch((neighbours) => {
			const before = nearby.get();
			nearby.set(neighbours.map(toNearby));
			for (const { contactId } of nearby.get()) {
				if (!contactId || phoneOfContact(before, contactId)) continue;
				core.storage.background("meeting", (tx) =>
					core.hooks.met.run(tx, contactId),
				);
			}
		}),
	);
	return nearby;
}
