import type { State } from "react-native-ble-plx";
import {
	createEmitter,
	createWritable,
	type Unsubscribe,
	type Watchable,
} from "@/src/lib/watchable";
import type {
	LinkListener,
	LinkPreferences,
	PeerId,
	Radio,
	RadioState,
} from "@/src/transport/types";
import { createAdvertiser } from "./advertiser";
import { answerCalls } from "./answer";
import { createDialler, type Dialler } from "./dialler";
import type { Activity } from "./effort";
import { hintOf } from "./gatt";
import { createLinkTable } from "./link-table";
import { createSightings } from "./sightings";
import type { BluetoothHost, Conditions } from "./types";

type Power = RadioState["bluetooth"];

const POWERS: Record<`${State}`, Power> = {
	Unknown: "starting",
	Resetting: "starting",
	Unsupported: "unsupported",
	Unauthorized: "denied",
	PoweredOff: "off",
	PoweredOn: "on",
};
const NO_PREFERENCES: LinkPreferences = {
	keep: [],
	measure: [],
	searching: false,
};

export interface BluetoothTransport extends Radio {
	/** True from `scan` until it is stopped, whether or not the radio works. */
	inUse: Watchable<boolean>;
}

function usablePower(adapter: Power, conditions: Conditions | null): Power {
	if (!conditions) return "starting";
	if (conditions.permission !== "granted") return conditions.permission;
	return conditions.paused ? "paused" : adapter;
}

/** Each phone is both central and peripheral, and whoever sees the other dials. */
export function createBluetoothTransport(
	host: BluetoothHost,
): BluetoothTransport {
	const state = createWritable<RadioState>({
		bluetooth: "starting",
		limits: [],
	});
	const inUse = createWritable(false);
	const packets = createEmitter<[PeerId, Uint8Array]>();
	const advertiser = createAdvertiser(host);
	const sightings = createSightings(host);
	let id: Uint8Array = new Uint8Array();
	let listener: LinkListener | null = null;
	let preferences = NO_PREFERENCES;
	let adapter: Power = "starting";
	let dialler: Dialler | null = null;
	let stopAnswering: Unsubscribe | null = null;

	const linkTable = createLinkTable(host, sightings, {
		id: () => id,
		preferences: () => preferences,
		packet: packets.emit,
		up: (peerId) => listener?.up(peerId),
		down: (peerId) => listener?.down(peerId),
		signal: (peerId, dBm) => listener?.signal(peerId, dBm),
	});

	function openCentral(): void {
		const central = host.createCentral((addresses) => {
			for (const address of addresses) dialler?.restore(address);
		});
		dialler = createDialler(central, host, { linkTable, sightings }, () =>
			hintOf(id),
		);
		central.onStateChange((next) => {
			adapter = POWERS[next];
			review();
		}, true);
	}

	function activity({ limits }: RadioState): Activity | null {
		if (limits.includes("locationOff")) return null;
		if (preferences.searching) return "searching";
		return host.foreground.get() ? "onScreen" : "pocket";
	}

	function currentState(): RadioState {
		const conditions = host.conditions.get();
		const limits = [...(conditions?.limits ?? [])];
		if (advertiser.failing.get()) limits.push("cannotAdvertise");
		return { bluetooth: usablePower(adapter, conditions), limits };
	}

	/** Brings the radio into line with whatever has changed. */
	function review(): void {
		if (!dialler && host.conditions.get()?.permission === "granted")
			openCentral();
		const now = currentState();
		const runs = now.bluetooth === "on" && inUse.get() && id.length > 0;
		dialler?.setActivity(runs ? activity(now) : null);
		advertiser.show(runs ? id : null);
		if (runs) stopAnswering ??= answerCalls(host, linkTable.open);
		else if (stopAnswering) {
			stopAnswering();
			stopAnswering = null;
			for (const { session } of linkTable.slots.values()) session.end("closed");
			sightings.forgetAll();
		}
		if (JSON.stringify(now) !== JSON.stringify(state.get())) state.set(now);
	}

	for (const source of [
		host.conditions,
		host.foreground,
		advertiser.failing,
		inUse,
	])
		source.watch(review);
	review();

	return {
		inUse,
		state: () => state,
		onPacket: packets.on,
		advertise(next) {
			id = next.slice();
			for (const { session } of linkTable.slots.values()) session.rename(id);
			review();
		},
		async send(peerId, packet, priority) {
			return (
				linkTable.slots.get(peerId)?.session.send(packet, priority) ?? false
			);
		},
		scan(next) {
			listener = next;
			preferences = NO_PREFERENCES;
			inUse.set(true);
			return {
				prefer(wanted) {
					preferences = wanted;
					for (const { peerId, session } of linkTable.slots.values())
						session.meter.setMeasuring(wanted.measure.includes(peerId));
					review();
				},
				drop: (peerId) => linkTable.slots.get(peerId)?.session.end("closed"),
				stop: () => inUse.set(false),
			};
		},
	};
}
