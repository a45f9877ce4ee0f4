import { SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { createTimeline } from "@/src/platform/node/timeline";
import { createBluetoothTransport } from "@/src/transport/bluetooth/transport";
import type { BluetoothHost } from "@/src/transport/bluetooth/types";
import { createCentralDouble } from "./central-double";
import { createEther, type Ether, type Handset, type Quirks } from "./ether";
import { createPeripheralDouble } from "./peripheral-double";

export const IPHONE: Quirks = { os: "ios", mtu: 185 };
export const TROUBLESOME: Quirks = {
	mtu: 23,
	status133: 0.3,
	queueFull: 0.1,
	dropped: 0.02,
	addressLasts: 7 * SECOND,
	silent: true,
};

const ethers = new Set<Ether>();
afterEach(() => {
	const misuses = [...ethers].flatMap((ether) => ether.misuses);
	ethers.clear();
	expect(misuses).toEqual([]);
});

/** The shipped transport on one simulated stack. */
export function fitBluetooth(
	ether: Ether,
	handset: Handset,
	parts: Partial<BluetoothHost> = {},
) {
	ethers.add(ether);
	return createBluetoothTransport({
		os: handset.os,
		clock: ether.timeline,
		randomBytes: ether.random.bytes,
		foreground: handset.foreground,
		conditions: handset.conditions,
		peripheral: createPeripheralDouble(ether, handset),
		createCentral() {
			if (handset.conditions.get().permission !== "granted")
				ether.misuses.push("a prompt that nobody has explained");
			return createCentralDouble(ether, handset);
		},
		...parts,
	});
}

export function createRig(quirksOf: (name: string) => Quirks, seed = 1) {
	const timeline = createTimeline();
	const ether = createEther(timeline, createRandom(seed, "ether"));
	const handsets = new Map<string, Handset>();
	function handset(name: string) {
		if (!handsets.has(name)) handsets.set(name, ether.add(quirksOf(name)));
		return handsets.get(name);
	}
	return {
		ether,
		handset,
		run: timeline.run,
		until: timeline.until,
		add: (name: string) => fitBluetooth(ether, handset(name)),
		setInRange: (a: string, b: string, inRange: boolean) =>
			ether.setInRange(handset(a), handset(b), inRange),
		setBluetooth: (name: string, on: boolean) => handset(name).powered.set(on),
		vanish(name: string) {
			handset(name).vanished = true;
		},
	};
}
