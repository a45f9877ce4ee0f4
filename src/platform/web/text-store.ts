import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TextStore } from "@/src/platform/types";

export function prefixedTextStore(prefix: string): TextStore {
	return {
		get: (key) => AsyncStorage.getItem(`${prefix}/${key}`),
		set: (key, value) => AsyncStorage.setItem(`${prefix}/${key}`, value),
		remove: (key) => AsyncStorage.removeItem(`${prefix}/${key}`),
	};
}
