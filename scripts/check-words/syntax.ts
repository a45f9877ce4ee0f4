import ts from "typescript";

export interface Finding {
	node: ts.Node;
	problem: string;
}

const MACROS = ["t", "plural", "select", "selectOrdinal"];

export function descendantsOf(root: ts.Node): ts.Node[] {
	const nodes: ts.Node[] = [];
	function visit(node: ts.Node): void {
		nodes.push(node);
		ts.forEachChild(node, visit);
	}
	visit(root);
	return nodes;
}

/** What a call, a `new` or a tagged template invokes. */
export function calleeOf(node: ts.Node): ts.Expression | undefined {
	if (ts.isTaggedTemplateExpression(node)) return node.tag;
	if (ts.isCallOrNewExpression(node)) return node.expression;
}

export function isMacroCall(node: ts.Node): boolean {
	const callee = calleeOf(node);
	return !!callee && ts.isIdentifier(callee) && MACROS.includes(callee.text);
}
