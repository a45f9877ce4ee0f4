import { addInPerson, idOf } from "@/sim/people";
import { formHousehold } from "@/sim/week/households";
import { inviteToGroup, joinGroup } from "@/src/actions/groups";
import { sendText } from "@/src/actions/messages";
import { channelOf } from "@/src/protocol/channels";
import { listMessages } from "@/src/stores/messages";
import { sendAnyway, textPayload } from "../support/modified-client";
import { read, strangers } from "../support/scene";

test("a member who winds a group's clock far ahead cannot shut later members out", async () => {
	const { world, a, b } = await strangers();
	const { groupId } = await formHousehold(world, a, [b]);
	const group = { kind: "channel", channel: channelOf("group", groupId) };
	for (const position of [2 ** 32, 2 ** 33, Number.MAX_SAFE_INTEGER]) {
		await sendAnyway(b, group, textPayload({ position, sequence: position }));
		await world.settle();
	}

	const late = await world.addPhone("Late");
	await addInPerson(world, a, late);
	await inviteToGroup(a.phone, groupId, [idOf(late)]);
	await world.settle();
	await joinGroup(late.phone, groupId);
	for (const [{ phone }, text] of [
		[a, "Question"],
		[late, "Answer"],
		[a, "Thanks"],
	]) {
		await world.settle();
		await sendText(phone, groupId, text);
	}
	await world.settle();
	for (const member of [a, late]) {
		const history = await read(member, listMessages, groupId, 20);
		expect(history.map(({ body }) => body)).toEqual(
			expect.arrayContaining(["Question", "Answer", "Thanks"]),
		);
	}
});
