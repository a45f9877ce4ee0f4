module.exports = {
	presets: ["babel-preset-expo"],
	// The English sentences stay in the bundle, as they have no catalogue.
	plugins: [
		["@lingui/babel-plugin-lingui-macro", { stripMessageField: false }],
	],
};
