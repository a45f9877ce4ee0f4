import { tourFeatures } from "@/sim/tour";
import { exposePhone } from "@/src/api/phone";
import { openWorld } from "./support/scene";

const hexOf = (bytes) => Buffer.from(bytes).toString("hex");

/** With bytes in hex, and maps and sets as lists. */
const written = (value) =>
	JSON.stringify(value, function (name, part) {
		if (this[name] instanceof Uint8Array) return hexOf(this[name]);
		return part instanceof Map || part instanceof Set ? [...part] : part;
	});

test("no value that a screen can watch holds a secret key, with every feature in use", async () => {
	const { phone } = (await tourFeatures(openWorld())).user;
	const watched = written(
		Object.values(exposePhone(phone)).map((part) => part.get?.()),
	);
	const [{ own }] = phone.introductionSessions.get();
	const secrets = [
		phone.signing.privateKey.subarray(0, 32),
		phone.sealing.privateKey,
		own.throwAwaySeed,
		own.coin,
		...phone.keyring.live.get().flatMap((key) => [key.inbound, key.outbound]),
	];
	expect(watched).toContain(hexOf(phone.mesh.discoveryId.get()));
	for (const secret of secrets) expect(watched).not.toContain(hexOf(secret));
});
