import { t } from "@lingui/core/macro";
import { useEffect, useState } from "react";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { useScreenVisible } from "@/hooks/useScreenVisible";
import type { Fix } from "@/src/rules/guidance";
import { type Course, compassDirection, courseTo } from "@/src/rules/guidance";
import { formatDistance, walkingInstruction } from "@/src/text/guidance";

export interface Guidance {
	allowed: boolean;
	fix: Fix | null;
	/** Null without a compass. */
	heading: number | null;
	/** Null until there is a fix. */
	course: Course | null;
	headline: string;
	detail: string;
}

function wordsFor(
	allowed: boolean,
	course: Course | null,
): [headline: string, detail: string] {
	if (!allowed)
		return [t`Location needed`, t`Your own position stays on this phone.`];
	if (!course)
		return [t`Waiting for GPS`, t`Check that location is on. Open sky helps.`];
	if (course.arrived)
		return [t`You have arrived`, t`The point is a few steps from you.`];
	return [
		formatDistance(course.metres),
		t`${{ instruction: walkingInstruction(compassDirection(course.bearing)) }} · ${{ bearing: course.bearing }}°`,
	];
}

/** GPS and the compass run only while the calling screen is in view. */
export function useGuidance(point: Fix): Guidance {
	const { position } = usePhone().platform;
	const allowed = usePermission("location").status === "granted";
	const sensing = useScreenVisible() && allowed;
	const [fix, setFix] = useState<Fix | null>(null);
	const [heading, setHeading] = useState<number | null>(null);

	useEffect(() => {
		if (!sensing) return;
		const stopFixes = position.watch(setFix);
		const stopHeadings = position.watchHeading((degrees) =>
			setHeading(Math.round(degrees)),
		);
		return () => {
			stopFixes();
			stopHeadings();
			setFix(null);
			setHeading(null);
		};
	}, [sensing, position]);

	const course = fix && courseTo(fix, point);
	const [headline, detail] = wordsFor(allowed, course);
	return { allowed, fix, heading, course, headline, detail };
}
