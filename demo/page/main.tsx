import { createRoot } from "react-dom/client";
import * as people from "@/demo/world/people";
import { STORAGE_PREFIX } from "@/demo/world/saved";
import { createWorld, type World } from "@/demo/world/world";
import { PALETTES } from "@/theme/colors";
import { DemoLayout } from "./layout";
import "./page.css";

declare global {
	interface Window {
		/** For browser tests and the console. */
		world: World;
		people: typeof people;
	}
}

const dark: Record<string, string> = PALETTES.dark;
for (const [name, light] of Object.entries(PALETTES.light))
	document.documentElement.style.setProperty(
		`--${name}`,
		`light-dark(${light}, ${dark[name]})`,
	);

const root = createRoot(
	document.body.appendChild(document.createElement("div")),
);

function explain(title: string, advice: string): void {
	root.render(
		<main className="explanation">
			<h1>{title}</h1>
			<p>{advice}</p>
		</main>,
	);
}

function startInOneTab(): void {
	const waiting = setTimeout(
		explain,
		500,
		"These phones are open in another tab",
		"A phone can run in one place at a time. Close the other tab and they will start here.",
	);
	navigator.locks.request(STORAGE_PREFIX, () => {
		clearTimeout(waiting);
		window.world = createWorld();
		window.people = people;
		const wanted = new URLSearchParams(location.search).get("phones") ?? "ABC";
		for (const phone of window.world.phones)
			if (wanted.includes(phone.letter)) phone.restart();
		root.render(<DemoLayout world={window.world} />);
		return new Promise(() => {});
	});
}

if (isSecureContext) startInOneTab();
else
	explain(
		"The demo cannot keep data at this address",
		"Serve its folder from localhost or over HTTPS.",
	);
