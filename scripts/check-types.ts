import { run } from "./run";

// Renews the types of the routes, which otherwise go stale while Metro is stopped.
run("expo", ["customize", "tsconfig.json"]);
run("tsc", ["--noEmit"]);
