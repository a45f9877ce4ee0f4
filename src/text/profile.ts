import { plural, t } from "@lingui/core/macro";

export const profileRefusals = {
	tooYoung: ({ age }: { age: number }) =>
		t`This app is for people aged ${age} and over.`,
	tooYoungForNormalMode: ({ age }: { age: number }) =>
		t`Normal mode is available from age ${age}.`,
	badNickname: ({
		reason,
		limit,
	}: {
		reason: "blank" | "tooLong";
		limit: number;
	}) =>
		reason === "blank"
			? t`Type a name that people can see.`
			: plural(limit, {
					one: "A name can have up to # character.",
					other: "A name can have up to # characters.",
				}),
	fieldTooLong: ({ limit }: { limit: number }) =>
		plural(limit, {
			one: "This can have up to # character.",
			other: "This can have up to # characters.",
		}),
	fieldTooManyBytes: () =>
		t`Emoji and some scripts take more room, so this needs to be a little shorter.`,
	cannotBePublic: ({
		obstacle,
		age,
	}: {
		obstacle: "mode" | "age";
		age: number;
	}) =>
		obstacle === "mode"
			? t`Protected mode shows strangers nothing.`
			: t`A photo can be public from age ${age}.`,
	photoWarningUnread: () => t`Read the warning about public photos first.`,
	profilePhotoTooLarge: () => t`This photo is too large to share.`,
};
