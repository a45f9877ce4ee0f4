import { ensureBrowser } from "./browser";
import { run } from "./run";

ensureBrowser();
run("playwright", ["test", ...process.argv.slice(2)]);
