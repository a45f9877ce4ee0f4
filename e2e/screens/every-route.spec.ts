import { readdirSync } from "node:fs";
import { expect, test } from "../support";
import { axeFaults, layoutFaults, wordFaults } from "../support/access";
import { tour } from "./tour";

/** The paths that a file in app/ answers. */
function pathsOf(file: string) {
	const path = `/${file}`
		.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, "")
		.replace(/\[\w+\]/g, "[^/]+");
	return new RegExp(`^${path || "/"}$`);
}

// Fixed names come first, as they do for the router.
const ROUTE_FILES = readdirSync("app", { recursive: true, encoding: "utf8" })
	.map((file) => file.replaceAll("\\", "/"))
	.filter((file) => /(^|\/)[^_+/][^/]*\.tsx$/.test(file))
	.sort((x, y) => Number(x.includes("[")) - Number(y.includes("[")));

test("every route passes axe, and keeps 44 px targets and its width at 320 px with either text size", async ({
	page,
	demo,
	a,
	b,
	c,
}) => {
	const scaleText = (textScale: number) =>
		page.evaluate(
			(textScale) => window.world.display.update({ textScale }),
			textScale,
		);
	const visited: string[] = [];
	await tour(page, demo, [a, b, c], async (phone, route) => {
		if (visited.length === 0) await demo.setWidth(320);
		const file = ROUTE_FILES.find((file) => pathsOf(file).test(route));
		visited.push(file);
		const number = String(visited.length).padStart(2, "0");
		await phone.shoot([number, ...file.match(/\w+(?=\W)/g)].join("-"));
		const body = phone.locator("body");
		const faults = [
			...(await axeFaults(body)),
			...(await layoutFaults(body)),
			...(await wordFaults(body)),
		];
		await scaleText(2);
		faults.push(...(await layoutFaults(body)));
		await scaleText(1);
		expect.soft(faults, file).toEqual([]);
	});
	expect(
		ROUTE_FILES.filter((file) => !visited.includes(file)),
		"routes that the tour leaves out",
	).toEqual([]);
});
