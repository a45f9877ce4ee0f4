const { AndroidConfig } = require("expo/config-plugins");

/**
 * Puts one element under <application>, in place of any other of that name.
 * @param {AndroidConfig.Manifest.AndroidManifest} manifest
 * @param {"service" | "provider" | "meta-data"} tag
 * @param {string} name
 * @param {Record<string, string>} attributes
 */
exports.declare = (manifest, tag, name, attributes) => {
	const application =
		AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
	application[tag] = [
		...(application[tag] ?? []).filter(({ $ }) => $["android:name"] !== name),
		{ $: { "android:name": name, ...attributes } },
	];
};
