import { Platform } from "react-native";

/**
 * iOS will not present a picker or a second modal while one is closing, so
 * there menus and dialogs are plain views over the app. Elsewhere a Modal
 * brings the Back key, Escape and a focus trap.
 */
export const OVERLAYS_ARE_MODALS = Platform.OS !== "ios";
