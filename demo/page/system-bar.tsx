import {
	Bluetooth,
	BluetoothOff,
	Navigation,
	Wifi,
	WifiOff,
} from "lucide-react";
import { type ReactElement, useSyncExternalStore } from "react";
import type { DemoPhone } from "@/demo/world/demo-phone";
import type { Time } from "@/demo/world/time";
import { SECOND } from "@/src/lib/durations";
import { useCurrent } from "./useCurrent";

const DATE_AND_TIME = new Intl.DateTimeFormat(undefined, {
	dateStyle: "medium",
	timeStyle: "short",
});

function everySecond(tick: () => void): () => void {
	const ticking = setInterval(tick, SECOND);
	return () => clearInterval(ticking);
}

interface SystemBarProps {
	phone: DemoPhone;
	time: Time;
}

export function SystemBar({ phone, time }: SystemBarProps): ReactElement {
	const { bluetooth, wifi, clockError } = useCurrent(phone.switches);
	const { ringing, gpsWatchers } = useCurrent(phone.activity);
	useCurrent(time);
	const clock = useSyncExternalStore(everySecond, () =>
		DATE_AND_TIME.format(time.now() + clockError),
	);
	return (
		<div className="system-bar">
			<time>{clock}</time>
			<output>{ringing && <b className="ring">Ringing</b>}</output>
			{gpsWatchers > 0 && <Navigation role="img" aria-label="GPS in use" />}
			{bluetooth ? <Bluetooth /> : <BluetoothOff />}
			{wifi ? <Wifi /> : <WifiOff />}
		</div>
	);
}
