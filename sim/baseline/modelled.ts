import { replayLinks } from "@/sim/networks/link-graph";
import type { ModelledNetwork } from "@/sim/networks/modelled";
import type { PostingNetwork } from "@/sim/networks/types";
import { Gauge, type Usage } from "@/sim/phones/energy";
import { PHONE_RADIO } from "@/sim/phones/pipes";
import { createProcessor } from "@/sim/phones/processor";
import { LOW_POWER } from "@/sim/phones/scanning";
import { createWritable, type Writable } from "@/src/lib/watchable";
import { createBaseline } from ".";
import { BACKGROUND } from "./rules";

export interface ModelledBaseline extends PostingNetwork {
	/** Whether each phone is on screen. */
	screens: Writable<boolean>[];
	usage(): Usage[];
}

/**
 * The baseline on the links that our transport made. It pays for holding them
 * and for its own frames and scans, but not for dialling, and its timers never stop.
 */
export async function createModelledBaseline(
	seed: number,
	app: ModelledNetwork,
): Promise<ModelledBaseline> {
	const graph = replayLinks(app.linkChanges, (phone, links) => {
		const every = links > 0 ? BACKGROUND.scanEvery : BACKGROUND.scanEveryAlone;
		phones[phone]?.processor.wake();
		phones[phone]?.links.set(links);
		phones[phone]?.scans.set(1 / every);
	});
	const { timeline } = graph;
	const phones = app.phones.map(({ stack: { wakeMs } }) => {
		const screen = createWritable(false);
		const scans = new Gauge(timeline);
		scans.set(1 / BACKGROUND.scanEveryAlone);
		return {
			screen,
			scans,
			processor: createProcessor(timeline, screen, wakeMs),
			links: new Gauge(timeline),
			frameMs: 0,
		};
	});
	const scanMs = (BACKGROUND.scanFor * LOW_POWER.window) / LOW_POWER.period;

	function onAirtime(end: number, ms: number): void {
		const phone = phones[end];
		if (!phone) return;
		phone.frameMs += ms;
		phone.processor.wake(ms);
	}

	await timeline.run(app.readyAt);
	return {
		...createBaseline(seed, {
			graph,
			radio: { ...PHONE_RADIO, onAirtime },
			announceEvery: BACKGROUND.announceEvery,
		}),
		screens: phones.map(({ screen }) => screen),
		usage: () =>
			phones.map(({ processor, scans, links, frameMs }) => {
				const { screenMs, awakeInPocketMs } = processor.times();
				return {
					processor: screenMs + awakeInPocketMs,
					radio: scans.total() * scanMs + frameMs,
					advert: timeline.monotonic(),
					link: links.total(),
					lowPowerLink: 0,
				};
			}),
	};
}
