import type { Locator } from "@playwright/test";
import axe from "axe-core";
import { SIZE } from "@/theme/metrics";

/** What axe finds in one document, which includes a control with no label. */
export async function axeFaults(
	root: Locator,
	impacts = ["serious", "critical"],
) {
	if (!(await root.evaluate(() => "axe" in window)))
		await root.evaluate(axe.source);
	return root.evaluate(async (root, impacts) => {
		const { violations } = await window.axe.run(
			{ include: root, exclude: "iframe" },
			{
				resultTypes: ["violations"],
				selectors: false,
				preload: false,
			},
		);
		return violations
			.filter(({ impact }) => impacts.includes(impact))
			.flatMap(({ help, nodes }) =>
				nodes.map(({ html }) => `${help}: ${html}`),
			);
	}, impacts);
}

/** Controls too small for a thumb, and text or controls that run off the side where no scrolling reaches them. */
export const layoutFaults = (body: Locator) =>
	body.evaluate((body, least) => {
		const shown = (selector: string) =>
			[...body.querySelectorAll<HTMLElement>(selector)].filter(
				(element) =>
					element.checkVisibility({
						opacityProperty: true,
						visibilityProperty: true,
					}) && !element.closest("[aria-hidden=true]"),
			);
		const nameOf = (element: HTMLElement) =>
			element.ariaLabel ?? element.textContent;
		const controls = shown(
			"a, button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]",
		);
		const small = controls.filter(
			({ offsetWidth, offsetHeight }) =>
				Math.min(offsetWidth, offsetHeight) < least,
		);
		const isOffTheSide = (element: HTMLElement) => {
			const { left, right } = element.getBoundingClientRect();
			return left < -1 || right > innerWidth + 1;
		};
		// Both axes are checked, as CSS gives a page that scrolls down an overflow-x of auto too.
		const sidewaysRowAround = ({
			parentElement: parent,
		}: HTMLElement): HTMLElement | null =>
			!parent || getComputedStyle(parent).overflow === "auto hidden"
				? parent
				: sidewaysRowAround(parent);
		const outside = [...controls, ...shown("[dir=auto]")]
			.filter(isOffTheSide)
			.filter((element) => {
				const row = sidewaysRowAround(element);
				return !row || isOffTheSide(row);
			});
		return [
			...small.map((element) => `Under ${least} px: ${nameOf(element)}`),
			...outside.map((element) => `Off the side: ${nameOf(element)}`),
		];
	}, SIZE.target);

/** Words that a line ends in the middle of, and tabs whose label is cut. Chinese may break anywhere. */
export const wordFaults = (body: Locator) =>
	body.evaluate((body) => {
		const isBroken = (node: Node, { 0: word, index }: RegExpExecArray) => {
			const range = new Range();
			range.setStart(node, index);
			range.setEnd(node, index + word.length);
			const [first, ...others] = range.getClientRects();
			return others.some(({ top }) => top > first.top + first.height / 2);
		};
		const texts = [...body.querySelectorAll("[dir=auto]")].filter(
			(text) => !text.closest("[aria-hidden=true]"),
		);
		const broken = texts
			.flatMap((text) => [...text.childNodes])
			.filter((node) => node instanceof Text)
			.flatMap((node) =>
				[...node.data.matchAll(/(?:(?!\p{sc=Han})[\p{L}\p{M}])+/gu)].filter(
					(match) => isBroken(node, match),
				),
			);
		const cut = texts.filter(
			(text) =>
				text.closest("[role=tab]") && text.scrollWidth > text.clientWidth,
		);
		return [
			...broken.map(([word]) => `Broken: ${word}`),
			...cut.map(({ textContent }) => `Cut: ${textContent}`),
		];
	});
