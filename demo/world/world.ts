import { antennaOn, radioTimers } from "@/demo/frame/bridge";
import { createAir } from "@/src/transport/memory/air";
import type { Air } from "@/src/transport/memory/types";
import {
	createSimulatedWifi,
	type SimulatedWifi,
} from "@/src/transport/memory/wifi";
import type { RadioState } from "@/src/transport/types";
import {
	createDemoPhone,
	type DemoPhone,
	type Letter,
	type Switches,
} from "./demo-phone";
import { metresBetween, RANGE, readSignal, type Spot } from "./ground";
import { createSavedState, type State } from "./saved";
import { createPhoneSystem, holdForLaunch } from "./system";
import { createTime, type Time } from "./time";

/** Quicker than a real radio, so that nobody waits to see a link come back. */
const CONNECT_MS = 500;

export const ARRANGEMENTS = {
	Together: { A: { x: 20, y: 26 }, B: { x: 30, y: 14 }, C: { x: 40, y: 26 } },
	"In a line": { A: { x: 6, y: 20 }, B: { x: 30, y: 20 }, C: { x: 54, y: 20 } },
	Apart: { A: { x: 6, y: 34 }, B: { x: 30, y: 6 }, C: { x: 54, y: 34 } },
} satisfies Record<string, Record<Letter, Spot>>;

export interface World {
	phones: readonly [DemoPhone, DemoPhone, DemoPhone];
	pairs: readonly (readonly [DemoPhone, DemoPhone])[];
	air: Air;
	wifi: SimulatedWifi;
	time: Time;
	display: State<{ width: number; textScale: number }>;
	arrange(spots: Record<Letter, Spot>): void;
}

function radioOf({
	permissions,
	bluetooth,
	paused,
}: Switches): RadioState["bluetooth"] {
	if (permissions.bluetooth !== "granted") return permissions.bluetooth;
	if (paused) return "paused";
	return bluetooth ? "on" : "off";
}

function keepAirCurrent({ air, wifi, phones, pairs }: World): void {
	for (const { letter, switches } of phones) {
		let told: RadioState["bluetooth"];
		const tell = (): void => {
			const bluetooth = radioOf(switches.get());
			if (bluetooth !== told) air.setState(letter, { bluetooth });
			told = bluetooth;
			const { wifi: switchedOn, router, canHost } = switches.get();
			wifi.set(letter, {
				switchedOn,
				canHost,
				router: router ? "joined" : "none",
			});
		};
		switches.watch(tell);
		tell();
	}
	for (const [a, b] of pairs) {
		const metres = (): number =>
			metresBetween(a.switches.get().spot, b.switches.get().spot);
		const tell = (): void => {
			for (const medium of [air, wifi])
				medium.setInRange(a.letter, b.letter, metres() <= RANGE);
		};
		air.setSignal(a.letter, b.letter, () => readSignal(metres()));
		a.switches.watch(tell);
		b.switches.watch(tell);
		tell();
	}
}

export function createWorld(): World {
	const phoneAt = (letter: Letter): DemoPhone =>
		createDemoPhone(letter, ARRANGEMENTS.Together[letter]);
	const phones = [phoneAt("A"), phoneAt("B"), phoneAt("C")] as const;
	const [a, b, c] = phones;
	const world: World = {
		phones,
		pairs: [
			[a, b],
			[b, c],
			[a, c],
		],
		air: createAir({
			clock: radioTimers,
			random: Math.random,
			radio: { connectMs: CONNECT_MS },
		}),
		wifi: createSimulatedWifi(radioTimers),
		time: createTime(),
		display: createSavedState("display", { width: 360, textScale: 1 }),
		arrange(spots) {
			for (const { letter, switches } of phones)
				switches.update({ spot: spots[letter] });
		},
	};
	keepAirCurrent(world);

	window.connectApp = (frame, antenna) => {
		const phone = phones.find(({ letter }) => letter === frame.name) ?? a;
		// The iframe may have reloaded by itself, so first end whatever its previous launch held.
		phone.activity.update({ frame: null });
		phone.activity.update({ frame });
		const hold = holdForLaunch(phone);
		hold(world.air.join(phone.letter, antennaOn(antenna)));
		return createPhoneSystem(phone, world, hold);
	};
	return world;
}
