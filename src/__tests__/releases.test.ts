import { readdirSync } from "node:fs";
import { base64 } from "@scure/base";
import { bareRadioBeside } from "@/sim/bare-radio";
import { nameOf, overhear } from "@/sim/forging";
import {
	fieldsAsText,
	hashMigrations,
	RELEASES,
	readWire,
	thawPhone,
} from "@/sim/freeze/release";
import { inspectDisk, valuesOn } from "@/sim/inspection";
import { readScreens } from "@/sim/screen-reading";
import { acceptWave } from "@/src/actions/waves";
import { readCard } from "@/src/protocol/payloads/profile";
import { createStreamCipher } from "@/src/protocol/wifi-cipher";
import { agreeOnVersion } from "@/src/protocol/wire/hello";
import { decodeMessage } from "@/src/protocol/wire/messages";
import { selectAttachments } from "@/src/stores/attachments";
import { listBlocked } from "@/src/stores/blocks";
import { listChats } from "@/src/stores/chat-list";
import { listContacts } from "@/src/stores/contacts";
import { listGroupInvitations } from "@/src/stores/groups";
import { listMessages } from "@/src/stores/messages";
import { listMoments } from "@/src/stores/moments";
import { getLastPointId, getPoint } from "@/src/stores/points";
import { listFeed } from "@/src/stores/posts";
import { getContactCard, getOwnProfile } from "@/src/stores/profile";
import { listEvidence } from "@/src/stores/reports";
import { listSos } from "@/src/stores/sos";
import { listWaves } from "@/src/stores/waves";
import { openWorld, read } from "./support/scene";

