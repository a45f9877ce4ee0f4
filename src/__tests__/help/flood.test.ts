import { addInPerson, idOf, meet } from "@/sim/people";
import { raiseSos } from "@/src/actions/sos";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { plainEnvelope, signedEnvelope } from "@/src/protocol/envelope";
import { wavePayload } from "@/src/protocol/payloads/consent";
import { packetId } from "@/src/protocol/wire/packet";
import { signPublic } from "@/src/protocol/wire/public-packet";
import { ALERT_QUOTA, POST_LASTS } from "@/src/rules/posts";
import { STRANGERS_SOS_KEPT } from "@/src/rules/sos";
import { storePacket } from "@/src/stores/mesh/relay-packets";
import { listSurplusSos, saveSos } from "@/src/stores/sos";
import { listWaves } from "@/src/stores/waves";
import { sendAnyway, toIdentityOf } from "../support/modified-client";
import { openWorld, read, say, textsOf } from "../support/scene";
import { alertsOn, madePost, madeSos, post, postsOn, sosOn } from "./square";

/** Fills a phone's store with alerts, false SOS and waves, each under a key of its own. */
async function loadWithJunk(flooder, victim, sosEvery = 4) {
	const { crypto, storage, lifetime } = flooder.phone;
	const audience = toIdentityOf(victim);
	for (let count = 0; count < 500; count++) {
		const keys = crypto.signingKeys(crypto.random(32));
		const payload = plainEnvelope(count % sosEvery ? madePost({}) : madeSos(2));
		const content = signPublic(crypto, payload, keys, {
			store: true,
			relay: true,
		});
		await storage.transact((tx) =>
			storePacket(tx, {
				content,
				id: packetId(crypto, content),
				expiresAt: lifetime.now() + POST_LASTS,
				hops: 0,
				source: null,
				spread: 1,
			}),
		);
		const wave = wavePayload.make({
			nickname: "Z",
			discoveryId: null,
			throwAwayKey: crypto.random(32),
			replySecret: crypto.random(32),
			crosses: null,
		});
		await sendAnyway(
			flooder,
			audience,
			signedEnvelope(crypto, wave, audience, keys),
		);
	}
}

test("field case 12: under 500 posts and waves from fresh keys, intake and alerts are capped and the SOS stays in view", async () => {
	const world = openWorld();
	const phones = [];
	for (const name of "VFHD") phones.push(await world.addPhone(name));
	const [victim, flooder, honest, far] = phones;
	await addInPerson(world, honest, far);
	world.part(honest, far);
	await meet(world, honest, victim);
	await say(honest, far, "carried through");
	await post(honest, "I have insulin", { type: "offer" });
	await world.run(2 * MINUTE);

	await loadWithJunk(flooder, victim);
	await meet(world, flooder, victim);
	await world.run(5 * MINUTE);
	await raiseSos(honest.phone, { status: "injured", audience: "everyone" });
	await world.settle();
	expect(alertsOn(victim).at(-1).body).toBe("I'm injured");
	expect(alertsOn(victim)).toHaveLength(2 * ALERT_QUOTA.perSource + 1);

	await world.run(HOUR);
	const [posts, statuses] = [await postsOn(victim), await sosOn(victim)];
	expect(posts).toContain("I have insulin");
	expect(statuses[0].id).toBe(idOf(honest));
	expect((await read(victim, listWaves)).length).toBeLessThanOrEqual(20);

	for (const other of [honest, flooder]) world.part(other, victim);
	await meet(world, victim, far);
	await world.run(MINUTE);
	expect(await textsOf(far, honest)).toEqual(["carried through"]);
	expect((await sosOn(far))[0].id).toBe(idOf(honest));
}, 60_000);

test("field case 12: an SOS that comes amid 500 false ones, through the same relay, stays in view", async () => {
	const world = openWorld();
	const phones = [];
	for (const name of "VFHR") phones.push(await world.addPhone(name));
	const [victim, flooder, honest, relay] = phones;
	await loadWithJunk(flooder, victim, 1);
	for (const other of [victim, flooder, honest])
		await meet(world, relay, other);
	await world.run(15 * MINUTE);
	await raiseSos(honest.phone, { status: "injured", audience: "everyone" });
	await world.run(HOUR);
	const statuses = await sosOn(victim);
	expect([statuses.length, statuses[0].id]).toEqual([501, idOf(honest)]);
}, 60_000);

test("past the cap, an SOS goes from the middle of a flood, never one from before or after it", async () => {
	const { phone } = await openWorld().addPhone("V");
	const sos = {
		nickname: "Z",
		text: "",
		place: "",
		point: null,
		revision: 2,
		since: 2,
		audience: "everyone",
		status: "help",
		writtenAt: 0,
		expiresAt: POST_LASTS,
	};
	const surplus = await phone.storage.transact(async (tx) => {
		for (let count = 0; count <= STRANGERS_SOS_KEPT; count++)
			await saveSos(tx, { ...sos, id: `${count}`, source: "one link" });
		return listSurplusSos(tx);
	});
	expect(surplus).toEqual([{ id: `${STRANGERS_SOS_KEPT / 2}` }]);
});
