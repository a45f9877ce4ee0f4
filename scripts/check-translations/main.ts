import { readFileSync } from "node:fs";
import { getCatalogs } from "@lingui/cli/api";
import { getConfig } from "@lingui/conf";
import readCatalog from "../read-catalog";
import { checkCatalog } from "./catalog";

const HAS_MESSAGES = /@lingui\/core\/macro|\/\* i18n \*\//;
const PROBLEMS_SHOWN = 40;

async function main(named: string[]): Promise<void> {
	const config = getConfig();
	const [sources] = await getCatalogs(config);
	const source = await sources?.collect({
		// Parsing only these is several times faster.
		files: sources.sourcePaths.filter((path) =>
			HAS_MESSAGES.test(readFileSync(path, "utf8")),
		),
	});
	if (!source) throw new Error("The messages could not be extracted");

	for (const locale of named.length > 0 ? named : config.locales) {
		const problems = checkCatalog(locale, source, readCatalog(locale));
		for (const { message, problem } of problems.slice(0, PROBLEMS_SHOWN))
			console.error(`${locale}.po: ${message.slice(0, 80)}\n\t${problem}`);
		console.log(
			`${locale}: ${Object.keys(source).length} messages. Problems: ${problems.length}.`,
		);
		if (problems.length > 0) process.exitCode = 1;
	}
	if (process.exitCode)
		console.error("Run `npm run translations`, then see docs/words.md.");
}

void main(process.argv.slice(2));
