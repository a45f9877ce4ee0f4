import fc from "fast-check";
import { aliasOf } from "@/src/rules/alias";
import { AVATAR_PARTS, avatarPart, withAvatarPart } from "@/src/rules/avatar";
import { COLOURS, EYES, MOUTHS, SHAPES, TOPS } from "@/src/rules/avatar-art";

const PARTS = Object.keys(AVATAR_PARTS);

test("every look of every part has a drawing", () => {
	expect(
		[COLOURS, SHAPES, TOPS, EYES, MOUTHS].map((looks) => looks.length),
	).toEqual(Object.values(AVATAR_PARTS));
});

test("setting one part leaves the others, and the avatar within 32 bits", () => {
	fc.assert(
		fc.property(
			fc.integer({ min: 0, max: 2 ** 32 - 1 }),
			fc.constantFrom(...PARTS),
			fc.nat(20),
			(avatar, changed, look) => {
				const next = withAvatarPart(avatar, changed, look);
				expect(next >>> 0).toBe(next);
				for (const part of PARTS)
					expect(avatarPart(next, part)).toBe(
						part === changed
							? look % AVATAR_PARTS[part]
							: avatarPart(avatar, part),
					);
			},
		),
		{ seed: 1 },
	);
});

test("discovery IDs spread over 4,096 two-word aliases", () => {
	const aliases = new Set(
		Array.from({ length: 2 ** 16 }, (_, id) =>
			aliasOf(id.toString(16).padStart(16, "0")),
		),
	);
	expect(aliases.size).toBe(4096);
	expect(
		[...aliases].filter((alias) => !/^[A-Z][a-z]+ [A-Z][a-z]+$/.test(alias)),
	).toEqual([]);
});
