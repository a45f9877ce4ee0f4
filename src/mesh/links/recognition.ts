import {
	makeProofs,
	type Proofs,
	readProofs,
} from "@/src/protocol/wire/proofs";
import type { Context } from "../context";
import type { Channel, ChannelKey } from "../types";
import { type Link, perLink } from "./link";

interface Recognition {
	/** Sends this phone's proofs. */
	prove(link: Link): void;
	/** Takes the neighbour's proofs in place of its earlier ones. */
	hear(link: Link, proofs: Proofs): void;
	/** Reads the neighbour's last proofs again, now that keys have come or gone. */
	review(link: Link, added: readonly ChannelKey[]): void;
}

interface Heard {
	proves(key: Uint8Array): boolean;
	keyIds: number[];
}

/** Keeps `link.channels` true, and reports each change with the channels gained. */
export function createRecognition(
	{ crypto, keyIndex }: Context,
	changed: (gained: Channel[]) => void,
): Recognition {
	const heardOn = perLink((): Heard => ({ proves: () => false, keyIds: [] }));

	function review(link: Link, added: readonly ChannelKey[]): void {
		const heard = heardOn(link);
		const proved = [
			...heard.keyIds.flatMap((id) => keyIndex.byId(id) ?? []),
			...added.filter((key) => !key.shared && heard.proves(key.inbound)),
		];
		heard.keyIds = proved.map((key) => key.id);
		const channels = [...new Set(proved.map((key) => key.channel))];
		const gained = channels.filter((name) => !link.channels.includes(name));
		if (gained.length === 0 && channels.length === link.channels.length) return;
		link.channels = channels;
		for (const channel of gained) link.everShown.add(channel);
		changed(gained);
	}

	return {
		review,
		prove(link) {
			if (!link.theirChallenge || !link.open) return;
			const proofs = makeProofs(
				crypto,
				{ prover: link.challenge, verifier: link.theirChallenge },
				keyIndex.proving().map((key) => key.outbound),
			);
			void link.say({ type: "proofs", proofs });
		},
		hear(link, proofs) {
			if (!link.theirChallenge) return;
			const heard = heardOn(link);
			heard.keyIds = [];
			heard.proves = readProofs(
				crypto,
				{ prover: link.theirChallenge, verifier: link.challenge },
				proofs,
			);
			review(link, keyIndex.all());
		},
	};
}
