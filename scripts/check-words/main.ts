import { readFileSync } from "node:fs";
import ts from "typescript";
import { catalogs } from "@/lingui.config";
import { checkWords } from "./check";

const paths = catalogs.flatMap(({ include, exclude }) =>
	ts.sys.readDirectory(
		"",
		[".ts", ".tsx"],
		[...exclude, "app.config.ts"],
		include,
	),
);
const problems = checkWords(
	Object.fromEntries(paths.map((path) => [path, readFileSync(path, "utf8")])),
);

for (const { path, line, code, problem } of problems)
	console.error(`${path}:${line}: ${code.slice(0, 80)}\n\t${problem}`);
console.log(`Checked ${paths.length} files. Problems: ${problems.length}.`);
if (problems.length > 0) process.exitCode = 1;
