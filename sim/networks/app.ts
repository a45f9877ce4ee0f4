import type { FieldOptions } from "@/sim/field";
import { addInPerson, chatOf, idOf } from "@/sim/people";
import { showProgress } from "@/sim/progress";
import { sum } from "@/sim/statistics";
import { createWorld, type Handset, type World } from "@/sim/world";
import { markRead, sendText } from "@/src/actions/messages";
import { publishPost } from "@/src/actions/posts";
import { MINUTE } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";
import { carriedUsage } from "@/src/stores/mesh/usage";
import { decodeFrame } from "@/src/transport/framing/frames";
import type { Pair, PostingNetwork } from "./types";

const TEXT_LENGTH = 40;
const POST_LENGTH = 100;
const ROTATION = 15 * MINUTE;

interface Population extends FieldOptions {
	seed: number;
	phones: number;
	/** Verified contacts before anything is counted. */
	friends: readonly Pair[];
}

export interface AppNetwork extends PostingNetwork {
	world: World;
	handset(phone: number): Handset;
	/** `bytes` without the link layer's acks and keep-alives. */
	packetBytes(): number;
}

type AddPhone = (name: string, phone: number) => Promise<Handset>;

async function switchOn(
	world: World,
	{ phones, seed }: Population,
	addPhone: AddPhone,
): Promise<Handset[]> {
	const handsets: Handset[] = [];
	// At different times, as real phones are, so that they do not all rotate at once.
	for (const phone of createRandom(seed, "order").shuffled(
		Array(phones).keys(),
	)) {
		handsets[phone] = await addPhone(`Phone ${phone}`, phone);
		await world.run(Math.floor(ROTATION / (phones + 1)));
	}
	return handsets;
}

function readOnArrival(
	reader: Handset,
	author: Handset,
	body: string,
	onShown: () => void,
): void {
	let shown = false;
	const stop = reader.phone.storage.onCommit(async (tables) => {
		if (!tables.has("messages")) return;
		const chat = await chatOf(reader, author);
		if (shown || !chat.some((message) => message.body === body)) return;
		shown = true;
		stop();
		onShown();
		await markRead(reader.phone, idOf(author));
	});
}

async function carriedBy({ phone }: Handset): Promise<number> {
	return (await phone.storage.transact(carriedUsage)).count;
}

/** The shipped engine on every phone, driven through its actions. All start out of range. */
export async function createApp(
	population: Population,
	world = createWorld(population),
	addPhone: AddPhone = (name) => world.addPhone(name),
): Promise<AppNetwork> {
	const handsets = await switchOn(world, population, addPhone);
	const totals = { bytes: 0, packetBytes: 0, texts: 0 };

	function handset(phone: number): Handset {
		const found = handsets[phone];
		if (!found) throw new Error(`There is no phone ${phone}`);
		return found;
	}

	for (const [done, [a, b]] of population.friends.entries()) {
		await addInPerson(world, handset(a), handset(b));
		world.part(handset(a), handset(b));
		showProgress("adding contacts", done / population.friends.length);
	}

	world.onFrame((frame) => {
		totals.bytes += frame.length;
		if (decodeFrame(frame)?.kind === "data") totals.packetBytes += frame.length;
	});

	return {
		world,
		handset,
		timeline: world.timeline,
		setInRange: ([a, b], inRange) =>
			world[inRange ? "link" : "part"](handset(a), handset(b)),
		async text(from, to, onShown) {
			const body = `Text ${++totals.texts}`.padEnd(TEXT_LENGTH, ".");
			readOnArrival(handset(to), handset(from), body, onShown);
			await sendText(handset(from).phone, idOf(handset(to)), body);
		},
		post: (from) =>
			publishPost(handset(from).phone, {
				type: "message",
				text: "Post".padEnd(POST_LENGTH, "."),
			}),
		bytes: () => totals.bytes,
		packetBytes: () => totals.packetBytes,
		carried: async () => sum(await Promise.all(handsets.map(carriedBy))),
	};
}
