import {
	compassDirection,
	courseTo,
	nearestAngle,
	turnTowards,
} from "@/src/rules/guidance";
import { formatDistance } from "@/src/text/guidance";

const at = (lat: number, lon: number, accuracy: number | null = 3) => ({
	lat,
	lon,
	accuracy,
});

test.each([
	[at(0, 0), at(0.001, 0), 111, 0],
	[at(60, 10), at(60, 9.998), 111, 270],
	[at(-16, 179.9995), at(-16, -179.9995), 107, 90],
])("the course from %j to %j", (from, to, metres, bearing) => {
	expect(courseTo(from, to)).toEqual({
		metres,
		bearing,
		arrived: false,
		rough: false,
	});
});

test("arrival allows for the fixes' error, but a vague fix is never an arrival", () => {
	expect(courseTo(at(0, 0, null), at(0, 0, null)).arrived).toBe(true);
	expect(courseTo(at(0, 0), at(0.0001, 0)).arrived).toBe(false);
	expect(courseTo(at(0, 0, 10), at(0.0001, 0, 10)).arrived).toBe(true);
	expect(courseTo(at(0, 0), at(0.002, 0, 900))).toMatchObject({
		arrived: false,
		rough: true,
	});
});

test("directions wrap round north", () => {
	expect([350, 23, 200].map(compassDirection)).toEqual([
		"north",
		"northEast",
		"south",
	]);
	expect([
		turnTowards(10, 350),
		turnTowards(350, 10),
		turnTowards(270, 10),
	]).toEqual(["ahead", "ahead", "left"]);
	expect([nearestAngle(350, 10), nearestAngle(10, 350)]).toEqual([370, -10]);
});

test("distances", () => {
	expect([7, 999.6, 1240, 35_400].map(formatDistance)).toEqual([
		"7\u00a0m",
		"1\u00a0km",
		"1.2\u00a0km",
		"35\u00a0km",
	]);
});
