import { createURL } from "expo-linking";
import service from "react-native-background-actions";
import { SECOND } from "@/src/lib/durations";
import { logFor } from "@/src/lib/logger";
import { createTurns, pause } from "@/src/lib/timing";
import type { Writable } from "@/src/lib/watchable";
import { onReturn } from "@/src/platform/phone/foreground";
import { TASK } from "@/src/platform/phone/suspension";
import type { Clock } from "@/src/platform/types";
import {
	type NoticeText,
	runningNotice,
	waitingForBluetoothNotice,
} from "@/src/text/notifications";
import type { BluetoothTransport } from "@/src/transport/bluetooth/transport";
import type { RadioState } from "@/src/transport/types";

const log = logFor("background");
/** Android kills an app that stops a service before it has shown its notification. */
const STARTING_TAKES = SECOND;

type Wording = () => NoticeText;

/** In any other state the service does not run. */
const WORDINGS: Partial<Record<RadioState["bluetooth"], Wording>> = {
	on: runningNotice,
	off: waitingForBluetoothNotice,
	starting: waitingForBluetoothNotice,
};

function taskText(wording: Wording): { taskTitle: string; taskDesc: string } {
	const { title, body } = wording();
	return { taskTitle: title, taskDesc: body };
}

/** Android's foreground service. It keeps the engine and its timers running with no screen. */
export function keepRunningInBackground(
	transport: BluetoothTransport,
	clock: Clock,
	refused: Writable<boolean>,
): void {
	const inTurn = createTurns();
	let shown: Wording | undefined;

	async function start(wording: Wording): Promise<void> {
		// The engine is already running; the task has only to last.
		await service.start(() => new Promise(() => {}), {
			...taskText(wording),
			...TASK,
			linkingURI: createURL("/me/connection"),
			foregroundServiceType: ["connectedDevice"],
		});
		await pause(clock, STARTING_TAKES);
	}

	async function align(): Promise<void> {
		const { bluetooth } = transport.state().get();
		const wanted = transport.inUse.get() ? WORDINGS[bluetooth] : undefined;
		// "Starting" may precede the permission check, without which Android 14 throws.
		if (wanted === shown || (!shown && bluetooth === "starting")) return;
		if (!wanted) await service.stop();
		else if (shown) await service.updateNotification(taskText(wanted));
		else await start(wanted);
		shown = wanted;
		refused.set(false);
	}

	function review(): void {
		inTurn(align).catch((error) => {
			// Android 12 refuses a start from the background; the next return tries again.
			refused.set(!shown);
			log.failure("foreground service", error);
		});
	}

	transport.state().watch(review);
	transport.inUse.watch(review);
	onReturn(review);
}
