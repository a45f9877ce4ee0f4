module.exports = {
	sourceLocale: "en",
	locales: ["en"],
	catalogs: [
		{
			path: "<rootDir>/src/text/catalogs/{locale}",
			include: ["app", "components", "contexts", "hooks", "src"],
			// Migrations hold only the English that earlier releases stored.
			exclude: ["**/__tests__/**", "**/*.d.ts", "**/migrations/**"],
		},
	],
	runtimeConfigModule: { i18n: ["@/src/text/i18n", "i18n"] },
};
