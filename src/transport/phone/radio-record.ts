import { BleManager, type BleManagerOptions } from "react-native-ble-plx";
import { nearbyRadio } from "@/modules/nearby-radio";
import type { Peripheral } from "@/modules/nearby-radio/types";
import type { RadioProbes } from "@/src/transport/types";

interface RecordedRadio {
	peripheral: Peripheral;
	createCentral(options: BleManagerOptions): BleManager;
	probes: RadioProbes;
}

/**
 * The two Bluetooth roles, with a record of how the latest advert and scan went.
 * The self-check reads that, as starting its own would end the transport's.
 */
export function recordRadio(): RecordedRadio {
	let advert: Promise<unknown> | undefined;
	let scan: Promise<unknown> | undefined;
	let scanError: Error | null = null;
	let heardAnyone = false;

	function noteAdvert(call: Promise<void>): Promise<void> {
		advert = call;
		return call;
	}

	class RecordedCentral extends BleManager {
		override startDeviceScan(
			...[services, options, listener]: Parameters<
				BleManager["startDeviceScan"]
			>
		): Promise<void> {
			scanError = null;
			const call = super.startDeviceScan(services, options, (error, device) => {
				scanError = error && new Error(error.message, { cause: error.reason });
				heardAnyone ||= device !== null;
				listener(error, device);
			});
			scan = call;
			return call;
		}
	}

	return {
		createCentral: (options) => new RecordedCentral(options),
		peripheral: {
			serve: (...args) => noteAdvert(nearbyRadio.serve(...args)),
			advertise: (...args) => noteAdvert(nearbyRadio.advertise(...args)),
			notify: (...args) => nearbyRadio.notify(...args),
			disconnect: (central) => nearbyRadio.disconnect(central),
			stop: () => nearbyRadio.stop(),
			addListener: (name, listener) => nearbyRadio.addListener(name, listener),
		},
		probes: {
			async isAdvertising() {
				await advert;
				return advert !== undefined;
			},
			async hasHeardAnyone() {
				await scan;
				if (scanError) throw scanError;
				return heardAnyone;
			},
		},
	};
}
