// Runs before anything is installed, so it is plain JavaScript and imports only Node.
import { execSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";

// The level is named because a silent caller would otherwise hide npm's errors.
const npm = (command, defaults) =>
	execSync(`npm ${command} --loglevel=error`, {
		stdio: ["ignore", 2, 2],
		env: { ...defaults, ...process.env },
	});

function packagesOf(lock) {
	return existsSync(lock) ? JSON.parse(readFileSync(lock)).packages : {};
}

function installIsCurrent() {
	const installed = packagesOf("node_modules/.package-lock.json");
	return Object.entries(packagesOf("package-lock.json")).every(
		([path, wanted]) =>
			installed[path]
				? installed[path].version === wanted.version
				: path === "" || wanted.optional,
	);
}

function sqliteIsBuilt() {
	try {
		execSync(`node -e "require('better-sqlite3')()"`, { stdio: "ignore" });
		return true;
	} catch {
		return false;
	}
}

if (!installIsCurrent()) {
	console.error("Installing packages…");
	npm("ci --include=dev --ignore-scripts --no-audit --no-fund");
	// Phone builds need the archive that its install script unpacks.
	npm("rebuild react-native-libsodium");
}

// Only the engine's tests and the simulator need it, and it may have to be compiled.
if (process.argv.includes("--sqlite") && !sqliteIsBuilt()) {
	console.error("Building SQLite for Node…");
	// Full optimisation takes far longer to compile than it saves in the tests.
	npm("rebuild better-sqlite3", { CFLAGS: "-O1", CXXFLAGS: "-O1" });
}
