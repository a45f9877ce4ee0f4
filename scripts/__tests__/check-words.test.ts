// biome-ignore-all lint/suspicious/noTemplateCurlyInString: the strings are source code
import { checkWords } from "../check-words/check";

const SCREEN = "components/screen.tsx";
const ENGINE = "src/services/service.ts";

const flagged = (sources) => checkWords(sources).map(({ code }) => code);

test.each([
	[SCREEN, "<Text>hello</Text>", "hello"],
	[SCREEN, '<Button label="Save" />', '"Save"'],
	[SCREEN, '<View aria-label="photo" />', '"photo"'],
	[SCREEN, '<Text>{late ? "waiting" : name}</Text>', '"waiting"'],
	[SCREEN, 'const note = "no limit"', '"no limit"'],
	[SCREEN, "const heading = `SOS: ${status}`", "`SOS: ${status}`"],
	[SCREEN, '() => t`To ${{ name: name ?? "a stranger" }}`', '"a stranger"'],
	[SCREEN, "() => t`Block ${person.name}?`", "person.name"],
	[SCREEN, '() => plural(rows.length, { other: "# rows" })', "rows.length"],
	["src/text/time.ts", 'const ago = () => "just now"', '"just now"'],
	[ENGINE, 'notify({ title: "Alert" })', '"Alert"'],
	[ENGINE, "addEvent(`${name} joined`)", "`${name} joined`"],
	[ENGINE, 'new Refusal("A group is full.")', '"A group is full."'],
])("in %s it catches %s", (path, source, code) => {
	expect(flagged({ [path]: source })).toEqual([code]);
});

test.each([
	[SCREEN, '() => <Button variant="plain" label={t`Save`} />'],
	[SCREEN, '() => t({ message: "Read", context: "message state" })'],
	[SCREEN, '() => plural(count, { one: "# wave", other: `# to ${name}` })'],
	[SCREEN, "() => t`Block ${{ name: person.name }}?`"],
	[SCREEN, '<Text>{state === "read" ? a : b} / {total}</Text>'],
	[SCREEN, '<Path d="M0-29 16-6H5V25Z" enterKeyHint="done" />'],
	[SCREEN, "const LABELS = { save: () => t`Save` }"],
	[SCREEN, 'const sends = key === "Enter"'],
	[SCREEN, '// untranslated: a name\nconst FONT = "Inter"'],
	[ENGINE, 'throw new Error("There is no phone")'],
	[ENGINE, 'hash("direction key", secret)'],
	[ENGINE, "run(`${COLUMNS} where id IN (${ids})`)"],
])("in %s it allows %s", (path, source) => {
	expect(flagged({ [path]: source })).toEqual([]);
});

test("it catches whatever translates while a module loads", () => {
	expect(
		flagged({
			"src/text/time.ts": `
				const UNITS = { day: () => t\`Day\` };
				export function unit(key) { return UNITS[key](); }
				export function later() { return () => t\`Later\`; }`,
			[SCREEN]: `
				import { later, unit } from "@/src/text/time";
				const TABLE = { title: t\`Save\` };
				const LIST = keys.map(() => t\`Row\`);
				const UNIT = unit("day");
				const fine = later();`,
		}),
	).toEqual(["t`Save`", "t`Row`", 'unit("day")']);
});

test("an exemption covers only the statement below it", () => {
	const source =
		'// untranslated: a name\nconst a = "Inter";\nconst b = "Save";';
	expect(checkWords({ [SCREEN]: source })).toMatchObject([
		{ path: SCREEN, line: 3, code: '"Save"' },
	]);
});
