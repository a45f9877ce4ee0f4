import { prepareZXingModule } from "barcode-detector/polyfill";

/** Left alone, expo-camera would fetch its QR decoder from a CDN. */
export function serveCodeDecoder(): void {
	const decoder: string = require("zxing-wasm/reader/zxing_reader.wasm");
	prepareZXingModule({ overrides: { locateFile: () => decoder } });
}
