import { t } from "@lingui/core/macro";
import { type SosStatusCode, sosHeading } from "./help";
import { summaryOfMessage } from "./messages";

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

export function evidenceText({
	type,
	heading,
	body,
}: {
	type: string;
	heading?: Heading | null;
	body: string;
}): string {
	const lines = [heading && headingText(heading), body];
	return summaryOfMessage(type, lines.filter(Boolean).join("\n"));
}
