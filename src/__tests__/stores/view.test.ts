import { idOf } from "@/sim/people";
import { setLabel } from "@/src/actions/contacts";
import { SECOND } from "@/src/lib/durations";
import {
	getContact,
	listVerifiedNames,
	searchContacts,
} from "@/src/stores/contacts";
import { VIEW_CELL, VIEW_TABLE } from "@/src/stores/view";
import { read, say, verifiedPair } from "../support/scene";

test("a live query is read again only when a column that it reads has changed", async () => {
	const { world, a, b } = await verifiedPair();
	const { view } = a.phone;
	const names = jest.fn(listVerifiedNames);
	const answer = (query, args) =>
		JSON.parse(
			view.store.getCell(VIEW_TABLE, view.rowOf(query, args), VIEW_CELL),
		);
	view.watch(names, []);
	view.watch(getContact, [idOf(b)]);
	await world.run(SECOND);

	const sentAt = a.phone.lifetime.now();
	await say(a, b, "Hello");
	await world.settle();
	expect(answer(getContact, [idOf(b)]).lastOutgoingAt).toBe(sentAt);
	expect(names).toHaveBeenCalledTimes(1);

	await setLabel(a.phone, idOf(b), "Dad");
	await world.settle();
	expect(answer(names, [])).toMatchObject([{ name: "Dad" }]);
});

test("contacts are found by label or nickname, whatever the case and accents", async () => {
	const { a, b } = await verifiedPair();
	await setLabel(a.phone, idOf(b), "Papá");
	for (const typed of ["", " ", "PAPA", "b"])
		expect(await read(a, searchContacts, typed, 30)).toMatchObject([
			{ id: idOf(b) },
		]);
	expect(await read(a, searchContacts, "%", 30)).toEqual([]);
});
