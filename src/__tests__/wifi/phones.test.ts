import { addInPerson } from "@/sim/people";
import { openWorld } from "../support/scene";
import { largeFile, stateOn } from "./large-file";
import { phoneNetwork } from "./native-doubles";

test.each([
	["android", "android", "none", "onHotspot"],
	["android", "ios", "none", "onHotspot"],
	["ios", "android", "none", "onHotspot"],
	["ios", "ios", "joined", "onNetwork"],
	["ios", "android", "joined", "onNetwork"],
	["android", "android", "isolated", "onHotspot"],
])(
	"from %s to %s, router %s: the phone adapter carries a file through a cut",
	async (A, B, router, step) => {
		const systems = {
			A: { crashes: [], boundToWifi: false },
			B: { crashes: [], boundToWifi: false },
		};
		const world = openWorld({
			realParts: (name) => ({
				network: phoneNetwork(
					{ A, B }[name],
					world.wifi.join(name).network,
					systems[name],
				),
			}),
		});
		const [a, b] = [await world.addPhone("A"), await world.addPhone("B")];
		await addInPerson(world, a, b);
		const file = await largeFile({ world, a, b });
		file.set({ router });
		await file.approve();
		await file.halfway();
		expect(stateOn(a).step).toBe(step);
		world.wifi.set("B", { switchedOn: false });
		await world.run(500);
		world.wifi.set("B", { switchedOn: true });
		await file.expectDelivered();
		for (const system of Object.values(systems))
			expect(system).toEqual({ crashes: [], boundToWifi: false });
	},
);
