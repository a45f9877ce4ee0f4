import { createHash, randomFillSync } from "node:crypto";
import { appendFileSync, mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { pathToFileURL } from "node:url";
import { sendAttachment } from "@/src/actions/attachments";
import { chooseWifi } from "@/src/actions/wifi";
import { MINUTE } from "@/src/lib/durations";
import { openFolder } from "@/src/platform/node/folder";
import { type Attachment, selectAttachments } from "@/src/stores/attachments";
import { loopbackNetwork } from "@/src/transport/node/network";
import type { Network } from "@/src/transport/wifi/types";
import { addInPerson, idOf } from "./people";
import { createWorld, type Handset, type World } from "./world";

const TICK_MS = 5;

/** Two contacts with real files and real TCP. A has sent B a document, and neither has approved Wi-Fi. */
export interface LoopbackPair {
	world: World;
	a: Handset;
	b: Handset;
	/** Holds `document`, and each phone's files under its name. */
	folder: string;
	sha256: string;
	fileOn(who: Handset): Promise<Attachment | undefined>;
	approve(): Promise<void>;
	/** Runs the virtual clock no faster than the real one, which the sockets keep. */
	until(condition: () => unknown): Promise<void>;
	stop(): Promise<void>;
}

function writeDocument(path: string, megabytes: number): string {
	const hash = createHash("sha256");
	const megabyte = new Uint8Array(2 ** 20);
	for (let count = 0; count < megabytes; count++) {
		appendFileSync(path, randomFillSync(megabyte));
		hash.update(megabyte);
	}
	return hash.digest("hex");
}

export async function openLoopbackPair(
	megabytes: number,
	network: Network = loopbackNetwork,
): Promise<LoopbackPair> {
	const folder = mkdtempSync(join(tmpdir(), "nearby-wifi-"));
	const path = join(folder, "document");
	const sha256 = writeDocument(path, megabytes);
	const world = createWorld({
		realParts: (name) => ({ network, files: openFolder(join(folder, name)) }),
	});
	const [a, b] = [await world.addPhone("A"), await world.addPhone("B")];
	const fileOn: LoopbackPair["fileOn"] = async ({ phone }) =>
		(await phone.storage.transact((tx) => selectAttachments(tx, "1")))[0];

	await addInPerson(world, a, b);
	await sendAttachment(a.phone, idOf(b), {
		type: "document",
		name: "Maps.zip",
		uri: pathToFileURL(path).href,
	});
	await world.until(() => fileOn(b));
	return {
		world,
		a,
		b,
		folder,
		sha256,
		fileOn,
		async approve() {
			for (const who of [a, b])
				await chooseWifi(who.phone, (await fileOn(who))?.id ?? "", true);
		},
		async until(condition) {
			for (let waited = 0; !(await condition()); waited += TICK_MS) {
				if (waited > MINUTE) throw new Error(`Still not true: ${condition}`);
				await sleep(TICK_MS);
				await world.run(TICK_MS);
			}
		},
		stop: () => world.stop().finally(() => rmSync(folder, { recursive: true })),
	};
}
