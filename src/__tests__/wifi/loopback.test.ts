import { randomBytes } from "node:crypto";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { connect } from "node:net";
import { join } from "node:path";
import { openLoopbackPair } from "@/sim/loopback";
import { loopbackNetwork } from "@/src/transport/node/network";
import { hashOf, lastMessage } from "../attachments/files";

let pair;
afterEach(() => pair.stop());

async function expectDelivered() {
	await pair.until(
		async () => (await lastMessage(pair.a, pair.b)).state === "delivered",
	);
	const { transferId } = await pair.fileOn(pair.b);
	expect(hashOf(readFileSync(join(pair.folder, "B", transferId)))).toBe(
		pair.sha256,
	);
}

test("acceptance 8: 60 MB over real TCP, cut at 50%, resumes at about 50% and its hash matches", async () => {
	const size = 60 * 2 ** 20;
	const received = [];
	let wifiOn = true;
	pair = await openLoopbackPair(60, {
		...loopbackNetwork,
		survey: async () =>
			wifiOn
				? loopbackNetwork.survey()
				: { switchedOn: false, canHost: false, addresses: [] },
		async dial(from, to) {
			const socket = await loopbackNetwork.dial(from, to);
			const index = received.push(0) - 1;
			socket.read(
				(bytes) => {
					received[index] += bytes.length;
					if (index > 0 || received[0] < size / 2) return;
					wifiOn = false;
					socket.close();
				},
				() => {},
			);
			return socket;
		},
	});
	await pair.approve();
	for (const who of [pair.a, pair.b]) {
		await pair.until(
			() => [...who.phone.wifi.states.get().values()][0]?.step === "wifiOff",
		);
		const { status, bytesTransferred } = await pair.fileOn(who);
		expect(status).toBe("paused");
		expect(bytesTransferred / size).toBeCloseTo(0.5, 1);
	}

	wifiOn = true;
	await expectDelivered();
	expect(received.map((bytes) => Math.round((100 * bytes) / size))).toEqual([
		50, 50,
	]);
});

test("callers without the key are sent nothing, and do not keep the contact out", async () => {
	const strangers = [];
	let listening = 0;
	pair = await openLoopbackPair(1, {
		...loopbackNetwork,
		async listen(address, onCaller) {
			const { port, close } = await loopbackNetwork.listen(address, onCaller);
			listening = port;
			for (const says of [
				randomBytes(33),
				randomBytes(100_000),
				"hello",
				...Array(10).fill(""),
			]) {
				const socket = connect(port, "127.0.0.1");
				await once(socket, "connect");
				socket
					.on("error", () => {})
					.resume()
					.write(says);
				strangers.push(socket);
			}
			return {
				port,
				close() {
					listening = 0;
					close();
				},
			};
		},
	});
	await pair.approve();
	await expectDelivered();
	expect(
		strangers.map(({ destroyed, bytesRead }) => [destroyed, bytesRead]),
	).toEqual(Array(13).fill([true, 0]));
	expect(listening).toBe(0);
});
