import { bytesToUtf8, utf8ToBytes } from "@noble/ciphers/utils.js";
import { blankDatabase } from "@/sim/blank-database";
import { createField } from "@/sim/field";
import { HOUR } from "@/src/lib/durations";
import { createWritable } from "@/src/lib/watchable";
import { startMesh } from "@/src/mesh";
import { createCrypto } from "@/src/protocol/crypto";
import { WIRE_VERSIONS } from "@/src/protocol/wire/hello";
import { decodeMessage, encodeMessage } from "@/src/protocol/wire/messages";
import { makeProofs } from "@/src/protocol/wire/proofs";
import { openLifetime } from "@/src/stores/lifetime";
import { carriedUsage, outboxUsage } from "@/src/stores/mesh/usage";
import { migrate } from "@/src/stores/migrations";
import { createStorage } from "@/src/stores/transaction";
import { Priority } from "@/src/transport/types";

export const PUBLIC = { audience: { kind: "public" }, confirm: false };
export const DATAGRAM = { store: false, confirm: false, lifetime: 30_000 };

/** The real mesh on a simulated phone, under a host that writes down what it is told. */
async function bareMesh(device) {
	const journal = (kind) =>
		device.disk.database
			.prepare("SELECT text FROM journal WHERE kind = ? ORDER BY rowid")
			.pluck()
			.all(kind);
	const node = {
		name: device.name,
		device,
		keys: createWritable([]),
		card: createWritable(null),
		admits: (_text) => true,
		loses: (_message) => false,
		mayRefuse: [],
		arrivals: [],
		/** Every message that it has sent, decoded, with its link and bytes. */
		said: [],
		sent: (type) =>
			node.said.filter((message) =>
				type === "packet" ? message.packet : message.type === type,
			),
		inbox: () => journal("arrival"),
		progress: (ref) => journal(`progress ${ref}`),
		carried: () => node.storage.transact(carriedUsage),
		waiting: () => node.storage.transact(outboxUsage),
		cancel: (which) =>
			node.storage.transact((tx) => node.mesh.cancel(tx, which)),
		finish: (ref) => node.storage.transact((tx) => node.mesh.finish(tx, ref)),
		addKey: (key) => node.keys.set([...node.keys.get(), key]),
		dropKeys: (channel) =>
			node.keys.set(node.keys.get().filter((key) => key.channel !== channel)),
		/** The text is also its ref. `bytes` pads it. */
		send: (channel, text, { bytes = 0, ...sending } = {}) =>
			node.storage.transact((tx) =>
				node.mesh.send(tx, {
					audience: { kind: "channel", channel },
					payload: utf8ToBytes(text.padEnd(bytes)),
					priority: Priority.text,
					lifetime: 72 * HOUR,
					store: true,
					relay: true,
					confirm: true,
					ref: text,
					...sending,
				}),
			),
		async restart() {
			device.disk.database ??= await blankDatabase();
			const { platform, transport } = device.launch();
			const database = await platform.openDatabase();
			await migrate(database);
			await database.exec("CREATE TABLE IF NOT EXISTS journal (kind, text)");
			node.crypto = createCrypto(platform);
			node.seed ??= node.crypto.random(32);
			node.identity = {
				signing: node.crypto.signingKeys(node.seed),
				sealing: node.crypto.sealingKeys(node.seed),
			};
			node.storage = createStorage(database, platform.clock);
			const note = (tx, kind, text) =>
				tx.run("INSERT INTO journal VALUES (?, ?)", kind, text);
			node.mesh = await startMesh({
				storage: node.storage,
				crypto: node.crypto,
				identity: node.identity,
				keys: node.keys,
				card: node.card,
				clock: platform.clock,
				foreground: platform.foreground,
				lifetime: await openLifetime(node.storage, platform.clock),
				transport: {
					...transport,
					async send(link, bytes, priority) {
						const message = { ...decodeMessage(bytes), link, bytes };
						node.said.push(message);
						return node.loses(message) || transport.send(link, bytes, priority);
					},
				},
				async receive(tx, arrival) {
					const text = bytesToUtf8(arrival.payload).trimEnd();
					if (!node.admits(text)) return false;
					await note(tx, "arrival", text);
					node.arrivals.push(arrival);
					return true;
				},
				progress: (tx, ref, progress) => note(tx, `progress ${ref}`, progress),
				mayRefuse: async () => node.mayRefuse,
			});
		},
	};
	await node.restart();
	return node;
}

