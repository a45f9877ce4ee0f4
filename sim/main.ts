import { simulate } from "./command";
import { UsageError } from "./scenarios/types";

// npm runs scripts from the project's root; paths are meant from where the person typed them.
process.chdir(process.env.INIT_CWD ?? ".");

simulate(process.argv.slice(2)).then(console.log, (error) => {
	console.error(error instanceof UsageError ? error.message : error);
	process.exitCode = error instanceof UsageError ? 2 : 1;
});
