const { createTransformer } = require("@swc/jest");
const expandMacros = require("./expand-macros");

const swc = createTransformer({
	jsc: { target: "es2022", transform: { react: { runtime: "automatic" } } },
});

module.exports = {
	getCacheKey: swc.getCacheKey,
	process: (source, filename, options) =>
		swc.process(expandMacros(source, filename), filename, options),
};
