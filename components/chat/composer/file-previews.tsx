import { t } from "@lingui/core/macro";
import FileText from "lucide-react-native/icons/file-text";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { FileLabel } from "@/components/media/file-label";
import { IconButton } from "@/components/ui/button";
import { Row } from "@/components/ui/layout";
import { SwitchRow } from "@/components/ui/switch-row";
import { Text } from "@/components/ui/text";
import { safeFileName } from "@/src/rules/attachments";
import { fitsMesh } from "@/src/rules/transfers";
import { formatSize } from "@/src/text/format";
import { refusalText } from "@/src/text/refusal";
import { RADIUS, SPACE, useGrounds } from "@/theme";
import { CappedScroll } from "../capped-scroll";
import type { TrayFile } from "./file-tray";
import { PhotoPreviews } from "./photo-previews";
import type { FileChoice } from "./useChosenFiles";

function effectOnPosition({ geotag, keepPosition }: TrayFile): string {
	if (keepPosition) return t`They can see where it was taken.`;
	return geotag === "removableWithVideo"
		? t`Off: its position and its short video are removed.`
		: t`Off: its position is removed.`;
}

function DocumentPreview({
	file,
	choice,
}: {
	file: TrayFile;
	choice: FileChoice;
}): ReactElement {
	const { uri, geotag, sizeBytes } = file;
	const name = safeFileName(file.name ?? "");
	const size = sizeBytes ? formatSize(sizeBytes) : t`Size unknown`;
	return (
		<View>
			<Row style={styles.line}>
				<View style={styles.label}>
					<FileLabel
						icon={FileText}
						name={name}
						detail={fitsMesh(sizeBytes ?? 0) ? size : t`${size} · Needs Wi-Fi`}
						ink="text"
					/>
				</View>
				<IconButton
					icon={X}
					label={t({ message: `Remove ${name}`, context: "a file" })}
					variant="secondary"
					disabled={choice.busy}
					onPress={() => choice.remove(uri)}
				/>
			</Row>
			{geotag === "unremovable" && (
				<Text variant="caption" ink="caution" style={styles.line}>
					{refusalText("positionUnremovable")}
				</Text>
			)}
			{(geotag === "removable" || geotag === "removableWithVideo") && (
				<SwitchRow
					title={t`Send unchanged`}
					detail={effectOnPosition(file)}
					value={Boolean(file.keepPosition)}
					disabled={choice.busy}
					onChange={(keep) => choice.setKeepPosition(uri, keep)}
				/>
			)}
		</View>
	);
}

/** The files that wait for Send. */
export function FilePreviews({ choice }: { choice: FileChoice }): ReactElement {
	return (
		<CappedScroll
			share={0.3}
			style={[styles.card, useGrounds().card]}
			contentContainerStyle={styles.content}
		>
			<PhotoPreviews choice={choice} />
			{choice.files
				.filter(({ type }) => type === "document")
				.map((file) => (
					<DocumentPreview key={file.uri} file={file} choice={choice} />
				))}
		</CappedScroll>
	);
}

const styles = StyleSheet.create({
	card: { borderRadius: RADIUS.card, marginBottom: SPACE.xs },
	content: { paddingVertical: SPACE.sm },
	line: { paddingHorizontal: SPACE.card, paddingVertical: SPACE.xs },
	label: { flex: 1 },
});
