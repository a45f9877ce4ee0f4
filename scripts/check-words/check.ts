import ts from "typescript";
import { findUnnamedPlaceholders } from "./placeholders";
import { findTooEarly } from "./too-early";
import { findUntranslated } from "./untranslated";

interface Problem {
	path: string;
	line: number;
	code: string;
	problem: string;
}

/** Reads no library and checks no type, which keeps it fast: only imports between the sources are followed. */
function programOf(sources: Record<string, string>): ts.Program {
	const options: ts.CompilerOptions = {
		noLib: true,
		types: [],
		jsx: ts.JsxEmit.Preserve,
		moduleResolution: ts.ModuleResolutionKind.Bundler,
		paths: { "@/*": ["/*"] },
	};
	const host = Object.assign(ts.createCompilerHost(options, true), {
		getCurrentDirectory: () => "/",
		directoryExists: () => true,
		fileExists: (path: string) => path.slice(1) in sources,
		readFile: (path: string) => sources[path.slice(1)],
	});
	const paths = Object.keys(sources).map((path) => `/${path}`);
	return ts.createProgram(paths, options, host);
}

/** Takes each file's text by its path from the project's root. */
export function checkWords(sources: Record<string, string>): Problem[] {
	const program = programOf(sources);
	const checker = program.getTypeChecker();
	return program.getSourceFiles().flatMap((file) =>
		[
			...findUntranslated(file),
			...findUnnamedPlaceholders(file),
			...findTooEarly(file, checker),
		].map(({ node, problem }) => ({
			path: file.fileName.slice(1),
			line: file.getLineAndCharacterOfPosition(node.getStart()).line + 1,
			code: node.getText().trim().replace(/\s+/g, " "),
			problem,
		})),
	);
}
