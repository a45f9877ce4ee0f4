import { SECOND } from "@/src/lib/durations";
import { DISCOVERY_ID_BYTES } from "@/src/protocol/ids";
import { type PeerId, Priority } from "@/src/transport/types";
import type { Handset, World } from "./world";

/** A neighbour with no app, which says exactly the bytes that it is given. */
export interface BareRadio {
	/** Every link message that the phone has sent it. */
	heard: Uint8Array[];
	/** If the phone has dropped the link, waits for a new one. */
	say(message: Uint8Array): Promise<void>;
}

export function bareRadioBeside(
	world: World,
	phone: Handset,
	greeting: readonly Uint8Array[],
): BareRadio {
	const device = world.addDevice(`Radio beside ${phone.name}`);
	const { transport } = device.launch();
	const heard: Uint8Array[] = [];
	let link: PeerId | null = null;
	const send = (message: Uint8Array): unknown =>
		link && transport.send(link, message, Priority.control);

	transport.onPacket((_link, message) => heard.push(message));
	transport.advertise(new Uint8Array(DISCOVERY_ID_BYTES));
	transport.scan({
		up(peerId) {
			link = peerId;
			greeting.forEach(send);
		},
		down() {
			link = null;
		},
		signal() {},
	});
	world.link(device, phone);
	return {
		heard,
		async say(message) {
			if (!link) await world.until(() => link);
			send(message);
		},
	};
}

/** The hello, presence, hints and proofs with which this phone opens a link. */
export async function greetingOf(
	world: World,
	phone: Handset,
): Promise<Uint8Array[]> {
	const { heard, say } = bareRadioBeside(world, phone, []);
	await world.until(() => heard.length >= 2);
	for (const message of [...heard]) await say(message);
	await world.run(SECOND);
	// Proofs come only in answer to hints.
	for (const hints of heard.slice(2)) await say(hints);
	await world.run(SECOND);
	return heard.slice(0, 4);
}
