import { readdirSync } from "node:fs";
import { requireText } from "@/src/rules/text";
import { strangerWavedNotice } from "@/src/text/consent";
import { encodeEvent, eventText } from "@/src/text/events";
import { summaryOfMessage } from "@/src/text/messages";

test("a refusal carries its code and parameters beside its sentence", () => {
	expect(() =>
		requireText("x".repeat(2002), { characters: 2000, bytes: 8000 }),
	).toThrow(
		expect.objectContaining({
			code: "textTooLong",
			params: { over: 2, limit: 2000 },
			message: "Too long by 2: the limit is 2000 characters.",
		}),
	);
});

test.each(["Refusals", "Events"])(
	"no two features' %s share a code",
	(kind) => {
		const codes = readdirSync("src/text")
			.filter((file) => /^[\w-]+\.ts$/.test(file))
			.flatMap((file) => Object.entries(require(`@/src/text/${file}`)))
			.filter(([name]) => name.endsWith(kind))
			.flatMap(([, table]) => Object.keys(table));
		expect(codes.length).toBeGreaterThan(10);
		expect(codes).toEqual([...new Set(codes)]);
	},
);

test.each(["\\x4dum", "\\u202eAna", "\\x5cx41\\", "{name} # '{'", "$& $1"])(
	"the name %s appears in a sentence as it was typed",
	(name) => {
		expect(strangerWavedNotice(name).body).toBe(
			`They call themselves \u2068${name}\u2069.`,
		);
		expect(summaryOfMessage("document", name)).toBe(`Document: ${name}`);
	},
);

test("a text that looks like a stored event stays a text", () => {
	const body = encodeEvent("searchStarted");
	expect(summaryOfMessage("event", body)).toBe("They started a search for you");
	expect(summaryOfMessage("text", body)).toBe(body);
});

test.each(['{"code":"memberJoi', '{"code":"unknown"}', "null"])(
	"the damaged event %s is shown as it is",
	(body) => expect(eventText(body)).toBe(body),
);
