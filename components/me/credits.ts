import { t } from "@lingui/core/macro";

interface Credit {
	work: string;
	terms: string;
}

// untranslated: the names of libraries and licences
const LIBRARIES: Credit[] = [
	{ work: "React Native, Expo", terms: "MIT" },
	{ work: "libsodium", terms: "ISC" },
	{ work: "react-native-ble-plx", terms: "Apache 2.0" },
	{ work: "Reanimated, Gesture Handler", terms: "MIT" },
	{ work: "react-native-gesture-image-viewer", terms: "MIT" },
	{ work: "Lingui, FormatJS", terms: "MIT" },
	{ work: "TinyBase, Zod, noble, geolib", terms: "MIT" },
	{
		work: "cborg, fold-to-ascii, crc-32, Internationalized",
		terms: "Apache 2.0",
	},
	{ work: "scure, uuid, ipaddr.js, unicode-segmenter", terms: "MIT" },
	{ work: "unhomoglyph", terms: "MIT" },
	{ work: "Unicode confusables.txt", terms: "Unicode License" },
	{ work: "react-native-wifi-reborn", terms: "ISC" },
];

export function listCredits(): { label: string; credits: Credit[] }[] {
	// untranslated: the names of works, authors and licences
	const assets = [
		{
			work: t`EFF long word list, shortened`,
			terms: "Electronic Frontier Foundation · CC BY",
		},
		{
			work: "Inter",
			terms: "The Inter Project Authors · SIL Open Font License",
		},
		{ work: "Lucide", terms: t`ISC · icons from Feather, MIT` },
	];
	const software = [
		...LIBRARIES,
		{ work: "SQLite", terms: t`Public domain` },
		{ work: t`Other React Native libraries`, terms: "MIT" },
	];
	return [
		{ label: t`Words, type and icons`, credits: assets },
		{ label: t`Software`, credits: software },
	];
}
