import { valuesOn } from "@/sim/inspection";
import { addInPerson, befriend, idOf, meet } from "@/sim/people";
import { blockPerson, setRevoked } from "@/src/actions/contacts";
import { setMuted } from "@/src/actions/messages";
import { setAuthorMuted } from "@/src/actions/posts";
import { saveNickname } from "@/src/actions/profile";
import { switchMode } from "@/src/actions/settings";
import { followSos, hideSos, markSafe, raiseSos } from "@/src/actions/sos";
import { HOUR, MINUTE } from "@/src/lib/durations";
import { getOwnSosSummary } from "@/src/stores/own-sos";
import { getPoint } from "@/src/stores/points";
import { countEmergencies, listVerifiedEmergencies } from "@/src/stores/sos";
import { eventText } from "@/src/text/events";
import { sendAnyway } from "../support/modified-client";
import {
	AGED_13,
	contactOf,
	openWorld,
	read,
	recordAir,
	strangers,
	verifiedPair,
} from "../support/scene";
import {
	alertsOn,
	carries,
	EVERYONE,
	FIX,
	madeSos,
	noticesOn,
	sosOn,
	WIDE_FRAMES,
} from "./square";

const TO_ALL = {
	status: "injured",
	audience: "everyone",
	text: "By the tower",
};
const TO_VERIFIED = { ...TO_ALL, audience: "verified" };

async function withBystander() {
	const scene = await verifiedPair(WIDE_FRAMES);
	const stranger = await scene.world.addPhone("S");
	for (const other of [scene.a, scene.b])
		await meet(scene.world, stranger, other);
	return { ...scene, stranger };
}

test("an SOS that comes both ways shows and sounds once, through every mute, and its position follows silently", async () => {
	const { world, a, b, stranger } = await withBystander();
	await setMuted(b.phone, idOf(a), true);
	await setAuthorMuted(b.phone, await contactOf(b, a), true);
	await raiseSos(a.phone, { ...TO_ALL, withPosition: true });
	await world.settle();
	expect(await sosOn(b)).toMatchObject([{ hasPoint: false }]);
	a.device.fix.set(FIX);
	await world.settle();
	for (const reader of [b, stranger]) {
		expect(await sosOn(reader)).toMatchObject([TO_ALL]);
		expect(await read(reader, getPoint, "sos", idOf(a))).toMatchObject(FIX);
		expect(alertsOn(reader)).toMatchObject([
			{ body: "I'm injured: By the tower" },
		]);
	}
	expect(await read(a, getOwnSosSummary)).toMatchObject({
		recipients: 1,
		reached: 1,
		owedToPublic: false,
	});

	await markSafe(a.phone);
	await world.settle();
	for (const reader of [b, stranger])
		expect(await sosOn(reader)).toMatchObject([
			{ status: "safe", text: "", hasPoint: false },
		]);
	expect([...b.device.notices.values()]).toMatchObject([{ body: "I'm safe" }]);
	expect(noticesOn(stranger)).toMatchObject([
		{ body: "I'm safe", quiet: true },
	]);
	expect(carries(stranger, TO_ALL.text)).toBe(false);
});

test("a protected SOS reaches verified contacts alone, also one verified later, and shows nothing on the air", async () => {
	const world = openWorld(WIDE_FRAMES);
	const child = await world.addPhone("K", AGED_13);
	const others = [];
	for (const name of "PRBL") others.push(await world.addPhone(name));
	const [parent, revoked, blocked, later] = others;
	for (const other of [parent, revoked, blocked])
		await addInPerson(world, child, other);
	await setRevoked(child.phone, idOf(revoked), true);
	await blockPerson(child.phone, await contactOf(child, blocked));
	const frames = recordAir(world, child);
	await raiseSos(child.phone, TO_VERIFIED);
	await raiseSos(parent.phone, { status: "help", audience: "everyone" });
	await raiseSos(revoked.phone, { status: "help", audience: "everyone" });
	await world.run(MINUTE);
	await addInPerson(world, child, later);
	await world.settle();
	expect(
		others.map(
			(other) =>
				alertsOn(other).filter(({ id }) => id.includes(idOf(child))).length,
		),
	).toEqual([1, 0, 0, 1]);
	expect(await sosOn(child)).toMatchObject([{ id: idOf(parent) }]);
	for (const value of [TO_ALL.text, Buffer.from(idOf(child), "hex")])
		expect(Buffer.concat(frames).includes(value)).toBe(false);
});

