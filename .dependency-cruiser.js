/** From the top down: a layer imports only those after it. */
const LAYERS = [
	"^app/",
	"^components/(?!people/|ui/)",
	"^components/people/",
	"^components/ui/",
	"^hooks/",
	"^(contexts|theme)/",
	"^src/api/",
	"^src/(app|install|phone)\\.ts$",
	"^src/(actions|inbound)/",
	"^src/services/",
	"^src/mesh/",
	"^src/stores/",
	"^src/device/",
	"^src/transport/",
	"^src/protocol/",
	"^src/platform/",
	"^src/rules/",
	"^src/text/",
	"^src/lib/",
];
const SCREENS = "^(app|components|contexts|hooks|theme)/";
const DEVICE_CODE =
	"^src/(platform|device|transport/(bluetooth|wifi|phone|node))/";
const NOT_ON_PHONES =
	"^(demo|sim|bench|scripts|plugins)/|^src/(platform/(web|node)|transport/(memory|node))/|\\.(web|config)\\.[jt]sx?$";
const atRunTime = { dependencyTypesNot: ["type-only"] };

const rules = {
	"no-cycles": { from: {}, to: { circular: true, viaOnly: atRunTime } },
	"no-two-folders-import-each-other": {
		scope: "folder",
		from: {},
		to: { circular: true },
	},
	"actions-and-inbound-stay-apart": {
		from: { path: "^src/(actions|inbound)/" },
		to: { path: "^src/(actions|inbound)/", pathNot: "^src/$1/" },
	},
	"engine-runs-anywhere": {
		from: { path: "^src/", pathNot: [DEVICE_CODE, "^src/app\\.ts$"] },
		to: {
			path: [DEVICE_CODE, "^modules/", "^node_modules/@?(react|expo)"],
			...atRunTime,
		},
	},
	"screens-reach-the-engine-through-its-api": {
		from: { path: SCREENS },
		to: {
			path: "^src/((app|install|phone|stores/transaction)\\.ts$|(inbound|services|mesh|device)/)",
		},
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
	{ from: { path }, to: { path: LAYERS.slice(0, index + 1) } },
]);

module.exports = {
	forbidden: [...Object.entries(rules), ...downwardsOnly].map(
		([name, rule]) => ({ name, severity: "error", ...rule }),
	),
	options: {
		doNotFollow: { path: "node_modules" },
		exclude: { path: "^(dist|ios|android|test-results|e2e|\\.)|/__tests__/" },
		tsPreCompilationDeps: true,
		tsConfig: { fileName: "tsconfig.json" },
		enhancedResolveOptions: {
			exportsFields: ["exports"],
			conditionNames: ["import", "require", "default"],
		},
	},
};
