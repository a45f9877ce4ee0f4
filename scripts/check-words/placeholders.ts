import ts from "typescript";
import { descendantsOf, type Finding, isMacroCall } from "./syntax";

/** The values that a macro puts into its sentence, a plural's count among them. */
function placeholdersOf(macro: ts.Node): ts.Expression[] {
	const values = descendantsOf(macro)
		.filter(ts.isTemplateSpan)
		.map(({ expression }) => expression);
	return ts.isCallExpression(macro)
		? [...macro.arguments.slice(0, -1), ...values]
		: values;
}

function isNamed(value: ts.Expression): boolean {
	return (
		ts.isIdentifier(value) ||
		ts.isObjectLiteralExpression(value) ||
		isMacroCall(value)
	);
}

export function findUnnamedPlaceholders(file: ts.SourceFile): Finding[] {
	const values = descendantsOf(file)
		.filter(isMacroCall)
		.flatMap(placeholdersOf);
	return [...new Set(values)]
		.filter((value) => !isNamed(value))
		.map((node) => ({
			node,
			problem: "Translators would see only {0}. Name it: { name: VALUE }",
		}));
}
