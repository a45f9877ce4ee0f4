import { t } from "@lingui/core/macro";
import { i18n } from "./i18n";

/** "40 m", "1.2 km", "35 km". */
export function formatDistance(metres: number): string {
	const inMetres = metres < 999.5;
	const distance = i18n.number(inMetres ? Math.round(metres) : metres / 1000, {
		maximumFractionDigits: metres < 10_000 ? 1 : 0,
		useGrouping: false,
	});
	return inMetres ? t`${distance} m` : t`${distance} km`;
}

export function formatAccuracy({
	accuracy,
}: {
	accuracy: number | null;
}): string {
	if (accuracy === null)
		return t({
			message: "accuracy unknown",
			comment: "Of a GPS position. Follows a comma or colon",
		});
	const distance = formatDistance(Math.max(accuracy, 1));
	return t({
		message: `accurate to ${distance}`,
		comment: "Of a GPS position. Follows a comma or colon",
	});
}

const INSTRUCTIONS = {
	north: () => t`Go north`,
	northEast: () => t`Go north-east`,
	east: () => t`Go east`,
	southEast: () => t`Go south-east`,
	south: () => t`Go south`,
	southWest: () => t`Go south-west`,
	west: () => t`Go west`,
	northWest: () => t`Go north-west`,
};

export function walkingInstruction(
	direction: keyof typeof INSTRUCTIONS,
): string {
	return INSTRUCTIONS[direction]();
}

const ARROWS = {
	north: () => t`Arrow pointing north`,
	northEast: () => t`Arrow pointing north-east`,
	east: () => t`Arrow pointing east`,
	southEast: () => t`Arrow pointing south-east`,
	south: () => t`Arrow pointing south`,
	southWest: () => t`Arrow pointing south-west`,
	west: () => t`Arrow pointing west`,
	northWest: () => t`Arrow pointing north-west`,
	ahead: () => t`Arrow pointing ahead`,
	right: () => t`Arrow pointing to your right`,
	behind: () => t`Arrow pointing behind you`,
	left: () => t`Arrow pointing to your left`,
};

/** What a screen reader says for the arrow. */
export function arrowLabel(way: keyof typeof ARROWS): string {
	return ARROWS[way]();
}

const UNNAMED_POINTS = {
	own: () => t`You`,
	received: () => t`Group member`,
	post: () => t`Where it was posted`,
	sos: () => t`Where the SOS was sent`,
};

export function pointTitle({
	name,
	kind,
}: {
	name: string | null;
	kind: keyof typeof UNNAMED_POINTS;
}): string {
	return name ?? UNNAMED_POINTS[kind]();
}
