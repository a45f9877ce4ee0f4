import { decode, encode } from "cborg";
import * as logger from "@/src/lib/logger";

function addField(type) {
	const { make, shape } = type;
	type.make = (fields) => {
		const payload = make(fields);
		const written = decode(payload.body);
		const known = Object.keys(shape).map((_, index) => written[index] ?? null);
		return { ...payload, body: encode([...known, ["added", 1]]) };
	};
}

/**
 * A second copy of the engine, changed as a later release might be: it speaks other wire
 * versions, every payload has one more field, and it has polls, videos and an ability.
 */
export function makeUpRelease(versions, { addsFields = true } = {}) {
	let release;
	// One logger, so that the world sees this copy's failures too.
	jest.doMock("@/src/lib/logger", () => logger);
	jest.isolateModules(() => {
		const { HANDLERS } = require("@/src/inbound/handlers");
		const { DETAIL_READERS } = require("@/src/inbound/message-details");
		Object.assign(require("@/src/protocol/wire/hello").WIRE_VERSIONS, versions);
		if (addsFields) new Set(HANDLERS.map(({ type }) => type)).forEach(addField);
		require("@/src/protocol/abilities").ABILITIES.push("polls");
		require("@/src/protocol/payloads/messages").MESSAGE_TYPES.push(
			"poll",
			"video",
		);
		DETAIL_READERS.poll = () => async () => {};
		DETAIL_READERS.video = DETAIL_READERS.voice;
		release = {
			...require("@/src/install"),
			...require("@/src/actions/attachments"),
			...require("@/src/actions/messages"),
			...require("@/src/actions/posts"),
			...require("@/src/services/messages/composing"),
			...require("@/src/stores/abilities"),
		};
	});
	return release;
}

/** Starts that release on the phone's disk. */
export async function updateTo(release, { name, device }) {
	const install = release.openInstall(device.launch());
	await install.started;
	return { name, device, install, phone: install.stage.get().phone };
}
