const alias = { "^@/(.*)$": "<rootDir>/$1" };

module.exports = {
	testTimeout: 60_000,
	projects: [
		{
			displayName: "engine",
			testEnvironment: "node",
			testMatch: ["<rootDir>/**/__tests__/**/*.test.ts"],
			moduleNameMapper: {
				...alias,
				"^cborg$": "<rootDir>/node_modules/cborg/cborg.js",
			},
			transform: {
				"\\.(ts|m?js)$": ["@swc/jest", { jsc: { target: "es2022" } }],
			},
			transformIgnorePatterns: [
				"node_modules/(?!(react-native-tcp-socket|tinybase|uuid|cborg|@scure|@noble|@dicebear)/)",
			],
		},
	],
};
