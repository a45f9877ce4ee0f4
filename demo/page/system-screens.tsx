import { Lock } from "lucide-react";
import { type ReactElement, useState } from "react";
import type { DemoPhone, OwnerPrompt, Prompt } from "@/demo/world/demo-phone";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import type { PermissionName } from "@/src/platform/types";
import { useCurrent } from "./useCurrent";

const PERMISSIONS: [PermissionName, label: string, asks: string][] = [
	["bluetooth", "Bluetooth", "use Bluetooth"],
	["localNetwork", "Local network", "find devices on your local network"],
	["notifications", "Notifications", "send you notifications"],
	["camera", "Camera", "use the camera"],
	["microphone", "Microphone", "use the microphone"],
	["location", "Location", "use your location"],
];

const CLOCK_ERRORS = {
	Right: 0,
	"10 minutes slow": -10 * MINUTE,
	"3 hours fast": 3 * HOUR,
	"2 days fast": 2 * DAY,
	"5 years slow": -1826 * DAY,
	"5 years fast": 1826 * DAY,
};

interface SystemPromptProps {
	question: string;
	no: string;
	yes: string;
	answer(yes: boolean): void;
}

function SystemPrompt({
	question,
	no,
	yes,
	answer,
}: SystemPromptProps): ReactElement {
	return (
		<div className="cover dimmed">
			<div className="prompt" role="alertdialog" aria-label={question}>
				<p className="label">Simulated system prompt</p>
				<h3>{question}</h3>
				<div className="choices">
					<button type="button" onClick={() => answer(false)}>
						{no}
					</button>
					<button
						type="button"
						className="primary"
						// biome-ignore lint/a11y/noAutofocus: the prompt takes over from the app
						autoFocus
						onClick={() => answer(true)}
					>
						{yes}
					</button>
				</div>
			</div>
		</div>
	);
}

export function PermissionPrompt({ name, answer }: Prompt): ReactElement {
	const asks = PERMISSIONS.find(([known]) => known === name)?.[2];
	return (
		<SystemPrompt
			question={`Allow “Nearby Chat” to ${asks}?`}
			no="Don’t allow"
			yes="Allow"
			answer={(yes) => answer(yes ? "granted" : "denied")}
		/>
	);
}

export function FingerprintPrompt({
	reason,
	answer,
}: OwnerPrompt): ReactElement {
	return (
		<SystemPrompt
			question={reason}
			no="Cancel"
			yes="Use fingerprint"
			answer={answer}
		/>
	);
}

function BackToApp({ phone }: { phone: DemoPhone }): ReactElement {
	return (
		<button
			type="button"
			className="primary"
			onClick={() => phone.activity.update({ screen: "app" })}
		>
			Back to the app
		</button>
	);
}

export function LockedScreen({ phone }: { phone: DemoPhone }): ReactElement {
	return (
		<div className="cover locked">
			<Lock size={40} strokeWidth={1.5} />
			<h3>In a pocket</h3>
			<p>The app is running in the background.</p>
			<BackToApp phone={phone} />
		</div>
	);
}

interface SwitchLineProps {
	label: string;
	on: boolean;
	onChange(on: boolean): void;
}

function SwitchLine({ label, on, onChange }: SwitchLineProps): ReactElement {
	return (
		<label>
			{label}
			<input
				type="checkbox"
				role="switch"
				aria-checked={on}
				checked={on}
				onChange={({ target }) => onChange(target.checked)}
			/>
		</label>
	);
}

export function SystemSettings({ phone }: { phone: DemoPhone }): ReactElement {
	const {
		permissions,
		clockError,
		gps,
		compass,
		heading,
		router,
		canHost,
		passcode,
	} = useCurrent(phone.switches);
	const { update } = phone.switches;
	const [resetting, setResetting] = useState(false);
	return (
		<section className="cover settings" aria-label="System settings">
			<header>
				<h3>Settings</h3>
				<BackToApp phone={phone} />
			</header>
			<fieldset>
				<legend className="label">Nearby Chat may use</legend>
				{PERMISSIONS.map(([name, label]) => (
					<SwitchLine
						key={name}
						label={label}
						on={permissions[name] === "granted"}
						onChange={(on) =>
							phone.setPermission(name, on ? "granted" : "denied")
						}
					/>
				))}
			</fieldset>
			<fieldset>
				<legend className="label">This phone</legend>
				<label>
					Clock
					<select
						value={clockError}
						onChange={({ target }) =>
							update({ clockError: Number(target.value) })
						}
					>
						{Object.entries(CLOCK_ERRORS).map(([name, error]) => (
							<option key={name} value={error}>
								{name}
							</option>
						))}
					</select>
				</label>
				<SwitchLine
					label="Passcode"
					on={passcode}
					onChange={(on) => update({ passcode: on })}
				/>
				<SwitchLine
					label="GPS signal"
					on={gps}
					onChange={(on) => update({ gps: on })}
				/>
				<SwitchLine
					label="Compass"
					on={compass}
					onChange={(on) => update({ compass: on })}
				/>
				<label>
					Facing {heading}°
					<input
						type="range"
						max={345}
						step={15}
						value={heading}
						onChange={({ target }) => update({ heading: target.valueAsNumber })}
					/>
				</label>
			</fieldset>
			<fieldset>
				<legend className="label">Large files</legend>
				<SwitchLine
					label="On the shared router"
					on={router}
					onChange={(on) => update({ router: on })}
				/>
				<SwitchLine
					label="Can host a hotspot (iPhones cannot)"
					on={canHost}
					onChange={(on) => update({ canHost: on })}
				/>
			</fieldset>
			<button
				type="button"
				className="danger"
				onClick={({ detail }) =>
					resetting && detail < 2 ? phone.reset() : setResetting(true)
				}
			>
				{resetting ? "Erase its keys and chats" : "Reset this phone"}
			</button>
		</section>
	);
}
