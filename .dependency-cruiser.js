/** From the top down: a layer imports only those after it. */
const LAYERS = [
	"^src/(install|phone)\\.ts$",
	"^src/(actions|inbound)/",
	"^src/services/",
	"^src/mesh/",
	"^src/stores/",
	"^src/protocol/",
	"^src/rules/",
];
const TESTS = "(^|/)__tests__/|^e2e/";
const SCREENS = "^(app|components|contexts|hooks|theme)/";
const DEVICE_CODE = "^src/(platform|transport/(bluetooth|wifi))/";
const NOT_ON_PHONES = `^(demo|sim|bench|scripts|plugins)/|^src/(platform/(web|node)|transport/memory)/|\\.(web|config)\\.[jt]sx?$|${TESTS}`;
const atRunTime = { dependencyTypesNot: ["type-only"] };

const rules = {
	"no-cycles": { from: {}, to: { circular: true, viaOnly: atRunTime } },
	"actions-and-inbound-stay-apart": {
		from: { path: "^src/(actions|inbound)/" },
		to: { path: "^src/(actions|inbound)/", pathNot: "^src/$1/" },
	},
	"engine-knows-no-screens": {
		from: { path: "^src/", pathNot: TESTS },
		to: { path: SCREENS },
	},
	"engine-runs-anywhere": {
		from: { path: "^src/", pathNot: [DEVICE_CODE, TESTS] },
		to: {
			path: [DEVICE_CODE, "^modules/", "^node_modules/@?(react|expo)"],
			...atRunTime,
		},
	},
	"devices-know-no-engine": {
		from: { path: "^src/(platform|transport)/" },
		to: { path: LAYERS.slice(0, -2), ...atRunTime },
	},
	"screens-read-stores-and-call-actions": {
		from: { path: SCREENS },
		to: { path: "^src/(inbound|mesh)/", ...atRunTime },
	},
	"phones-get-no-tooling": {
		from: { pathNot: NOT_ON_PHONES },
		to: { path: NOT_ON_PHONES, pathNot: "^node_modules/" },
	},
	"phones-have-no-node": {
		from: { pathNot: NOT_ON_PHONES },
		to: { dependencyTypes: ["core"], ...atRunTime },
	},
};

const downwardsOnly = LAYERS.slice(1).map((path, index) => [
	"layers-import-downwards",
	{ from: { path }, to: { path: LAYERS.slice(0, index + 1), ...atRunTime } },
]);

module.exports = {
	forbidden: [...Object.entries(rules), ...downwardsOnly].map(
		([name, rule]) => ({ name, severity: "error", ...rule }),
	),
	options: {
		doNotFollow: { path: "node_modules" },
		exclude: { path: "^(dist|ios|android|test-results|\\.)" },
		tsPreCompilationDeps: true,
		tsConfig: { fileName: "tsconfig.json" },
		enhancedResolveOptions: {
			exportsFields: ["exports"],
			conditionNames: ["import", "require", "default"],
		},
	},
};
