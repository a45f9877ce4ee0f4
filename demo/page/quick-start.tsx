import { type ReactElement, useState } from "react";
import { phonesInUse, setUpThreePeople } from "@/demo/world/three-people";
import type { World } from "@/demo/world/world";

const NOTES = {
	idle: "Or set each phone up yourself.",
	asking: "This erases what is on the phones now.",
	working: "They are meeting over the simulated radio…",
	done: "Ana and Ben are verified. Cleo knows only Ana: place them in a line, and her messages cross Ben’s phone.",
	failed: "That did not finish. Leave the phones together and try again.",
};

export function QuickStart({ world }: { world: World }): ReactElement {
	const [step, setStep] = useState<keyof typeof NOTES>("idle");

	async function proceed(): Promise<void> {
		if (step === "working") return;
		if (step !== "asking" && phonesInUse(world).length > 0)
			return setStep("asking");
		setStep("working");
		try {
			await setUpThreePeople(world);
			setStep("done");
		} catch (error) {
			setStep("failed");
			reportError(error);
		}
	}

	return (
		<div className="quick-start">
			<div className="choices">
				<button
					type="button"
					className="primary"
					aria-disabled={step === "working"}
					// Ignores the second click of a double click, which would otherwise confirm the erasing.
					onClick={({ detail }) => detail < 2 && proceed()}
				>
					{step === "asking" ? "Erase and set up" : "Set up three people"}
				</button>
				{step === "asking" && (
					<button type="button" onClick={() => setStep("idle")}>
						Cancel
					</button>
				)}
			</div>
			<p role="status">{NOTES[step]}</p>
		</div>
	);
}
