const { withAndroidManifest } = require("expo/config-plugins");
const { declare } = require("./declare");

/**
 * Android 14 refuses a foreground service whose type is not in the manifest.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
	withAndroidManifest(config, (mod) => {
		declare(
			mod.modResults,
			"service",
			"com.asterinet.react.bgactions.RNBackgroundActionsTask",
			{
				"android:exported": "false",
				"android:foregroundServiceType": "connectedDevice",
			},
		);
		return mod;
	});