test("an unverified contact is not among the verified", async () => {
	const { world, a, b } = await strangers();
	await befriend(world, a, b);
	await raiseSos(a.phone, TO_VERIFIED);
	await world.settle();
	expect(await sosOn(b)).toEqual([]);
	expect(await read(a, getOwnSosSummary)).toMatchObject({ recipients: 0 });
});

test.each(["246", "264", "426", "462", "624", "642"])(
	"the newest status stands when they arrive as %s, and no other author can touch it",
	async (order) => {
		const { world, a, b } = await strangers();
		const meddler = await world.addPhone("M", { nickname: "A" });
		for (const other of [a, meddler]) await meet(world, other, b);
		for (const revision of order) {
			await sendAnyway(
				a,
				EVERYONE,
				madeSos(Number(revision), { text: revision }),
			);
			await world.settle();
		}
		await sendAnyway(meddler, EVERYONE, madeSos(99, { status: "safe" }));
		await world.settle();
		expect(await sosOn(b)).toMatchObject([
			{ id: idOf(a), status: "help", text: "6" },
		]);
	},
);

test("narrowing takes the SOS from strangers, also from one who comes later, and not from contacts", async () => {
	const { world, a, b, stranger } = await withBystander();
	await raiseSos(a.phone, TO_ALL);
	await world.settle();
	await raiseSos(a.phone, TO_VERIFIED);
	await world.settle();
	const latecomer = await world.addPhone("L");
	await meet(world, latecomer, stranger);
	await world.settle();
	for (const outsider of [stranger, latecomer])
		expect([await sosOn(outsider), outsider.device.notices.size]).toEqual([
			[],
			0,
		]);
	expect(await sosOn(b)).toMatchObject([TO_VERIFIED]);
	expect([alertsOn(b).length, b.device.notices.size]).toEqual([1, 1]);
});

test("turning protected withdraws a public SOS", async () => {
	const { world, a, b, stranger } = await withBystander();
	await raiseSos(a.phone, TO_ALL);
	await world.settle();
	await switchMode(a.phone, "protected");
	await world.settle();
	expect(await sosOn(stranger)).toEqual([]);
	expect(await sosOn(b)).toMatchObject([TO_VERIFIED]);
});

test("erasing withdraws a public SOS first, and a contact beyond a relay keeps all of it", async () => {
	const { world, a, b, stranger } = await withBystander();
	world.part(a, b);
	await world.run(2 * MINUTE);
	await raiseSos(a.phone, TO_ALL);
	await world.settle();
	const erasing = a.install.erase();
	await world.run(MINUTE);
	await erasing;
	expect([await sosOn(stranger), stranger.device.notices.size]).toEqual([
		[],
		0,
	]);
	expect(await sosOn(b)).toMatchObject([TO_VERIFIED]);
});

test("a withdrawal that cannot be saved does not hold up erasing", async () => {
	const { world, a } = await verifiedPair();
	world.expectFailures();
	await raiseSos(a.phone, TO_ALL);
	await world.settle();
	jest
		.spyOn(a.phone.storage, "transact")
		.mockRejectedValueOnce(new Error("Full"));
	await a.install.erase();
	expect(a.install.stage.get()).toEqual({ kind: "setup" });
});

test("with nobody in range, the withdrawal leaves later from protected mode, and says nothing new", async () => {
	const { world, a, b } = await strangers(WIDE_FRAMES);
	await meet(world, a, b);
	await raiseSos(a.phone, TO_ALL);
	await world.settle();
	world.part(a, b);
	await world.run(2 * MINUTE);
	await saveNickname(a.phone, "A new name");
	await switchMode(a.phone, "protected");
	await markSafe(a.phone);
	await world.run(5 * HOUR);
	await a.restart();
	expect(await read(a, getOwnSosSummary)).toMatchObject({ owedToPublic: true });

	const carrier = await world.addPhone("K", AGED_13);
	for (const who of [a, b, carrier]) who.device.foreground.set(false);
	const frames = recordAir(world, a);
	await meet(world, a, carrier);
	await world.run(20 * MINUTE);
	expect(await read(a, getOwnSosSummary)).toMatchObject({
		owedToPublic: false,
	});
	expect(Buffer.concat(frames).includes("A new name")).toBe(false);
	// Offered with no hops, it would tell every later neighbour whose phone this is.
	expect(valuesOn(a, "SELECT hops FROM relay_packets")).toEqual([1]);
	await meet(world, carrier, b);
	await world.settle();
	expect([await sosOn(b), noticesOn(b), carries(b, TO_ALL.text)]).toEqual([
		[],
		[],
		false,
	]);
});