describe.each(readdirSync(RELEASES))("what release %s wrote", (version) => {
	const wire = readWire(version);

	async function thawed() {
		const world = openWorld();
		const user = await thawPhone(world, version);
		const contacts = await read(user, listContacts);
		return {
			user,
			contacts,
			friend: contacts.find(({ name }) => name === "Friend"),
			all: async (field, ...query) =>
				(await read(user, ...query)).map((row) => row[field]).sort(),
			async hear(messages) {
				const radio = bareRadioBeside(
					world,
					user,
					wire.greeting.map(base64.decode),
				);
				for (const message of messages) await radio.say(base64.decode(message));
				await world.settle();
			},
		};
	}

	test("its migrations are still the first ones, word for word", () => {
		expect(hashMigrations().slice(0, wire.migrations.length)).toEqual(
			wire.migrations,
		);
	});

	test("its phone opens with every feature's data", async () => {
		const { user, contacts, friend, all } = await thawed();
		expect(user.phone.me.get()).toMatchObject({ nickname: "User", age: 35 });
		expect(user.phone.settings.get()).toMatchObject({
			mode: "normal",
			listed: true,
			sociable: true,
			appearance: "dark",
		});
		expect(friend).toMatchObject({
			verified: true,
			findAllowed: true,
			findAllowedByThem: true,
		});
		expect(contacts).toContainEqual(
			expect.objectContaining({
				name: "From the queue",
				nickname: "Acquaintance",
				verified: false,
			}),
		);
		expect(await all("name", listChats, 9)).toEqual([
			"Friend",
			"Friend's group",
			"From the queue",
			"Nobody has joined",
			"User's group",
		]);
		expect(await all("draft", listChats, 9)).toContain("Half a thought");

		const chat = (await read(user, listMessages, friend.id, 99))
			.filter(({ type }) => type !== "event")
			.reverse();
		const types = ["text", "point", "photo", "voice", "walkie", "document"];
		expect(chat.map(({ type }) => type)).toEqual([...types, ...types]);
		expect([chat[0], chat[6]]).toMatchObject([
			{ mine: true, state: "read", body: "Hello from User 👋 שלום" },
			{ mine: false, unread: true, body: "Hello from Friend 👋 שלום" },
		]);
		expect(await read(user, getPoint, "message", chat[7].id)).toMatchObject({
			lat: 48.858_37,
			lon: -2.294_481,
			accuracy: 8,
		});
		expect(
			await read(
				user,
				selectAttachments,
				"status = 'done' AND conversationId = ?",
				friend.id,
			),
		).toHaveLength(6);
		expect(await all("name", selectAttachments, "sizeBytes > 262144")).toEqual([
			"Map.pdf",
			"Map.pdf",
		]);

		expect(await read(user, getOwnProfile)).toMatchObject({
			values: { about: "About User", photo: { width: 16 } },
			audiences: { photo: "public" },
		});
		expect(await all("text", listFeed, "need", 9)).toEqual([
			"Friend needs water",
			"User needs water",
		]);
		expect(await all("durationMs", listFeed, "walkie", 9)).toEqual([
			1000, 1000,
		]);
		expect(await all("text", listSos)).toEqual(["Friend's SOS"]);
		expect(await all("text", listMoments)).toEqual([
			"Friend's moment",
			"User's moment",
		]);
		expect(await all("title", listGroupInvitations)).toEqual([
			"Not yet joined",
		]);
		expect(await all("body", listEvidence, 1)).toEqual(["Something rude"]);
		expect(await all("name", listBlocked)).toEqual(["Pest"]);
		await readScreens(user.phone);
		inspectDisk(user);

		await acceptWave(user.phone, ...(await all("id", listWaves)));
		expect(await all("name", listContacts)).toContain("Waver");
	});

	const { versions } = decodeMessage(base64.decode(wire.greeting[0]));
	if (agreeOnVersion(versions) === null) {
		test("a neighbour that runs it is listed as outdated, and nothing that it says is taken", async () => {
			const { user, hear } = await thawed();
			await hear(wire.mail);
			const { mismatches, neighbours } = user.phone.mesh;
			expect(mismatches.get()).toMatchObject([{ outdated: "theirs" }]);
			expect(neighbours.get()).toEqual([]);
			expect(valuesOn(user, "SELECT body FROM messages")).not.toContain(
				"Written before the update",
			);
		});
		return;
	}

	test("a packet of each of its payloads is admitted, and means the same", async () => {
		const { hear } = await thawed();
		const heard = {};
		const stop = overhear((fields, handler) => {
			heard[nameOf(handler)] = JSON.parse(fieldsAsText(fields));
			return "ignore";
		});
		await hear(wire.payloads.map(({ message }) => message)).finally(stop);
		expect(heard).toMatchObject(
			Object.fromEntries(
				wire.payloads.map(({ name, fields }) => [name, JSON.parse(fields)]),
			),
		);
	});

	test("mail that was on its way during the update arrives", async () => {
		const { user, friend, hear } = await thawed();
		await hear(wire.mail);
		const [photo, point, text] = (
			await read(user, listMessages, friend.id, 9)
		).filter(({ type }) => type !== "event");
		expect([text, point, photo]).toMatchObject([
			{ body: "Written before the update" },
			{ type: "point" },
			{ type: "photo" },
		]);
		expect(await read(user, getLastPointId, friend.id)).toBe(point.id);
		expect(
			await read(user, selectAttachments, "attachments.id = ?", photo.id),
		).toMatchObject([{ status: "done", width: 16, height: 12 }]);
		expect(
			readCard(base64.decode(await read(user, getContactCard, friend.id))),
		).toMatchObject({
			about: "About Friend",
			interests: "Maps",
			photo: { height: 12 },
		});
	});

	test("its Wi-Fi records open", async () => {
		const { key, salt, records } = wire.wifi;
		const { crypto } = (await thawed()).user.phone;
		const { open } = createStreamCipher(crypto, base64.decode(key), "listener");
		expect(
			records.map((record) =>
				Buffer.from(
					open(base64.decode(record), base64.decode(salt)),
				).toString(),
			),
		).toEqual(["first", "second"]);
	});
});
