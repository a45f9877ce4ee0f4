import { BYTES, FILE } from "@/sim/baseline/rules";
import type { AppNetwork } from "@/sim/networks/app";
import type { Pair } from "@/sim/networks/types";
import { idOf } from "@/sim/people";
import { play } from "@/sim/script";
import { sendAttachment } from "@/src/actions/attachments";
import { MINUTE, SECOND } from "@/src/lib/durations";
import { STANDARD_RADIO } from "@/src/transport/memory/types";

const FILE_BYTES = 250_000;
const FRAME_BYTES = 512;
const BYTES_PER_SECOND = { fast: 50_000, slow: 20_000 };
const TEXTS_AT = [10, 1100, 2300, 3700, 4900];

interface Timing {
	fileMs: number;
	/** The slowest of the texts sent meanwhile. */
	textMs: number;
}

/** From Send until the whole file is on the other disk with its hash checked. */
export async function timeAppFile(
	app: AppNetwork,
	pair: Pair,
	bytesPerSecond: number,
): Promise<Timing> {
	const [from, to] = [app.handset(pair[0]), app.handset(pair[1])];
	const { monotonic } = app.timeline;
	const file = { type: "document", uri: "picked", name: "File" } as const;
	const start = monotonic();
	let fileMs: number | undefined;
	app.world.air.tune({ frameBytes: FRAME_BYTES, bytesPerSecond });
	from.device.disk.outside.set(file.uri, from.phone.crypto.random(FILE_BYTES));
	to.phone.hooks.transferEnded.add(async (_tx, _id, failure) => {
		if (!failure) fileMs ??= monotonic() - start;
	});
	const { delays } = await play(app, {
		title: "file",
		duration: MINUTE,
		cues: [{ at: 0, act: () => sendAttachment(from.phone, idOf(to), file) }],
		texts: TEXTS_AT.map((at) => ({ at, pair })),
	});
	if (fileMs === undefined || delays.includes(null))
		throw new Error("A file, or a text sent with it, did not arrive");
	return { fileMs, textMs: Math.max(...delays.map(Number)) };
}

/** Its texts are given the better case: they wait for no frame of the file. */
export async function timeBaselineFile(
	bytesPerSecond: number,
): Promise<Timing> {
	const onAir = (bytes: number): number => (bytes * SECOND) / bytesPerSecond;
	const frames = Math.ceil(FILE_BYTES / FILE.bytesPerFrame);
	return {
		fileMs:
			frames * Math.max(FILE.frameEvery, onAir(FRAME_BYTES)) +
			STANDARD_RADIO.hopMs,
		textMs: onAir(BYTES.text) + STANDARD_RADIO.hopMs,
	};
}

export async function measureFiles(
	time: (bytesPerSecond: number) => Promise<Timing>,
): Promise<object> {
	const fast = await time(BYTES_PER_SECOND.fast);
	const slow = await time(BYTES_PER_SECOND.slow);
	return {
		fileSeconds: Math.round(fast.fileMs) / SECOND,
		slowFileSeconds: Math.round(slow.fileMs) / SECOND,
		textBehindFileMs: Math.round(slow.textMs),
	};
}
