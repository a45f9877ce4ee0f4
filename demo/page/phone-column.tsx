import {
	Bluetooth,
	BluetoothOff,
	Lock,
	LockOpen,
	type LucideIcon,
	RotateCw,
	Settings,
	Wifi,
	WifiOff,
} from "lucide-react";
import type { ReactElement } from "react";
import type { DemoPhone } from "@/demo/world/demo-phone";
import type { World } from "@/demo/world/world";
import { Choices } from "./choices";
import { NoticeList } from "./notice-list";
import { SystemBar } from "./system-bar";
import {
	FingerprintPrompt,
	LockedScreen,
	PermissionPrompt,
	SystemSettings,
} from "./system-screens";
import { useCurrent } from "./useCurrent";
import "./phone.css";

/** Screen heights of common phones of each width, less the status bar. */
const HEIGHTS: Record<number, number> = { 320: 548, 360: 720, 430: 860 };

interface ToolProps {
	label: string;
	icon: LucideIcon;
	on?: boolean;
	onPress(): void;
}

function Tool({ label, icon: Icon, on, onPress }: ToolProps): ReactElement {
	return (
		<button
			type="button"
			className="tool"
			title={label}
			aria-label={label}
			aria-pressed={on}
			onClick={onPress}
		>
			<Icon />
		</button>
	);
}

function Tools({ phone }: { phone: DemoPhone }): ReactElement {
	const { switches, activity } = phone;
	const { bluetooth, wifi } = useCurrent(switches);
	const { screen } = useCurrent(activity);
	const toggle = (other: typeof screen): void =>
		activity.update({ screen: screen === other ? "app" : other });
	return (
		<div className="tools">
			<h2 className="letter">{phone.letter}</h2>
			<Tool
				label="Bluetooth"
				icon={bluetooth ? Bluetooth : BluetoothOff}
				on={bluetooth}
				onPress={() => switches.update({ bluetooth: !bluetooth })}
			/>
			<Tool
				label="Wi-Fi"
				icon={wifi ? Wifi : WifiOff}
				on={wifi}
				onPress={() => switches.update({ wifi: !wifi })}
			/>
			<Tool
				label="In a pocket"
				icon={screen === "locked" ? Lock : LockOpen}
				on={screen === "locked"}
				onPress={() => toggle("locked")}
			/>
			<Tool label="Restart" icon={RotateCw} onPress={phone.restart} />
			<Tool
				label="Permissions, clock and reset"
				icon={Settings}
				on={screen === "settings"}
				onPress={() => toggle("settings")}
			/>
		</div>
	);
}

interface PhoneColumnProps {
	phone: DemoPhone;
	world: World;
}

export function PhoneColumn({ phone, world }: PhoneColumnProps): ReactElement {
	const { letter, activity } = phone;
	const { launch, screen, prompts, ownerPrompt, ringing, camera } =
		useCurrent(activity);
	const { width } = useCurrent(world.display);
	const [prompt] = prompts;
	const others = world.phones
		.filter((other) => other !== phone)
		.map((other) => [`Phone ${other.letter}`, other.letter] as const);

	return (
		<section className="phone" aria-label={`Phone ${letter}`}>
			<Tools phone={phone} />
			<div className={ringing ? "case ringing" : "case"}>
				<SystemBar phone={phone} time={world.time} />
				<div className="glass" style={{ width, height: HEIGHTS[width] }}>
					{launch !== null && (
						<iframe
							key={launch}
							name={letter}
							title={`The app on phone ${letter}`}
							src="app/"
							inert={screen !== "app" || Boolean(prompt ?? ownerPrompt)}
						/>
					)}
					{screen === "locked" && <LockedScreen phone={phone} />}
					{screen === "settings" && <SystemSettings phone={phone} />}
					{prompt && <PermissionPrompt key={prompt.name} {...prompt} />}
					{ownerPrompt && <FingerprintPrompt {...ownerPrompt} />}
				</div>
			</div>
			{camera && (
				<Choices<typeof camera>
					label="Point the camera at"
					options={{ ...Object.fromEntries(others), Webcam: "webcam" }}
					chosen={camera}
					onChoose={(subject) => activity.update({ camera: subject })}
				/>
			)}
			<NoticeList phone={phone} />
		</section>
	);
}
