jest.mock("expo-haptics");
jest.mock("expo-image", () => ({ Image: "Image" }));
jest.mock("expo-keep-awake", () => ({ useKeepAwake: jest.fn() }));
jest.mock("expo-screen-capture", () => ({
	usePreventScreenCapture: jest.fn(),
}));
jest.mock("expo-router", () => ({
	router: { canGoBack: () => true },
	useFocusEffect() {},
	useIsFocused: () => true,
	useLocalSearchParams: jest.fn(),
	usePathname: () => "/",
}));
// It waits in real time, so the browser tests cover it.
jest.mock("@/hooks/useTapGuard", () => ({ useTapGuard: () => null }));
jest.mock("react-native-actions-sheet", () => ({}));
jest.mock("react-native-keyboard-controller", () =>
	require("react-native-keyboard-controller/jest"),
);
// The library's own mock loads all of it.
jest.mock("react-native-reanimated", () => ({
	Easing: { out: (curve) => curve },
	View: "View",
	createAnimatedComponent: (component) => component,
	useAnimatedStyle: () => ({}),
	useReducedMotion: () => true,
	useSharedValue: () => ({ set() {} }),
	withTiming: (value) => value,
}));
