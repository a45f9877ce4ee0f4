import ts from "typescript";
import { calleeOf, type Finding, isMacroCall } from "./syntax";

const RUNS_ITS_CALLBACK = /\.(map|flatMap|filter|forEach|reduce|from)$/;

function runsAtOnce({ parent }: ts.Node): boolean {
	return ts.isParenthesizedExpression(parent)
		? calleeOf(parent.parent) === parent
		: RUNS_ITS_CALLBACK.test(calleeOf(parent)?.getText() ?? "");
}

/** The calls that running `root` makes, without those in functions that it only defines. */
function callsMadeBy(root: ts.Node): ts.Node[] {
	const calls: ts.Node[] = [];
	function visit(node: ts.Node): void {
		if (ts.isFunctionLike(node) && !runsAtOnce(node)) return;
		if (calleeOf(node)) calls.push(node);
		ts.forEachChild(node, visit);
	}
	ts.forEachChild(root, visit);
	return calls;
}

/** A function itself, or each function of a table. */
function functionsIn(node: ts.Node): ts.Node[] {
	return ts.isFunctionLike(node)
		? [node]
		: node.getChildren().flatMap(functionsIn);
}

/** `TABLE` for `TABLE[key]` and `TABLE.key`. */
function rootOf(callee: ts.Expression): ts.Expression {
	return ts.isPropertyAccessExpression(callee) ||
		ts.isElementAccessExpression(callee)
		? rootOf(callee.expression)
		: callee;
}

/** Finds what translates while its module loads, directly or through other functions. */
export function findTooEarly(
	file: ts.SourceFile,
	checker: ts.TypeChecker,
): Finding[] {
	function translates(call: ts.Node, visited: Set<ts.Node>): boolean {
		if (isMacroCall(call)) return true;
		const callee = calleeOf(call);
		const symbol = callee && checker.getSymbolAtLocation(rootOf(callee));
		if (!symbol) return false;
		const imported = symbol.flags & ts.SymbolFlags.Alias;
		const { valueDeclaration } = imported
			? checker.getAliasedSymbol(symbol)
			: symbol;
		if (!valueDeclaration || visited.has(valueDeclaration)) return false;
		visited.add(valueDeclaration);
		return functionsIn(valueDeclaration)
			.flatMap(callsMadeBy)
			.some((inner) => translates(inner, visited));
	}

	return callsMadeBy(file)
		.filter((call) => translates(call, new Set()))
		.map((node) => ({
			node,
			problem:
				"This translates as the module loads, so it would miss a change of language. Move it into a function.",
		}));
}
