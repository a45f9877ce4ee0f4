import type { CatalogType, ExtractedCatalogType } from "@lingui/conf";
import { findFaults } from "./message";

interface Problem {
	id: string;
	message: string;
	problem: string;
}

/** Compares a language's catalogue with the messages in the source. */
export function checkCatalog(
	locale: string,
	source: ExtractedCatalogType,
	catalog: CatalogType,
): Problem[] {
	return Object.entries({ ...catalog, ...source }).flatMap(([id, entry]) => {
		const message = entry.message || id;
		const problems = source[id]
			? findFaults(locale, message, catalog[id]?.translation ?? "")
			: ["No longer in the source"];
		return problems.map((problem) => ({ id, message, problem }));
	});
}
