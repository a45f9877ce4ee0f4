import type { ReactElement } from "react";
import { RANGE } from "@/demo/world/ground";
import { ARRANGEMENTS, type World } from "@/demo/world/world";
import { DAY, HOUR, MINUTE } from "@/src/lib/durations";
import { MARK } from "@/theme/mark";
import { Choices } from "./choices";
import { GroundMap } from "./ground-map";
import { QuickStart } from "./quick-start";
import { TrafficCount } from "./traffic";
import { useCurrent } from "./useCurrent";

const SKIPS = {
	"1 min": MINUTE,
	"15 min": 15 * MINUTE,
	"1 hour": HOUR,
	"1 day": DAY,
};

export function SidePanel({ world }: { world: World }): ReactElement {
	const { width, textScale } = useCurrent(world.display);
	return (
		<div className="side">
			<header>
				<h1>
					<svg viewBox="0 0 100 100" aria-hidden="true">
						<path d={MARK} fill="currentColor" fillRule="evenodd" />
					</svg>
					Nearby Chat
				</h1>
				<p>
					Messages hop from phone to phone, with no internet or account. These
					are three copies of the real app.{" "}
					<strong>The radio is simulated</strong>, and nothing leaves this page.
				</p>
				<QuickStart world={world} />
			</header>
			<section className="card" aria-label="Map">
				<GroundMap world={world} />
				<p id="map-help">
					Drag a phone. Bluetooth reaches {RANGE}&nbsp;m. Keys: arrows move,
					[&nbsp;]&nbsp;turn.
				</p>
				<Choices
					label="Place them"
					options={ARRANGEMENTS}
					onChoose={world.arrange}
				/>
				<TrafficCount air={world.air} />
			</section>
			<section className="card" aria-label="All phones">
				<Choices
					label="Let time pass"
					options={SKIPS}
					onChoose={world.time.pass}
				/>
				<Choices
					label="Phone width"
					options={{ 320: 320, 360: 360, 430: 430 }}
					chosen={width}
					onChoose={(chosen) => world.display.update({ width: chosen })}
				/>
				<Choices
					label="Text size"
					options={{ "100%": 1, "200%": 2 }}
					chosen={textScale}
					onChoose={(chosen) => world.display.update({ textScale: chosen })}
				/>
			</section>
		</div>
	);
}
