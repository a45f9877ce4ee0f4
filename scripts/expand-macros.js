const { plugins } = require("../babel.config");

/** Expands Lingui's macros as Metro does, for the tools that otherwise need no Babel. */
module.exports = function expandMacros(source, filename) {
	if (!source.includes("@lingui/core/macro")) return source;
	return require("@babel/core").transformSync(source, {
		filename,
		plugins,
		configFile: false,
		retainLines: true,
		parserOpts: {
			plugins: filename.endsWith(".tsx")
				? ["typescript", "jsx"]
				: ["typescript"],
		},
	}).code;
};