test("a verified contact's SOS stands for the strip, and each new status is a line in their chat", async () => {
	const { world, a, b, stranger } = await withBystander();
	await switchMode(b.phone, "protected");
	b.device.foreground.set(false);
	a.device.fix.set(FIX);
	await raiseSos(a.phone, { ...TO_ALL, withPosition: true });
	await world.settle();
	await b.restart();
	expect(await read(b, listVerifiedEmergencies)).toMatchObject([
		{ verifiedName: "A", hasPoint: true },
	]);
	expect(await read(stranger, listVerifiedEmergencies)).toEqual([]);
	await markSafe(a.phone);
	await world.run(MINUTE);
	expect(await read(b, listVerifiedEmergencies)).toEqual([]);
	expect(
		valuesOn(b, "SELECT body FROM messages ORDER BY position").map(eventText),
	).toEqual([
		"SOS from \u2068A\u2069: I'm injured",
		"\u2068A\u2069 is safe, and ended their SOS",
	]);
});

test("a stranger's notification shows their newest status, through a mute and past the limit on sounds", async () => {
	const { world, a, b } = await strangers();
	await setAuthorMuted(b.phone, { id: idOf(a), name: "A", avatar: 0 }, true);
	for (const status of ["help", "helped", "injured"]) {
		await meet(world, a, b);
		await raiseSos(a.phone, { status, audience: "everyone" });
		await world.settle();
	}
	expect(alertsOn(b)).toHaveLength(2);
	expect(noticesOn(b)).toMatchObject([{ body: "I'm injured" }]);
	expect(await sosOn(b)).toMatchObject([{ status: "injured" }]);
	expect(await read(b, countEmergencies)).toBe(1);

	await b.restart();
	await meet(world, a, b);
	await sendAnyway(
		a,
		EVERYONE,
		madeSos(8, { since: 6, status: "stuck", text: "" }),
	);
	await world.settle();
	expect(noticesOn(b)).toMatchObject([{ body: "I'm lost or trapped" }]);
});

test.each([
	["is being guided there", followSos, false],
	["has hidden the card", hideSos, true],
])("a stranger who %s is told of 'I'm safe'", async (_, act, quiet) => {
	const { world, a, b } = await strangers();
	await meet(world, a, b);
	await raiseSos(a.phone, TO_ALL);
	await world.settle();
	await act(b.phone, idOf(a));
	await world.settle();
	await b.restart();
	b.device.foreground.set(false);
	await markSafe(a.phone);
	await world.run(MINUTE);
	expect(await sosOn(b)).toMatchObject([{ status: "safe" }]);
	expect(noticesOn(b)).toMatchObject([{ body: "I'm safe", quiet }]);
});

test("a withdrawal tells a stranger who is on their way, and takes nothing from a contact", async () => {
	const { world, a, b, stranger } = await withBystander();
	a.device.fix.set(FIX);
	await raiseSos(a.phone, { ...TO_ALL, withPosition: true });
	await world.settle();
	followSos(stranger.phone, idOf(a));
	await sendAnyway(a, EVERYONE, madeSos(5, { status: "withdrawn" }));
	await world.settle();
	expect(await sosOn(b)).toMatchObject([{ ...TO_VERIFIED, hasPoint: true }]);
	expect(await sosOn(stranger)).toMatchObject([
		{ status: "withdrawn", nickname: "A", text: "", hasPoint: false },
	]);
	expect(alertsOn(stranger).at(-1).body).toBe("No longer shared publicly");
});

test("a hidden or expired status never returns, though a newer one shows", async () => {
	const { world, a, b } = await strangers();
	await meet(world, a, b);
	for (const end of [
		() => hideSos(b.phone, idOf(a)),
		() => world.run(72 * HOUR),
	]) {
		const revision = await raiseSos(a.phone, TO_ALL);
		await world.settle();
		expect(await sosOn(b)).toHaveLength(1);
		await end();
		await sendAnyway(a, EVERYONE, madeSos(revision));
		await world.settle();
		expect([await sosOn(b), b.device.notices.size]).toEqual([[], 0]);
	}
	expect(await read(a, getOwnSosSummary)).toBeNull();
	await raiseSos(a.phone, TO_ALL);
	await world.settle();
	expect(await sosOn(b)).toHaveLength(1);
});

test("a verified contact's SOS stays even if its first copy comes with its lifetime cut", async () => {
	const { world, a, b } = await verifiedPair();
	await sendAnyway(a, EVERYONE, madeSos(2), { lifetime: 5000 });
	await world.run(23 * HOUR);
	expect([(await sosOn(b)).length, b.device.notices.size]).toEqual([1, 1]);
});
