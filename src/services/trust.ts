import { trustPayload } from "@/src/protocol/payloads/pair";
import type { Core } from "./core";
import { keepContactsTold } from "./updates";

export const TRUST_TOPIC = "trust";

export function shareTrust(core: Core): void {
	keepContactsTold(
		core,
		TRUST_TOPIC,
		async (_tx, { verified, findAllowed }, revision) =>
			trustPayload.make({ revision, verified, findAllowed }),
	);
}
