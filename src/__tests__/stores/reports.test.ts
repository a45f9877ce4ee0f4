import { idOf } from "@/sim/people";
import { sendText } from "@/src/actions/messages";
import { MINUTE } from "@/src/lib/durations";
import { listWrittenBy } from "@/src/stores/reports";
import { groupOfThree, read } from "../support/scene";

test("a report is offered that person's latest messages, from their chat and from groups", async () => {
	const { world, owner, a, c, id } = await groupOfThree();
	for (const [who, chat, text] of [
		[a, idOf(owner), "too old"],
		[a, id, "first"],
		[a, idOf(owner), "second"],
		[a, id, "third"],
		...Array(3).fill([c, id, "someone else's"]),
		[owner, idOf(a), "mine"],
	]) {
		await sendText(who.phone, chat, text);
		await world.run(MINUTE);
	}
	const offered = await read(owner, listWrittenBy, idOf(a), 3);
	expect(offered.map(({ body }) => body)).toEqual(["third", "second", "first"]);
});
