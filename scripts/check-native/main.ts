import { checkAutolinking } from "./autolinking";
import { checkBundles } from "./bundles";
import { checkModule } from "./module";
import { checkProjects } from "./projects";

const CHECKS: Record<string, () => unknown> = {
	module: checkModule,
	autolinking: checkAutolinking,
	projects: checkProjects,
	bundles: checkBundles,
};

async function main(chosen: string[]): Promise<void> {
	const all = Object.keys(CHECKS);
	for (const name of chosen.length > 0 ? chosen : all) {
		const check = CHECKS[name];
		if (!check) throw new Error(`The checks are: ${all.join(", ")}`);
		await check();
		console.log(`Passed: ${name}`);
	}
}

void main(process.argv.slice(2));
