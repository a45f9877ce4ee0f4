import { expect, test } from "../support";
import { layoutFaults, wordFaults } from "../support/access";

test("the layout check passes only what a sideways row can scroll into view", async ({
	page,
}) => {
	const SIDEWAYS = "overflow: auto hidden";
	const row = (name: string, style: string) =>
		`<div style="${style}"><p dir="auto" style="margin-left: 300px; width: 100px">${name}</p></div>`;
	await page.setViewportSize({ width: 320, height: 640 });
	await page.setContent(
		[
			row("reachable", SIDEWAYS),
			row("plain", ""),
			row("in a page", "overflow-y: auto"),
			row("in a wide row", `${SIDEWAYS}; width: 500px`),
		].join(""),
	);
	expect(await layoutFaults(page.locator("body"))).toEqual(
		["plain", "in a page", "in a wide row"].map(
			(name) => `Off the side: ${name}`,
		),
	);
});

test("the word check finds a broken word and a cut tab, and passes a wrapped sentence", async ({
	page,
}) => {
	await page.setContent(`
		<div style="width: 6ch; font-family: monospace">
			<p dir="auto" style="overflow-wrap: anywhere">Discussions on two lines 附近的人可以看到你</p>
			<div role="tab"><p dir="auto" style="overflow: hidden">Contacts</p></div>
			<div role="tab"><p dir="auto" style="overflow: hidden">Me</p></div>
		</div>`);
	expect(await wordFaults(page.locator("body"))).toEqual([
		"Broken: Discussions",
		"Cut: Contacts",
	]);
});
