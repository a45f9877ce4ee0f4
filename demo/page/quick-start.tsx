import { type ReactElement, useState } from "react";
import { playLostAndFound } from "@/demo/world/lost-and-found";
import { phonesInUse, setUpThreePeople } from "@/demo/world/three-people";
import type { World } from "@/demo/world/world";

interface Scene {
	label: string;
	confirmation: string;
	play(world: World, narrate: (line: string) => void): Promise<void>;
	done: string;
}

const SCENES: Scene[] = [
	{
		label: "Set up three people",
		confirmation: "Erase and set up",
		play: setUpThreePeople,
		done: "Ana and Ben are verified. Cleo knows only Ana: place them in a line, and her messages cross Ben’s phone.",
	},
	{
		label: "Find a lost child",
		confirmation: "Erase and play",
		play: playLostAndFound,
		done: "Ana has found Ben. Both phones are now yours to try.",
	},
];

const NOTES = {
	idle: "Or set each phone up yourself.",
	asking: "This erases what is on the phones now.",
	working: "They are meeting over the simulated radio…",
	failed: "That did not finish. Leave the phones alone and try again.",
};

export function QuickStart({ world }: { world: World }): ReactElement {
	const [note, setNote] = useState(NOTES.idle);
	const [asking, setAsking] = useState<Scene | null>(null);
	const [playing, setPlaying] = useState(false);

	async function proceed(scene: Scene): Promise<void> {
		if (playing) return;
		if (!asking && phonesInUse(world).length > 0) return setAsking(scene);
		setAsking(null);
		setPlaying(true);
		setNote(NOTES.working);
		try {
			await scene.play(world, setNote);
			setNote(scene.done);
		} catch (error) {
			setNote(NOTES.failed);
			reportError(error);
		}
		setPlaying(false);
	}

	return (
		<div className="quick-start">
			<div className="choices">
				{(asking ? [asking] : SCENES).map((scene, index) => (
					<button
						key={scene.label}
						type="button"
						className={index === 0 ? "primary" : undefined}
						aria-disabled={playing}
						// Ignores the second click of a double click, which would otherwise confirm the erasing.
						onClick={({ detail }) => detail < 2 && proceed(scene)}
					>
						{asking ? scene.confirmation : scene.label}
					</button>
				))}
				{asking && (
					<button
						type="button"
						onClick={({ detail }) => detail < 2 && setAsking(null)}
					>
						Cancel
					</button>
				)}
			</div>
			<p role="status">{asking ? NOTES.asking : note}</p>
		</div>
	);
}
