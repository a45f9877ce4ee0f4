const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// In a browser, SQLite and the QR decoder are WebAssembly.
config.resolver.assetExts.push("wasm");
config.resolver.blockList.push(/^(?:dist|\.cache|test-results)$/);

config.resolver.sourceExts.push("po");
config.transformer.babelTransformerPath = require.resolve(
	"@lingui/metro-transformer/expo",
);
// Unlike Expo's own transformer, Lingui's does not notice a change of Babel's settings.
config.cacheVersion = JSON.stringify(require("./babel.config"));

module.exports = config;
