const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const untilAndroid11 = { "android:maxSdkVersion": "30" };
const neverForLocation = { "android:usesPermissionFlags": "neverForLocation" };

const NEEDED = {
	// Finding phones, being found, and linking.
	BLUETOOTH: untilAndroid11,
	BLUETOOTH_ADMIN: untilAndroid11,
	BLUETOOTH_SCAN: neverForLocation,
	BLUETOOTH_ADVERTISE: {},
	BLUETOOTH_CONNECT: {},
	// Sending a position and guidance. Older versions also tie scans and hotspots to it.
	ACCESS_COARSE_LOCATION: {},
	ACCESS_FINE_LOCATION: {},
	// Staying reachable in a pocket.
	FOREGROUND_SERVICE: {},
	FOREGROUND_SERVICE_CONNECTED_DEVICE: {},
	RECEIVE_BOOT_COMPLETED: {},
	WAKE_LOCK: {},
	// Messages, searches and the ring.
	POST_NOTIFICATIONS: {},
	VIBRATE: {},
	// Large files. Android has no narrower permission than INTERNET for a local socket.
	INTERNET: {},
	ACCESS_NETWORK_STATE: {},
	CHANGE_NETWORK_STATE: {},
	ACCESS_WIFI_STATE: {},
	CHANGE_WIFI_STATE: {},
	NEARBY_WIFI_DEVICES: neverForLocation,
	// Codes, photos and voice.
	CAMERA: {},
	RECORD_AUDIO: {},
	MODIFY_AUDIO_SETTINGS: {},
	// The app lock. Android 8 knows only the second.
	USE_BIOMETRIC: {},
	USE_FINGERPRINT: {},
	// expo-screen-capture, which keeps a shown photo out of screenshots, throws at launch without it.
	DETECT_SCREEN_CAPTURE: {},
	// expo-image-picker will not open the camera without it on Android 9 and older.
	WRITE_EXTERNAL_STORAGE: {
		"android:maxSdkVersion": "28",
		"tools:replace": "android:maxSdkVersion",
	},
};

/** What the template and the libraries' own manifests would add. */
const UNWANTED = [
	"android.permission.SYSTEM_ALERT_WINDOW",
	"android.permission.READ_EXTERNAL_STORAGE",
	"android.permission.READ_MEDIA_IMAGES",
	"com.google.android.c2dm.permission.RECEIVE",
	"com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
];

/**
 * Writes the whole list, so that no other plugin can add to it unseen.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
	withAndroidManifest(config, (mod) => {
		const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(
			mod.modResults,
		);
		manifest["uses-permission"] = [
			...Object.entries(NEEDED).map(([name, limits]) => ({
				$: { "android:name": `android.permission.${name}`, ...limits },
			})),
			...UNWANTED.map((name) => ({
				$: { "android:name": name, "tools:node": "remove" },
			})),
		];
		// Stores take each permission as a demand for its hardware, unless told otherwise.
		manifest["uses-feature"] = [
			"bluetooth_le",
			"camera",
			"camera.autofocus",
			"location",
			"microphone",
			"wifi",
		].map((name) => ({
			$: {
				"android:name": `android.hardware.${name}`,
				"android:required": String(name === "bluetooth_le"),
			},
		}));
		return mod;
	});
