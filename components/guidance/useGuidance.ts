import { t } from "@lingui/core/macro";
import { useTimeSince } from "@/hooks/useLifetime";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import {
	type Course,
	compassDirection,
	courseTo,
	type Fix,
	FRESH_FOR,
	POINT_OLD_AFTER,
} from "@/src/rules/guidance";
import type { Point } from "@/src/stores/points";
import { formatAgo } from "@/src/text/format";
import { formatDistance, walkingInstruction } from "@/src/text/guidance";
import { useSensor } from "./useSensor";

export interface Guidance {
	allowed: boolean;
	fix: Fix | null;
	/** There was a fix, but none has come lately. */
	fixLost: boolean;
	/** Null without a compass. */
	heading: number | null;
	/** Null without a fix. */
	course: Course | null;
	/** The point is where a person was a while ago, so reaching it is not finding them. */
	outdated: boolean;
	headline: string;
	detail: string;
}

function wordsFor(
	{ allowed, fixLost, course, outdated }: Omit<Guidance, "headline" | "detail">,
	age: number,
): [headline: string, detail: string] {
	if (!allowed)
		return [t`Location needed`, t`Your own position stays on this phone.`];
	if (fixLost) return [t`GPS lost`, t`Go under open sky to be guided again.`];
	if (!course)
		return [t`Waiting for GPS`, t`Check that location is on. Open sky helps.`];
	if (course.arrived)
		return [
			outdated
				? t`They were here ${{ ago: formatAgo(age) }}`
				: t`You have arrived`,
			t`The point is a few steps from you.`,
		];
	return [
		formatDistance(course.metres),
		t`${{ instruction: walkingInstruction(compassDirection(course.bearing)) }} · ${{ bearing: course.bearing }}°`,
	];
}

/** GPS and the compass run only while the calling screen is in view. */
export function useGuidance(point: Point): Guidance {
	const { position } = usePhone().platform;
	const allowed = usePermission("location").status === "granted";
	const sensing = useScreenVisible() && allowed;
	const { reading: fix, lost: fixLost } = useSensor(
		sensing,
		position.watch,
		FRESH_FOR.fix,
	);
	const heading = useSensor(
		sensing,
		position.watchHeading,
		FRESH_FOR.heading,
	).reading;
	const age = useTimeSince(point.takenAt);
	const isPerson = point.kind === "received" || point.kind === "sos";
	const facts = {
		allowed,
		fix,
		fixLost,
		heading,
		course: fix && courseTo(fix, point),
		outdated: isPerson && age >= POINT_OLD_AFTER,
	};
	const [headline, detail] = wordsFor(facts, age);
	return { ...facts, headline, detail };
}
