import { introductionsAt } from "@/sim/people";
import { ANDROID, IPHONE } from "@/sim/phones/stack";
import { createPhoneWorld } from "@/sim/phones/world";
import {
	finishScanning,
	scanInvitation,
	showInvitation,
} from "@/src/actions/introduction";
import { MAX_LINKS } from "@/src/transport/types";
import { confirmAll, stateOf, verifiedBy } from "./gate";

test("phones whose links are all taken by strangers reach the host, also after its advert has changed", async () => {
	const world = createPhoneWorld();
	const family = [];
	for (const [name, make] of Object.entries({
		H: ANDROID,
		A: IPHONE,
		B: ANDROID,
	}))
		family.push(await world.addPhone(name, {}, make));
	for (let count = 0; count < MAX_LINKS; count++) {
		const stranger = await world.addPhone(`Stranger ${count}`);
		for (const who of family) world.link(who, stranger);
	}
	await world.until(() =>
		family.every(({ phone }) => phone.nearby.get().length === MAX_LINKS),
	);

	const [host, ...guests] = family;
	await showInvitation(host.phone);
	host.phone.mesh.rotate();
	await world.run(1000);
	for (const guest of guests) {
		world.link(host, guest);
		await scanInvitation(guest.phone, stateOf(host).code);
	}
	await introductionsAt(world, guests, "seated");
	await finishScanning(host.phone);
	await introductionsAt(world, family, "comparing");
	await confirmAll(world, family);
	expect(family.map(verifiedBy)).toEqual(["A B", "B H", "A H"]);
	await world.stop();
});
