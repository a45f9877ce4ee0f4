import { createJob } from "@/src/lib/scheduler";
import { MAX_LIFETIME } from "@/src/protocol/wire/packet";
import { nextExpiry, sweepExpired } from "@/src/stores/mesh/expiry";
import { removeAllCarried } from "@/src/stores/mesh/relay-packets";
import { createContext } from "./context";
import { createDatagrams } from "./datagrams";
import { createIntake } from "./intake";
import { createGatherings } from "./intake/gathering";
import { watchForLateKeys } from "./intake/late-keys";
import { BATCH } from "./limits";
import { startRadio } from "./links/radio";
import { createOutbox } from "./outbox";
import { createRelay } from "./relay";
import { createQueries } from "./relay/queries";
import { MAX_PAYLOAD_BYTES, type Mesh, type MeshHost } from "./types";

export async function startMesh(host: MeshHost): Promise<Mesh> {
	const { lifetime, storage } = host;
	const context = createContext(host);
	const sweep = createJob(context, "expiring", async () => {
		await storage.transact((tx) =>
			sweepExpired(tx, lifetime.now(), BATCH.expiries),
		);
		await storage.transact((tx) => outbox.expire(tx));
		return storage.transact(nextExpiry);
	});
	const relay = createRelay(context, sweep);
	const outbox = createOutbox(relay);
	const datagrams = createDatagrams(relay);
	const queries = createQueries(relay);
	const intake = createIntake(relay, outbox, datagrams, queries);
	watchForLateKeys(relay);
	sweep();

	return {
		...startRadio(context, relay.neighbourhood, intake),
		...createGatherings(relay, queries),
		async send(tx, asked) {
			if (asked.payload.length > MAX_PAYLOAD_BYTES)
				throw new RangeError("The payload is too long for one packet");
			const whole = Math.max(1, Math.floor(asked.lifetime));
			const sending = { ...asked, lifetime: Math.min(whole, MAX_LIFETIME) };
			if (sending.store) return outbox.send(tx, sending);
			if (sending.last) return tx.afterCommit(datagrams.prepare(sending));
			// A step later, so that keys written by the same transaction are in place.
			tx.afterCommit(() =>
				context.later("sending", async () => datagrams.prepare(sending)()),
			);
		},
		cancel: outbox.cancel,
		finish: outbox.finish,
		neighbours: relay.neighbourhood.neighbours,
		hintsAt: relay.neighbourhood.hintsAt,
		mismatches: relay.neighbourhood.mismatches,
		discoveryId: context.rotation.discoveryId,
		rotate: context.rotation.rotate,
		clearCarried: removeAllCarried,
		stop: () => context.scope.close(),
	};
}
