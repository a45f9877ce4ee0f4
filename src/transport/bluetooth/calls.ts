import type { Unsubscribe } from "@/src/lib/watchable";
import { dial } from "./dial";
import type { LinkTable } from "./link-table";
import type { Addressed, Candidate, Sightings } from "./sightings";
import type { BluetoothHost, Central } from "./types";

/** Some phones hold fewer connections than we allow, and show it only by failing. */
const FEWEST_HELD = 5;
const FAILURES_WHEN_FULL = 3;

export interface Call {
	candidate: Candidate;
	address: string;
	stage: "connecting" | "discovering" | "seated";
	/** When to stop waiting for it to connect. Null for a call that is left pending. */
	patientUntil: number | null;
	abandon: Unsubscribe;
}

/** The connections that this phone makes, from the dial until they are closed. */
export interface Calls {
	to(address: string): Call | undefined;
	at(stage: Call["stage"]): Call[];
	place(candidate: Addressed, patientUntil: Call["patientUntil"]): Call;
}

export function createCalls(
	central: Central,
	host: BluetoothHost,
	{ linkTable, sightings }: { linkTable: LinkTable; sightings: Sightings },
	onChange: () => void,
): Calls {
	const calls = new Map<string, Call>();
	let failures = 0;

	function failed(candidate: Candidate): void {
		const seemsFull =
			++failures >= FAILURES_WHEN_FULL && linkTable.slots.size >= FEWEST_HELD;
		if (seemsFull && linkTable.makeRoom(candidate)) candidate.failures = 0;
		sightings.ended(candidate, "lost", null);
	}

	return {
		to: (address) => calls.get(address),
		at: (stage) => [...calls.values()].filter((call) => call.stage === stage),
		place(candidate, patientUntil) {
			const { address } = candidate;
			let withdrawn = false;
			const hangUp = dial(central, host, address, {
				connected() {
					call.stage = "discovering";
					onChange();
				},
				ready(connection) {
					call.stage = "seated";
					failures = 0;
					linkTable.open(connection, candidate);
					onChange();
				},
				closed() {
					calls.delete(address);
					if (call.stage !== "seated" && !withdrawn) failed(candidate);
					onChange();
				},
			});
			const call: Call = {
				candidate,
				address,
				patientUntil,
				stage: "connecting",
				abandon() {
					withdrawn =
						patientUntil === null || host.clock.monotonic() < patientUntil;
					hangUp();
				},
			};
			calls.set(address, call);
			return call;
		},
	};
}
