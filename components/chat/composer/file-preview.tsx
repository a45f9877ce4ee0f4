import { t } from "@lingui/core/macro";
import { Image } from "expo-image";
import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { FileLabel } from "@/components/media/file-label";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { Text } from "@/components/ui/text";
import type { ChosenFile } from "@/src/actions/attachments";
import { safeFileName } from "@/src/rules/attachments";
import { fitsMesh } from "@/src/rules/transfers";
import { formatSize } from "@/src/text/format";
import { RADIUS, SPACE, usePalette } from "@/theme";

interface FilePreviewProps {
	file: ChosenFile;
	busy: boolean;
	onRemove(): void;
}

export function FilePreview({
	file,
	busy,
	onRemove,
}: FilePreviewProps): ReactElement {
	const { uri, type, name = "", sizeBytes = 0 } = file;
	const size = sizeBytes ? formatSize(sizeBytes) : t`Size unknown`;
	return (
		<Row gap="md" style={[styles.card, { backgroundColor: usePalette().card }]}>
			{type === "photo" && (
				<Image
					accessible
					accessibilityLabel={t`The photo to send`}
					source={{ uri }}
					contentFit="contain"
					cachePolicy="none"
					style={styles.photo}
				/>
			)}
			<ScrollView tabIndex={0} style={styles.words}>
				{type === "photo" ? (
					<Text variant="caption" ink="muted">
						{t`${size}, with no place, date or camera details`}
					</Text>
				) : (
					<FileLabel
						icon={FileText}
						name={safeFileName(name)}
						detail={fitsMesh(sizeBytes) ? size : t`${size} · Needs Wi-Fi`}
						ink="text"
					/>
				)}
			</ScrollView>
			<IconButton
				icon={X}
				label={t`Remove attachment`}
				variant="secondary"
				disabled={busy}
				onPress={onRemove}
			/>
		</Row>
	);
}

const SIDE = 96;

const styles = StyleSheet.create({
	card: {
		padding: SPACE.md,
		borderRadius: RADIUS.card,
		marginBottom: SPACE.xs,
	},
	photo: { width: SIDE, height: SIDE },
	words: { flex: 1, maxHeight: SIDE },
});
