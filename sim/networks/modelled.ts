import type { Usage } from "@/sim/phones/energy";
import { carries } from "@/sim/phones/pipes";
import {
	ANDROID,
	IPHONE,
	type Make,
	type Pipe,
	type Stack,
	usageOf,
} from "@/sim/phones/stack";
import {
	createPhoneWorld,
	type ModelledPhone,
	type PhoneWorld,
} from "@/sim/phones/world";
import { decodeFrame } from "@/src/transport/framing/frames";
import { type AppNetwork, createApp } from "./app";
import type { LinkChange, Pair } from "./types";

interface Population {
	seed: number;
	phones: number;
	friends: readonly Pair[];
	/** Every second phone is an iPhone, unless this says otherwise. */
	makeOf?(phone: number): Make;
}

export interface ModelledNetwork extends AppNetwork {
	world: PhoneWorld;
	phones: ModelledPhone[];
	/** When the last phone had been set up. */
	readyAt: number;
	/** Every link that the transport has made and lost, in order. */
	linkChanges: LinkChange[];
	/** The links that could carry a frame now, whatever the phone believes. */
	liveLinks(phone: number): number;
	usage(): Usage[];
}

/** A link counts from when both ends have sent a packet, and only while in range. */
function watchLinks(
	{ ether: { pipes } }: PhoneWorld,
	onChange: (pipe: Pipe, up: boolean) => void,
): void {
	const firstSpeakers = new WeakMap<Pipe, Stack>();
	const links = new WeakMap<Pipe, boolean>();

	function review(pipe: Pipe): void {
		const up = carries(pipe);
		if (links.get(pipe) !== !up) return;
		links.set(pipe, up);
		onChange(pipe, up);
	}

	pipes.onChange(review);
	pipes.onFrame((pipe, from, frame) => {
		if (links.has(pipe) || decodeFrame(frame)?.kind !== "data") return;
		if ((firstSpeakers.get(pipe) ?? from) === from)
			firstSpeakers.set(pipe, from);
		else {
			links.set(pipe, false);
			review(pipe);
		}
	});
}

/** The shipped engine, Bluetooth transport and clock on modelled phones. All start on screen and out of range. */
export async function createModelledApp({
	makeOf = (phone) => (phone % 2 ? IPHONE : ANDROID),
	...population
}: Population): Promise<ModelledNetwork> {
	const world = createPhoneWorld(population);
	const phones: ModelledPhone[] = [];
	const app = await createApp(population, world, async (name, phone) => {
		const added = await world.addPhone(name, {}, makeOf(phone));
		phones[phone] = added;
		return added;
	});
	const numbers = new Map(phones.map(({ stack }, phone) => [stack, phone]));
	const numberOf = (stack: Stack): number => numbers.get(stack) ?? -1;
	const linkChanges: LinkChange[] = [];
	const live: number[] = [];
	const liveLinks = (phone: number): number => live[phone] ?? 0;

	watchLinks(world, ({ dialler, answerer }, up) => {
		const pair = [numberOf(dialler), numberOf(answerer)] as const;
		linkChanges.push({ at: world.timeline.monotonic(), pair, up });
		for (const end of pair) live[end] = liveLinks(end) + (up ? 1 : -1);
	});

	return {
		...app,
		world,
		phones,
		readyAt: world.timeline.monotonic(),
		linkChanges,
		liveLinks,
		usage: () => phones.map(({ stack }) => usageOf(stack)),
	};
}
