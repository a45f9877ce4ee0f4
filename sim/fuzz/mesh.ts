import { bareRadioBeside, greetingOf } from "@/sim/bare-radio";
import { packetFor, waysOf } from "@/sim/forging";
import { valuesOn } from "@/sim/inspection";
import { HANDLERS } from "@/src/inbound/handlers";
import { BUNDLE_NAME_BYTES } from "@/src/protocol/wire/bundles";
import { decodeMessage } from "@/src/protocol/wire/messages";
import { MAX_PACKET_BYTES } from "@/src/transport/types";
import { linkMessages } from "./link-messages";
import { mutateBytes } from "./mutation";
import type { Round, Targets } from "./types";

/** Link messages, and packets that open but hold a broken envelope, over the air to a running phone. */
export async function meshTargets(
	round: Round,
): Promise<{ targets: Targets; sample(): Uint8Array }> {
	const { world, user, friend, stranger, random } = round;
	const { pick, between } = random;
	const greeting = await greetingOf(world, stranger);
	const radio = bareRadioBeside(world, user, greeting);
	const carried = valuesOn<Uint8Array>(
		user,
		"SELECT content FROM relay_packets",
	);
	const ofAnyKind = (content: Uint8Array): Uint8Array =>
		Uint8Array.of(between(16, 63), ...content.subarray(1));
	const replayed = (): Uint8Array =>
		between(0, 3) ? pick(carried) : ofAnyKind(pick(carried));
	const sometimesMutated = (bytes: Uint8Array): Uint8Array =>
		between(0, 2) ? bytes : mutateBytes(random, bytes);

	const message = linkMessages(round, greeting, () => {
		const { source, type } = pick(HANDLERS);
		const [way] = waysOf(source, friend, user);
		if (!way || between(0, 4) === 0) return replayed();
		const envelope = way.enclose({
			...type,
			body: random.bytes(between(0, 8)),
		});
		const bundle = {
			name: "00".repeat(BUNDLE_NAME_BYTES),
			index: pick([0, 31]),
		};
		return packetFor(way, mutateBytes(random, envelope), pick([true, false]), {
			worth: pick(["emergency", "mail"] as const),
			bundle: between(0, 3) ? undefined : bundle,
		});
	});

	return {
		sample: linkMessages(round, greeting, replayed),
		targets: {
			async "packet or message on the air"() {
				const bytes = sometimesMutated(message()).subarray(0, MAX_PACKET_BYTES);
				await radio.say(bytes);
				await world.run(20);
				return decodeMessage(bytes) !== null;
			},
		},
	};
}
