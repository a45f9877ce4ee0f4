import { t } from "@lingui/core/macro";

/** Keeps a right-to-left name from rearranging the sentence around it. */
export function isolated(name: string): string {
	return `\u2068${name}\u2069`;
}

export interface NamedPerson {
	name: string;
	verified: boolean;
}

/** A notification has no room for the badge. The warning comes first, or a long name could push it out of sight. */
export function nameInNotice(person: NamedPerson): string {
	const name = isolated(person.name);
	return person.verified
		? name
		: t({
				message: `(unverified) ${name}`,
				comment: "Keep the warning before the name",
			});
}
