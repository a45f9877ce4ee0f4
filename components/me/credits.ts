interface Credit {
	work: string;
	terms: string;
}

export const CREDITS: Record<string, Credit[]> = {
	"Words, type and icons": [
		{
			work: "EFF long word list",
			terms: "Electronic Frontier Foundation · CC BY",
		},
		{
			work: "Inter",
			terms: "The Inter Project Authors · SIL Open Font License",
		},
		{ work: "Lucide", terms: "ISC · icons from Feather, MIT" },
	],
	Software: [
		{ work: "React Native and Expo", terms: "MIT" },
		{ work: "libsodium", terms: "ISC" },
		{ work: "SQLite", terms: "Public domain" },
		{ work: "react-native-ble-plx", terms: "Apache 2.0" },
		{ work: "Reanimated, Gesture Handler", terms: "MIT" },
		{ work: "TinyBase, Zod, noble, geolib", terms: "MIT" },
		{ work: "cborg, Internationalized", terms: "Apache 2.0" },
		{ work: "scure, uuid, ipaddr.js, unicode-segmenter", terms: "MIT" },
		{ work: "react-native-wifi-reborn", terms: "ISC" },
		{ work: "Other React Native libraries", terms: "MIT" },
	],
};
