import ts from "typescript";
import { calleeOf, descendantsOf, type Finding, isMacroCall } from "./syntax";

/** Stands for each `${…}` of a template. */
const VALUE = "\uFFFC";
/** A capitalised word, a word that ends a sentence, or words after a leading capital or value: "{name} joined". */
const SENTENCE =
	/(^|[\s(“])\p{Lu}[\p{Ll}']+(?![\w/])| \p{Ll}+[.?!…]$|^(\p{Lu}.*|\uFFFC) \p{Ll}{2}/u;
/** A word with a space between it and another word or a value. */
const PHRASE =
	/[\p{L}\d\uFFFC][,.:;)]? \p{Ll}{2}|\p{L}{2}[,.:;)]? [\p{L}\uFFFC]/u;
/** The engine labels its logs and hashes with lower-case phrases, so there only sentences count. */
const ENGINE = /^\/src\/(?!text\/)/;
const SQL =
	/\b(SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA|FROM|WHERE|JOIN|ORDER BY|AND|OR|AS|IS|IN|NOT|DESC)\b|= \?/;
/** Props whose value is shown or spoken, so that even one lower-case word counts. */
const SHOWN_PROP =
	/^((aria-|accessibility|spoken)?(label|hint)|(sub)?title|placeholder|body|detail|note|text|words)$/i;
/** Errors and the log are read by developers. Users read refusals. */
const FOR_DEVELOPERS = /Error$|^super$|^log\./;
const EXEMPTION = /\/[/*] untranslated: \w/;

function textOf(node: ts.Node): string {
	if (ts.isStringLiteralLike(node) || ts.isJsxText(node)) return node.text;
	if (!ts.isTemplateExpression(node)) return "";
	return [node.head, ...node.templateSpans.map(({ literal }) => literal)]
		.map(({ text }) => text)
		.join(VALUE);
}

const PASSING_OPERATORS = ["&&", "||", "??", "+"];

/** Whether the value ends up between JSX tags or in a prop that is shown. */
function isShown(node: ts.Node): boolean {
	const { parent } = node;
	if (ts.isJsxElement(parent) || ts.isJsxFragment(parent)) return true;
	if (ts.isJsxAttribute(parent) || ts.isPropertyAssignment(parent))
		return SHOWN_PROP.test(parent.name.getText().replaceAll('"', ""));
	const passesOn =
		ts.isJsxExpression(parent) ||
		ts.isParenthesizedExpression(parent) ||
		ts.isConditionalExpression(parent) ||
		ts.isTemplateSpan(parent) ||
		ts.isTemplateExpression(parent) ||
		(ts.isBinaryExpression(parent) &&
			PASSING_OPERATORS.includes(parent.operatorToken.getText()));
	return passesOn && isShown(parent);
}

/** The macro's own text. A string inside one of its placeholders is not translated. */
function isMessage({ parent }: ts.Node): boolean {
	return isMacroCall(
		ts.isPropertyAssignment(parent) ? parent.parent.parent : parent,
	);
}

/** A property's name or one side of a comparison, which is matched and never shown. */
function isKey(node: ts.Node): boolean {
	const { parent } = node;
	if (ts.isPropertyAssignment(parent)) return parent.name === node;
	return (
		ts.isBinaryExpression(parent) &&
		["===", "!=="].includes(parent.operatorToken.getText())
	);
}

function isErrorName(node: ts.Node): boolean {
	return ts.isPropertyDeclaration(node) && node.name.getText() === "name";
}

function exempts(node: ts.Node): boolean {
	if (ts.isSourceFile(node)) return false;
	const comments = node.getFullText().slice(0, node.getLeadingTriviaWidth());
	return (
		ts.isLiteralTypeNode(node) ||
		isErrorName(node) ||
		FOR_DEVELOPERS.test(calleeOf(node)?.getText() ?? "") ||
		SQL.test(textOf(node)) ||
		EXEMPTION.test(comments)
	);
}

export function findUntranslated(file: ts.SourceFile): Finding[] {
	const inEngine = ENGINE.test(file.fileName);
	return descendantsOf(file)
		.filter((node) => {
			const text = textOf(node);
			return (
				/\p{L}/u.test(text) &&
				(SENTENCE.test(text) ||
					(!inEngine && (PHRASE.test(text) || isShown(node)))) &&
				!isMessage(node) &&
				!isKey(node) &&
				!ts.findAncestor(node, exempts)
			);
		})
		.map((node) => ({
			node,
			problem:
				"Put this through Lingui, or say why not above it: // untranslated: REASON",
		}));
}
