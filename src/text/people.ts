/** Keeps a right-to-left name from rearranging the sentence around it. */
export function isolated(name: string): string {
	return `\u2068${name}\u2069`;
}

/** A notification has no room for the badge. The warning leads, or a long name could push it out of sight. */
export function nameInNotice(person: {
	name: string;
	verified: boolean;
}): string {
	return `${person.verified ? "" : "(unverified) "}${isolated(person.name)}`;
}

export function newsOfRenaming(before: string, after: string): string {
	return `${isolated(before)} is now called ${isolated(after)}`;
}

const TYPE_NAMES: Record<string, string> = {
	photo: "Photo",
	document: "Document",
	voice: "Voice note",
	walkie: "Walkie-talkie clip",
	point: "Position",
};

/** A message in one line, for lists and notifications. */
export function summaryOfMessage(type: string, body: string): string {
	return [TYPE_NAMES[type], body].filter(Boolean).join(": ");
}
