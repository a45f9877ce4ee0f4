import { plural, t } from "@lingui/core/macro";
import { eventText } from "./events";
import { labelled } from "./labelled";
import type { NoticeText } from "./notifications";

export const messageRefusals = {
	textBlank: () => t`Write something first.`,
	textTooLong: ({ over, limit }: { over: number; limit: number }) =>
		plural(limit, {
			one: `Too long by ${over}: the limit is ${limit} character.`,
			other: `Too long by ${over}: the limit is ${limit} characters.`,
		}),
	textTooManyBytes: () =>
		t`Too long: emoji and some scripts take more room. Shorten it or send it in parts.`,
	conversationGone: () => t`This conversation no longer exists.`,
};

const TYPE_NAMES: Record<string, () => string> = {
	photo: () => t`Photo`,
	document: () => t`Document`,
	voice: () => t`Voice note`,
	walkie: () => t`Walkie-talkie clip`,
	point: () => t({ message: "Position", comment: "A place found by GPS" }),
};

/** A message or chat event in one line, for lists and notifications. */
export function summaryOfMessage(type: string, body: string): string {
	if (type === "event") return eventText(body);
	if (type === "unknown") return t`Update the app to see this message`;
	const typeName = TYPE_NAMES[type];
	return typeName ? labelled(typeName(), body) : body;
}

/** `name` is a contact's or a group's, already isolated. */
export function undeliveredNotice(count: number, name: string): NoticeText {
	return {
		title: plural(count, {
			one: "# message wasn't delivered",
			other: "# messages weren't delivered",
		}),
		body: t`Open your chat with ${name} to see what to do.`,
	};
}
