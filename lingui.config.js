module.exports = {
	sourceLocale: "en",
	locales: ["en"],
	catalogs: [
		{
			path: "<rootDir>/src/text/catalogs/{locale}",
			include: ["app", "components", "contexts", "hooks", "src"],
			exclude: ["**/__tests__/**", "**/*.d.ts"],
		},
	],
	runtimeConfigModule: { i18n: ["@/src/text/i18n", "i18n"] },
};
