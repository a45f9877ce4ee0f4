import { discardMessage } from "@/src/actions/messages";
import { attachmentOn } from "../attachments/files";
import { choose, largeFile, stateOn } from "./large-file";

test("a large file that is deleted while it waits leaves nothing in memory", async () => {
	const { world, b } = await largeFile();
	await choose(b);
	await world.settle();
	expect(stateOn(b)).toEqual({ step: "undecided", theirs: true });
	await discardMessage(b.phone, (await attachmentOn(b)).id);
	await world.settle();
	expect(stateOn(b)).toBeUndefined();
});
