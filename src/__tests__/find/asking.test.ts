import { addInPerson, idOf, meet } from "@/sim/people";
import {
	blockPerson,
	removeContact,
	setFindAllowed,
	setRevoked,
	unblockPerson,
} from "@/src/actions/contacts";
import { askToAllowFind, dismissFindAsk } from "@/src/actions/find-asks";
import { MINUTE } from "@/src/lib/durations";
import { findAskPayload } from "@/src/protocol/payloads/find-ask";
import { toContact } from "@/src/services/sending";
import { getFindAsk, listFindAskers } from "@/src/stores/find-asks";
import { expectIgnored, sendAnyway } from "../support/modified-client";
import {
	contactOf,
	read,
	unverifiedPair,
	verifiedPair,
} from "../support/scene";

const askersOf = async (who) =>
	(await read(who, listFindAskers)).map(({ name }) => name);
const askAnyway = (from, to) =>
	sendAnyway(from, toContact(idOf(to)), findAskPayload.make({}));

test("asking for Find shows once, with no notification, and allows nothing", async () => {
	const { world, a, b } = await verifiedPair();
	await askToAllowFind(a.phone, idOf(b));
	await world.settle();
	expect(await askersOf(b)).toEqual(["A"]);
	expect(b.device.noticeHistory).toEqual([]);
	expect((await contactOf(b, a)).findAllowed).toBe(false);
	await expect(askToAllowFind(a.phone, idOf(b))).rejects.toThrow("ask again");

	await dismissFindAsk(b.phone, idOf(a));
	await b.restart();
	await world.settle();
	const heard = await askAnyway(a, b);
	await world.settle();
	expect([await askersOf(b), heard]).toEqual([[], ["delivered"]]);
});

test.each([
	["the switch", (_world, b, a) => setFindAllowed(b.phone, idOf(a), false)],
	[
		"revoking",
		async (_world, b, a) => {
			for (const revoked of [true, false])
				await setRevoked(b.phone, idOf(a), revoked);
		},
	],
	[
		"blocking",
		async (_world, b, a) => {
			await blockPerson(b.phone, await contactOf(b, a));
			await unblockPerson(b.phone, idOf(a));
		},
	],
	[
		"removing them",
		async (world, b, a) => {
			await removeContact(b.phone, idOf(a));
			await addInPerson(world, a, b);
		},
	],
])("nobody can ask after Find was withdrawn by %s", async (_name, withdraw) => {
	const { world, a, b } = await verifiedPair();
	await setFindAllowed(b.phone, idOf(a), true);
	await world.settle();
	await withdraw(world, b, a);
	await world.run(MINUTE);
	await expect(askToAllowFind(a.phone, idOf(b))).rejects.toThrow("ask again");
	const heard = await askAnyway(a, b);
	await world.settle();
	expect([await askersOf(b), heard]).toEqual([[], ["delivered"]]);
});

test("an ask needs a direct link, and one that never arrived can be made again", async () => {
	const { world, a, b } = await verifiedPair();
	const relay = await world.addPhone("R");
	for (const end of [a, b]) await meet(world, end, relay);
	await askToAllowFind(a.phone, idOf(b));
	world.part(a, b);
	await world.run(MINUTE);
	expect(await read(a, getFindAsk, idOf(b), "me")).toBeNull();
	await expect(askToAllowFind(a.phone, idOf(b))).rejects.toThrow("in range");
	await expectIgnored(world, b, () => askAnyway(a, b));
});

test("someone whom the user has not verified cannot ask", async () => {
	const { world, a, b } = await unverifiedPair();
	await expectIgnored(world, b, () => askAnyway(a, b));
});
