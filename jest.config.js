const moduleNameMapper = {
	"^@/(.*)$": "<rootDir>/$1",
	"^cborg$": "<rootDir>/node_modules/cborg/cborg.js",
};
const untranspiled = "tinybase|uuid|cborg|@scure|@noble|@formatjs";
const swc = "<rootDir>/scripts/jest-transform.js";
const catalogs = { "\\.po$": "<rootDir>/scripts/jest-catalog-transform.js" };

module.exports = {
	testTimeout: 240_000,
	// By default Jest leaves one core idle, which is half of a small computer.
	maxWorkers: "100%",
	projects: [
		{
			displayName: "engine",
			testEnvironment: "node",
			testMatch: ["<rootDir>/**/__tests__/**/*.test.ts"],
			// Looking up a global is slow inside Jest's sandbox.
			sandboxInjectedGlobals: [
				"Array",
				"Map",
				"Math",
				"Number",
				"Object",
				"Promise",
				"Set",
				"Uint8Array",
			],
			moduleNameMapper,
			transform: {
				...catalogs,
				"\\.(ts|m?js)$": swc,
			},
			transformIgnorePatterns: [
				`node_modules/(?!(react-native-tcp-socket|${untranspiled})/)`,
			],
		},
		{
			// For what a screen does only on a phone. The browser tests cover the rest.
			displayName: "screens",
			preset: "jest-expo",
			testMatch: ["<rootDir>/**/__tests__/**/*.test.tsx"],
			moduleNameMapper,
			setupFiles: ["<rootDir>/src/__tests__/support/native-mocks.ts"],
			testEnvironment: "node",
			// Babel is far slower, so it gets only the libraries that need its preset.
			transform: {
				...catalogs,
				[`^(?!.*node_modules).*\\.tsx?$|\\.mjs$|node_modules/(${untranspiled})/`]:
					swc,
			},
			transformIgnorePatterns: [
				`node_modules/(?!([^/]*(react-native|expo)[^/]*|${untranspiled})/)`,
			],
		},
	],
};
