const { basename } = require("node:path");
const readCatalog = require("./read-catalog");

module.exports = {
	process(_source, filename) {
		const entries = Object.entries(readCatalog(basename(filename, ".po")));
		const messages = Object.fromEntries(
			entries.map(([id, { translation }]) => [id, translation]),
		);
		return { code: `exports.messages = ${JSON.stringify(messages)};` };
	},
};
