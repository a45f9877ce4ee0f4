import { befriend, chatOf, idOf, sighting } from "@/sim/people";
import { glanceNowAndThen, randomPoint, wander } from "@/sim/phones/habits";
import { ANDROID, IPHONE } from "@/sim/phones/stack";
import { createPhoneWorld } from "@/sim/phones/world";
import { sendText } from "@/src/actions/messages";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { createRandom } from "@/src/platform/node/random";

const SIDE = 30;
const STRANGERS = 14;

test.each([
	["an iPhone was killed and an Android phone rebooted", IPHONE, ANDROID],
	// A rebooted iPhone starts the app again only if it happened to be scanning.
	["an Android phone was killed and another rebooted", ANDROID, ANDROID],
])(
	"two locked phones deliver across a crowd, also after %s",
	async (_, makeOfAna, makeOfBen) => {
		const world = createPhoneWorld();
		const random = createRandom(1, "crowd");
		const ana = await world.addPhone("Ana", {}, makeOfAna);
		const ben = await world.addPhone("Ben", {}, makeOfBen);

		async function expectArrival(from, to, body: string) {
			await world.run(MINUTE);
			expect(sighting(from, to)).toBeUndefined();
			for (const { device } of [from, to])
				expect(device.foreground.get()).toBe(false);
			expect(to.device.noticeHistory.at(-1)).toMatchObject({
				kind: "message",
				title: expect.stringContaining(from.name),
				body,
			});
			expect((await chatOf(from, to)).at(-1)).toMatchObject({
				body,
				state: "delivered",
			});
		}

		for (let count = 0; count < STRANGERS; count++) {
			const make = count % 2 ? IPHONE : ANDROID;
			const stranger = await world.addPhone(`Stranger ${count}`, {}, make);
			world.place(stranger, randomPoint(SIDE, random));
			glanceNowAndThen(world.timeline, stranger.device.foreground, random);
			if (count % 3 === 0) wander(world, stranger, SIDE, random);
		}
		await world.run(2 * MINUTE);

		for (const person of [ana, ben])
			world.place(person, { x: SIDE / 2, y: SIDE / 2 });
		await befriend(world, ana, ben);
		world.part(ana, ben);
		for (const person of [ana, ben]) person.lock();
		world.walk(ana, { x: 2, y: 2 });
		world.walk(ben, { x: SIDE - 2, y: SIDE - 2 });
		await world.run(3 * MINUTE);
		await sendText(ana.phone, idOf(ben), "Where are you?");
		await expectArrival(ana, ben, "Where are you?");

		const bensId = idOf(ben);
		ben.reboot();
		await sendText(ana.phone, bensId, "Is your phone off?");
		await world.run(10 * SECOND);
		ana.killBySystem();
		expect(ana.device.running()).toBe(false);
		await world.run(MINUTE);
		expect(ben.device.running()).toBe(false);
		ben.unlockOnce();
		await expectArrival(ana, ben, "Is your phone off?");

		await sendText(ben.phone, idOf(ana), "By the gate");
		await expectArrival(ben, ana, "By the gate");
		await world.stop();
	},
);
