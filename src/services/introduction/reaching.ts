import { SECOND } from "@/src/lib/durations";
import { createJob, type Job } from "@/src/lib/scheduler";
import type { Scope } from "@/src/lib/scope";
import type { Unsubscribe } from "@/src/lib/watchable";
import { channelOf } from "@/src/protocol/channels";
import { advertHint } from "@/src/protocol/ids";
import { joinPayload } from "@/src/protocol/payloads/introduction";
import { STEP_TIMEOUT } from "@/src/rules/introduction";
import { DIRECTLY, sendPayload } from "@/src/services/sending";
import type { PeerId } from "@/src/transport/types";
import { endpointsOf, saveSession, sessionOnScreen } from "./sessions";
import type { Introducer, Joining } from "./types";

const JOIN_AGAIN_AFTER = 4 * SECOND;
/** No link ever proves this channel, so the mesh keeps trying until it is released. */
const UNPROVED = channelOf("introduction", "");

interface Asked {
	sessionId: string;
	link: PeerId;
	at: number;
}

function linksOf({ mesh }: Introducer): PeerId[] {
	return mesh.neighbours.get().map(({ link }) => link);
}

/** The user's scan, while it needs a link to the host and has none. */
function cutOffGuest(phone: Introducer): Joining | null {
	const session = sessionOnScreen(phone);
	if (session?.role !== "guest" || phone.introduction.get().step === "done")
		return null;
	return linksOf(phone).some((link) => link === session.host.link)
		? null
		: session;
}

/** A guest sends its join on every link until the host answers. It asks for no receipt, as anyone who saw the code could forge one. */
function createJoinSender(phone: Introducer, scope: Scope): Job {
	const { lifetime, storage } = phone;
	let asked: Asked[] = [];
	return createJob({ scope, lifetime }, "joining", () =>
		storage.transact(async (tx) => {
			const guest = cutOffGuest(phone);
			const now = lifetime.now();
			asked = asked.filter(
				({ sessionId, at }) =>
					sessionId === guest?.id && now < at + JOIN_AGAIN_AFTER,
			);
			if (!guest) return null;
			if (guest.timeoutAt === null)
				saveSession(phone, tx, { ...guest, timeoutAt: now + STEP_TIMEOUT });
			for (const link of linksOf(phone)) {
				if (asked.some((each) => each.link === link)) continue;
				asked.push({ sessionId: guest.id, link, at: now });
				await sendPayload(
					phone,
					tx,
					{ kind: "channel", channel: guest.codeChannel, via: link },
					joinPayload.make({ join: guest.join }),
					DIRECTLY,
				);
			}
			return asked[0] ? asked[0].at + JOIN_AGAIN_AFTER : null;
		}),
	);
}

/** The adverts of the phones that this one is being introduced through. */
function wantedHints(phone: Introducer): Uint8Array[] {
	const endpoints = phone.introductionSessions.get().flatMap(endpointsOf);
	const linked = phone.mesh.neighbours
		.get()
		.filter(({ link }) => endpoints.some((endpoint) => endpoint.link === link))
		.map(({ discoveryId }) => advertHint(discoveryId));
	const guest = cutOffGuest(phone);
	return guest ? [...linked, guest.invitation.hint] : linked;
}

/** Redraws the code on screen, so that it names the phone's new advert. */
function updateOwnHint(phone: Introducer): void {
	phone.storage.background("introduction hint", async (tx) => {
		const session = sessionOnScreen(phone);
		if (session?.role !== "host") return;
		const hint = advertHint(phone.mesh.discoveryId.get());
		const invitation = { ...session.invitation, hint };
		saveSession(phone, tx, { ...session, invitation });
	});
}

/** Wins and keeps the links between host and guests, which in a crowd compete with every stranger's. */
export function keepReaching(phone: Introducer, scope: Scope): void {
	const { mesh, introductionSessions } = phone;
	const sendJoins = createJoinSender(phone, scope);
	let releases: Unsubscribe[] = [];

	function review(): void {
		const before = releases;
		releases = wantedHints(phone).map((hint) => mesh.approach(UNPROVED, hint));
		for (const release of before) release();
		if (cutOffGuest(phone)) sendJoins();
	}

	scope.onClose(introductionSessions.watch(review));
	scope.onClose(
		mesh.discoveryId.watch(
			() => sessionOnScreen(phone) && updateOwnHint(phone),
		),
	);
	scope.onClose(
		mesh.neighbours.watch(
			() => introductionSessions.get().length > 0 && review(),
		),
	);
}
