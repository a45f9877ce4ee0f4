import fc from "fast-check";
import { cancelAttachment, requestAttachment } from "@/src/actions/attachments";
import { retryMessage } from "@/src/actions/messages";
import { MINUTE } from "@/src/lib/durations";
import { verifiedPair } from "../support/scene";
import { attachmentOn, hashesOn, lastMessage, sendFile } from "./files";

const asReceiver =
	(action) =>
	async ({ b }) =>
		action(b.phone, (await attachmentOn(b))?.id ?? "");

const EVENTS = {
	senderCancels: ({ a, id }) => cancelAttachment(a.phone, id),
	senderRetries: ({ a, id }) => retryMessage(a.phone, id),
	receiverCancels: asReceiver(cancelAttachment),
	receiverRetries: asReceiver(requestAttachment),
	senderRestarts: ({ a }) => a.restart(),
	receiverRestarts: ({ b }) => b.restart(),
	diskFills: ({ b }) => Object.assign(b.device.disk, { freeBytes: 100 }),
	diskFreed: ({ b }) => Object.assign(b.device.disk, { freeBytes: 1e9 }),
	together: ({ world, a, b }) => world.link(a, b),
	apart: ({ world, a, b }) => world.part(a, b),
	carrierAtSender: ({ world, a, b, c }) => [world.link(a, c), world.part(b, c)],
	carrierAtReceiver: ({ world, a, b, c }) => [
		world.part(a, c),
		world.link(b, c),
	],
	carrierBetween: ({ world, a, b, c }) => [world.link(a, c), world.link(b, c)],
};

const steps = fc.array(
	fc.tuple(
		fc.constantFrom(...Object.keys(EVENTS)),
		fc.constantFrom(20, 300, 1200, 3000),
	),
	{ minLength: 8, maxLength: 16 },
);

async function endsInAgreement(history) {
	const { world, a, b } = await verifiedPair();
	const scene = {
		world,
		a,
		b,
		c: await world.addPhone("C"),
		...(await sendFile(a, b, 120_000)),
	};
	async function happen(event, wait = MINUTE) {
		await EVENTS[event](scene);
		await world.run(wait);
	}
	for (const [event, wait] of history) await happen(event, wait);
	for (const event of ["diskFreed", "together", "carrierBetween"])
		await happen(event);
	const theirs = (await attachmentOn(b))?.status ?? "failed";
	expect(["delivered done", "failed failed"]).toContain(
		`${(await lastMessage(a, b)).state} ${theirs}`,
	);
	for (const event of ["senderRetries", "receiverRetries"]) await happen(event);
	expect(hashesOn(b)).toEqual([scene.hash]);
	expect((await lastMessage(a, b)).state).toBe("delivered");
}

test(
	"after any cancels, retries, kills and partings, both ends agree and a retry finishes the file",
	() =>
		fc.assert(fc.asyncProperty(steps, endsInAgreement), {
			seed: Number(process.env.SEED ?? 1),
			numRuns: Number(process.env.RUNS ?? 20),
		}),
	10 * MINUTE,
);
