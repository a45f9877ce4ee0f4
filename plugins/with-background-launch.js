const { CodeGenerator, withAppDelegate } = require("expo/config-plugins");

// It does nothing once a scene has started React Native. A development build
// is left out, as its launcher has first to choose the bundle. The menu's
// `default()` is nil in a release build, and would crash here.
const START_WITHOUT_SCREEN = `#if !DEBUG
    DispatchQueue.main.async {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration()
      )
    }
#endif`;

/**
 * Expo starts React Native when a scene connects, and a relaunch for a
 * Bluetooth event need not connect one. The engine must run all the same.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
	withAppDelegate(config, (mod) => {
		mod.modResults.contents = CodeGenerator.mergeContents({
			src: mod.modResults.contents,
			newSrc: START_WITHOUT_SCREEN,
			anchor: /return super\.application\(.*didFinishLaunchingWithOptions/,
			offset: 0,
			tag: "background-launch",
			comment: "//",
		}).contents;
		return mod;
	});
