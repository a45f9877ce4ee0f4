import { setFindAllowed } from "@/src/actions/contacts";
import { endSearch } from "@/src/actions/find";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { advertHint } from "@/src/protocol/ids";
import {
	findAnswerPayload,
	findRequestPayload,
} from "@/src/protocol/payloads/find";
import { LIVE_LASTS } from "@/src/rules/find";
import { updateSearch } from "@/src/stores/find";
import { createFamily } from "./family";

/** The result gives the hints that the phone has sent since its last call. */
function watchHints({ phone }, type) {
	const { mock } = jest.spyOn(phone.mesh, "send");
	return () =>
		mock.calls
			.splice(0)
			.filter(([, { payload }]) => payload[0] === type.code)
			.flatMap(
				([, { payload }]) => type.decode(payload.subarray(1)).hint ?? [],
			);
}

const hintOf = ({ phone }) => advertHint(phone.mesh.discoveryId.get());

async function throughRelay() {
	const family = await createFamily();
	const { world, parent, child } = family;
	const relay = await world.addPhone("Relay");
	world.part(parent, child);
	for (const phone of [parent, child]) world.link(relay, phone);
	await world.run(10 * SECOND);
	return {
		...family,
		fromParent: watchHints(parent, findRequestPayload),
		fromChild: watchHints(child, findAnswerPayload),
	};
}

test("hints go both ways only once the sought person is being told, and only the current ones", async () => {
	const { world, parent, child, find, fromParent, fromChild } =
		await throughRelay();
	child.device.setPermission("notifications", "denied");
	await find.start();
	await world.run(MINUTE);
	expect([fromParent(), fromChild()]).toEqual([[], []]);

	child.device.setPermission("notifications", "granted");
	for (const _ of [1, 2]) {
		await world.run(10 * SECOND);
		for (const [phone, sent] of [
			[parent, fromParent],
			[child, fromChild],
		]) {
			expect(new Set(sent().map(String))).toEqual(
				new Set([String(hintOf(phone))]),
			);
			phone.phone.mesh.rotate();
		}
	}
});

test.each([
	["Stop", ({ find }) => find.tap("stop")],
	[
		"turning Find off",
		({ child, find }) => setFindAllowed(child.phone, find.seekerId, false),
	],
	[
		"the search's end",
		({ parent, find }) => endSearch(parent.phone, find.soughtId),
	],
	[
		"losing notifications",
		({ child }) => child.device.setPermission("notifications", "denied"),
	],
	[
		"ten minutes, though a modified client goes on asking",
		async ({ world, parent, find }) => {
			await parent.phone.storage.transact((tx) =>
				updateSearch(tx, find.soughtId, { liveUntil: 2 ** 40 }),
			);
			await world.run(LIVE_LASTS - 2 * SECOND);
		},
	],
])("the seeker's hint is worthless after %s", async (_, end) => {
	const family = await throughRelay();
	const { world, child, find, fromChild } = family;
	await find.start();
	await end(family);
	await world.run(SECOND);
	const given = fromChild().map(String);
	expect(given).not.toEqual([]);
	expect(given).not.toContain(String(hintOf(child)));
	await world.run(MINUTE);
	expect(fromChild()).toEqual([]);
});
