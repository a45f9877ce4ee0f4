import type { ExpoConfig } from "expo/config";
import { locales } from "./lingui.config.js";
import readCatalog from "./scripts/read-catalog.js";

const APP_ID = "app.nearbychat";

/** What iOS shows in each permission prompt. The mark before a sentence puts it in the catalogues. */
const reasons = {
	bluetooth:
		/* i18n */ "Nearby Chat uses Bluetooth to exchange messages with the phones around you, also while it is in your pocket.",
	localNetwork:
		/* i18n */ "Nearby Chat uses local Wi-Fi to send a large file straight to the other phone, after you both approve.",
	camera:
		/* i18n */ "Nearby Chat uses the camera to scan a contact's code and to take the photos that you send.",
	microphone:
		/* i18n */ "Nearby Chat uses the microphone while you record a voice note or a walkie-talkie clip.",
	faceId:
		/* i18n */ "Nearby Chat uses Face ID to open the app, if you turn its lock on.",
	photos: /* i18n */ "Nearby Chat reads only the photos that you choose.",
	location:
		/* i18n */ "Nearby Chat reads your position only when you choose to send it, or while it guides you to a point that someone sent.",
};

const REASONS_BY_KEY = {
	NSBluetoothAlwaysUsageDescription: reasons.bluetooth,
	NSLocalNetworkUsageDescription: reasons.localNetwork,
	NSCameraUsageDescription: reasons.camera,
	NSMicrophoneUsageDescription: reasons.microphone,
	NSFaceIDUsageDescription: reasons.faceId,
	NSPhotoLibraryUsageDescription: reasons.photos,
	NSLocationWhenInUseUsageDescription: reasons.location,
};

function reasonsIn(locale: string): Record<string, string> {
	const catalog = locale === "en" ? {} : readCatalog(locale);
	return Object.fromEntries(
		Object.entries(REASONS_BY_KEY).map(([key, english]) => [
			key,
			// Expo writes each between quotes, and escapes nothing.
			(catalog[english]?.translation || english).replace(/["\\]/g, "\\$&"),
		]),
	);
}

const supportedLocales = ["en", ...locales];

const config: ExpoConfig = {
	name: "Nearby Chat",
	slug: "offline-nearby-chat",
	version: "0.2.0",
	scheme: "nearbychat",
	orientation: "portrait",
	icon: "./assets/images/icon.png",
	userInterfaceStyle: "automatic",
	locales: Object.fromEntries(
		supportedLocales.map((locale) => [locale, { ios: reasonsIn(locale) }]),
	),
	ios: {
		bundleIdentifier: APP_ID,
		infoPlist: {
			NSBluetoothAlwaysUsageDescription: reasons.bluetooth,
			NSLocalNetworkUsageDescription: reasons.localNetwork,
			// Audio lets a sought phone ring while it is locked.
			UIBackgroundModes: ["bluetooth-central", "bluetooth-peripheral", "audio"],
		},
		privacyManifests: {
			NSPrivacyTracking: false,
			NSPrivacyAccessedAPITypes: [
				{
					NSPrivacyAccessedAPIType:
						"NSPrivacyAccessedAPICategorySystemBootTime",
					// Measuring the time between events in the app.
					NSPrivacyAccessedAPITypeReasons: ["35F9.1"],
				},
			],
		},
	},
	android: {
		package: APP_ID,
		versionCode: 2,
		allowBackup: false,
		adaptiveIcon: {
			foregroundImage: "./assets/images/adaptive-icon.png",
			backgroundColor: "#0B0B16",
		},
	},
	web: {
		bundler: "metro",
		output: "single",
		favicon: "./assets/images/favicon.png",
	},
	plugins: [
		// The first plugin has the last word on each native file.
		"./plugins/without-cloud",
		"./plugins/with-android-permissions",
		"./plugins/with-background-launch",
		"expo-router",
		[
			"expo-build-properties",
			{
				android: { minSdkVersion: 26 },
				// Without scenes, an app built with Xcode 27 does not launch on iOS 27.
				ios: { enableSceneSupport: true },
			},
		],
		[
			"expo-audio",
			{
				microphonePermission: reasons.microphone,
				enableBackgroundPlayback: false,
			},
		],
		["expo-camera", { cameraPermission: reasons.camera }],
		["expo-image-picker", { photosPermission: reasons.photos }],
		["expo-localization", { supportedLocales, supportsRTL: true }],
		[
			"expo-location",
			{
				locationWhenInUsePermission: reasons.location,
				locationAlwaysPermission: false,
				locationAlwaysAndWhenInUsePermission: false,
				motionUsagePermission: false,
			},
		],
		[
			"expo-notifications",
			{
				icon: "./assets/images/notification-icon.png",
				color: "#4B48D6",
				sounds: ["./assets/sounds/ring.wav"],
			},
		],
		[
			"expo-secure-store",
			{ configureAndroidBackup: false, faceIDPermission: reasons.faceId },
		],
		[
			"expo-splash-screen",
			{
				image: "./assets/images/splash-icon.png",
				imageWidth: 120,
				backgroundColor: "#FFFFFF",
				dark: { backgroundColor: "#000000" },
			},
		],
		"react-native-wifi-reborn",
	],
	experiments: {
		typedRoutes: true,
		reactCompiler: true,
		baseUrl: process.env.WEB_BASE_URL,
	},
};

export default config;
