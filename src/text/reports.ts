import { t } from "@lingui/core/macro";
import { formatAccuracy } from "./guidance";
import { type SosStatusCode, sosHeading } from "./help";
import { summaryOfMessage } from "./messages";
import { isolated } from "./people";

export const reportRefusals = {
	reportKindMissing: () => t`Choose what happened first.`,
};

const KINDS = {
	bullying: () => t`Bullying or threats`,
	upsetting: () => t`Sexual or upsetting content`,
	impersonation: () => t`Pretending to be someone`,
	spam: () => t`Spam or a scam`,
	other: () => t`Something else`,
};

export function reportKindText(kind: keyof typeof KINDS): string {
	return KINDS[kind]();
}

const POST_HEADINGS = {
	message: () => t`Public message`,
	alert: () => t`Public alert`,
	need: () => t`Public need`,
	offer: () => t`Public offer`,
	walkie: () =>
		t({ message: "Public walkie", comment: "A walkie-talkie clip" }),
};

type PostHeading = keyof typeof POST_HEADINGS;
type Heading = PostHeading | SosStatusCode;

function isPostHeading(heading: Heading): heading is PostHeading {
	return heading in POST_HEADINGS;
}

function headingText(heading: Heading): string {
	return isPostHeading(heading)
		? POST_HEADINGS[heading]()
		: sosHeading(heading);
}

interface Position {
	lat: number;
	lon: number;
	accuracy: number | null;
}

/** The coordinates are written as maps take them, whatever the language. */
function formatPosition(fix: Position): string {
	const coordinates = isolated(
		[fix.lat, fix.lon].map((degrees) => degrees.toFixed(5)).join(", "),
	);
	return t`${coordinates} (${{ accuracy: formatAccuracy(fix) }})`;
}

export function evidenceText({
	type,
	heading,
	body,
	point,
}: {
	type: string;
	heading?: Heading | null;
	body: string;
	point?: Position | null;
}): string {
	const lines = [
		heading && headingText(heading),
		body,
		point && formatPosition(point),
	];
	return summaryOfMessage(type, lines.filter(Boolean).join("\n"));
}
