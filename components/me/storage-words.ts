import { plural, t } from "@lingui/core/macro";
import type { ClearableKind } from "@/src/stores/storage-use";

interface StorageWords {
	title: string;
	counted: string;
	question: string;
	effect: string;
	done: string;
}

function effectOnChats(): string {
	return t`They go from every chat on this phone, and any still on their way are cancelled. Reports keep their evidence.`;
}

export const STORAGE_WORDS: Record<
	ClearableKind,
	(count: number) => StorageWords
> = {
	photos: (count) => ({
		title: t`Photos`,
		counted: plural(count, { one: "# photo", other: "# photos" }),
		question: plural(count, {
			one: "Delete # photo?",
			other: "Delete # photos?",
		}),
		effect: effectOnChats(),
		done: plural(count, { one: "Deleted # photo", other: "Deleted # photos" }),
	}),
	documents: (count) => ({
		title: t`Documents`,
		counted: plural(count, { one: "# document", other: "# documents" }),
		question: plural(count, {
			one: "Delete # document?",
			other: "Delete # documents?",
		}),
		effect: effectOnChats(),
		done: plural(count, {
			one: "Deleted # document",
			other: "Deleted # documents",
		}),
	}),
	audio: (count) => ({
		title: t`Voice notes and clips`,
		counted: plural(count, { one: "# recording", other: "# recordings" }),
		question: plural(count, {
			one: "Delete # recording?",
			other: "Delete # recordings?",
		}),
		effect: effectOnChats(),
		done: plural(count, {
			one: "Deleted # recording",
			other: "Deleted # recordings",
		}),
	}),
	posts: (count) => ({
		title: t`Other people's posts`,
		counted: plural(count, { one: "# post", other: "# posts" }),
		question: plural(count, {
			one: "Delete # post?",
			other: "Delete # posts?",
		}),
		effect: t`They won't come back. Your own posts and every SOS stay.`,
		done: plural(count, { one: "Deleted # post", other: "Deleted # posts" }),
	}),
	carried: (count) => ({
		title: t`Carried for others`,
		counted: plural(count, { one: "# packet", other: "# packets" }),
		question: plural(count, {
			one: "Delete # packet?",
			other: "Delete # packets?",
		}),
		effect: t`This phone is passing them on for other people. Some may then never arrive.`,
		done: plural(count, {
			one: "Deleted # packet",
			other: "Deleted # packets",
		}),
	}),
};
