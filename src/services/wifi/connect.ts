import { MINUTE } from "@/src/lib/durations";
import { KEY_BYTES } from "@/src/protocol/crypto";
import { MAX_ADDRESSES, wifiDoorPayload } from "@/src/protocol/payloads/wifi";
import { createStreamCipher } from "@/src/protocol/wifi-cipher";
import {
	chooseRoute,
	type Route,
	type Survey,
	sharedAddress,
} from "@/src/rules/wifi";
import type { Connection, Network } from "@/src/transport/wifi/types";
import type { Core } from "../core";
import { type Attempt, AttemptFailure } from "./attempt";

/** Time for both users to answer their systems' prompts. */
const CONNECT_TIMEOUT = 2 * MINUTE;

/** This phone's Wi-Fi state, cut down to what the other phone needs to know. */
export async function surveyWifi({ transport }: Core): Promise<Survey> {
	const { switchedOn, canHost, addresses } = await transport.wifi.survey();
	return {
		switchedOn,
		canHost,
		addresses: addresses
			.slice(0, MAX_ADDRESSES)
			.map(({ address, prefixLength }) => ({ address, prefixLength })),
	};
}

/** Fails only on an outright denial, as an iPhone that is on no network cannot be asked for permission yet. */
async function requirePermissions(
	{ platform: { permissions, foreground }, transport }: Core,
	attempt: Attempt,
	use: keyof Network["needs"],
): Promise<void> {
	for (const name of transport.wifi.needs[use]) {
		const denied = (): boolean => permissions.status.get()[name] === "denied";
		if (!denied() && foreground.get())
			await attempt.wait(permissions.request(name));
		if (denied()) throw new AttemptFailure("permission");
	}
}

/** Listens on the `shared` address or, if that is null, on a new hotspot, and tells the other phone where to connect. */
async function listenForPeer(
	core: Core,
	attempt: Attempt,
	shared: string | null,
): Promise<Connection> {
	const { link, wait } = attempt;
	await requirePermissions(core, attempt, shared ? "share" : "host");
	const { address, hotspot } = shared
		? { address: shared, hotspot: null }
		: await wait(link.host());
	const key = core.crypto.random(KEY_BYTES);
	const { port, connection } = await wait(
		link.listen(address, () =>
			createStreamCipher(core.crypto, key, "listener"),
		),
	);
	attempt.tell(
		wifiDoorPayload.make({
			attemptId: attempt.id,
			address,
			port,
			key,
			hotspot,
		}),
	);
	return connection;
}

async function dialPeer(core: Core, attempt: Attempt): Promise<Connection> {
	const { link, wait, route } = attempt;
	const use = route === "shared" ? "share" : "join";
	await requirePermissions(core, attempt, use);
	const { address, port, key, hotspot } = await wait(attempt.door.promise);
	if (hotspot && use === "join") {
		await wait(link.join(hotspot, address));
		await requirePermissions(core, attempt, use);
	}
	return link.dial(
		{ address, port },
		createStreamCipher(core.crypto, key, "dialler"),
	);
}

function whyNoRoute(own: Survey, theirs: Survey): AttemptFailure {
	if (!own.switchedOn || !theirs.switchedOn)
		return new AttemptFailure("wifiOff", own.switchedOn);
	return new AttemptFailure(
		own.canHost || theirs.canHost ? "noHotspot" : "noNetwork",
	);
}

/** Run by both phones, once each has the other's survey. */
export async function connect(
	core: Core,
	attempt: Attempt,
	own: Survey,
	theirs: Survey,
	failed: readonly Route[],
): Promise<Connection> {
	const { mine } = attempt.file;
	const route = mine
		? chooseRoute(own, theirs, failed)
		: chooseRoute(theirs, own, failed);
	if (!route) throw whyNoRoute(own, theirs);
	const shared = route === "shared";
	const listens = mine !== (route === "receiverHosts");
	attempt.route = route;
	attempt.show({ step: shared ? "connecting" : "hosting", theirs: !listens });
	const connection = await attempt.wait(
		listens
			? listenForPeer(core, attempt, shared ? sharedAddress(own, theirs) : null)
			: dialPeer(core, attempt),
		CONNECT_TIMEOUT,
	);
	attempt.reached = "connection";
	attempt.show({ step: shared ? "onNetwork" : "onHotspot", theirs: !listens });
	return connection;
}
