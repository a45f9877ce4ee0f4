const { formatter } = require("@lingui/format-po");

module.exports = {
	sourceLocale: "en",
	// English needs no catalogue, as it is in the source.
	locales: ["es", "fr", "pt", "uk", "ar", "hi", "id", "zh-Hans"],
	format: formatter({ lineNumbers: false }),
	catalogs: [
		{
			path: "<rootDir>/src/text/catalogs/{locale}",
			include: [
				"app",
				"components",
				"contexts",
				"hooks",
				"src",
				"app.config.ts",
			],
			// Migrations hold only the English that earlier releases stored.
			exclude: ["**/__tests__/**", "**/*.d.ts", "**/migrations/**"],
		},
	],
	runtimeConfigModule: { i18n: ["@/src/text/i18n", "i18n"] },
};
