import { addInPerson, idOf } from "@/sim/people";
import type { Handset, World } from "@/sim/world";
import { createGroup, joinGroup } from "@/src/actions/groups";
import { MINUTE } from "@/src/lib/durations";

/** People who have verified each other, share a group and meet every evening. */
export interface Household {
	members: Handset[];
	groupId: string;
}

function pairsOf(people: readonly Handset[]): [Handset, Handset][] {
	return people.flatMap((one, at) =>
		people.slice(at + 1).map((other): [Handset, Handset] => [one, other]),
	);
}

/** People in the same place are in range of each other, and of nobody else. */
export function gather(
	world: World,
	everyone: readonly Handset[],
	placeOf: (person: Handset) => unknown,
): void {
	const places = new Map(everyone.map((person) => [person, placeOf(person)]));
	for (const [one, other] of pairsOf(everyone))
		if (places.get(one) === places.get(other)) world.link(one, other);
		else world.part(one, other);
}

export async function formHousehold(
	world: World,
	owner: Handset,
	others: Handset[],
): Promise<Household> {
	const members = [owner, ...others];
	for (const pair of pairsOf(members)) await addInPerson(world, ...pair);
	const groupId = await createGroup(owner.phone, "Home", others.map(idOf));
	await world.run(MINUTE);
	for (const { phone } of others) await joinGroup(phone, groupId);
	await world.run(MINUTE);
	return { members, groupId };
}
