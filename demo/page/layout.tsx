import type { ReactElement } from "react";
import type { World } from "@/demo/world/world";
import { PhoneColumn } from "./phone-column";
import { SidePanel } from "./side-panel";

export function DemoLayout({ world }: { world: World }): ReactElement {
	return (
		<main className="stage">
			<SidePanel world={world} />
			<div className="phones">
				{world.phones.map((phone) => (
					<PhoneColumn key={phone.letter} phone={phone} world={world} />
				))}
			</div>
		</main>
	);
}
