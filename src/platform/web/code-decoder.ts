import { prepareZXingModule } from "barcode-detector/polyfill";

/** Points expo-camera at a bundled QR decoder. By default it would fetch one from a CDN. */
export function serveCodeDecoder(): void {
	const decoder: string = require("zxing-wasm/reader/zxing_reader.wasm");
	prepareZXingModule({ overrides: { locateFile: () => decoder } });
}
