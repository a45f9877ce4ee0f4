import type { Remote } from "@/demo/frame/remote";
import { getMessage } from "@/src/stores/messages";
import { addInPerson, befriend, idOf, setUp, waitFor } from "./people";
import { ARRANGEMENTS, type World } from "./world";

async function say(from: Remote, to: Remote, text: string): Promise<void> {
	const { storage } = from.phone();
	await from.actions.markRead(from.phone(), idOf(to));
	const id = await from.actions.sendText(from.phone(), idOf(to), text);
	await waitFor("a receipt", async () => {
		const message = await storage.transact((tx) => getMessage(tx, id));
		return message?.state === "delivered" || message?.state === "read";
	});
}

export function phonesInUse({ phones }: World): World["phones"][number][] {
	return phones.filter(({ switches }) =>
		Object.keys(localStorage).some((key) =>
			key.startsWith(switches.get().storageName),
		),
	);
}

/** Erases the phones, and puts them together. */
export async function startAfresh(world: World): Promise<void> {
	await Promise.all(phonesInUse(world).map((phone) => phone.reset()));
	world.arrange(ARRANGEMENTS.Together);
	for (const { switches, activity } of world.phones) {
		switches.update({ bluetooth: true });
		activity.update({ screen: "app", prompts: [] });
	}
}

/** One pair of each kind: A and B verified, A and C by a wave, B and C strangers. */
export async function setUpThreePeople(world: World): Promise<void> {
	const [a, b, c] = await Promise.all([
		setUp(world.phones[0], "Ana"),
		setUp(world.phones[1], "Ben"),
		setUp(world.phones[2], "Cleo"),
	]);
	await addInPerson(a, b);
	await a.actions.setFindAllowed(a.phone(), idOf(b), true);
	await b.actions.setFindAllowed(b.phone(), idOf(a), true);
	await befriend(c, a);
	await say(c, a, "Hi! Do you know where the water point is?");
	await say(a, b, "No signal out here. Did you get in?");
	await say(b, a, "Yes, I’m by the sound desk");
	await say(a, b, "Stay there, I’ll come and find you");
	b.open(`/chat/${idOf(a)}`);
	c.open("/nearby");
}
