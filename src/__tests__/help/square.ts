import { valuesOn } from "@/sim/inspection";
import { publishClip, publishPost } from "@/src/actions/posts";
import { postPayload, sosPayload } from "@/src/protocol/payloads/help";
import { listFeed } from "@/src/stores/posts";
import { listSos } from "@/src/stores/sos";
import { placeFile } from "../attachments/files";
import { read } from "../support/scene";

export const EVERYONE = { kind: "public" };
export const FIX = { lat: 51.5, lon: -0.12, accuracy: 8 };
/** Whole packets in single frames, so that no value hides across a frame's edge. */
export const WIDE_FRAMES = { radio: { frameBytes: 512 } };

export const feedOf = (who, type = "all") => read(who, listFeed, type, -1);
export const postsOn = async (who) =>
	(await feedOf(who)).map(({ text }) => text);
export const sosOn = (who) => read(who, listSos);
/** The notifications of alerts and SOS that made a sound. */
export const alertsOn = (who) =>
	who.device.noticeHistory.filter(
		({ kind, quiet }) => kind === "alert" && !quiet,
	);
export const noticesOn = (who) => [...who.device.notices.values()];
export const carries = (who, text) =>
	valuesOn(who, "SELECT content FROM relay_packets").some((content) =>
		content.includes(text),
	);
export const isOnDisk = (who, text) =>
	who.device.disk.database.serialize().includes(text);
export const post = (who, text, draft = {}) =>
	publishPost(who.phone, { type: "message", text, ...draft });

let recorded = 0;

export async function talk(who, size) {
	const uri = `recorded:${recorded++}`;
	const bytes = new Uint8Array(placeFile(who, uri, size));
	await publishClip(who.phone, { uri, durationMs: 5000 });
	return bytes;
}

const WORDS = { nickname: "Z", text: "noise", place: "", point: null };

export const madePost = (fields) =>
	postPayload.make({ ...WORDS, serial: 1, type: "alert", ...fields });
export const madeSos = (revision, fields = {}) =>
	sosPayload.make({
		...WORDS,
		revision,
		since: revision,
		audience: "everyone",
		status: "help",
		...fields,
	});
