import { hexToBytes } from "@noble/ciphers/utils.js";
import { idOf, meet } from "@/sim/people";
import {
	inviteToGroup,
	leaveGroup,
	removeFromGroup,
} from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { switchMode } from "@/src/actions/settings";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { shortMark } from "@/src/protocol/group-marks";
import { lateRequestPayload } from "@/src/protocol/payloads/group-sync";
import { hashesOn, sendFile } from "../attachments/files";
import { sendAnyway } from "../support/modified-client";
import {
	bringIn,
	camp,
	fillChannelsOn,
	linesIn,
	markOf,
	textsIn,
} from "./camp";

/** What a modified client would send to get all of an author's messages from a former member. */
function askLate(who, former, id, author = former) {
	const { crypto, signing } = former.phone;
	const request = lateRequestPayload.make({
		groupId: hexToBytes(id),
		revision: 1000,
		rank: 1000,
		secret: crypto.random(32),
		lacks: [[shortMark(markOf(author, id)), [[1, 1000]]]],
		lacksFiles: [],
	});
	const publicKey = crypto.sealingKeyOf(signing.publicKey);
	return sendAnyway(who, { kind: "sealed", publicKey }, request, {
		confirm: false,
	});
}

test.each(["a contact", "no contact"])(
	"someone who left with nobody near still hands what they wrote to a member who is %s",
	async (standing) => {
		const { world, id, pass, o, a, b } = await camp("ab");
		world.part(o, a);
		await sendText(a.phone, id, "The key is under the mat");
		const { hash } = await sendFile(a, id, 20_000);
		await leaveGroup(a.phone, id);
		await pass(standing === "a contact" ? 9 * DAY : 80 * HOUR);
		await a.restart();
		await meet(world, o, a);
		if (standing === "no contact") {
			await world.settle();
			expect(await textsIn(o, id)).toEqual([]);
			o.device.kill();
			await meet(world, a, b);
		}
		await world.run(6 * MINUTE);
		expect([await textsIn(b, id), hashesOn(b)]).toEqual([
			["The key is under the mat"],
			[hash],
		]);
		expect((await linesIn(b, id)).join()).not.toContain("not arrived");
	},
);

test("a former member hands over only their own messages, and only to members whom those were for", async () => {
	const { world, id, o, a, b, r, n, i, s } = await camp("abr", "nis");
	await inviteToGroup(o.phone, id, [idOf(i)]);
	await world.run(MINUTE);
	for (const { phone } of [a, o]) await sendText(phone, id, "Earlier");
	await world.run(MINUTE);
	await bringIn(world, o, n, id);
	await removeFromGroup(o.phone, id, idOf(r));
	await world.settle();
	await leaveGroup(a.phone, id);
	await world.settle();
	for (const other of [r, n, i, s]) await askLate(other, a, id);
	await askLate(b, a, id, o);
	await world.run(MINUTE);
	expect(fillChannelsOn(a)).toEqual([]);
	await askLate(o, a, id);
	await world.run(MINUTE);
	expect(fillChannelsOn(a)).toEqual([`fill:${id}/${markOf(o, id)}/maker/late`]);
});

test("a former member in protected mode stops handing over to someone whom they have not verified", async () => {
	const { world, id, a, b } = await camp("ab");
	await sendText(a.phone, id, "Earlier");
	await leaveGroup(a.phone, id);
	await askLate(b, a, id);
	await world.run(MINUTE);
	const open = () =>
		a.phone.keyring.live
			.get()
			.filter(({ channel }) => channel.startsWith("fill:"));
	expect(open()).toHaveLength(1);
	await switchMode(a.phone, "protected");
	await world.settle();
	expect(open()).toEqual([]);
});
