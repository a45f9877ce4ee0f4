import { nearbyRadio } from "@/modules/nearby-radio";
import { recordRadio } from "@/src/transport/phone/radio-record";

jest.mock("@/modules/nearby-radio", () => ({
	nearbyRadio: { advertise: jest.fn() },
}));
jest.mock("react-native-ble-plx", () => ({
	BleManager: class {
		// As in the library, the call succeeds and a failure comes to the listener.
		async startDeviceScan(_services, _options, listener) {
			this.report = listener;
		}
	},
}));

test("the record gives the system's own reason for a failed advert", async () => {
	const { peripheral, probes } = recordRadio();
	expect(await probes.isAdvertising()).toBe(false);
	nearbyRadio.advertise
		.mockRejectedValueOnce(new Error("code 2"))
		.mockResolvedValue();
	await expect(peripheral.advertise()).rejects.toThrow("code 2");
	await expect(probes.isAdvertising()).rejects.toThrow("code 2");
	await peripheral.advertise();
	expect(await probes.isAdvertising()).toBe(true);
});

test("a scan is proved only by a phone that it hears", async () => {
	const { createCentral, probes } = recordRadio();
	const central = createCentral({});
	const listener = jest.fn();
	await central.startDeviceScan([], {}, listener);
	central.report({ message: "Cannot start scanning", reason: "code 6" }, null);
	await expect(probes.hasHeardAnyone()).rejects.toMatchObject({
		cause: "code 6",
	});
	await central.startDeviceScan([], {}, listener);
	expect(await probes.hasHeardAnyone()).toBe(false);
	central.report(null, { id: "B" });
	expect(await probes.hasHeardAnyone()).toBe(true);
	expect(listener).toHaveBeenCalledTimes(2);
});
