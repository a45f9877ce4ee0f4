const { readFileSync } = require("node:fs");
const { join } = require("node:path");
const { format } = require("../lingui.config");

/**
 * A language's entries by message id, for the tools that run without Metro.
 * @param {string} locale
 * @returns {import("@lingui/conf").CatalogType}
 */
module.exports = function readCatalog(locale) {
	const filename = join(__dirname, `../src/text/catalogs/${locale}.po`);
	return format.parse(readFileSync(filename, "utf8"));
};
