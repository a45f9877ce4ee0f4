const { join } = require("node:path");
const {
	AndroidConfig,
	withAndroidManifest,
	withDangerousMod,
	withEntitlementsPlist,
	withPlugins,
	XML,
} = require("expo/config-plugins");
const { declare } = require("./declare");

/** @typedef {import("expo/config-plugins").ConfigPlugin} ConfigPlugin */

const RULES = "nothing_leaves";
const STORAGE_DOMAINS = ["root", "file", "database", "sharedpref", "external"];

/** expo-notifications links Firebase Messaging, and expo-camera links ML Kit. */
const GOOGLE_ENTRY_POINTS = [
	["provider", "com.google.firebase.provider.FirebaseInitProvider"],
	[
		"service",
		"expo.modules.notifications.service.ExpoFirebaseMessagingService",
	],
	// ML Kit has no switch for its usage reports. Without this they have no uploader.
	[
		"service",
		"com.google.android.datatransport.runtime.backends.TransportBackendDiscovery",
	],
	// Would have Play services download a scanner screen that the app never opens.
	["meta-data", "com.google.mlkit.vision.DEPENDENCIES"],
];
const FIREBASE_SWITCHES = [
	"firebase_messaging_auto_init_enabled",
	"firebase_analytics_collection_enabled",
	"firebase_data_collection_default_enabled",
];

/** @type {ConfigPlugin} */
const withoutGoogleStartUp = (config) =>
	withAndroidManifest(config, (mod) => {
		const manifest = AndroidConfig.Manifest.ensureToolsAvailable(
			mod.modResults,
		);
		for (const [tag, name] of GOOGLE_ENTRY_POINTS)
			declare(manifest, tag, name, { "tools:node": "remove" });
		for (const name of FIREBASE_SWITCHES)
			declare(manifest, "meta-data", name, { "android:value": "false" });
		return mod;
	});

/**
 * From Android 12, allowBackup="false" no longer stops a transfer to a new phone.
 * @type {ConfigPlugin}
 */
const withoutDeviceTransfer = (config) =>
	withAndroidManifest(config, (mod) => {
		const { $ } = AndroidConfig.Manifest.getMainApplicationOrThrow(
			mod.modResults,
		);
		$["android:fullBackupContent"] = "false";
		$["android:dataExtractionRules"] = `@xml/${RULES}`;
		return mod;
	});

/** @type {ConfigPlugin} */
const withExtractionRules = (config) =>
	withDangerousMod(config, [
		"android",
		async (mod) => {
			const everything = {
				exclude: STORAGE_DOMAINS.map((domain) => ({
					$: { domain, path: "." },
				})),
			};
			await XML.writeXMLAsync({
				path: join(
					mod.modRequest.platformProjectRoot,
					`app/src/main/res/xml/${RULES}.xml`,
				),
				xml: {
					"data-extraction-rules": {
						"cloud-backup": everything,
						"device-transfer": everything,
					},
				},
			});
			return mod;
		},
	]);

/** @type {ConfigPlugin} */
const withoutPush = (config) =>
	withEntitlementsPlist(config, (mod) => {
		delete mod.modResults["aps-environment"];
		return mod;
	});

/** @type {ConfigPlugin} */
module.exports = (config) =>
	withPlugins(config, [
		withoutGoogleStartUp,
		withoutDeviceTransfer,
		withExtractionRules,
		withoutPush,
	]);