/** A neighbour that greets properly and then says only what a test tells it to. */
function scriptedPeer(device) {
	const { platform, transport } = device.launch();
	const crypto = createCrypto(platform);
	const challenge = crypto.random(16);
	const peer = {
		name: device.name,
		crypto,
		link: null,
		heard: [],
		splitsFor: (_survey) => [],
		got: (type) => peer.heard.filter((message) => message.type === type),
		write: (bytes) => transport.send(peer.link, bytes, Priority.control),
		say: (message) => peer.write(encodeMessage(message)),
		push: (content, hops = 0) =>
			peer.say({ type: "packet", packet: { content, hops, remaining: HOUR } }),
		proofsFor: (verifier, keys = [], kind = "proofs") =>
			makeProofs(crypto, { prover: challenge, verifier }, keys, kind),
	};
	transport.onPacket((_link, bytes) => {
		const message = { ...decodeMessage(bytes), bytes };
		peer.heard.push(message);
		if (message.type === "hello")
			peer.say({ type: "proofs", proofs: peer.proofsFor(message.challenge) });
		if (message.type === "survey")
			peer.say({ type: "split", splits: peer.splitsFor(message) });
	});
	transport.scan({
		up(link) {
			peer.link = link;
			peer.say({ type: "hello", versions: WIRE_VERSIONS, challenge });
			const presence = { discoveryId: crypto.random(8), listing: null };
			peer.say({ type: "presence", presence });
		},
		down() {},
		signal() {},
	});
	transport.advertise(crypto.random(8));
	return peer;
}

const rigs = [];
afterEach(() => Promise.all(rigs.splice(0).map((rig) => rig.stop())));

export function createRig(options) {
	const field = createField(options);
	let keyIds = 0;
	const keyOf = (channel, outbound, inbound, traits) => ({
		id: ++keyIds,
		channel,
		outbound,
		inbound,
		sends: true,
		provesLinks: true,
		shared: false,
		...traits,
	});
	const rig = {
		...field,
		async add(names) {
			const nodes = [];
			for (const name of names)
				nodes.push(await bareMesh(field.addDevice(name)));
			return nodes;
		},
		addScripted: (name) => scriptedPeer(field.addDevice(name)),
		/** Each end's key, on a channel named after the other. */
		pairKeys(a, b, traits) {
			const [there, back] = [a.crypto.random(32), a.crypto.random(32)];
			return [
				keyOf(b.name, there, back, traits),
				keyOf(a.name, back, there, traits),
			];
		},
		pair(a, b, traits) {
			const [ours, theirs] = rig.pairKeys(a, b, traits);
			a.addKey(ours);
			b.addKey(theirs);
		},
		groupKey(owner) {
			const key = owner.crypto.random(32);
			return keyOf("group", key, key, { shared: true, provesLinks: false });
		},
		/** Links each to the next, and waits for their greetings. */
		chain(...nodes) {
			for (const [index, node] of nodes.slice(1).entries())
				field.link(nodes[index], node);
			return field.run(4000);
		},
		async meet(a, b, ms = 10_000) {
			field.link(a, b);
			await field.run(ms);
			field.part(a, b);
			await field.run(1000);
		},
	};
	rigs.push(rig);
	return rig;
}

export const numbered = (prefix, count) =>
	Array.from({ length: count }, (_, index) => `${prefix} ${index}`);

export const total = (messages) =>
	messages.reduce((sum, message) => sum + message.bytes.length, 0);

export function forgetSaid(nodes) {
	for (const node of nodes) node.said.length = 0;
}
