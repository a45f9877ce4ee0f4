import { t } from "@lingui/core/macro";
import { useIsFocused } from "expo-router";
import Camera from "lucide-react-native/icons/camera";
import CameraOff from "lucide-react-native/icons/camera-off";
import Scan from "lucide-react-native/icons/scan";
import { type ReactElement, use, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { EmptyState } from "@/components/ui/empty-state";
import { ConcealedContext } from "@/contexts/concealed";
import { usePermission } from "@/hooks/usePermission";
import { usePhone } from "@/hooks/usePhone";
import { CodeScanner } from "@/src/platform/code-scanner";
import { RADIUS, usePalette } from "@/theme";

const LENS_SIDE = 266;

interface ViewfinderProps {
	onCode(text: string): void;
	/** What to do if the camera cannot be used. */
	otherWay: string;
}

/** Asks for the camera as it appears, so draw it only after a tap on Scan. */
export function Viewfinder({
	onCode,
	otherWay,
}: ViewfinderProps): ReactElement {
	const palette = usePalette();
	const { permissions } = usePhone().platform;
	const { status, ask, openSettings } = usePermission("camera");
	const focused = useIsFocused();
	const concealed = use(ConcealedContext);
	const [broken, setBroken] = useState(false);
	useEffect(() => {
		if (permissions.status.get().camera === "unasked")
			void permissions.request("camera");
	}, [permissions]);

	if (status === "granted" && !broken)
		return (
			<View
				accessible
				role="img"
				aria-label={t`Camera`}
				style={[styles.lens, { backgroundColor: palette.card }]}
			>
				{focused && !concealed && (
					<CodeScanner onCode={onCode} onUnavailable={() => setBroken(true)} />
				)}
				<View style={styles.sight}>
					<Scan size={LENS_SIDE} strokeWidth={0.3} color={palette.switchOff} />
				</View>
			</View>
		);

	const { label, onPress, ...obstacle } = {
		unasked: {
			icon: Camera,
			title: t`Scanning needs the camera`,
			detail: t`It only reads the code. No picture is kept.`,
			label: t`Allow the camera`,
			onPress: ask,
		},
		denied: {
			icon: CameraOff,
			title: t`The camera isn't allowed`,
			detail: otherWay,
			label: t`Open settings`,
			onPress: openSettings,
		},
		granted: {
			icon: CameraOff,
			title: t`The camera won't start`,
			detail: otherWay,
			label: t`Try again`,
			onPress: () => setBroken(false),
		},
	}[status];
	return (
		<Card style={styles.obstacle}>
			<EmptyState {...obstacle}>
				<Button label={label} variant="secondary" onPress={onPress} />
			</EmptyState>
		</Card>
	);
}

const styles = StyleSheet.create({
	lens: {
		width: LENS_SIDE,
		maxWidth: "100%",
		alignSelf: "center",
		borderRadius: RADIUS.card,
		overflow: "hidden",
	},
	sight: { position: "absolute", transform: [{ scale: 1.18 }] },
	obstacle: { padding: 0 },
});
