import { CameraView } from "expo-camera";
import { type ReactElement, useRef } from "react";
import { StyleSheet } from "react-native";

interface CodeScannerProps {
	/** Once for each code that comes into view, however long it stays. */
	onCode(text: string): void;
	/** The camera would not start. */
	onUnavailable?(): void;
}

/** A square viewfinder. Callers hold the camera permission. */
export function CodeScanner({
	onCode,
	onUnavailable,
}: CodeScannerProps): ReactElement {
	const lastRead = useRef<string>(null);
	return (
		<CameraView
			style={styles.viewfinder}
			facing="back"
			barcodeScannerSettings={{ barcodeTypes: ["qr"] }}
			onMountError={onUnavailable}
			onBarcodeScanned={({ data }) => {
				if (data === lastRead.current) return;
				lastRead.current = data;
				onCode(data);
			}}
		/>
	);
}

const styles = StyleSheet.create({
	viewfinder: { width: "100%", aspectRatio: 1 },
});
