import {
	checkProofs,
	type ListKind,
	makeProofs,
	type Proofs,
} from "@/src/protocol/wire/proofs";
import type { Context } from "../context";
import type { Channel, ChannelKey } from "../types";
import { type Link, perLink } from "./link";

interface Recognition {
	/** Sends this phone's hints and, once the neighbour's have come, its proofs. */
	prove(link: Link): void;
	/** Takes one of the neighbour's lists in place of its earlier one. */
	hear(link: Link, kind: ListKind, proofs: Proofs): void;
	/** Reads the neighbour's last lists again, now that keys have come or gone. */
	review(link: Link, added: readonly ChannelKey[]): void;
	hintsAt(link: Link, key: Uint8Array): boolean;
}

interface Heard
	extends Partial<Record<ListKind, (key: Uint8Array) => boolean>> {
	/** The keys that its hints fit, some perhaps by chance. */
	hintedIds: number[];
}

/** Keeps `link.channels` true, and reports each change with the channels gained. */
export function createRecognition(
	{ crypto, keyIndex }: Context,
	changed: (gained: Channel[]) => void,
): Recognition {
	const heardOn = perLink((): Heard => ({ hintedIds: [] }));
	const hintedOn = (link: Link): ChannelKey[] =>
		heardOn(link).hintedIds.flatMap((id) => keyIndex.byId(id) ?? []);

	function review(link: Link, added: readonly ChannelKey[]): void {
		const heard = heardOn(link);
		const hinted = [
			...hintedOn(link),
			...added.filter((key) => !key.shared && heard.hints?.(key.inbound)),
		];
		heard.hintedIds = hinted.map((key) => key.id);
		const proved = hinted.filter((key) => heard.proofs?.(key.inbound));
		const channels = [...new Set(proved.map((key) => key.channel))];
		const gained = channels.filter((name) => !link.channels.includes(name));
		if (gained.length === 0 && channels.length === link.channels.length) return;
		link.channels = channels;
		for (const channel of gained) link.everShown.add(channel);
		changed(gained);
	}

	function list(link: Link, type: ListKind, keys: readonly ChannelKey[]): void {
		if (!link.theirChallenge || !link.open) return;
		const proofs = makeProofs(
			crypto,
			{ prover: link.challenge, verifier: link.theirChallenge },
			keys.map((key) => key.outbound),
			type,
		);
		void link.say({ type, proofs });
	}

	function answerHints(link: Link): void {
		if (heardOn(link).hints)
			list(
				link,
				"proofs",
				hintedOn(link).filter((key) => key.provesLinks),
			);
	}

	return {
		review,
		hintsAt: (link, key) => heardOn(link).hints?.(key) ?? false,
		prove(link) {
			list(link, "hints", keyIndex.proving());
			answerHints(link);
		},
		hear(link, kind, proofs) {
			if (!link.theirChallenge) return;
			const heard = heardOn(link);
			heard[kind] = checkProofs(
				crypto,
				{ prover: link.theirChallenge, verifier: link.challenge },
				proofs,
				kind,
			);
			if (kind === "proofs") return review(link, []);
			heard.hintedIds = [];
			review(link, keyIndex.all());
			answerHints(link);
		},
	};
}
