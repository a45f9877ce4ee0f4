import assert from "node:assert/strict";
import { cpSync, existsSync, readFileSync, rmSync } from "node:fs";
import plist from "@expo/plist";
import { AndroidConfig } from "expo/config-plugins";
import { dependencies } from "@/package.json";
import { LANGUAGES } from "@/src/text/languages";
import { run } from "../run";

/** A copy, so that nobody's own ios/ and android/ are touched. */
const COPY = ".cache/native";
const INPUTS = [
	"app.config.ts",
	"package.json",
	"plugins",
	"assets",
	"lingui.config.js",
	"scripts/read-catalog.js",
	"src/text/catalogs",
];

const ANDROID_PERMISSIONS = [
	"ACCESS_COARSE_LOCATION",
	"ACCESS_FINE_LOCATION",
	"ACCESS_NETWORK_STATE",
	"ACCESS_WIFI_STATE",
	"BLUETOOTH 30",
	"BLUETOOTH_ADMIN 30",
	"BLUETOOTH_ADVERTISE",
	"BLUETOOTH_CONNECT",
	"BLUETOOTH_SCAN neverForLocation",
	"CAMERA",
	"CHANGE_NETWORK_STATE",
	"CHANGE_WIFI_STATE",
	"DETECT_SCREEN_CAPTURE",
	"FOREGROUND_SERVICE",
	"FOREGROUND_SERVICE_CONNECTED_DEVICE",
	"INTERNET",
	"MODIFY_AUDIO_SETTINGS",
	"NEARBY_WIFI_DEVICES neverForLocation",
	"POST_NOTIFICATIONS",
	"RECEIVE_BOOT_COMPLETED",
	"RECORD_AUDIO",
	"USE_BIOMETRIC",
	"USE_FINGERPRINT",
	"VIBRATE",
	"WAKE_LOCK",
	"WRITE_EXTERNAL_STORAGE 28",
];
const IOS_PERMISSIONS = [
	"BluetoothAlways",
	"Camera",
	"FaceID",
	"LocalNetwork",
	"LocationWhenInUse",
	"Microphone",
	"PhotoLibrary",
].map((name) => `NS${name}UsageDescription`);

type Attributes = Record<string, string | undefined>;

const { readAndroidManifestAsync, getMainApplicationOrThrow } =
	AndroidConfig.Manifest;
const { getPermissions } = AndroidConfig.Permissions;

/** Gradle would add a library's permission unless our manifest names it, to keep or to remove. */
async function checkLibraries(named: string[]): Promise<void> {
	for (const library of Object.keys(dependencies)) {
		const path = `node_modules/${library}/android/src/main/AndroidManifest.xml`;
		if (!existsSync(path) || !readFileSync(path).includes("uses-permission"))
			continue;
		for (const name of getPermissions(await readAndroidManifestAsync(path)))
			assert(named.includes(name), `${library} adds ${name}`);
	}
}

async function checkAndroid(main: string): Promise<void> {
	const parsed = await readAndroidManifestAsync(`${main}/AndroidManifest.xml`);
	const application = getMainApplicationOrThrow(parsed);
	const children: { $: Attributes }[] = Object.values(application)
		.filter(Array.isArray)
		.flat();
	const entry = (name: string): Attributes =>
		children.find(({ $ }) => $["android:name"]?.endsWith(name))?.$ ?? {};

	const permissions = (parsed.manifest["uses-permission"] ?? [])
		.map(({ $ }): Attributes => $)
		.filter(($) => $["tools:node"] !== "remove")
		.map(($) => {
			const name = $["android:name"]?.replace("android.permission.", "");
			const limit =
				$["android:maxSdkVersion"] ?? $["android:usesPermissionFlags"];
			return limit ? `${name} ${limit}` : name;
		});
	assert.deepEqual(permissions.sort(), ANDROID_PERMISSIONS);
	await checkLibraries(getPermissions(parsed));

	for (const name of ["FirebaseInitProvider", "TransportBackendDiscovery"])
		assert.equal(entry(name)["tools:node"], "remove", name);
	for (const name of ["messaging_auto_init_enabled", "updates.ENABLED"])
		assert.equal(entry(name)["android:value"], "false", name);

	assert.equal(application.$["android:allowBackup"], "false");
	const rules = application.$["android:dataExtractionRules"]?.slice(1);
	assert.match(
		readFileSync(`${main}/res/${rules}.xml`, "utf8"),
		/<cloud-backup>\s*<exclude domain="root".*<device-transfer>\s*<exclude domain="root"/s,
	);
	const offered = readFileSync(`${main}/res/xml/locales_config.xml`, "utf8");
	assert.deepEqual(offered.match(/(?<=name=")[^"]+/g), LANGUAGES);
	for (const file of ["raw/ring.wav", "drawable-xhdpi/notification_icon.png"])
		assert(existsSync(`${main}/res/${file}`), `${file} is missing`);
}

function checkIos(folder: string): void {
	const read = (file: string): Record<string, unknown> =>
		plist.parse(readFileSync(`${folder}/${file}`, "utf8"));
	const info = read("Info.plist");
	const reasons = Object.keys(info).filter((key) => key.includes("Usage"));
	assert.deepEqual(reasons.sort(), IOS_PERMISSIONS);
	for (const key of reasons) assert.match(String(info[key]), /^Nearby Chat /);
	assert.deepEqual(info.CFBundleLocalizations, LANGUAGES);
	for (const language of LANGUAGES) {
		const path = `${folder}/Supporting/${language}.lproj/InfoPlist.strings`;
		const keys = readFileSync(path, "utf8").match(/^\w+(?= = ".+";$)/gm);
		assert.deepEqual(keys?.sort(), IOS_PERMISSIONS, path);
	}
	assert.deepEqual(info.UIBackgroundModes, [
		"bluetooth-central",
		"bluetooth-peripheral",
		"audio",
	]);
	assert(info.UIApplicationSceneManifest, "iOS 27 would not launch the app");
	assert.match(
		readFileSync(`${folder}/AppDelegate.swift`, "utf8"),
		/ExpoReactNativeFactoryProvider.*let factory.*initializeReactHost/s,
	);
	assert(!info.UIFileSharingEnabled, "The Files app would show our data");
	assert.deepEqual(Object.keys(read("NearbyChat.entitlements")).sort(), [
		"com.apple.developer.networking.HotspotConfiguration",
		"com.apple.developer.networking.wifi-info",
	]);
	assert(existsSync(`${folder}/ring.wav`), "ring.wav is missing");
}

/** Generates both native projects, and reads what they ask of the system. */
export async function checkProjects(): Promise<void> {
	rmSync(COPY, { recursive: true, force: true });
	for (const input of INPUTS)
		cpSync(input, `${COPY}/${input}`, { recursive: true });
	run("expo", ["prebuild", COPY, "--no-install"], { CI: "1" });
	await checkAndroid(`${COPY}/android/app/src/main`);
	checkIos(`${COPY}/ios/NearbyChat`);
	rmSync(COPY, { recursive: true });
}
